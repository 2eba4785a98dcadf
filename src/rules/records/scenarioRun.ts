import * as z from 'zod';
import {idSchema, timestampSchema} from './values';

export const SCENARIO_TYPES = [
  'bonus',
  'cart',
  'phone',
  'move',
  'car',
] as const;

export const scenarioRunSchema = z.object({
  id: idSchema,
  type: z.enum(SCENARIO_TYPES),
  createdAt: timestampSchema,
});

export type ScenarioType = (typeof SCENARIO_TYPES)[number];
export type ScenarioRun = z.infer<typeof scenarioRunSchema>;
