import {createSelector, lruMemoize} from '@reduxjs/toolkit';
import {shallowEqual} from 'react-redux';
import type {Month} from '../../rules/calendar';
import {
  buildReport,
  monthsBefore,
  type MonthDecisions,
} from '../../rules/report/monthReport';
import {yearsOf} from '../../rules/report/years';
import type {RootState} from '../types';
import {selectExpensesIn, selectWage} from './finances';
import {selectItemsByMonth, selectMonthSummary} from './items';
import {selectThisMonth} from './session';

const askedMonth = (_: RootState, month: Month) => month;
const rememberedMonthsBefore = lruMemoize(monthsBefore);

const selectDecisions = createSelector(
  [selectMonthSummary, askedMonth],
  (summary, month): MonthDecisions => ({...summary, month}),
);

const selectEarlierDecisions = lruMemoize(
  (state: RootState, month: Month) =>
    rememberedMonthsBefore(month).map(earlier =>
      selectDecisions(state, earlier),
    ),
  {resultEqualityCheck: shallowEqual},
);

// Today's wage fills in for this month only: in a past one, each raise would rewrite the hours.
const selectFallbackWage = (state: RootState, month: Month) =>
  month === selectThisMonth(state) ? selectWage(state) : undefined;

/** Reads six months of items, however many years there are. */
export const selectReport = createSelector(
  [
    selectDecisions,
    selectEarlierDecisions,
    selectExpensesIn,
    selectFallbackWage,
  ],
  buildReport,
);

export function selectDecisionCount(state: RootState, month: Month): number {
  const {bought, blocked} = selectMonthSummary(state, month);
  return bought.length + blocked.length;
}

/** The years that hold records, with this year and the year of `month`. */
export const selectReportYears = createSelector(
  [
    selectItemsByMonth,
    (state: RootState) => state.expenses,
    selectThisMonth,
    askedMonth,
  ],
  (items, expenses, thisMonth, month) =>
    yearsOf([
      ...(Object.keys(items) as Month[]),
      ...expenses.map(expense => expense.month),
      thisMonth,
      month,
    ]),
);
