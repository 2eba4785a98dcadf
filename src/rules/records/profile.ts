import * as z from 'zod';
import {CURRENCY_CODES} from '../currencies';
import {LAST_PAYDAY, MAX_HOURS_PER_MONTH} from '../limits';
import {
  localDateSchema,
  moneySchema,
  positiveMoneySchema,
  rateSchema,
  signedMoneySchema,
} from './values';

/** What the user skipped is absent, never 0. */
export const profileSchema = z.object({
  currency: z.enum(CURRENCY_CODES),
  incomeMode: z.enum(['monthly', 'hourly']),
  /** Per month or per hour, as `incomeMode` says. */
  income: moneySchema.optional(),
  hoursPerMonth: z.int().min(1).max(MAX_HOURS_PER_MONTH).optional(),
  balance: z
    .object({amount: signedMoneySchema, on: localDateSchema})
    .optional(),
  fixedMonthlyOut: moneySchema.optional(),
  everydaySpending: moneySchema.optional(),
  payday: z.int().min(1).max(LAST_PAYDAY).optional(),
  annualReturn: rateSchema,
  largeThreshold: positiveMoneySchema,
});

export type Profile = z.infer<typeof profileSchema>;
