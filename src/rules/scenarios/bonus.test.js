import {defaultProfile} from '../profile';
import {suggestSplit, workOutBonus} from './bonus';

const profile = defaultProfile('CNY');
const travel = {
  id: 'travel',
  target: '18000.00',
  saved: '6000.00',
  monthlyContribution: '1500.00',
};
const idle = {
  id: 'idle',
  target: '4000.00',
  saved: '0.00',
  monthlyContribution: '0.00',
};
const inputs = {
  amount: '34920.00',
  shares: [{goal: travel, amount: '12000.00'}],
  savings: '10000.00',
  wishes: [{price: '3500.00'}],
};

test('shows what remains, the days gained and the growth of the savings', () => {
  const result = workOutBonus(inputs, profile);
  expect(result.remaining).toBe('9420.00');
  expect(result.gains).toEqual([{goalId: 'travel', days: 240}]);
  expect(result.growth.map(({value}) => value)).toEqual([
    '10304.16',
    '11616.17',
    '13493.54',
  ]);
});

test('giving out too much leaves an excess', () => {
  expect(workOutBonus({...inputs, amount: '20000.00'}, profile).remaining).toBe(
    '-5500.00',
  );
});

test('a goal with no contribution gains no countable days', () => {
  const shares = [{goal: idle, amount: '100.00'}];
  expect(workOutBonus({...inputs, shares}, profile).gains).toEqual([]);
});

test.each([
  [
    'in proportion to the gaps',
    '10000.00',
    [travel, idle],
    ['3750.00', '1250.00'],
    '3000.00',
  ],
  [
    'up to the gaps',
    '100000.00',
    [travel, idle],
    ['12000.00', '4000.00'],
    '64000.00',
  ],
  ['into savings with no goals', '10000.00', [], [], '8000.00'],
])('the goals’ half is split %s', (_, amount, goals, shares, savings) => {
  expect(suggestSplit(amount, goals, 'CNY')).toEqual({shares, savings});
});
