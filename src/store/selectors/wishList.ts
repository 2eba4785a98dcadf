import {createSelector} from '@reduxjs/toolkit';
import type {Month} from '../../rules/calendar';
import {hoursDecided} from '../../rules/cost/hours';
import {money, sum} from '../../rules/money';
import {foldedMonths, statusGroups} from '../../rules/wishList/entries';
import {sortItems, type SortOrder} from '../../rules/wishList/order';
import {searchAmong} from '../../rules/wishList/search';
import {monthsOf} from '../itemsByMonth';
import type {RootState} from '../types';
import {selectWage} from './finances';
import {
  selectItemsByMonth,
  selectMonthSummaries,
  selectOpenItems,
  selectThisMonthSummary,
  summariseMonth,
} from './items';
import {selectThisMonth} from './session';

const givenOrder = (_: RootState, order: SortOrder) => order;

// Later months too: flying west across a month's turn must not hide a decision.
const selectOtherMonths = createSelector(
  [selectItemsByMonth, selectThisMonth],
  (items, thisMonth) =>
    monthsOf(items)
      .filter(([month]) => month !== thisMonth)
      .map(([month, filed]) => ({month, ...summariseMonth(filed)})),
);

/** Every undecided item, this month's decisions, then the other months. */
export const selectEntries = createSelector(
  [
    selectOpenItems,
    selectThisMonthSummary,
    selectOtherMonths,
    givenOrder,
    (_: RootState, _order: SortOrder, unfolded: readonly Month[]) => unfolded,
  ],
  (open, {bought, blocked}, otherMonths, order, unfolded) =>
    statusGroups(sortItems([...open, ...bought, ...blocked], order)).concat(
      foldedMonths(otherMonths, unfolded, order),
    ),
);

/** A search through all months. It is sorted beforehand, so that a keystroke only filters. */
export const selectSearch = createSelector(
  [selectItemsByMonth, givenOrder],
  (items, order) => {
    const find = searchAmong(sortItems(Object.values(items).flat(), order));
    return (query: string) => statusGroups(find(query));
  },
);

export const selectBlockedFigures = createSelector(
  [selectThisMonthSummary, selectMonthSummaries, selectWage],
  ({blocked, blockedTotal}, months, wage) => ({
    total: money(blockedTotal),
    count: blocked.length,
    hours: blocked.length > 0 ? hoursDecided(blocked, wage) : undefined,
    allTime: money(sum(months.map(month => month.blockedTotal))),
  }),
);
