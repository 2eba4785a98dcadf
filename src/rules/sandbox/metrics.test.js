import {demoSample} from '../../../dev/samples/demo';
import {NOW} from '../../../test/support/now';
import {money} from '../money';
import {defaultProfile} from '../profile';
import {sideBySide} from './metrics';

const demo = demoSample(new Date(NOW).getTime(), 'en');
const item = (id, changes) => ({
  ...Object.values(demo.items)
    .flat()
    .find(each => each.id === id),
  ...changes,
});
const spent = {gadgets: '400.00', clothes: '250.00'};
const finances = {
  ...demo,
  today: '2027-01-07',
  budgets: demo.categories.map(category => ({
    category,
    spent: spent[category.id] ?? '0.00',
  })),
};
const trio = [item('headphones'), item('camera'), item('shoes')];

const rows = (items, changes) =>
  sideBySide(items, {...finances, ...changes}).metrics;
const row = (kind, items, changes) =>
  rows(items, changes).findLast(metric => metric.kind === kind);

test('each row has its own best, which need not be the cheapest item', () => {
  const overBudget = row('overBudget', trio);
  expect(overBudget.values.map(({overrun}) => money(overrun))).toEqual([
    '2199.00',
    '180.00',
    '349.00',
  ]);
  expect(overBudget.best).toEqual([false, true, false]);

  const lowest = row('lowest', trio);
  expect(lowest.values.map(money)).toEqual(['-499.00', '1520.00', '1901.00']);
  expect(lowest.best).toEqual([false, false, true]);

  expect(row('safeDate', trio)).toMatchObject({
    values: [{on: '2027-01-15'}, {on: '2027-01-07'}, {on: '2027-01-07'}],
    best: [false, true, true],
  });
});

test('nothing is best where all are equal', () => {
  const twins = [item('shoes'), item('shoes', {id: 'twin'})];
  expect(rows(twins).flatMap(({best}) => best)).not.toContain(true);
});

test('an item with no budget does not win the budget row', () => {
  expect(
    row('overBudget', [item('camera'), item('shoes', {categoryId: undefined})])
      .best,
  ).toEqual([false, false]);
});

test('an item that never becomes affordable loses to one that does', () => {
  expect(
    row('safeDate', [item('headphones'), item('shoes', {price: '9999999.99'})]),
  ).toMatchObject({
    values: [{on: '2027-01-15'}, {on: undefined}],
    best: [true, false],
  });
});

test('a bought item is not charged to its budget or the balance again', () => {
  const items = [item('camera'), item('shoes', {status: 'bought'})];
  for (const kind of ['overBudget', 'lowest', 'safeDate']) {
    expect(row(kind, items).values).toEqual([expect.anything(), undefined]);
  }
});

test('a stale balance claims no lowest balance and no safe date', () => {
  expect(row('lowest', trio, {today: '2027-01-14'})).toBeUndefined();
  expect(row('safeDate', trio, {today: '2027-01-14'})).toBeUndefined();
});

test('with nothing set up, only the rows that need no profile are left', () => {
  const kinds = rows(trio, {
    profile: defaultProfile('CNY'),
    budgets: [],
    goals: [],
  }).map(({kind}) => kind);
  expect([...new Set(kinds)]).toEqual(['price', 'substitutes', 'savings']);
});

test('a fourth substitute starts a new row', () => {
  const substitutes = [
    ...demo.substitutes,
    {id: 'film', name: 'films', unitPrice: '50.00'},
  ];
  expect(
    rows(trio, {substitutes})
      .filter(({kind}) => kind === 'substitutes')
      .map(({values}) => values[0]),
  ).toEqual([[109, 21, 2], [65]]);
});
