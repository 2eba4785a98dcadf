import * as z from 'zod';
import {decimal, sum, ZERO, type Money} from '../../../rules/money';
import {MAX_LOAN_MONTHS, type RunOf} from '../../../rules/records';
import type {Format} from '../../../utils/format';
import type {DraftSchema} from '../form/useScenarioForm';

const borrows = (amount?: Money): amount is Money =>
  amount !== undefined && amount !== ZERO;

export const carSchema: DraftSchema = (rules, t) => {
  const {money, number, optional, percent, whole} = rules;
  const amount = money({allow: 'zero'});
  return z
    .object({
      price: money(),
      years: number({min: 0.5, max: 30, decimals: 2}),
      depreciation: percent(),
      insurance: amount,
      fuel: amount,
      parking: amount,
      upkeep: optional(amount),
      fees: optional(amount),
      loanAmount: optional(amount),
      loanRate: optional(percent()),
      loanMonths: optional(whole(1, MAX_LOAN_MONTHS)),
      name: optional(rules.name()),
    })
    .refine(
      ({price, fees, loanAmount}) =>
        sum([price, fees ?? 0]).gte(loanAmount ?? 0),
      {path: ['loanAmount'], error: t('scenarios.car.loanTooLarge')},
    )
    .refine(
      ({loanAmount, loanRate, loanMonths}) =>
        loanAmount || !(loanRate || loanMonths),
      {path: ['loanAmount'], error: t('scenarios.car.loanNeedsAmount')},
    )
    .refine(({loanAmount, loanRate}) => !borrows(loanAmount) || loanRate, {
      path: ['loanRate'],
      error: t('scenarios.car.loanNeedsRate'),
    })
    .refine(({loanAmount, loanMonths}) => !borrows(loanAmount) || loanMonths, {
      path: ['loanMonths'],
      error: t('scenarios.car.loanNeedsTerm'),
    })
    .transform(({name, loanAmount, loanRate, loanMonths, ...inputs}) => ({
      type: 'car' as const,
      name,
      inputs: {
        ...inputs,
        loan:
          borrows(loanAmount) && loanRate && loanMonths
            ? {amount: loanAmount, rate: loanRate, months: loanMonths}
            : undefined,
      },
    }));
};

export function carValues(run: RunOf<'car'> | undefined, format: Format) {
  const inputs = run?.inputs;
  const percent = (rate: string) => format.plain(decimal(rate).times(100));
  return {
    price: format.typed(inputs?.price),
    years: format.plain(inputs?.years ?? 5),
    depreciation: percent(inputs?.depreciation ?? '0.15'),
    insurance: format.typed(inputs?.insurance),
    fuel: format.typed(inputs?.fuel),
    parking: format.typed(inputs?.parking),
    upkeep: format.typed(inputs?.upkeep),
    fees: format.typed(inputs?.fees),
    loanAmount: format.typed(inputs?.loan?.amount),
    loanRate: inputs?.loan ? percent(inputs.loan.rate) : '',
    loanMonths: String(inputs?.loan?.months ?? ''),
    name: run?.name ?? '',
  };
}
