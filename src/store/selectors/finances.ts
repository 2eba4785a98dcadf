import {createSelector} from '@reduxjs/toolkit';
import type {Month} from '../../rules/calendar';
import type {Finances} from '../../rules/cost/simulation';
import type {Budget} from '../../rules/cost/squeeze';
import {ZERO} from '../../rules/money';
import {wageOf} from '../../rules/profile';
import type {RootState} from '../types';
import {selectThisMonth, selectToday} from './session';

export const selectProfile = (state: RootState) => state.profile;
export const selectCategories = (state: RootState) => state.categories;
export const selectGoals = (state: RootState) => state.goals;
const selectSubstitutes = (state: RootState) => state.substitutes;
export const selectCategory = (state: RootState, id?: string) =>
  state.categories.find(category => category.id === id);
export const selectWage = createSelector([selectProfile], wageOf);

export const selectExpensesIn = createSelector(
  [(state: RootState) => state.expenses, (_: RootState, month: Month) => month],
  (expenses, month) => expenses.filter(expense => expense.month === month),
);

export const selectBudgets = createSelector(
  [
    selectCategories,
    (state: RootState) => selectExpensesIn(state, selectThisMonth(state)),
  ],
  (categories, expenses): Budget[] =>
    categories.map(category => ({
      category,
      spent:
        expenses.find(({categoryId}) => categoryId === category.id)?.amount ??
        ZERO,
    })),
);

export const selectFinances = createSelector(
  [selectToday, selectProfile, selectSubstitutes, selectBudgets, selectGoals],
  (today, profile, substitutes, budgets, goals): Finances => ({
    today,
    profile,
    substitutes,
    budgets,
    goals,
  }),
);
