import type {TFunction} from 'i18next';
import {ZERO} from '../../../rules/money';
import type {RunOf} from '../../../rules/records';
import type {Format} from '../../../utils/format';
import type {WorkingStep} from '../../base';

export function carWorking(
  {inputs, result}: RunOf<'car'>,
  t: TFunction,
  {money, percent, plain}: Format,
): WorkingStep[] {
  const {price, loan, fees = ZERO, upkeep = ZERO} = inputs;
  const outlay = [price, fees, result.loanInterest]
    .filter(amount => amount !== ZERO)
    .map(money)
    .join(' + ');
  const running = `(${money(inputs.insurance)} + ${money(upkeep)}) ÷ 12 + ${money(inputs.fuel)} + ${money(inputs.parking)}`;
  return [
    {
      label: t('scenarios.car.working.resale'),
      sum: `${money(price)} × (1 − ${percent(inputs.depreciation, 4)})^${plain(inputs.years)} = ${money(result.resale)}`,
    },
    ...(loan ? [loan] : []).map(({amount, rate, months}) => ({
      label: t('scenarios.car.working.loan', {
        amount: money(amount),
        rate: percent(rate, 4),
        months: t('scenarios.months', {count: months}),
      }),
      sum: t('scenarios.car.working.loanSum', {
        payment: money(result.loanPayment),
        interest: money(result.loanInterest),
      }),
    })),
    {
      label: t('scenarios.car.working.cost'),
      sum: `(${outlay} − ${money(result.resale)}) ÷ ${plain(result.months)} + ${running} = ${money(result.monthlyCost)}`,
    },
    {
      label: t('scenarios.car.working.cash'),
      sum: `${money(result.loanPayment)} + ${running} = ${money(result.monthlyCash)}`,
    },
  ];
}
