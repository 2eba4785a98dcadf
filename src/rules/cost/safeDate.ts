import {plusDays, type LocalDate} from '../calendar';
import type {Amount} from '../money';
import {balanceAfter, paydaysAfter, type CashFlow} from './cashFlow';
import {CURVE_DAYS} from './curve';

const HORIZON_DAYS = 365;

// The balance only rises on paydays. So a window is lowest on a payday's eve or on
// its own last day, and only today or a payday can be the first safe day.
function holdsFrom(
  start: number,
  price: Amount,
  flow: CashFlow,
  paydays: readonly number[],
) {
  const end = start + CURVE_DAYS;
  const eves = paydays
    .filter(day => day > start && day <= end)
    .map(day => day - 1);
  return [...eves, end].every(day =>
    balanceAfter(flow, day, paydays).gte(price),
  );
}

/** Whether buying `day` days from now keeps the balance at or above zero for the 30 days after. */
export function isSafeDay(
  day: number,
  price: Amount,
  flow: CashFlow,
  today: LocalDate,
): boolean {
  return holdsFrom(
    day,
    price,
    flow,
    paydaysAfter(today, day + CURVE_DAYS, flow.payday),
  );
}

/** The first safe day within a year. */
export function safeDate(
  price: Amount,
  flow: CashFlow,
  today: LocalDate,
): LocalDate | undefined {
  const paydays = paydaysAfter(today, HORIZON_DAYS + CURVE_DAYS, flow.payday);
  const first = [0, ...paydays.filter(day => day <= HORIZON_DAYS)].find(day =>
    holdsFrom(day, price, flow, paydays),
  );
  return first === undefined ? undefined : plusDays(today, first);
}
