import * as z from 'zod';
import {SAVINGS_YEARS} from '../cost/savings';
import type {Money} from '../money';
import {idSchema, nameSchema, rateSchema} from './values';

/** Wider than a typed amount, since ten years of growth multiply the largest one. */
const figure = z.custom<Money>(
  value => typeof value === 'string' && /^-?\d{1,60}\.\d\d$/.test(value),
);
/** Absent when the profile gave no hourly rate. */
const hours = z
  .string()
  .regex(/^\d{1,30}\.\d$/)
  .optional();
const count = z.number().min(0);

export const bonusResultSchema = z.object({
  toGoals: figure,
  toSavings: figure,
  toWishes: figure,
  /** Below zero when more was given out than there is. */
  remaining: figure,
  /** Goals with no monthly contribution are left out. */
  gains: z.array(z.object({goalId: idSchema, days: count})),
  annualReturn: rateSchema,
  growth: z
    .array(
      z.object({years: z.literal(SAVINGS_YEARS), value: figure, gain: figure}),
    )
    .max(3),
});

const cartOptionSchema = z.object({
  subtotal: figure,
  offer: figure,
  coupon: figure,
  shipping: figure,
  total: figure,
  hours,
  squeeze: z.array(
    z.object({
      categoryId: idSchema,
      name: nameSchema,
      limit: figure,
      spent: figure,
      charge: figure,
      overrun: figure,
      alreadyOver: figure,
    }),
  ),
  delays: z.array(
    z.object({goalId: idSchema, name: nameSchema, days: count.optional()}),
  ),
});

export const cartResultSchema = z.object({
  everything: cartOptionSchema,
  top: cartOptionSchema,
  topIds: z.array(idSchema),
  difference: figure,
  differenceHours: hours,
});

export const phoneResultSchema = z.object({
  netPrice: figure,
  newYearly: figure,
  currentYearly: figure,
  /** New less current. */
  difference: figure,
  hours,
  breakEvenYears: count.optional(),
  byYears: z.array(z.object({years: count, cost: figure})).max(10),
  keeping: z
    .object({
      tradeInLost: figure,
      keepYearly: figure,
      changeYearly: figure,
      /** Changing less keeping. */
      difference: figure,
    })
    .optional(),
});

const householdMonthSchema = z.object({
  income: figure,
  rent: figure,
  commute: figure,
  living: figure,
  otherFixed: figure,
  disposable: figure,
});

export const moveResultSchema = z.object({
  before: householdMonthSchema,
  after: householdMonthSchema,
  monthlyChange: figure,
  yearlyChange: figure,
  /** The income after the move that would leave as much as now. */
  breakEvenIncome: figure,
  paybackMonths: z.union([count, z.literal('never')]).optional(),
});

export const carResultSchema = z.object({
  months: count,
  resale: figure,
  loanInterest: figure,
  loanPayment: figure,
  upFront: figure,
  parts: z.object({
    depreciation: figure,
    financing: figure,
    insurance: figure,
    upkeep: figure,
    fuel: figure,
    parking: figure,
  }),
  monthlyCost: figure,
  monthlyCash: figure,
  totalCost: figure,
  hours,
  incomeShare: count.optional(),
  values: z.array(z.object({years: count, value: figure})).max(10),
});

export type BonusResult = z.infer<typeof bonusResultSchema>;
export type CartOption = z.infer<typeof cartOptionSchema>;
export type CartResult = z.infer<typeof cartResultSchema>;
export type PhoneResult = z.infer<typeof phoneResultSchema>;
export type HouseholdMonth = z.infer<typeof householdMonthSchema>;
export type MoveResult = z.infer<typeof moveResultSchema>;
export type CarResult = z.infer<typeof carResultSchema>;
