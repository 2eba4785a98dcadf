import {defaultProfile} from '../profile';
import {workOutPhone} from './phone';

const phone = changes =>
  workOutPhone(
    {
      newPrice: '6999.00',
      tradeIn: '1800.00',
      years: '3',
      currentPrice: '5999.00',
      yearsOwned: '2.5',
      ...changes,
    },
    defaultProfile('CNY'),
  );

test('sets the new yearly cost against the current one', () => {
  expect(phone()).toMatchObject({
    newYearly: '1733.00',
    currentYearly: '2399.60',
    difference: '-666.60',
    breakEvenYears: 2.2,
    keeping: undefined,
  });
});

test('keeping it another year can still be cheaper', () => {
  expect(
    phone({repairs: '600.00', tradeInNextYear: '1000.00', newResale: '1500.00'})
      .keeping,
  ).toEqual({
    tradeInLost: '800.00',
    keepYearly: '1400.00',
    changeYearly: '1833.00',
    difference: '433.00',
  });
});

test('a trade-in above the price leaves money over', () => {
  expect(phone({newPrice: '1500.00'})).toMatchObject({
    netPrice: '-300.00',
    newYearly: '-100.00',
    breakEvenYears: undefined,
  });
});

test('a phone that was a gift is never matched', () => {
  expect(phone({currentPrice: '0.00'})).toMatchObject({
    currentYearly: '0.00',
    breakEvenYears: undefined,
  });
});
