import {startStore} from '../../../test/support/store';
import {substituteDeleted, substituteSaved} from '../slices/substitutes';
import {confirmBalance, saveProfile} from './profile';

test('a change of currency relabels amounts and reseeds only untouched substitutes', async () => {
  const {dispatch, state} = await startStore({sample: 'demo'});
  dispatch(
    substituteSaved({id: 'coffee', preset: 'coffee', unitPrice: '28.00'}),
  );
  dispatch(substituteDeleted('trip'));
  const {items, categories, expenses, goals} = state();

  dispatch(saveProfile({currency: 'EUR', incomeMode: 'monthly'}));

  expect(state().substitutes).toMatchObject([
    {preset: 'coffee', unitPrice: '28.00'},
    {preset: 'hotpot', unitPrice: '20.00'},
  ]);
  expect(state()).toMatchObject({
    items,
    categories,
    expenses,
    goals,
    profile: {currency: 'EUR'},
  });
});

test('confirming the same balance dates it today', async () => {
  const {dispatch, state, device} = await startStore({sample: 'demo'});
  device.clock.moveTo('2027-01-20T00:01');
  dispatch(confirmBalance('4200.00'));
  expect(state().profile.balance).toEqual({
    amount: '4200.00',
    on: '2027-01-20',
  });
});
