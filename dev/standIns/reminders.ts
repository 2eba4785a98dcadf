import type {Clock} from '../../src/services/clock';
import {createInbox} from '../../src/services/inbox';
import type {Reminder, ReminderService} from '../../src/services/reminders';
import {createCell, type Remember} from './cell';

const MOST_PENDING = 50;

export function createReminders(remember: Remember, clock: Clock) {
  /** Pending ones, and due ones that have not been tapped. */
  const all = remember<Reminder[]>('reminders', []);
  const timesAsked = remember('notificationsAsked', 0);
  const denied = createCell(false);
  const taps = createInbox<string>();
  const pending = () => all.get().filter(({at}) => at > clock.now());
  const drop = (ids: string[]) =>
    all.set(all.get().filter(({id}) => !ids.includes(id)));

  const service: ReminderService = {
    isAllowed: async () => timesAsked.get() > 0 && !denied.get(),
    async requestPermission() {
      timesAsked.set(timesAsked.get() + 1);
      return !denied.get();
    },
    pendingIds: async () => pending().map(({id}) => id),
    async schedule(reminder) {
      if (reminder.at <= clock.now()) {
        throw new Error('A reminder must lie in the future.');
      }
      if (
        pending().filter(({id}) => id !== reminder.id).length >= MOST_PENDING
      ) {
        throw new Error(`At most ${MOST_PENDING} reminders can be pending.`);
      }
      all.set(
        [...all.get().filter(({id}) => id !== reminder.id), reminder].sort(
          (a, b) => a.at - b.at,
        ),
      );
    },
    cancel: async ids => drop(ids),
    cancelAll: async () => all.set([]),
    onOpen: taps.subscribe,
  };

  function tap({id, link}: Reminder) {
    drop([id]);
    taps.post(link);
  }

  return {...service, all, pending, denied, timesAsked, tap};
}
