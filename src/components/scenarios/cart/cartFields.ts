import * as z from 'zod';
import {MAX_PRICE} from '../../../rules/limits';
import {decimal} from '../../../rules/money';
import {
  MAX_CART_LINES,
  MAX_QUANTITY,
  type CartLine,
  type RunOf,
} from '../../../rules/records';
import type {FieldRules} from '../../../utils/fieldRules';
import type {Format} from '../../../utils/format';
import type {DraftSchema} from '../form/useScenarioForm';

export const lineSchema = ({name, money, whole}: FieldRules) =>
  z.object({
    name: name(),
    price: money({max: MAX_PRICE}),
    quantity: whole(1, MAX_QUANTITY),
    desire: z.number(),
    categoryId: z.string().optional(),
  });

export const cartSchema: DraftSchema = (rules, t) => {
  const {money, optional} = rules;
  const amount = optional(money({allow: 'zero'}));
  return z
    .object({
      name: optional(rules.name()),
      // Each line was checked as it was entered, so a keystroke here costs the same for any cart.
      lines: z
        .custom<CartLine[]>()
        .refine(lines => lines.length > 0, t('scenarios.cart.noLines'))
        .refine(
          lines => lines.length <= MAX_CART_LINES,
          t('scenarios.cart.tooManyLines', {max: MAX_CART_LINES}),
        ),
      every: optional(money()),
      off: optional(money()),
      coupon: amount,
      couponFrom: amount,
      shipping: amount,
      freeShippingFrom: amount,
    })
    .refine(({off, every}) => every || !off, {
      path: ['every'],
      error: t('scenarios.cart.offerIncomplete'),
    })
    .refine(({off, every}) => off || !every, {
      path: ['off'],
      error: t('scenarios.cart.offerIncomplete'),
    })
    .refine(({off, every}) => !off || !every || decimal(off).lt(every), {
      path: ['off'],
      error: t('scenarios.cart.offerTooLarge'),
    })
    .transform(({name, off, every, ...inputs}) => ({
      type: 'cart' as const,
      name,
      inputs: {...inputs, offer: off && every ? {off, every} : undefined},
    }));
};

export function cartValues(run: RunOf<'cart'> | undefined, format: Format) {
  const inputs = run?.inputs;
  return {
    name: run?.name ?? '',
    lines: inputs?.lines ?? [],
    every: format.typed(inputs?.offer?.every),
    off: format.typed(inputs?.offer?.off),
    coupon: format.typed(inputs?.coupon),
    couponFrom: format.typed(inputs?.couponFrom),
    shipping: format.typed(inputs?.shipping),
    freeShippingFrom: format.typed(inputs?.freeShippingFrom),
  };
}
