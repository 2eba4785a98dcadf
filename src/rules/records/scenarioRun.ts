import * as z from 'zod';
import {
  bonusInputsSchema,
  carInputsSchema,
  cartInputsSchema,
  moveInputsSchema,
  phoneInputsSchema,
} from './scenarioInputs';
import {
  bonusResultSchema,
  carResultSchema,
  cartResultSchema,
  moveResultSchema,
  phoneResultSchema,
} from './scenarioResults';
import {idSchema, moneySchema, nameSchema, timestampSchema} from './values';

export * from './scenarioInputs';
export * from './scenarioResults';

export const SCENARIO_TYPES = [
  'bonus',
  'cart',
  'phone',
  'move',
  'car',
] as const;

const run = {
  id: idSchema,
  /** Without one, a run goes by its scenario's title. */
  name: nameSchema.optional(),
  createdAt: timestampSchema,
  /** When the result was last worked out. It stands until the run is edited. */
  workedOutAt: timestampSchema,
};

export const scenarioRunSchema = z.discriminatedUnion('type', [
  z.object({
    ...run,
    type: z.literal('bonus'),
    inputs: bonusInputsSchema,
    result: bonusResultSchema,
    applied: z.object({at: timestampSchema, total: moneySchema}).optional(),
  }),
  z.object({
    ...run,
    type: z.literal('cart'),
    inputs: cartInputsSchema,
    result: cartResultSchema,
  }),
  z.object({
    ...run,
    type: z.literal('phone'),
    inputs: phoneInputsSchema,
    result: phoneResultSchema,
  }),
  z.object({
    ...run,
    type: z.literal('move'),
    inputs: moveInputsSchema,
    result: moveResultSchema,
  }),
  z.object({
    ...run,
    type: z.literal('car'),
    inputs: carInputsSchema,
    result: carResultSchema,
  }),
]);

export type ScenarioType = (typeof SCENARIO_TYPES)[number];
export type ScenarioRun = z.infer<typeof scenarioRunSchema>;
export type RunOf<Type extends ScenarioType> = Extract<
  ScenarioRun,
  {type: Type}
>;

/** What a scenario's form collects. */
export type ScenarioDraft = {
  [Type in ScenarioType]: Pick<RunOf<Type>, 'type' | 'name' | 'inputs'>;
}[ScenarioType];
