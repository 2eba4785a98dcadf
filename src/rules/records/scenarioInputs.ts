import * as z from 'zod';
import {goalSchema} from './budget';
import {
  idSchema,
  moneySchema,
  nameSchema,
  positiveMoneySchema,
  rateSchema,
} from './values';

export const MAX_CART_LINES = 500;
export const MAX_QUANTITY = 999;
export const MAX_LOAN_MONTHS = 120;

/** A number of years or a price index, above zero. */
const measureSchema = z.string().regex(/^(?=.*[1-9])\d{1,4}(\.\d{1,4})?$/);

export const bonusInputsSchema = z.object({
  amount: positiveMoneySchema,
  /** Each goal as it stood when the bonus was split. */
  shares: z.array(z.object({goal: goalSchema, amount: positiveMoneySchema})),
  savings: moneySchema.optional(),
  wishes: z.array(
    z.object({id: idSchema, name: nameSchema, price: positiveMoneySchema}),
  ),
});

const cartLineSchema = z.object({
  /** A line taken from the wish list has its item's id. */
  id: idSchema,
  name: nameSchema,
  price: positiveMoneySchema,
  quantity: z.int().min(1).max(MAX_QUANTITY),
  desire: z.int().min(1).max(5),
  categoryId: idSchema.optional(),
});

export const cartInputsSchema = z.object({
  lines: z.array(cartLineSchema).min(1).max(MAX_CART_LINES),
  offer: z
    .object({off: positiveMoneySchema, every: positiveMoneySchema})
    .optional(),
  coupon: moneySchema.optional(),
  couponFrom: moneySchema.optional(),
  shipping: moneySchema.optional(),
  freeShippingFrom: moneySchema.optional(),
});

export const phoneInputsSchema = z.object({
  newPrice: positiveMoneySchema,
  years: measureSchema,
  currentPrice: moneySchema,
  yearsOwned: measureSchema,
  tradeIn: moneySchema,
  repairs: moneySchema.optional(),
  tradeInNextYear: moneySchema.optional(),
  newResale: moneySchema.optional(),
});

export const moveInputsSchema = z.object({
  income: moneySchema,
  rent: moneySchema,
  commute: moneySchema,
  living: moneySchema,
  newRent: moneySchema,
  newCommute: moneySchema,
  newIndex: measureSchema,
  currentIndex: measureSchema.optional(),
  newIncome: moneySchema.optional(),
  otherFixed: moneySchema.optional(),
  oneOff: moneySchema.optional(),
});

export const carInputsSchema = z.object({
  price: positiveMoneySchema,
  years: measureSchema,
  depreciation: rateSchema,
  /** Insurance and upkeep are yearly; fuel and parking are monthly. */
  insurance: moneySchema,
  fuel: moneySchema,
  parking: moneySchema,
  upkeep: moneySchema.optional(),
  fees: moneySchema.optional(),
  loan: z
    .object({
      amount: positiveMoneySchema,
      rate: rateSchema,
      months: z.int().min(1).max(MAX_LOAN_MONTHS),
    })
    .optional(),
});

export type BonusInputs = z.infer<typeof bonusInputsSchema>;
export type CartLine = z.infer<typeof cartLineSchema>;
export type CartInputs = z.infer<typeof cartInputsSchema>;
export type PhoneInputs = z.infer<typeof phoneInputsSchema>;
export type MoveInputs = z.infer<typeof moveInputsSchema>;
export type CarInputs = z.infer<typeof carInputsSchema>;
