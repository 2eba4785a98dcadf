import {createSelector} from '@reduxjs/toolkit';
import type {RootState} from '../types';

export const selectRun = (state: RootState, id?: string) =>
  state.scenarioRuns.find(run => run.id === id);

export const selectRunsNewestFirst = createSelector(
  [(state: RootState) => state.scenarioRuns],
  runs => [...runs].sort((a, b) => b.workedOutAt - a.workedOutAt),
);
