import * as z from 'zod';
import {decimal} from '../../../rules/money';
import type {RunOf} from '../../../rules/records';
import type {Format} from '../../../utils/format';
import type {DraftSchema} from '../form/useScenarioForm';

export const phoneSchema: DraftSchema = (rules, t) => {
  const {money, number, optional} = rules;
  const amount = money({allow: 'zero'});
  const years = number({min: 0.1, max: 20, decimals: 2});
  return z
    .object({
      newPrice: money(),
      years,
      currentPrice: amount,
      yearsOwned: years,
      tradeIn: amount,
      repairs: optional(amount),
      tradeInNextYear: optional(amount),
      newResale: optional(amount),
      name: optional(rules.name()),
    })
    .refine(
      ({tradeIn, tradeInNextYear}) =>
        decimal(tradeIn).gte(tradeInNextYear ?? 0),
      {path: ['tradeInNextYear'], error: t('scenarios.phone.aboveTradeIn')},
    )
    .refine(({newPrice, newResale}) => decimal(newPrice).gte(newResale ?? 0), {
      path: ['newResale'],
      error: t('scenarios.phone.abovePrice'),
    })
    .refine(
      ({newResale, repairs, tradeInNextYear}) =>
        !newResale || repairs || tradeInNextYear,
      {path: ['tradeInNextYear'], error: t('scenarios.phone.keepingUnknown')},
    )
    .transform(({name, ...inputs}) => ({type: 'phone' as const, name, inputs}));
};

export function phoneValues(run: RunOf<'phone'> | undefined, format: Format) {
  const inputs = run?.inputs;
  return {
    newPrice: format.typed(inputs?.newPrice),
    years: format.plain(inputs?.years ?? 3),
    currentPrice: format.typed(inputs?.currentPrice),
    yearsOwned: inputs ? format.plain(inputs.yearsOwned) : '',
    tradeIn: format.typed(inputs?.tradeIn),
    repairs: format.typed(inputs?.repairs),
    tradeInNextYear: format.typed(inputs?.tradeInNextYear),
    newResale: format.typed(inputs?.newResale),
    name: run?.name ?? '',
  };
}
