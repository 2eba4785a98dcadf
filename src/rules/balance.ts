import type {LocalDate} from './calendar';
import {cashFlowOf, estimateBalance} from './cost/cashFlow';
import {CURRENCIES} from './currencies';
import {money, toFixed, type Money} from './money';
import type {Profile} from './records';

export interface BalanceSuggestion {
  amount: Money;
  estimated: boolean;
  entered: NonNullable<Profile['balance']>;
}

/** The figure to offer for today, rounded so that the field accepts it as it stands. */
export function suggestBalance(
  profile: Profile,
  today: LocalDate,
): BalanceSuggestion | undefined {
  const entered = profile.balance;
  if (!entered) {
    return undefined;
  }
  const flow = entered.on < today ? cashFlowOf(profile) : undefined;
  const amount = flow ? estimateBalance(flow, today) : entered.amount;
  return {
    amount: money(toFixed(amount, CURRENCIES[profile.currency].places)),
    estimated: flow !== undefined,
    entered,
  };
}
