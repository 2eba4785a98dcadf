import {decimal, larger, type Amount, type Decimal} from '../money';
import type {Goal} from '../records';

export interface GoalDelay {
  goal: Goal;
  /** Undefined when nothing is put in each month. */
  days: number | undefined;
}

export function goalGap(goal: Goal): Decimal {
  return larger(decimal(goal.target).minus(goal.saved), 0);
}

export function isUnfinished(goal: Goal): boolean {
  return goalGap(goal).gt(0);
}

/** How many days of contributions the amount stands for: lost by spending it, gained by adding it. */
export function daysOfSaving(amount: Amount, goal: Goal): number | undefined {
  return decimal(goal.monthlyContribution).isZero()
    ? undefined
    : decimal(amount).times(30).div(goal.monthlyContribution).ceil().toNumber();
}

export function goalDelays(
  amount: Amount,
  goals: readonly Goal[],
): GoalDelay[] {
  return goals
    .filter(isUnfinished)
    .map(goal => ({goal, days: daysOfSaving(amount, goal)}));
}
