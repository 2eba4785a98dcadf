import * as z from 'zod';
import {check} from '../../rules/check';
import {entitlementSchema, type Item} from '../../rules/records';
import {groupByMonth, monthsOf} from '../itemsByMonth';
import type {StoredData} from '../userData';
import {userRecords} from './format';

/** Named lists of records: one for each kind, and one for each month of items. */
export type Shelves = Map<string, readonly object[]>;

const SCHEMAS: Record<keyof StoredData, z.ZodType> = {
  ...userRecords,
  entitlements: entitlementSchema.array(),
  device: z.object({askedForNotifications: z.boolean()}),
};

export const STORED_KINDS = Object.keys(SCHEMAS) as (keyof StoredData)[];

const ITEMS = 'items/';
const OTHER_KINDS = STORED_KINDS.filter(kind => kind !== 'items');

const kindOf = (shelf: string) =>
  (shelf.startsWith(ITEMS) ? 'items' : shelf) as keyof StoredData;

const valueOf = (kind: keyof StoredData, records: readonly object[]) =>
  SCHEMAS[kind] instanceof z.ZodArray ? records : records[0];

export function assertValid(shelf: string, records: readonly object[]) {
  const kind = kindOf(shelf);
  const {error} = check(SCHEMAS[kind], valueOf(kind, records));
  if (error) {
    throw new Error(`Invalid record in ${shelf}: ${z.prettifyError(error)}`);
  }
}

export function toShelves(data: StoredData): Shelves {
  const shelves: Shelves = new Map();
  for (const kind of OTHER_KINDS) {
    const value = data[kind];
    shelves.set(kind, Array.isArray(value) ? value : [value]);
  }
  for (const [month, items] of monthsOf(data.items)) {
    shelves.set(ITEMS + month, items);
  }
  return shelves;
}

/** Throws when a kind is missing or a record is invalid. */
export function fromShelves(shelves: Shelves): StoredData {
  shelves.forEach((records, shelf) => assertValid(shelf, records));
  const others = OTHER_KINDS.map(kind => {
    const records = shelves.get(kind);
    if (!records) {
      throw new Error(`There are no ${kind}.`);
    }
    return [kind, valueOf(kind, records)];
  });
  const items = [...shelves].flatMap(([shelf, records]) =>
    kindOf(shelf) === 'items' ? (records as Item[]) : [],
  );
  return {...Object.fromEntries(others), items: groupByMonth(items)};
}
