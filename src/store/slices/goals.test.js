import {startStore} from '../../../test/support/store';
import {selectItem} from '../selectors/items';
import {giveUp, putTowardsGoal, undoGiveUp} from '../thunks/decisions';
import {goalDeleted, goalSaved} from './goals';

async function startWithDeposit() {
  const {dispatch, state} = await startStore({sample: 'demo'});
  dispatch(giveUp(['headphones']));
  dispatch(putTowardsGoal(['headphones'], 'travel'));
  return {dispatch, state, saved: () => state().goals.map(goal => goal.saved)};
}

test('undoing a block takes its deposit back out of the goal', async () => {
  const {dispatch, saved} = await startWithDeposit();
  expect(saved()).toEqual(['9299.00', '5200.00']);
  dispatch(undoGiveUp(['headphones']));
  expect(saved()).toEqual(['6000.00', '5200.00']);
});

test('a goal lowered since the deposit stops at zero', async () => {
  const {dispatch, state, saved} = await startWithDeposit();
  dispatch(goalSaved({...state().goals[0], saved: '100.00'}));
  dispatch(undoGiveUp(['headphones']));
  expect(saved()).toEqual(['0.00', '5200.00']);
});

test('a block can be undone after its goal was deleted', async () => {
  const {dispatch, state, saved} = await startWithDeposit();
  dispatch(goalDeleted('travel'));
  dispatch(undoGiveUp(['headphones']));
  expect(saved()).toEqual(['5200.00']);
  expect(selectItem(state(), 'headphones').status).toBe('considering');
});
