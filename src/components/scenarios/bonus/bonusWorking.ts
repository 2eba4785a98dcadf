import type {TFunction} from 'i18next';
import {ZERO} from '../../../rules/money';
import type {RunOf} from '../../../rules/records';
import type {Format} from '../../../utils/format';
import type {WorkingStep} from '../../base';

export function bonusWorking(
  {inputs, result}: RunOf<'bonus'>,
  t: TFunction,
  {money, days, percent}: Format,
): WorkingStep[] {
  const {toGoals, toSavings, toWishes, remaining} = result;
  return [
    {
      label: t('scenarios.bonus.working.remaining'),
      sum: `${[inputs.amount, toGoals, toSavings, toWishes].map(money).join(' − ')} = ${money(remaining)}`,
    },
    ...inputs.shares.flatMap(({goal, amount}) =>
      result.gains
        .filter(({goalId}) => goalId === goal.id)
        .map(gain => ({
          label: t('scenarios.bonus.working.goal', {name: goal.name}),
          sum: `${money(amount)} × 30 ÷ ${money(goal.monthlyContribution)} = ${days(gain.days)}`,
        })),
    ),
    ...(toSavings === ZERO ? [] : result.growth).map(({years, value}) => ({
      label: t('scenarios.bonus.working.growth', {count: years}),
      sum: `${money(toSavings)} × (1 + ${percent(result.annualReturn, 4)} ÷ 12)^${years * 12} = ${money(value)}`,
    })),
  ];
}
