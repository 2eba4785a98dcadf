import {decimal, type Decimal} from '../money';
import type {Expense} from '../records';

const NEAR_LIMIT_PERCENT = 90;

export interface Cut extends Expense {
  /** Spent less the limit. Negative is what is left. */
  overrun: Decimal;
}

function isNearLimit({amount, monthlyLimit}: Expense): boolean {
  const spent = decimal(amount);
  // With nothing spent there is nothing to cut, even under a limit of zero.
  return (
    spent.gt(0) &&
    spent.times(100).gte(decimal(monthlyLimit).times(NEAR_LIMIT_PERCENT))
  );
}

/** The categories at 90% of their limit or more, the largest overrun first. */
export function suggestCuts(expenses: readonly Expense[]): Cut[] {
  return expenses
    .filter(isNearLimit)
    .map(expense => ({
      ...expense,
      overrun: decimal(expense.amount).minus(expense.monthlyLimit),
    }))
    .sort(
      (a, b) =>
        b.overrun.comparedTo(a.overrun) ||
        decimal(b.amount).comparedTo(a.amount),
    );
}
