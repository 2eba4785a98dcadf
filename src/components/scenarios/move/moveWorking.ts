import type {TFunction} from 'i18next';
import type {RunOf} from '../../../rules/records';
import {HOME_INDEX} from '../../../rules/scenarios/move';
import type {Format} from '../../../utils/format';
import type {WorkingStep} from '../../base';

export function moveWorking(
  {inputs, result}: RunOf<'move'>,
  t: TFunction,
  {money, plain}: Format,
): WorkingStep[] {
  const disposable = (when: 'before' | 'after') => {
    const {income, rent, commute, living, otherFixed} = result[when];
    return {
      label: t('scenarios.move.working.disposable', {
        when: t(`scenarios.move.${when}`),
      }),
      sum: `${[income, rent, commute, living, otherFixed].map(money).join(' − ')} = ${money(result[when].disposable)}`,
    };
  };
  const steps = [
    disposable('before'),
    {
      label: t('scenarios.move.working.living'),
      sum: `${money(inputs.living)} × ${plain(inputs.newIndex)} ÷ ${plain(inputs.currentIndex ?? HOME_INDEX)} = ${money(result.after.living)}`,
    },
    disposable('after'),
  ];
  if (inputs.oneOff && typeof result.paybackMonths === 'number') {
    steps.push({
      label: t('scenarios.move.working.payback'),
      sum: `${money(inputs.oneOff)} ÷ ${money(result.monthlyChange)} = ${t('scenarios.months', {count: result.paybackMonths})}`,
    });
  }
  return steps;
}
