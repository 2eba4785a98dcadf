import * as z from 'zod';
import {SUBSTITUTE_PRESETS} from '../currencies';
import {idSchema, nameSchema, positiveMoneySchema} from './values';

const priced = {id: idSchema, unitPrice: positiveMoneySchema};

/** A preset has no name of its own, so that it follows the app's language. */
export const substituteSchema = z.union([
  z.object({...priced, preset: z.enum(SUBSTITUTE_PRESETS)}),
  z.object({...priced, name: nameSchema}),
]);

export type Substitute = z.infer<typeof substituteSchema>;
