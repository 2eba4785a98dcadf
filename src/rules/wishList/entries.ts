import type {Month} from '../calendar';
import type {Decimal} from '../money';
import {totalPrice} from '../prices';
import type {BlockedItem, BoughtItem, Item} from '../records';
import {sortItems, type SortOrder} from './order';

const STATUSES = ['considering', 'cooling', 'bought', 'blocked'] as const;

export interface GroupHeading {
  kind: 'group';
  id: string;
  status: Item['status'];
  count: number;
  total: Decimal;
  /** The unfolded month that the group lies in. */
  month?: Month;
}

export interface MonthOfDecisions {
  month: Month;
  bought: readonly BoughtItem[];
  blocked: readonly BlockedItem[];
  blockedTotal: Decimal;
}

export interface MonthFold extends MonthOfDecisions {
  kind: 'month';
  id: string;
  unfolded: boolean;
}

/** One line of the wish list. */
export type Entry =
  Item | GroupHeading | MonthFold | {kind: 'earlier'; id: string};

/** Each status that has items, under its heading, in the order given. */
export function statusGroups(items: readonly Item[], month?: Month): Entry[] {
  const groups = STATUSES.map((status): Entry[] => {
    const members = items.filter(item => item.status === status);
    const heading: Entry[] = [
      {
        kind: 'group',
        id: `group:${status}${month ?? ''}`,
        month,
        status,
        count: members.length,
        total: totalPrice(members),
      },
    ];
    return members.length > 0 ? heading.concat(members) : [];
  });
  return groups.reduce((all, group) => all.concat(group));
}

/** The latest month first. Only an unfolded month lists its items. */
export function foldedMonths(
  months: readonly MonthOfDecisions[],
  unfoldedMonths: readonly Month[],
  order: SortOrder,
): Entry[] {
  const folds = months
    .filter(({bought, blocked}) => bought.length + blocked.length > 0)
    .sort((a, b) => (a.month < b.month ? 1 : -1))
    .flatMap(({month, bought, blocked, blockedTotal}): Entry[] => {
      const unfolded = unfoldedMonths.includes(month);
      const fold: MonthFold = {
        kind: 'month',
        id: `month:${month}`,
        month,
        bought,
        blocked,
        blockedTotal,
        unfolded,
      };
      return unfolded
        ? [
            fold,
            ...statusGroups(sortItems([...bought, ...blocked], order), month),
          ]
        : [fold];
    });
  return folds.length > 0
    ? [{kind: 'earlier', id: 'group:earlier'}, ...folds]
    : [];
}
