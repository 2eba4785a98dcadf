import type {Timestamp} from '../rules/calendar';
import type {Subscribe} from './subscription';

export interface Reminder {
  /** Scheduling an id again replaces its reminder. */
  id: string;
  /** Must lie in the future. */
  at: Timestamp;
  title: string;
  body: string;
  /** What Android's settings call this kind of notification. */
  channelName: string;
  /** The afterwant:// link that a tap opens. */
  link: string;
}

export interface ReminderService {
  isAllowed(): Promise<boolean>;
  requestPermission(): Promise<boolean>;
  pendingIds(): Promise<string[]>;
  schedule(reminder: Reminder): Promise<void>;
  /** Removes these reminders, pending or already shown. */
  cancel(ids: string[]): Promise<void>;
  cancelAll(): Promise<void>;
  /** Gives the link of each tapped reminder, including the tap that launched the app. */
  onOpen: Subscribe<string>;
}
