import {prepareDevice} from '../../dev/prepareDevice';
import {createDevice} from '../../dev/standIns';
import {openStore} from '../../src/store/openStore';
import {NOW} from './now';

/** Lets the listeners finish talking to the device. */
export const settle = () => new Promise(resolve => setTimeout(resolve, 0));

/** The app's store on a phone of stand-ins, with no screens. Takes the options of the preview's address. */
export async function startStore(options = {}, device = createDevice()) {
  await prepareDevice(device, {now: NOW, ...options});
  const {store, ...rest} = await openStore(device);
  await settle();
  return {device, dispatch: store.dispatch, state: store.getState, ...rest};
}
