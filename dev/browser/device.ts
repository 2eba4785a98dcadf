import type {Region} from '../../src/services/locale';
import {createDevice, type Device} from '../standIns';
import {createCell, type Remember} from '../standIns/cell';
import type {ChooseFile} from '../standIns/pickers';
import {DateInput} from './DateInput';
import {openBrowserDisk} from './disk';
import {createBrowserStorage} from './storage';
import {createBrowserTextReader} from './textReader';

const remember: Remember = (name, initial) => {
  const kept = localStorage.getItem(name);
  const cell = createCell(
    kept === null ? initial : (JSON.parse(kept) as typeof initial),
  );
  cell.subscribe(() => localStorage.setItem(name, JSON.stringify(cell.get())));
  return cell;
};

const chooseFile: ChooseFile = accept =>
  new Promise(resolve => {
    const input = Object.assign(document.createElement('input'), {
      type: 'file',
      accept,
    });
    input.oncancel = () => resolve(undefined);
    input.onchange = async () => {
      const file = input.files?.[0];
      resolve(
        file && {
          name: file.name,
          bytes: new Uint8Array(await file.arrayBuffer()),
        },
      );
    };
    input.click();
  });

function browserRegion(): Region {
  const {language, languages} = navigator;
  const parts = new Intl.NumberFormat(language).formatToParts(12345.6);
  const separator = (kind: string) =>
    parts.find(({type}) => type === kind)!.value;
  return {
    languageTags: [...languages],
    country: new Intl.Locale(language).maximize().region ?? 'US',
    decimalSeparator: separator('decimal'),
    groupingSeparator: separator('group'),
    uses24HourClock: !new Intl.DateTimeFormat(language, {
      hour: 'numeric',
    }).resolvedOptions().hour12,
  };
}

export async function createBrowserDevice(): Promise<Device> {
  const device = createDevice({
    remember,
    chooseFile,
    region: browserRegion(),
    disk: await openBrowserDisk(),
    storage: createBrowserStorage(),
    textReader: createBrowserTextReader(),
    DatePicker: DateInput,
  });
  setInterval(() => device.clock.advance(0), 5000);
  document.addEventListener('visibilitychange', () =>
    document.hidden ? device.lifecycle.background() : device.lifecycle.resume(),
  );
  return device;
}
