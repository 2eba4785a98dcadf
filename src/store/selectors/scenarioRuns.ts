import {createSelector} from '@reduxjs/toolkit';
import {ZERO} from '../../rules/money';
import {pendingDeposits} from '../../rules/scenarios/bonus';
import type {RootState} from '../types';

export const selectRun = (state: RootState, id?: string) =>
  state.scenarioRuns.find(run => run.id === id);

export const selectRunsNewestFirst = createSelector(
  [(state: RootState) => state.scenarioRuns],
  runs => [...runs].sort((a, b) => b.workedOutAt - a.workedOutAt),
);

/** What applying this run would add to the goals. */
export function selectPendingTotal(state: RootState, id: string) {
  const run = selectRun(state, id);
  return run?.type === 'bonus' ? pendingDeposits(run, state.goals).total : ZERO;
}
