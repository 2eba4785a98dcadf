import type {TFunction} from 'i18next';
import {decimal, ZERO, type Money} from '../../../rules/money';
import type {RunOf} from '../../../rules/records';
import type {Format} from '../../../utils/format';
import type {WorkingStep} from '../../base';
import type {NamedOption} from './CartCards';

export function cartWorking(
  {inputs: {offer}}: RunOf<'cart'>,
  options: readonly NamedOption[],
  t: TFunction,
  {money, number}: Format,
): WorkingStep[] {
  const term = (sign: string, amount: Money) =>
    amount === ZERO ? '' : ` ${sign} ${money(amount)}`;
  return options.flatMap(({label: option, ...bill}) => {
    const changes =
      term('−', bill.offer) + term('−', bill.coupon) + term('+', bill.shipping);
    return [
      ...(offer ? [offer] : []).map(({every, off}) => ({
        label: t('scenarios.cart.working.offer', {
          option,
          every: money(every),
          subtotal: money(bill.subtotal),
        }),
        sum: `${number(decimal(bill.subtotal).divToInt(every))} × ${money(off)} = ${money(bill.offer)}`,
      })),
      {
        label: t('scenarios.cart.working.total', {option}),
        sum:
          (changes && `${money(bill.subtotal)}${changes} = `) +
          money(bill.total),
      },
      ...bill.squeeze.map(({name, spent, charge, limit, overrun}) => ({
        label: t('scenarios.cart.working.squeeze', {option, name}),
        sum: `${money(spent)} + ${money(charge)} − ${money(limit)} = ${money(overrun)}`,
      })),
    ];
  });
}
