import {daysOfSaving, goalGap} from '../cost/goals';
import {savingsGrowth} from '../cost/savings';
import type {Currency} from '../currencies';
import {decimal, money, smaller, sum, ZERO, type Money} from '../money';
import {totalPrice} from '../prices';
import type {BonusInputs, BonusResult, Goal, Profile, RunOf} from '../records';
import {apportion, roundingFor} from './figures';

/**
 * Half to the unfinished `goals` in proportion to their gaps, 30% to savings and 20% left
 * for wishes. What the goals do not need joins the savings.
 */
export function suggestSplit(
  amount: Money,
  goals: readonly Goal[],
  currency: Currency,
) {
  const [forGoals = 0, forSavings = 0] = apportion(
    decimal(amount),
    [50, 30, 20],
    currency,
  );
  const gaps = goals.map(goalGap);
  const toGoals = smaller(forGoals, sum(gaps));
  return {
    shares: apportion(toGoals, gaps, currency).map(share => money(share)),
    savings: money(sum([forSavings, forGoals]).minus(toGoals)),
  };
}

export function allocation({amount, shares, savings, wishes}: BonusInputs) {
  const parts = {
    toGoals: money(sum(shares.map(share => share.amount))),
    toSavings: savings ?? ZERO,
    toWishes: money(totalPrice(wishes)),
  };
  return {
    ...parts,
    remaining: money(decimal(amount).minus(sum(Object.values(parts)))),
  };
}

export function workOutBonus(
  inputs: BonusInputs,
  {annualReturn, currency}: Profile,
): BonusResult {
  const round = roundingFor(currency);
  return {
    ...allocation(inputs),
    gains: inputs.shares.flatMap(({goal, amount}) => {
      const days = daysOfSaving(amount, goal);
      return days === undefined ? [] : {goalId: goal.id, days};
    }),
    annualReturn,
    growth: savingsGrowth(inputs.savings ?? ZERO, annualReturn).map(
      ({years, value, gain}) => ({
        years,
        value: round(value),
        gain: round(gain),
      }),
    ),
  };
}

/** What Apply would add today. A goal may have filled up, or gone, since the run was saved. */
export function pendingDeposits(run: RunOf<'bonus'>, goals: readonly Goal[]) {
  const open = !run.applied && decimal(run.result.remaining).gte(0);
  const deposits = (open ? run.inputs.shares : []).flatMap(share => {
    const goal = goals.find(({id}) => id === share.goal.id);
    const amount = money(goal ? smaller(share.amount, goalGap(goal)) : 0);
    return amount === ZERO ? [] : {goalId: share.goal.id, amount};
  });
  return {deposits, total: money(sum(deposits.map(({amount}) => amount)))};
}
