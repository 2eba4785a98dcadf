import fc from 'fast-check';
import {decimal, money, sum} from './money';
import {totalPrice} from './prices';

test('a total in whole cents is the decimal total', () => {
  const price = fc
    .integer({min: 1, max: 999_999_999})
    .map(cents => money(decimal(cents).div(100)));
  fc.assert(
    fc.property(fc.array(price, {maxLength: 200, size: 'max'}), prices => {
      expect(totalPrice(prices.map(each => ({price: each}))).toFixed()).toBe(
        sum(prices).toFixed(),
      );
    }),
  );
});
