import * as z from 'zod';
import {idSchema, timestampSchema} from './values';

export const MIN_COMPARED = 2;
export const MAX_COMPARED = 3;

export const sandboxSetSchema = z.object({
  id: idSchema,
  itemIds: z.array(idSchema).min(MIN_COMPARED).max(MAX_COMPARED),
  chosenId: idSchema.optional(),
  createdAt: timestampSchema,
});

export type SandboxSet = z.infer<typeof sandboxSetSchema>;
