import * as z from 'zod';
import {monthlyIncomeOf} from '../../../rules/profile';
import type {MoveInputs, Profile, RunOf} from '../../../rules/records';
import {HOME_INDEX} from '../../../rules/scenarios/move';
import type {Format} from '../../../utils/format';
import type {DraftSchema} from '../form/useScenarioForm';

export const moveSchema: DraftSchema = rules => {
  const {money, number, optional} = rules;
  const amount = money({allow: 'zero'});
  const index = number({min: 10, max: 1000, decimals: 2});
  return z
    .object({
      income: amount,
      rent: amount,
      commute: amount,
      living: amount,
      newRent: amount,
      newCommute: amount,
      newIndex: index,
      newIncome: optional(amount),
      otherFixed: optional(amount),
      oneOff: optional(amount),
      currentIndex: optional(index),
      name: optional(rules.name()),
    })
    .transform(({name, ...inputs}) => ({type: 'move' as const, name, inputs}));
};

export function moveValues(
  run: RunOf<'move'> | undefined,
  format: Format,
  profile: Profile,
) {
  const inputs: Partial<MoveInputs> = run?.inputs ?? {
    income: monthlyIncomeOf(profile),
    living: profile.everydaySpending,
  };
  return {
    income: format.typed(inputs.income),
    rent: format.typed(inputs.rent),
    commute: format.typed(inputs.commute),
    living: format.typed(inputs.living),
    newRent: format.typed(inputs.newRent),
    newCommute: format.typed(inputs.newCommute),
    newIndex: format.plain(inputs.newIndex ?? HOME_INDEX),
    newIncome: format.typed(inputs.newIncome),
    otherFixed: format.typed(inputs.otherFixed),
    oneOff: format.typed(inputs.oneOff),
    currentIndex: inputs.currentIndex ? format.plain(inputs.currentIndex) : '',
    name: run?.name ?? '',
  };
}
