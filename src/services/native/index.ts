import type {Services} from '..';
import {createBilling} from './billing';
import {createClock} from './clock';
import {DatePicker} from './DatePicker';
import {createDocumentPicker} from './documents';
import {createFiles} from './files';
import {createHaptics} from './haptics';
import {createLifecycle} from './lifecycle';
import {createLinks} from './links';
import {createLocale} from './locale';
import {createNetwork} from './network';
import {createPdf} from './pdf';
import {createPhotoLibrary} from './photoLibrary';
import {createReminders} from './reminders';
import {createShare} from './share';
import {createStorage} from './storage';
import {createTextReader} from './textReader';
import {createWidget} from './widget';

export function createNativeServices(): Services {
  const files = createFiles();
  return {
    billing: createBilling(),
    clock: createClock(),
    DatePicker,
    documents: createDocumentPicker(),
    files,
    haptics: createHaptics(),
    lifecycle: createLifecycle(),
    links: createLinks(),
    locale: createLocale(),
    network: createNetwork(),
    pdf: createPdf(files),
    photoLibrary: createPhotoLibrary(),
    reminders: createReminders(),
    share: createShare(),
    storage: createStorage(),
    textReader: createTextReader(),
    widget: createWidget(),
  };
}
