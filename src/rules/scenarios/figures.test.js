import fc from 'fast-check';
import {decimal, sum} from '../money';
import {apportion, roundingFor} from './figures';

test('shares add up to the total, each within a cent of its exact part', () => {
  fc.assert(
    fc.property(
      fc.nat(),
      fc.array(fc.integer({min: 1, max: 1e9}), {minLength: 1}),
      (cents, weights) => {
        const total = decimal(cents).div(100);
        const shares = apportion(total, weights, 'CNY');
        expect(sum(shares).eq(total)).toBe(true);
        shares.forEach((share, index) => {
          const exact = total.times(weights[index]).div(sum(weights));
          expect(share.minus(exact).abs().lt(0.01)).toBe(true);
          expect(share.decimalPlaces()).toBeLessThanOrEqual(2);
        });
      },
    ),
  );
});

test('yen are shared whole and rounded once', () => {
  expect(apportion(decimal(100), [1, 1, 1], 'JPY').map(Number)).toEqual([
    34, 33, 33,
  ]);
  expect(roundingFor('JPY')(decimal('10.496'))).toBe('10.00');
});
