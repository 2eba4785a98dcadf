import * as z from 'zod';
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
  // These two lists grow for years, and a compiled schema checks them several times faster.
  items: z.compile(itemSchema.array()),
  expenses: z.compile(expenseSchema.array()),
  categories: categorySchema.array(),
  goals: goalSchema.array(),
  substitutes: substituteSchema.array(),
  sandboxes: sandboxSetSchema.array(),
  scenarioRuns: scenarioRunSchema.array(),
};
