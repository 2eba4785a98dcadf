import type {ComponentType} from 'react';
import type {BillingService} from './billing';
import type {Clock} from './clock';
import type {DatePickerProps} from './datePicker';
import type {DocumentPicker} from './documents';
import type {FileService} from './files';
import type {Haptics} from './haptics';
import type {Lifecycle} from './lifecycle';
import type {LinkService} from './links';
import type {LocaleService} from './locale';
import type {NetworkService} from './network';
import type {PdfService} from './pdf';
import type {PhotoLibrary} from './photoLibrary';
import type {ReminderService} from './reminders';
import type {ShareService} from './share';
import type {KeyValueStorage} from './storage';
import type {TextReader} from './textReader';
import type {WidgetService} from './widget';

/** Everything the app needs from the device. The entry point hands it in. */
export interface Services {
  billing: BillingService;
  clock: Clock;
  DatePicker: ComponentType<DatePickerProps>;
  documents: DocumentPicker;
  files: FileService;
  haptics: Haptics;
  lifecycle: Lifecycle;
  links: LinkService;
  locale: LocaleService;
  network: NetworkService;
  pdf: PdfService;
  photoLibrary: PhotoLibrary;
  reminders: ReminderService;
  share: ShareService;
  storage: KeyValueStorage;
  textReader: TextReader;
  widget: WidgetService;
}
