import * as z from 'zod';
import {monthSchema} from './values';

export const settingsSchema = z.object({
  onboarded: z.boolean(),
  language: z.enum(['system', 'en', 'zh']),
  appearance: z.enum(['system', 'light', 'dark']),
  notificationsOn: z.boolean(),
  hideWidgetAmount: z.boolean(),
  /** The month whose "enter your spending" prompt was put away. */
  spendingPromptSeenFor: monthSchema.optional(),
});

export type Settings = z.infer<typeof settingsSchema>;
