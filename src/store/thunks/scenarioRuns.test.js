import {startStore} from '../../../test/support/store';
import {selectRun} from '../selectors/scenarioRuns';
import {goalDeleted, goalSaved} from '../slices/goals';
import {applyBonus, saveRun} from './scenarioRuns';

async function withBonus() {
  const store = await startStore({sample: 'demo'});
  const run = () => selectRun(store.state(), 'bonus-run');
  return {
    ...store,
    run,
    travel: () => store.state().goals.find(({id}) => id === 'travel'),
    apply: () => store.dispatch(applyBonus('bonus-run')),
    edit: changes =>
      store.dispatch(
        saveRun('bonus-run', {
          type: 'bonus',
          inputs: {...run().inputs, ...changes},
        }),
      ),
  };
}

test('Apply adds to the goals once, even after an edit, and buys nothing', async () => {
  const {state, apply, edit, travel} = await withBonus();
  const {items, profile} = state();
  apply();
  edit({savings: '5000.00'});
  expect(apply()).toBeUndefined();
  expect(travel().saved).toBe('18000.00');
  expect(state()).toMatchObject({items, profile});
});

test('an applied run stays applied when its goal has room again', async () => {
  const {dispatch, apply, edit, travel} = await withBonus();
  apply();
  dispatch(goalSaved({...travel(), target: '90000.00'}));
  edit({savings: '5000.00'});
  apply();
  expect(travel().saved).toBe('18000.00');
});

test('a goal that has filled up takes only its gap, and Undo takes back only that', async () => {
  const {dispatch, apply, run, travel} = await withBonus();
  dispatch(goalSaved({...travel(), saved: '17000.00'}));
  const undo = apply();
  expect([travel().saved, run().applied.total]).toEqual([
    '18000.00',
    '1000.00',
  ]);
  undo();
  undo();
  expect([travel().saved, run().applied]).toEqual(['17000.00', undefined]);
});

test('a bonus with an excess cannot be applied', async () => {
  const {apply, edit, travel} = await withBonus();
  edit({amount: '20000.00'});
  expect(apply()).toBeUndefined();
  expect(travel().saved).toBe('6000.00');
});

test('a run reads the same after its goal is deleted, and Apply does not bring the goal back', async () => {
  const {dispatch, apply, run, travel} = await withBonus();
  const before = run();
  dispatch(goalDeleted('travel'));
  apply();
  expect(run()).toEqual(before);
  expect(travel()).toBeUndefined();
});
