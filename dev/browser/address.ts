import {prepareDevice} from '../prepareDevice';
import type {Device} from '../standIns';
import {applyTextSize} from './textSize';

/** These act once, and leave the address so that a reload is a plain restart. */
const ONE_OFF = ['sample', 'now', 'open', 'owns'];

export async function applyAddress(device: Device) {
  const address = new URL(location.href);
  const options = Object.fromEntries(address.searchParams);
  document.documentElement.classList.toggle(
    'frameless',
    options.frame === 'none',
  );
  if (options.text) {
    applyTextSize(Number(options.text) / 100);
  }
  await prepareDevice(device, options);
  ONE_OFF.forEach(name => address.searchParams.delete(name));
  history.replaceState(null, '', address);
}
