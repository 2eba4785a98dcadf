import {goalGap, isUnfinished} from './cost/goals';
import type {Budget} from './cost/squeeze';
import {decimal, larger, smaller, sum, type Decimal} from './money';
import type {Goal} from './records';

export interface BudgetProgress {
  limit: Decimal;
  spent: Decimal;
  /** The part of what was spent that fits the limit. */
  within: Decimal;
  left: Decimal;
  over: Decimal;
}

export function budgetProgress(budgets: readonly Budget[]): BudgetProgress {
  const limit = sum(budgets.map(({category}) => category.monthlyLimit));
  const spent = sum(budgets.map(budget => budget.spent));
  return {
    limit,
    spent,
    within: smaller(spent, limit),
    left: larger(limit.minus(spent), 0),
    over: larger(spent.minus(limit), 0),
  };
}

export interface GoalProgress {
  target: Decimal;
  saved: Decimal;
  /** One goal's surplus does not fill another's gap. */
  gap: Decimal;
  /** Rounded down, so that only a reached goal reads 100%. */
  share: Decimal;
  /** What still goes in each month. */
  monthly: Decimal;
}

export function goalProgress(goals: readonly Goal[]): GoalProgress {
  const target = sum(goals.map(goal => goal.target));
  const gap = sum(goals.map(goalGap));
  return {
    target,
    saved: sum(goals.map(goal => goal.saved)),
    gap,
    share: target.isZero()
      ? target
      : target.minus(gap).times(100).divToInt(target).div(100),
    monthly: sum(
      goals.filter(isUnfinished).map(goal => goal.monthlyContribution),
    ),
  };
}

/** Undefined when nothing is put in each month. */
export function monthsToReach(goal: Goal): number | undefined {
  return decimal(goal.monthlyContribution).isZero()
    ? undefined
    : goalGap(goal).div(goal.monthlyContribution).ceil().toNumber();
}
