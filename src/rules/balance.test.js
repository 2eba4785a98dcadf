import {suggestBalance} from './balance';
import {defaultProfile} from './profile';

const profile = {
  ...defaultProfile('CNY'),
  income: '12000.00',
  balance: {amount: '4200.00', on: '2027-01-07'},
  fixedMonthlyOut: '5000.00',
  payday: 15,
};

test.each([
  ['on its own day it is as entered', {}, '2027-01-07', '4200.00', false],
  [
    'with the clock set back it is as entered',
    {},
    '2027-01-01',
    '4200.00',
    false,
  ],
  ['it runs down with the outflows', {}, '2027-01-14', '3033.33', true],
  ['it takes in the payday', {}, '2027-01-15', '14866.67', true],
  [
    'it can go below zero',
    {everydaySpending: '25000.00'},
    '2027-01-14',
    '-2800.00',
    true,
  ],
  [
    'in yen it has no decimals',
    {currency: 'JPY'},
    '2027-01-15',
    '14867.00',
    true,
  ],
  [
    'without a payday it is not estimated',
    {payday: undefined},
    '2027-01-20',
    '4200.00',
    false,
  ],
])('the suggested balance: %s', (_, changes, today, amount, estimated) => {
  expect(suggestBalance({...profile, ...changes}, today)).toEqual({
    amount,
    estimated,
    entered: profile.balance,
  });
});

test('nothing is suggested before a balance was entered', () => {
  expect(suggestBalance(defaultProfile('CNY'), '2027-01-07')).toBeUndefined();
});
