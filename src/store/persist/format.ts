import type * as z from 'zod';
import {
  categorySchema,
  expenseSchema,
  goalSchema,
  itemSchema,
  profileSchema,
  sandboxSetSchema,
  scenarioRunSchema,
  settingsSchema,
  substituteSchema,
} from '../../rules/records';

/** Covers both the stored rows and the backup file. */
export const FORMAT_VERSION = 1;

export const userRecords = {
  profile: profileSchema,
  settings: settingsSchema,
  items: itemSchema.array(),
  categories: categorySchema.array(),
  expenses: expenseSchema.array(),
  goals: goalSchema.array(),
  substitutes: substituteSchema.array(),
  sandboxes: sandboxSetSchema.array(),
  scenarioRuns: scenarioRunSchema.array(),
};

/** Without generated code, which Hermes would have to compile at every launch. */
export const check = <Value>(schema: z.ZodType<Value>, value: unknown) =>
  schema.safeParse(value, {jitless: true});
