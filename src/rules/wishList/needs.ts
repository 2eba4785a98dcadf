import {monthOf, type LocalDate, type Month, type Timestamp} from '../calendar';
import {hasCooledOff} from '../cooling';
import {cashFlowOf, isBalanceStale} from '../cost/cashFlow';
import {isRegretDue} from '../items';
import type {
  BoughtItem,
  Category,
  Expense,
  Item,
  OpenItem,
  Profile,
} from '../records';

/** Something that waits for the user. However many items wait, a kind is one need, led by its latest. */
export type Need =
  | {kind: 'cooled' | 'regret'; item: Item; count: number}
  | {kind: 'balance'; enteredOn: LocalDate}
  | {kind: 'spending'; month: Month};

function queue<Waiting extends Item>(
  kind: 'cooled' | 'regret',
  items: readonly Waiting[],
  dueAt: (item: Waiting) => number,
): Need | undefined {
  if (items.length === 0) {
    return undefined;
  }
  const item = items.reduce((latest, next) =>
    dueAt(next) > dueAt(latest) ? next : latest,
  );
  return {kind, item, count: items.length};
}

const waitEnd = ({coolingUntil = 0}: OpenItem) => coolingUntil;

export function lastWaitEnded(
  open: readonly OpenItem[],
  now: Timestamp,
): Timestamp {
  return open.reduce(
    (last, item) =>
      hasCooledOff(item, now) ? Math.max(last, waitEnd(item)) : last,
    0,
  );
}

export function revisitNeed(open: readonly OpenItem[], now: Timestamp) {
  return queue(
    'cooled',
    open.filter(item => hasCooledOff(item, now)),
    waitEnd,
  );
}

export function regretNeed(purchases: readonly BoughtItem[], today: LocalDate) {
  return queue(
    'regret',
    purchases.filter(item => isRegretDue(item, today)),
    ({regretDueAt}) => regretDueAt,
  );
}

export function balanceNeed(
  profile: Profile,
  today: LocalDate,
): Need | undefined {
  const flow = cashFlowOf(profile);
  return flow && isBalanceStale(flow, today)
    ? {kind: 'balance', enteredOn: flow.balanceOn}
    : undefined;
}

/** A budget whose spending was tracked in another month has no figure for this one. */
export function spendingNeed(
  categories: readonly Category[],
  expenses: readonly Expense[],
  dismissedFor: Month | undefined,
  today: LocalDate,
): Need | undefined {
  const month = monthOf(today);
  const lacksFigure = ({id}: Category) => {
    const figures = expenses.filter(({categoryId}) => categoryId === id);
    return (
      figures.length > 0 && figures.every(figure => figure.month !== month)
    );
  };
  return dismissedFor !== month && categories.some(lacksFigure)
    ? {kind: 'spending', month}
    : undefined;
}
