import {money} from '../money';
import {defaultProfile} from '../profile';
import {cashFlowOf, estimateBalance} from './cashFlow';
import {itemCost} from './whatIf';

const today = '2027-01-07';
const profile = {
  ...defaultProfile('CNY'),
  income: '12000.00',
  hoursPerMonth: 160,
  balance: {amount: '4200.00', on: today},
  fixedMonthlyOut: '6000.00',
  payday: 15,
};
const budget = (id, monthlyLimit, spent) => ({
  category: {id, monthlyLimit},
  spent,
});

function costOf(price, {whatIf, item, changes, ...finances} = {}) {
  return itemCost(
    {status: 'considering', price: money(price), categoryId: 'own', ...item},
    {
      today,
      profile: {...profile, ...changes},
      substitutes: [],
      budgets: [],
      goals: [],
      ...finances,
    },
    whatIf,
  );
}

test('the verdict names the largest consequence', () => {
  const goals = [{target: '9000', saved: '0', monthlyContribution: '600'}];
  expect(costOf(3299).verdict).toEqual({
    kind: 'belowZero',
    days: 3,
    anyway: false,
    once: {on: today, safeOn: '2027-01-15'},
  });
  expect(
    costOf(500, {goals, budgets: [budget('own', '400', '0')]}).verdict.kind,
  ).toBe('overBudget');
  expect(costOf(2800).verdict.kind).toBe('tight');
  expect(costOf(500, {goals}).verdict).toMatchObject({
    kind: 'goalDelay',
    days: 25,
  });
  expect(costOf(1200).verdict.kind).toBe('work');
  expect(costOf(100, {goals}).verdict.kind).toBe('fits');
  expect(costOf(100, {changes: {income: undefined}}).verdict.kind).toBe(
    'needsProfile',
  );
});

test('it says so when the balance goes below zero anyway, or no day is safe', () => {
  expect(
    costOf(100, {changes: {everydaySpending: '15000.00'}}).verdict,
  ).toMatchObject({anyway: true, once: {safeOn: undefined}});
});

test.each([
  ['2027-01-01', '2027-01-07', false, '3000.00'],
  ['2027-01-01', '2027-01-08', true, '2800.00'],
  ['2027-01-14', '2027-01-15', true, '16000.00'],
  ['2027-01-15', '2027-01-16', false, '4000.00'],
])('a balance from %s on %s: stale is %s', (on, day, stale, estimate) => {
  const changes = {balance: {amount: '4200.00', on}};
  const {curve, verdict} = costOf(9000, {today: day, changes});
  expect([
    curve.stale,
    curve.daysBelowZero.length === 0,
    verdict.kind !== 'belowZero',
  ]).toEqual([stale, stale, stale]);
  expect(
    money(estimateBalance(cashFlowOf({...profile, ...changes}), day)),
  ).toBe(estimate);
});

test('the squeeze puts the own budget first and tells old overrun from new', () => {
  const {own, others} = costOf(600, {
    budgets: [
      budget('exact', '600', '0'),
      budget('small', '500', '0'),
      budget('over', '1000', '1200'),
      budget('own', '1000', '500'),
    ],
  }).squeeze;
  const lines = [...own, ...others].map(line => [
    line.category.id,
    money(line.overrun),
    money(line.alreadyOver),
  ]);
  expect(lines).toEqual([
    ['own', '100.00', '0.00'],
    ['over', '800.00', '200.00'],
    ['small', '100.00', '0.00'],
  ]);
});

test('instalments charge the curve on their days, the budget this month, and the rest in full', () => {
  const cost = costOf(5999, {
    budgets: [budget('own', '200', '0')],
    whatIf: {instalments: {amount: '299.00', months: 24}, uses: 100},
    today: '2027-02-07',
    changes: {balance: {amount: '1500.00', on: '2027-02-07'}},
  });
  expect(
    [
      cost.total,
      cost.extra,
      cost.perUse,
      cost.squeeze.own[0].overrun,
      cost.work.hours,
    ].map(money),
  ).toEqual(['7176.00', '1177.00', '71.76', '99.00', '95.68']);
  expect(cost.curve.paymentDays).toEqual([0, 28]);
  expect(cost.verdict).toEqual({
    kind: 'belowZero',
    days: 1,
    anyway: false,
    once: undefined,
  });
});

test('a later day is judged by the 30 days after it, beyond the curve too', () => {
  expect(costOf(3299, {whatIf: {daysFromNow: 8}}).curve.daysBelowZero).toEqual(
    [],
  );
  expect(costOf(10000, {whatIf: {daysFromNow: 29}}).verdict).toEqual({
    kind: 'belowZeroLater',
    on: '2027-02-05',
  });
});

test('a bought item keeps the wage of its day and is not charged again', () => {
  const cost = costOf(800, {
    item: {status: 'bought', wage: {pay: '100.00', hours: 1}},
    budgets: [budget('own', '1000', '800')],
  });
  expect([money(cost.work.hours), cost.squeeze.own, cost.curve]).toEqual([
    '8.00',
    [],
    undefined,
  ]);
});
