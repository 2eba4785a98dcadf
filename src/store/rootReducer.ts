import {combineReducers} from '@reduxjs/toolkit';
import {dataReplaced} from './events';
import {categoriesReducer} from './slices/categories';
import {deviceSlice} from './slices/device';
import {entitlementsSlice} from './slices/entitlements';
import {expensesReducer} from './slices/expenses';
import {goalsSlice} from './slices/goals';
import {itemsReducer} from './slices/items';
import {profileSlice} from './slices/profile';
import {sandboxesSlice} from './slices/sandboxes';
import {sandboxPicksSlice} from './slices/sandboxPicks';
import {scenarioRunsSlice} from './slices/scenarioRuns';
import {sessionSlice} from './slices/session';
import {settingsSlice} from './slices/settings';
import {substitutesSlice} from './slices/substitutes';

const slices = combineReducers({
  categories: categoriesReducer,
  device: deviceSlice.reducer,
  entitlements: entitlementsSlice.reducer,
  expenses: expensesReducer,
  goals: goalsSlice.reducer,
  items: itemsReducer,
  profile: profileSlice.reducer,
  sandboxes: sandboxesSlice.reducer,
  sandboxPicks: sandboxPicksSlice.reducer,
  scenarioRuns: scenarioRunsSlice.reducer,
  session: sessionSlice.reducer,
  settings: settingsSlice.reducer,
  substitutes: substitutesSlice.reducer,
});

export const rootReducer: typeof slices = (state, action) =>
  slices(
    dataReplaced.match(action)
      ? {...(state as ReturnType<typeof slices>), ...action.payload}
      : state,
    action,
  );
