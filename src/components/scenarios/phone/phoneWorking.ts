import type {TFunction} from 'i18next';
import {ZERO} from '../../../rules/money';
import type {RunOf} from '../../../rules/records';
import type {Format} from '../../../utils/format';
import type {WorkingStep} from '../../base';

export function phoneWorking(
  {inputs, result}: RunOf<'phone'>,
  t: TFunction,
  {money, plain}: Format,
): WorkingStep[] {
  const {newPrice, years, repairs = ZERO, newResale = ZERO} = inputs;
  const {keeping} = result;
  const steps = [
    {
      label: t('scenarios.phone.working.new'),
      sum: `(${money(newPrice)} − ${money(inputs.tradeIn)}) ÷ ${plain(years)} = ${money(result.newYearly)}`,
    },
    {
      label: t('scenarios.phone.working.current'),
      sum: `${money(inputs.currentPrice)} ÷ ${plain(inputs.yearsOwned)} = ${money(result.currentYearly)}`,
    },
  ];
  if (keeping) {
    steps.push(
      {
        label: t('scenarios.phone.working.keep'),
        sum: `${money(repairs)} + ${money(keeping.tradeInLost)} = ${money(keeping.keepYearly)}`,
      },
      {
        label: t('scenarios.phone.working.change'),
        sum: `(${money(newPrice)} − ${money(newResale)}) ÷ ${plain(years)} = ${money(keeping.changeYearly)}`,
      },
    );
  }
  return steps;
}
