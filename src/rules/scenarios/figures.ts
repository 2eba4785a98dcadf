import {hoursOfWork} from '../cost/hours';
import {CURRENCIES, type Currency} from '../currencies';
import {
  decimal,
  money,
  sum,
  toFixed,
  type Amount,
  type Decimal,
} from '../money';
import {wageOf} from '../profile';
import type {Profile} from '../records';

/** A result is stored as it will be shown, so that it is rounded only once. */
export const roundingFor = (currency: Currency) => (value: Amount | number) =>
  money(toFixed(value, CURRENCIES[currency].places));

export function hoursFigure(amount: Amount, profile: Profile) {
  const wage = wageOf(profile);
  return wage && toFixed(hoursOfWork(decimal(amount).abs(), wage), 1);
}

/** Splits `total` by weight. The odd cents go to the largest remainders, so the shares add up. */
export function apportion(
  total: Decimal,
  weights: readonly (Amount | number)[],
  currency: Currency,
): Decimal[] {
  const scale =
    10 ** Math.max(CURRENCIES[currency].places, total.decimalPlaces());
  const units = total.times(scale);
  const whole = sum(weights);
  const shares = weights.map(weight => ({
    units: units.times(weight).divToInt(whole),
    remainder: units.times(weight).mod(whole),
  }));
  const odd = units.minus(sum(shares.map(share => share.units))).toNumber();
  const toppedUp = [...shares]
    .sort((a, b) => b.remainder.comparedTo(a.remainder))
    .slice(0, odd);
  return shares.map(share =>
    share.units.plus(toppedUp.includes(share) ? 1 : 0).div(scale),
  );
}

export function directionOf(change: Amount) {
  if (decimal(change).isZero()) {
    return 'same';
  }
  return decimal(change).gt(0) ? 'more' : 'less';
}
