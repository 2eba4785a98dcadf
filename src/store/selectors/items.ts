import {createSelector, lruMemoize, weakMapMemoize} from '@reduxjs/toolkit';
import type {Month} from '../../rules/calendar';
import type {Decimal} from '../../rules/money';
import {totalPrice} from '../../rules/prices';
import {
  isOpen,
  type BlockedItem,
  type BoughtItem,
  type Item,
  type OpenItem,
} from '../../rules/records';
import {findItem} from '../itemsByMonth';
import {sameRecords} from '../lists';
import type {RootState} from '../types';
import {selectThisMonth} from './session';

export interface MonthSummary {
  open: OpenItem[];
  bought: BoughtItem[];
  blocked: BlockedItem[];
  unanswered: BoughtItem[];
  boughtTotal: Decimal;
  blockedTotal: Decimal;
}

/** Remembered per month, so that a change adds up only the month it touched. */
export const summariseMonth = weakMapMemoize(
  (items: readonly Item[]): MonthSummary => {
    const bought = items.filter(item => item.status === 'bought');
    const blocked = items.filter(item => item.status === 'blocked');
    return {
      open: items.filter(isOpen),
      bought,
      blocked,
      unanswered: bought.filter(({regret}) => !regret),
      boughtTotal: totalPrice(bought),
      blockedTotal: totalPrice(blocked),
    };
  },
);

const NO_ITEMS: Item[] = [];
const keepEqualList = {
  memoize: lruMemoize,
  memoizeOptions: {resultEqualityCheck: sameRecords},
};

export const selectItemsByMonth = (state: RootState) => state.items;
export const selectItem = (state: RootState, id: string) =>
  findItem(state.items, id);
export const selectMonthSummary = (state: RootState, month: Month) =>
  summariseMonth(state.items[month] ?? NO_ITEMS);
export const selectThisMonthSummary = (state: RootState) =>
  selectMonthSummary(state, selectThisMonth(state));

export const selectMonthSummaries = createSelector(
  [selectItemsByMonth],
  items => Object.values(items).map(month => summariseMonth(month)),
);
export const selectOpenItems = createSelector(
  [selectMonthSummaries],
  months => months.flatMap(({open}) => open),
  keepEqualList,
);
export const selectUnansweredPurchases = createSelector(
  [selectMonthSummaries],
  months => months.flatMap(({unanswered}) => unanswered),
  keepEqualList,
);
