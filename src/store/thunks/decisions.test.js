import {startStore} from '../../../test/support/store';
import {HOUR} from '../../rules/calendar';
import {selectItem} from '../selectors/items';
import {buy, giveUp, putTowardsGoal, undoBuy, undoGiveUp} from './decisions';

const choices = {
  regretOn: '2027-01-21',
  addToSpent: true,
  takeOffBalance: true,
};
const spentOnClothes = ({expenses}) =>
  expenses.find(
    ({categoryId, month}) => categoryId === 'clothes' && month === '2027-01',
  ).amount;

test('Buy charges once, and Undo takes it all back', async () => {
  const {dispatch, state} = await startStore({sample: 'demo'});
  const figures = () => [
    selectItem(state(), 'shoes').status,
    spentOnClothes(state()),
    state().profile.balance.amount,
  ];
  const purchase = dispatch(buy('shoes', choices));
  dispatch(buy('shoes', choices));
  expect(figures()).toEqual(['bought', '1149.00', '3301.00']);
  dispatch(undoBuy(purchase));
  dispatch(undoBuy(purchase));
  expect(figures()).toEqual(['considering', '250.00', '4200.00']);
  dispatch(
    buy('shoes', {...choices, addToSpent: false, takeOffBalance: false}),
  );
  expect(figures()).toEqual(['bought', '250.00', '4200.00']);
});

test('blocks fill a goal no further than its target, and Undo takes that back', async () => {
  const {dispatch, state, device} = await startStore({sample: 'demo'});
  const ids = ['headphones', 'camera', 'shoes', 'kettle'];
  dispatch(giveUp(ids));
  dispatch(putTowardsGoal(ids, 'computer'));
  expect([state().goals[1].saved, device.haptics.buzzes.get()]).toEqual([
    '9800.00',
    1,
  ]);
  expect(dispatch(undoGiveUp(ids))).toBe(true);
  expect([
    state().goals[1].saved,
    selectItem(state(), 'headphones').status,
  ]).toEqual(['5200.00', 'considering']);
});

test('a block cannot be undone after local midnight', async () => {
  const {dispatch, state, device} = await startStore({sample: 'demo'});
  dispatch(giveUp(['shoes']));
  device.clock.advance(3 * HOUR);
  expect([
    dispatch(undoGiveUp(['shoes'])),
    selectItem(state(), 'shoes').status,
  ]).toEqual([false, 'blocked']);
});
