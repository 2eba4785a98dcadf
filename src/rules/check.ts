import type {z} from 'zod';

/** For a form or a short list, the code that zod would generate costs more than it saves. */
export const check = <Value>(schema: z.ZodType<Value>, value: unknown) =>
  schema.safeParse(value, {jitless: true});
