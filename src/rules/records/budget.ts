import * as z from 'zod';
import {
  idSchema,
  moneySchema,
  monthSchema,
  nameSchema,
  positiveMoneySchema,
} from './values';

export const CATEGORY_ICONS = [
  'headset',
  'shirt',
  'restaurant',
  'cafe',
  'home',
  'sparkles',
  'game-controller',
  'airplane',
  'footsteps',
  'book',
  'camera',
  'gift',
  'cart',
  'paw',
  'car',
  'pricetag',
] as const;
export const CATEGORY_TINTS = [
  'indigo',
  'pink',
  'amber',
  'green',
  'blue',
  'red',
] as const;

export const categorySchema = z.object({
  id: idSchema,
  name: nameSchema,
  monthlyLimit: moneySchema,
  icon: z.enum(CATEGORY_ICONS),
  tint: z.enum(CATEGORY_TINTS),
});

/** The spent-to-date figure of one category in one month, with that month's name and limit. */
export const expenseSchema = z.object({
  categoryId: idSchema,
  month: monthSchema,
  amount: moneySchema,
  categoryName: nameSchema,
  monthlyLimit: moneySchema,
});

export const goalSchema = z.object({
  id: idSchema,
  name: nameSchema,
  target: positiveMoneySchema,
  saved: moneySchema,
  monthlyContribution: moneySchema,
});

export type Category = z.infer<typeof categorySchema>;
export type Expense = z.infer<typeof expenseSchema>;
export type Goal = z.infer<typeof goalSchema>;
