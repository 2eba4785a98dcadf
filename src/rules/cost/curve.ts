import {daysBetween, type LocalDate} from '../calendar';
import {smaller, sum, type Decimal} from '../money';
import {
  balanceAfter,
  isBalanceStale,
  paydaysAfter,
  type CashFlow,
} from './cashFlow';
import type {Payment} from './payment';

export const CURVE_DAYS = 30;

export interface CurvePoint {
  day: number;
  ifBought: Decimal;
  ifNot: Decimal;
}

export interface Curve {
  flow: CashFlow;
  start: LocalDate;
  /** Days 0 to 30. */
  points: CurvePoint[];
  paydays: number[];
  paymentDays: number[];
  lowest: Decimal;
  /** A stale balance still draws a curve, but no day is claimed to be below zero. */
  stale: boolean;
  daysBelowZero: number[];
  belowZeroAnyway: boolean;
}

export function balanceCurve(
  payments: readonly Payment[],
  flow: CashFlow,
  today: LocalDate,
): Curve {
  const paydays = paydaysAfter(today, CURVE_DAYS, flow.payday);
  const due = payments
    .map(({on, amount}) => ({day: daysBetween(today, on), amount}))
    .filter(({day}) => day <= CURVE_DAYS);
  const points = Array.from({length: CURVE_DAYS + 1}, (_, day) => {
    const ifNot = balanceAfter(flow, day, paydays);
    const paid = sum(
      due.filter(payment => payment.day <= day).map(({amount}) => amount),
    );
    return {day, ifNot, ifBought: ifNot.minus(paid)};
  });
  const stale = isBalanceStale(flow, today);
  const claimed = stale ? [] : points;
  return {
    flow,
    start: today,
    points,
    paydays,
    paymentDays: due.map(({day}) => day),
    lowest: points
      .map(({ifBought}) => ifBought)
      .reduce((a, b) => smaller(a, b)),
    stale,
    daysBelowZero: claimed
      .filter(({ifBought}) => ifBought.lt(0))
      .map(({day}) => day),
    belowZeroAnyway: claimed.some(({ifNot}) => ifNot.lt(0)),
  };
}
