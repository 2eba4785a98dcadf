import BaseDecimal from 'decimal.js';

/** Forty digits keep compound interest on the largest amount exact to the cent. */
const Precise = BaseDecimal.clone({
  precision: 40,
  rounding: BaseDecimal.ROUND_HALF_UP,
});

export type Decimal = BaseDecimal;

/** An amount as it is stored: a decimal string with two places. */
export type Money = string & {readonly brand: 'Money'};

/** A stored amount, or an unrounded result on its way to the screen. */
export type Amount = Money | Decimal;

export function decimal(value: BaseDecimal.Value): Decimal {
  return new Precise(value);
}

/** Rounds half up. Rounding first is what keeps −0.001 from becoming −0.00. */
export function toFixed(value: BaseDecimal.Value, places: number): string {
  return decimal(value).toDecimalPlaces(places).toFixed(places);
}

export function money(value: BaseDecimal.Value): Money {
  return toFixed(value, 2) as Money;
}

export function sum(values: readonly BaseDecimal.Value[]): Decimal {
  return values.reduce<Decimal>(
    (total, value) => total.plus(value),
    decimal(0),
  );
}

export function larger(a: BaseDecimal.Value, b: BaseDecimal.Value): Decimal {
  return Precise.max(a, b);
}

export function smaller(a: BaseDecimal.Value, b: BaseDecimal.Value): Decimal {
  return Precise.min(a, b);
}

/** Adds to a running figure, or takes back from it. It may have been edited since, so it stops at zero. */
export function adjusted(figure: Money, by: Money, sign: 1 | -1): Money {
  return money(larger(decimal(by).times(sign).plus(figure), 0));
}

export const ZERO = money(0);
