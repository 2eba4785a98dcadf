import {startStore} from '../../../test/support/store';
import {categoryDeleted, categorySaved} from '../events';
import {
  selectBudgets,
  selectCategory,
  selectExpensesIn,
} from '../selectors/finances';
import {selectItem} from '../selectors/items';
import {buy, undoBuy} from '../thunks/decisions';
import {enterSpending} from '../thunks/spending';

const gadgetsIn = (state, month) =>
  selectExpensesIn(state, month).find(
    ({categoryId}) => categoryId === 'gadgets',
  );

test('editing a category leaves the name and limit of earlier months', async () => {
  const {dispatch, state} = await startStore({sample: 'demo'});
  const category = {
    ...selectCategory(state(), 'gadgets'),
    name: 'Tech',
    monthlyLimit: '900.00',
  };
  dispatch(categorySaved({category, month: '2027-01', spent: '450.00'}));
  expect(gadgetsIn(state(), '2027-01')).toMatchObject({
    categoryName: 'Tech',
    monthlyLimit: '900.00',
    amount: '450.00',
  });
  expect(gadgetsIn(state(), '2026-12')).toMatchObject({
    categoryName: 'Gadgets',
    monthlyLimit: '1500.00',
  });
});

test('deleting a category keeps its items and its earlier months', async () => {
  const {dispatch, state} = await startStore({sample: 'demo'});
  dispatch(categoryDeleted({id: 'gadgets', month: '2027-01'}));
  expect(selectCategory(state(), 'gadgets')).toBeUndefined();
  expect(selectItem(state(), 'headphones').categoryId).toBeUndefined();
  expect(gadgetsIn(state(), '2027-01')).toBeUndefined();
  expect(gadgetsIn(state(), '2026-12').categoryName).toBe('Gadgets');
});

test('a new month starts empty, and a blank figure is not stored as 0', async () => {
  const {dispatch, state, device} = await startStore({sample: 'demo'});
  device.clock.moveTo('2027-02-01T00:01');
  expect(selectBudgets(state()).map(({spent}) => spent)).toEqual(
    Array(5).fill('0.00'),
  );

  dispatch(
    enterSpending('2027-02', [
      {categoryId: 'gadgets', spent: '80.00'},
      {categoryId: 'clothes', spent: '0.00'},
      {categoryId: 'home'},
    ]),
  );

  expect(selectExpensesIn(state(), '2027-02')).toMatchObject([
    {categoryId: 'gadgets', amount: '80.00'},
    {categoryId: 'clothes', amount: '0.00'},
  ]);
  expect(gadgetsIn(state(), '2027-01').amount).toBe('400.00');
  expect(state().settings.spendingPromptSeenFor).toBe('2027-02');
});

test('a purchase charges the spent figure and the balance, and Undo takes both back', async () => {
  const {dispatch, state} = await startStore({sample: 'demo'});
  const figures = () => [
    gadgetsIn(state(), '2027-01').amount,
    state().profile.balance.amount,
  ];
  const purchase = dispatch(
    buy('headphones', {
      regretOn: '2027-01-21',
      addToSpent: true,
      takeOffBalance: true,
    }),
  );
  expect(figures()).toEqual(['3699.00', '901.00']);
  dispatch(undoBuy(purchase));
  expect(figures()).toEqual(['400.00', '4200.00']);
});
