import {decimal, larger, sum, type Decimal, type Money} from '../money';
import type {Category} from '../records';
import type {Payment} from './payment';

/** A category with what has been spent from it this month. */
export interface Budget {
  category: Category;
  spent: Money;
}

export interface SqueezeLine extends Budget {
  charge: Decimal;
  /** Spent plus charge, less the limit. Negative is what would be left. */
  overrun: Decimal;
  /** The part of the overrun that was there before the charge. */
  alreadyOver: Decimal;
}

export interface Squeeze {
  /** The budgets that the payments come from, overrun or not. */
  own: SqueezeLine[];
  /** The other budgets that would overrun if all of it came from them, worst first. */
  others: SqueezeLine[];
}

export const isOverrun = ({overrun}: Pick<SqueezeLine, 'overrun'>) =>
  overrun.gt(0);

function squeezeLine(
  budget: Budget,
  payments: readonly Payment[],
): SqueezeLine {
  const charge = sum(payments.map(payment => payment.amount));
  const before = decimal(budget.spent).minus(budget.category.monthlyLimit);
  return {
    ...budget,
    charge,
    overrun: before.plus(charge),
    alreadyOver: larger(before, 0),
  };
}

/** `payments` are those that fall in the budgets' month. */
export function budgetSqueeze(
  payments: readonly Payment[],
  budgets: readonly Budget[],
): Squeeze {
  const own: SqueezeLine[] = [];
  const others: SqueezeLine[] = [];
  for (const budget of payments.length > 0 ? budgets : []) {
    const charged = payments.filter(
      ({categoryId}) => categoryId === budget.category.id,
    );
    if (charged.length > 0) {
      own.push(squeezeLine(budget, charged));
    } else {
      others.push(squeezeLine(budget, payments));
    }
  }
  return {
    own,
    others: others
      .filter(isOverrun)
      .sort((a, b) => b.overrun.comparedTo(a.overrun)),
  };
}
