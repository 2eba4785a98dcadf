import {budgetProgress, goalProgress, monthsToReach} from './progress';

const asNumbers = figures =>
  Object.fromEntries(
    Object.entries(figures).map(([name, value]) => [name, value.toNumber()]),
  );
const budget = (spent, monthlyLimit) => ({spent, category: {monthlyLimit}});
const goal = (saved, target, monthlyContribution) => ({
  saved,
  target,
  monthlyContribution,
});

test.each([
  [[budget('950.00', '1000.00')], {within: 950, left: 50, over: 0}],
  [[budget('1000.00', '1000.00')], {within: 1000, left: 0, over: 0}],
  [[budget('0.01', '0.00')], {within: 0, left: 0, over: 0.01}],
  [
    [budget('1360.00', '1200.00'), budget('250.00', '800.00')],
    {spent: 1610, limit: 2000, left: 390, over: 0},
  ],
])('budgets %j stand at %j', (budgets, expected) => {
  expect(asNumbers(budgetProgress(budgets))).toMatchObject(expected);
});

test('a goal one cent short does not read 100%', () => {
  expect(
    goalProgress([goal('999.99', '1000.00', '0.00')]).share.toNumber(),
  ).toBe(0.99);
});

test('a reached goal takes no contribution, and its surplus fills no other', () => {
  expect(
    asNumbers(
      goalProgress([
        goal('1500.00', '1000.00', '100.00'),
        goal('200.00', '1000.00', '50.00'),
      ]),
    ),
  ).toEqual({
    target: 2000,
    saved: 1700,
    gap: 800,
    share: 0.6,
    monthly: 50,
  });
});

test.each([
  [goal('6000.00', '18000.00', '1500.00'), 8],
  [goal('5999.99', '18000.00', '1500.00'), 9],
  [goal('0.00', '18000.00', '0.00'), undefined],
])('%j is %s months away', (saving, months) => {
  expect(monthsToReach(saving)).toBe(months);
});
