import * as z from 'zod';
import {goalGap} from '../../../rules/cost/goals';
import {decimal, ZERO} from '../../../rules/money';
import {parseAmount} from '../../../rules/parseAmount';
import type {BonusInputs, Goal, RunOf} from '../../../rules/records';
import {suggestSplit} from '../../../rules/scenarios/bonus';
import type {Format} from '../../../utils/format';
import type {DraftSchema} from '../form/useScenarioForm';

interface BonusChoices {
  /** The goals that can still take a share. */
  goals: readonly Goal[];
  /** Shares that were applied, and so can no longer change. */
  appliedShares?: BonusInputs['shares'];
  wishes: BonusInputs['wishes'];
}

export const bonusSchema =
  ({goals, appliedShares, wishes}: BonusChoices, format: Format): DraftSchema =>
  ({money, name, optional}, t) => {
    const amount = optional(money({allow: 'zero'}));
    const shareOf = (goal: Goal) =>
      amount
        .refine(
          share => !share || goalGap(goal).gte(share),
          t('scenarios.bonus.aboveGap', {gap: format.money(goalGap(goal))}),
        )
        .prefault('');
    return z
      .object({
        name: optional(name()),
        amount: money(),
        shares: z.object(
          Object.fromEntries(goals.map(goal => [goal.id, shareOf(goal)])),
        ),
        savings: amount,
        wishIds: z.array(z.string()),
      })
      .transform(fields => ({
        type: 'bonus' as const,
        name: fields.name,
        inputs: {
          amount: fields.amount,
          savings: fields.savings,
          shares:
            appliedShares ??
            goals
              .map(goal => ({goal, amount: fields.shares[goal.id] ?? ZERO}))
              .filter(share => share.amount !== ZERO),
          wishes: wishes
            .filter(({id}) => fields.wishIds.includes(id))
            .map(wish => ({id: wish.id, name: wish.name, price: wish.price})),
        },
      }));
  };

export const bonusValues = (
  run: RunOf<'bonus'> | undefined,
  format: Format,
) => ({
  name: run?.name ?? '',
  amount: format.typed(run?.inputs.amount),
  shares: Object.fromEntries(
    (run?.inputs.shares ?? []).map(({goal, amount}) => [
      goal.id,
      format.typed(amount),
    ]),
  ),
  savings: format.typed(run?.inputs.savings),
  wishIds: run?.inputs.wishes.map(({id}) => id) ?? [],
});

/** The 50/30/20 split of what is typed as the bonus; blank until that is an amount. */
export function typedSplit(
  typedAmount: string,
  goals: readonly Goal[],
  format: Format,
) {
  const {amount = ZERO} = parseAmount(typedAmount);
  const split = decimal(amount).gt(0)
    ? suggestSplit(amount, goals, format.currency)
    : undefined;
  return {
    shares: Object.fromEntries(
      goals.map(({id}, index) => [id, format.typed(split?.shares[index])]),
    ),
    savings: format.typed(split?.savings),
  };
}
