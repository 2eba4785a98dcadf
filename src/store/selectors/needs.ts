import {createSelector} from '@reduxjs/toolkit';
import {
  balanceNeed,
  regretNeed,
  spendingNeed,
} from '../../rules/wishList/needs';
import type {RootState} from '../types';
import {selectCategories, selectProfile} from './finances';
import {selectOpenItems, selectUnansweredPurchases} from './items';
import {selectToday} from './session';

const selectRegretNeed = createSelector(
  [selectUnansweredPurchases, selectToday],
  regretNeed,
);
const selectBalanceNeed = createSelector(
  [selectProfile, selectToday],
  balanceNeed,
);
const selectSpendingNeed = createSelector(
  [
    selectCategories,
    (state: RootState) => state.expenses,
    (state: RootState) => state.settings.spendingPromptSeenFor,
    selectToday,
  ],
  spendingNeed,
);

/** The needs that go by the day. Finished cooling goes by the clock. */
export const selectTodaysNeeds = createSelector(
  [selectRegretNeed, selectBalanceNeed, selectSpendingNeed],
  (...needs) => needs.filter(need => need !== undefined),
);

/** Something is cooling and the user wants its reminder, but the system will not show it. */
export const selectRemindersRefused = (state: RootState) =>
  state.session.notificationsDenied &&
  state.settings.notificationsOn &&
  selectOpenItems(state).some(({status}) => status === 'cooling');
