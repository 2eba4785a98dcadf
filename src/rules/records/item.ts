import * as z from 'zod';
import {MAX_NOTE_LENGTH} from '../limits';
import {
  fileNameSchema,
  idSchema,
  localDateSchema,
  nameSchema,
  positiveMoneySchema,
  timestampSchema,
} from './values';

export const SOURCES = [
  'social',
  'friend',
  'ad',
  'livestream',
  'store',
  'other',
] as const;
export const REGRET_ANSWERS = ['yes', 'no', 'neutral'] as const;

/** An hourly rate kept as a ratio, so that the division happens last. */
const wageSchema = z.object({pay: positiveMoneySchema, hours: z.int().min(1)});

const wish = {
  id: idSchema,
  name: nameSchema,
  price: positiveMoneySchema,
  categoryId: idSchema.optional(),
  desire: z.int().min(1).max(5),
  source: z.enum(SOURCES),
  note: z.string().max(MAX_NOTE_LENGTH).optional(),
  photoPath: fileNameSchema.optional(),
  createdAt: timestampSchema,
  // The local day and hour are stored so that travel does not rewrite history.
  createdOn: localDateSchema,
  createdHour: z.int().min(0).max(23),
  coolingUntil: timestampSchema.optional(),
  coolingHours: z.int().min(1).optional(),
};

const decision = {
  decidedAt: timestampSchema,
  decidedOn: localDateSchema,
  // As they stood that day, so that a past report never changes.
  threshold: positiveMoneySchema,
  wage: wageSchema.optional(),
};

const openItemSchema = z.object({
  ...wish,
  status: z.enum(['considering', 'cooling']),
});

const boughtItemSchema = z.object({
  ...wish,
  ...decision,
  status: z.literal('bought'),
  regretDueAt: timestampSchema,
  regret: z.enum(REGRET_ANSWERS).optional(),
});

const blockedItemSchema = z.object({
  ...wish,
  ...decision,
  status: z.literal('blocked'),
  goalDeposit: z
    .object({goalId: idSchema, amount: positiveMoneySchema})
    .optional(),
});

export const itemSchema = z.discriminatedUnion('status', [
  openItemSchema,
  boughtItemSchema,
  blockedItemSchema,
]);

export type Source = (typeof SOURCES)[number];
export type RegretAnswer = (typeof REGRET_ANSWERS)[number];
export type Wage = z.infer<typeof wageSchema>;
export type OpenItem = z.infer<typeof openItemSchema>;
export type BoughtItem = z.infer<typeof boughtItemSchema>;
export type BlockedItem = z.infer<typeof blockedItemSchema>;
export type DecidedItem = BoughtItem | BlockedItem;
export type Item = OpenItem | DecidedItem;

/** What the item form collects. */
export type ItemDraft = Pick<
  Item,
  'name' | 'price' | 'categoryId' | 'desire' | 'source' | 'note' | 'photoPath'
>;

export function isOpen(item: Item): item is OpenItem {
  return item.status === 'considering' || item.status === 'cooling';
}
