import {
  dayInMonth,
  daysBetween,
  monthOf,
  shiftMonth,
  type LocalDate,
} from '../calendar';
import {decimal, money, type Decimal, type Money} from '../money';
import {monthlyIncomeOf} from '../profile';
import type {Profile} from '../records';

const FRESH_DAYS = 7;

export interface CashFlow {
  balance: Money;
  balanceOn: LocalDate;
  monthlyOut: Money;
  monthlyIncome: Money;
  payday: number;
}

/** Undefined until the profile has everything a forecast needs. */
export function cashFlowOf(profile: Profile): CashFlow | undefined {
  const {balance, fixedMonthlyOut, everydaySpending = 0, payday} = profile;
  const monthlyIncome = monthlyIncomeOf(profile);
  if (!balance || !fixedMonthlyOut || !monthlyIncome || !payday) {
    return undefined;
  }
  return {
    balance: balance.amount,
    balanceOn: balance.on,
    monthlyOut: money(decimal(fixedMonthlyOut).plus(everydaySpending)),
    monthlyIncome,
    payday,
  };
}

/** The paydays among days 1 to `days` after `start`. A balance entered on a payday already holds it. */
export function paydaysAfter(
  start: LocalDate,
  days: number,
  payday: number,
): number[] {
  const found = [];
  for (let month = monthOf(start); ; month = shiftMonth(month, 1)) {
    const day = daysBetween(start, dayInMonth(month, payday));
    if (day > days) {
      return found;
    }
    if (day > 0) {
      found.push(day);
    }
  }
}

export function balanceAfter(
  flow: CashFlow,
  days: number,
  paydays: readonly number[],
): Decimal {
  const paid = paydays.filter(payday => payday <= days).length;
  return decimal(flow.monthlyIncome)
    .times(paid)
    .plus(flow.balance)
    .minus(decimal(flow.monthlyOut).times(days).div(30));
}

/** After a week or a payday, the entered balance no longer says much about today. */
export function isBalanceStale(
  {balanceOn, payday}: CashFlow,
  today: LocalDate,
): boolean {
  const age = daysBetween(balanceOn, today);
  return age >= FRESH_DAYS || paydaysAfter(balanceOn, age, payday).length > 0;
}

export function estimateBalance(flow: CashFlow, today: LocalDate): Decimal {
  const age = Math.max(0, daysBetween(flow.balanceOn, today));
  return balanceAfter(
    flow,
    age,
    paydaysAfter(flow.balanceOn, age, flow.payday),
  );
}
