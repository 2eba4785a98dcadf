import {adjusted, ZERO} from '../../rules/money';
import type {ScenarioDraft} from '../../rules/records';
import {pendingDeposits} from '../../rules/scenarios/bonus';
import {workOutRun} from '../../rules/scenarios/run';
import {selectFinances, selectGoals} from '../selectors/finances';
import {selectRun} from '../selectors/scenarioRuns';
import {goalSaved} from '../slices/goals';
import {runSaved} from '../slices/scenarioRuns';
import type {AppThunk} from '../types';
import {catchUp} from './time';

/** Works the draft out against today's finances, as a new run or in place of the one with this id. */
export const saveRun =
  (id: string, draft: ScenarioDraft): AppThunk =>
  (dispatch, getState) => {
    const now = dispatch(catchUp());
    const state = getState();
    const base = selectRun(state, id) ?? {id, createdAt: now};
    dispatch(runSaved(workOutRun(base, draft, selectFinances(state), now)));
  };

type Deposits = ReturnType<typeof pendingDeposits>['deposits'];

const moveDeposits =
  (deposits: Deposits, direction: 1 | -1): AppThunk =>
  (dispatch, getState) => {
    for (const {goalId, amount} of deposits) {
      const goal = selectGoals(getState()).find(({id}) => id === goalId);
      if (goal) {
        dispatch(
          goalSaved({...goal, saved: adjusted(goal.saved, amount, direction)}),
        );
      }
    }
  };

/** Adds a bonus's shares to the goals, once. Gives a function that undoes it. */
export const applyBonus =
  (id: string): AppThunk<(() => void) | undefined> =>
  (dispatch, getState) => {
    const at = dispatch(catchUp());
    const run = selectRun(getState(), id);
    if (run?.type !== 'bonus') {
      return undefined;
    }
    const {deposits, total} = pendingDeposits(run, selectGoals(getState()));
    if (total === ZERO) {
      return undefined;
    }
    dispatch(runSaved({...run, applied: {at, total}}));
    dispatch(moveDeposits(deposits, 1));
    return () => {
      const current = selectRun(getState(), id);
      if (current?.type === 'bonus' && current.applied) {
        dispatch(runSaved({...current, applied: undefined}));
        dispatch(moveDeposits(deposits, -1));
      }
    };
  };
