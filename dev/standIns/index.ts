import type {Services} from '../../src/services';
import {createInbox} from '../../src/services/inbox';
import type {Region} from '../../src/services/locale';
import type {WidgetSnapshot} from '../../src/services/widget';
import {createBilling} from './billing';
import {createCell, createSignal, type Remember} from './cell';
import {createClock} from './clock';
import {DatePicker} from './DatePicker';
import {createFiles, type Disk} from './files';
import {createPdf} from './pdf';
import {
  createDocumentPicker,
  createPhotoLibrary,
  type ChooseFile,
} from './pickers';
import {createReminders} from './reminders';
import {createShare} from './share';
import {createStorage} from './storage';
import {createPlainTextReader} from './textReader';

/** What the browser does for real. Tests leave these out and keep everything in memory. */
interface Host extends Pick<Services, 'storage' | 'textReader' | 'DatePicker'> {
  remember: Remember;
  disk: Disk;
  region: Region;
  chooseFile: ChooseFile;
}

const BRITAIN: Region = {
  languageTags: ['en-GB'],
  country: 'GB',
  decimalSeparator: '.',
  groupingSeparator: ',',
  uses24HourClock: true,
};

/** A phone made of stand-ins: the app's Services, with handles to look inside and steer them. */
export function createDevice(host: Partial<Host> = {}) {
  const remember: Remember =
    host.remember ?? ((_, initial) => createCell(initial));
  const clock = createClock(remember);
  const files = createFiles(host.disk);
  const [resumed, backgrounded] = [createSignal(), createSignal()];
  const links = createInbox<string>();
  const offline = createCell(false);
  const region = createCell(host.region ?? BRITAIN);
  const snapshot = remember<WidgetSnapshot | null>('widget', null);
  const buzzes = createCell(0);
  const settingsOpened = createCell(0);

  const device = {
    billing: createBilling(remember, clock, offline),
    clock,
    DatePicker: host.DatePicker ?? DatePicker,
    documents: createDocumentPicker(files, host.chooseFile),
    files,
    haptics: {success: () => buzzes.set(buzzes.get() + 1), buzzes},
    lifecycle: {
      onResume: resumed.subscribe,
      onBackground: backgrounded.subscribe,
      resume: resumed.emit,
      background: backgrounded.emit,
    },
    links: {
      onOpen: links.subscribe,
      open: links.post,
      openSystemSettings: async () =>
        settingsOpened.set(settingsOpened.get() + 1),
      settingsOpened,
    },
    locale: {region: region.get, setRegion: region.set},
    network: {isOffline: async () => offline.get(), offline},
    pdf: createPdf(files),
    photoLibrary: createPhotoLibrary(files, host.chooseFile),
    reminders: createReminders(remember, clock),
    share: createShare(files),
    storage: createStorage(host.storage),
    textReader: host.textReader ?? createPlainTextReader(files),
    widget: {
      write: async (next: WidgetSnapshot) => snapshot.set(next),
      snapshot,
    },
  };
  return device satisfies Services;
}

export type Device = ReturnType<typeof createDevice>;
