import type {Timestamp} from './calendar';
import type {BoughtItem, OpenItem} from './records';

/** Android holds 50 pending notifications, iOS 64. */
const MAX_REMINDERS = 50;

export interface PlannedReminder {
  kind: 'revisit' | 'regret';
  item: OpenItem | BoughtItem;
  at: Timestamp;
}

/** The reminders that should exist: the soonest ones still ahead. */
export function planReminders(
  open: readonly OpenItem[],
  unanswered: readonly BoughtItem[],
  now: Timestamp,
): PlannedReminder[] {
  const all: PlannedReminder[] = [
    ...open.map(item => ({
      kind: 'revisit' as const,
      item,
      at: item.coolingUntil ?? 0,
    })),
    ...unanswered.map(item => ({
      kind: 'regret' as const,
      item,
      at: item.regretDueAt,
    })),
  ];
  return all
    .filter(({at}) => at > now)
    .sort((a, b) => a.at - b.at)
    .slice(0, MAX_REMINDERS);
}
