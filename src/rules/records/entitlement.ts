import * as z from 'zod';
import {timestampSchema} from './values';

export const entitlementSchema = z.object({
  productId: z.string(),
  kind: z.enum(['sub_month', 'sub_year', 'lifetime', 'pack']),
  active: z.boolean(),
  verifiedAt: timestampSchema,
});

export type Entitlement = z.infer<typeof entitlementSchema>;
