import type {Timestamp} from './calendar';
import {isWaiting} from './cooling';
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
  const revisits = open
    .filter(item => isWaiting(item, now))
    .map((item): PlannedReminder => ({
      kind: 'revisit',
      item,
      at: item.coolingUntil ?? now,
    }));
  const regrets = unanswered
    .filter(({regretDueAt}) => regretDueAt > now)
    .map((item): PlannedReminder => ({
      kind: 'regret',
      item,
      at: item.regretDueAt,
    }));
  return [...revisits, ...regrets]
    .sort((a, b) => a.at - b.at)
    .slice(0, MAX_REMINDERS);
}
