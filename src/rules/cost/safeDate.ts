import {plusDays, type LocalDate} from '../calendar';
import type {Amount} from '../money';
import {balanceAfter, paydaysAfter, type CashFlow} from './cashFlow';
import {CURVE_DAYS} from './curve';

const HORIZON_DAYS = 365;

/** The first day within a year on which buying keeps the balance at or above zero for 30 days. */
export function safeDate(
  price: Amount,
  flow: CashFlow,
  today: LocalDate,
): LocalDate | undefined {
  const paydays = paydaysAfter(today, HORIZON_DAYS + CURVE_DAYS, flow.payday);
  // The balance only rises on paydays. So only today or a payday can be the first
  // safe day, and a window is lowest on a payday's eve or on its own last day.
  const first = [0, ...paydays.filter(day => day <= HORIZON_DAYS)].find(
    start => {
      const end = start + CURVE_DAYS;
      const eves = paydays
        .filter(day => day > start && day <= end)
        .map(day => day - 1);
      return [...eves, end].every(day =>
        balanceAfter(flow, day, paydays).gte(price),
      );
    },
  );
  return first === undefined ? undefined : plusDays(today, first);
}
