import {daysOfSaving, goalGap, isUnfinished} from './cost/goals';
import {hoursDecided} from './cost/hours';
import {smaller, sum, type Decimal} from './money';
import {totalPrice} from './prices';
import type {BlockedItem, Goal} from './records';

export interface GoalOffer {
  goal: Goal;
  /** No more than the goal still lacks. */
  amount: Decimal;
  days: number | undefined;
  completes: boolean;
}

export interface BlockOutcome {
  total: Decimal;
  hours: Decimal | undefined;
  offers: GoalOffer[];
  /** The offer that was taken, after which there are no others. */
  deposit?: GoalOffer;
}

/** What giving these items up has kept, and what it could do for each goal. */
export function blockOutcome(
  items: readonly BlockedItem[],
  goals: readonly Goal[],
): BlockOutcome {
  const total = totalPrice(items);
  const kept = {total, hours: hoursDecided(items)};
  const deposits = items.flatMap(({goalDeposit}) => goalDeposit ?? []);
  const funded = goals.find(({id}) => id === deposits[0]?.goalId);
  if (funded) {
    const amount = sum(deposits.map(deposit => deposit.amount));
    return {
      ...kept,
      offers: [],
      deposit: {
        goal: funded,
        amount,
        days: daysOfSaving(amount, funded),
        completes: !isUnfinished(funded),
      },
    };
  }
  const offers = goals.filter(isUnfinished).map(goal => {
    const amount = smaller(total, goalGap(goal));
    return {
      goal,
      amount,
      days: daysOfSaving(amount, goal),
      completes: total.gte(goalGap(goal)),
    };
  });
  return {...kept, offers};
}
