import {decimal, type Decimal, type Money} from './money';

/** Adds whole cents, which is as exact as `sum` and quick enough for thousands of items on a keystroke. */
export function totalPrice(items: readonly {price: Money}[]): Decimal {
  const cents = items.reduce(
    (total, {price}) => total + BigInt(price.replace('.', '')),
    BigInt(0),
  );
  return decimal(`${cents}e-2`);
}
