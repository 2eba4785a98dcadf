import {useCallback, useMemo, useState} from 'react';
import {useTranslation} from 'react-i18next';
import * as z from 'zod';
import {MAX_NOTE_LENGTH, MAX_PRICE} from '../rules/limits';
import {parseAmount} from '../rules/parseAmount';
import {isOpen, SOURCES, type Item, type Source} from '../rules/records';
import {createFieldRules, type FieldRules} from '../utils/fieldRules';
import {useForm} from './useForm';
import {useFormat} from './useFormat';

const STARTING_DESIRE = 3;

export interface ItemValues {
  price: string;
  name: string;
  categoryId?: string;
  desire: number;
  source?: Source;
  note: string;
  photoPath?: string;
  /** A photo just picked, which takes the place of `photoPath` once it is copied in. */
  pickedUri?: string;
}

export type ChangeItemValues = (changes: Partial<ItemValues>) => void;

function priceRule(rules: FieldRules, item?: Item) {
  const newPrice = rules.money({max: MAX_PRICE});
  if (!item) {
    return newPrice;
  }
  // A locked or unchanged price is not checked again: it may have cents in a currency that now has none.
  const isChanged = (typed: string) =>
    isOpen(item) && parseAmount(typed).amount !== item.price;
  return z
    .string()
    .transform(typed => (isChanged(typed) ? typed : undefined))
    .pipe(newPrice.default(item.price));
}

const entryRules = (rules: FieldRules, item?: Item) =>
  z.object({
    price: priceRule(rules, item),
    name: rules.name(),
    categoryId: z.string().optional(),
    desire: z.number(),
    source: z.enum(SOURCES).default('other'),
    note: rules.optional(rules.text(MAX_NOTE_LENGTH)),
    photoPath: z.string().optional(),
    pickedUri: z.string().optional(),
  });

export type ItemEntry = z.output<ReturnType<typeof entryRules>>;

export function useItemForm(
  item: Item | undefined,
  onSubmit: (entry: ItemEntry) => Promise<void>,
) {
  const {t} = useTranslation();
  const format = useFormat();
  const decided = item && !isOpen(item) ? item : undefined;
  const [initialValues] = useState<ItemValues>(() => ({
    price: format.typed(item?.price),
    name: item?.name ?? '',
    categoryId: item?.categoryId,
    desire: item?.desire ?? STARTING_DESIRE,
    source: item?.source,
    note: item?.note ?? '',
    photoPath: item?.photoPath,
    pickedUri: undefined,
  }));
  const {setValues, ...form} = useForm({
    schema: useCallback((rules: FieldRules) => entryRules(rules, item), [item]),
    initialValues,
    onSubmit,
  });
  const priceAlone = useMemo(
    () => priceRule(createFieldRules(t, format), item),
    [t, format, item],
  );
  return {
    ...form,
    /** The item, where a decision has locked its price, desire and source. */
    decided,
    /** The price as soon as it is valid, whatever the other fields hold. */
    price: priceAlone.safeParse(form.values.price).data,
    /** Keeps its identity, so that a keystroke does not redraw the pickers. */
    change: useCallback<ChangeItemValues>(
      changes => setValues(values => ({...values, ...changes})),
      [setValues],
    ),
  };
}

export type ItemForm = ReturnType<typeof useItemForm>;
