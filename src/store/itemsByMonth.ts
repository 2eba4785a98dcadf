import type {Month} from '../rules/calendar';
import {filingMonth} from '../rules/items';
import type {Item} from '../rules/records';
import {upsert, without} from './lists';
import type {ItemsByMonth} from './userData';

export function monthsOf(items: ItemsByMonth): [Month, Item[]][] {
  return Object.entries(items) as [Month, Item[]][];
}

export function groupByMonth(items: readonly Item[]): ItemsByMonth {
  const months: ItemsByMonth = {};
  for (const item of items) {
    (months[filingMonth(item)] ??= []).push(item);
  }
  return months;
}

const indexes = new WeakMap<Item[], Map<string, Item>>();

export function findItem(items: ItemsByMonth, id: string): Item | undefined {
  for (const month of Object.values(items)) {
    let index = indexes.get(month);
    if (!index) {
      index = new Map(month.map(item => [item.id, item]));
      indexes.set(month, index);
    }
    const found = index.get(id);
    if (found) {
      return found;
    }
  }
  return undefined;
}

export function withoutItem(items: ItemsByMonth, id: string): ItemsByMonth {
  const item = findItem(items, id);
  if (!item) {
    return items;
  }
  const month = filingMonth(item);
  const next: ItemsByMonth = {
    ...items,
    [month]: without(items[month] ?? [], id),
  };
  if (next[month]?.length === 0) {
    delete next[month];
  }
  return next;
}

/** Files the item under its month, moving it there if it was under another. */
export function withItem(items: ItemsByMonth, item: Item): ItemsByMonth {
  const month = filingMonth(item);
  const before = findItem(items, item.id);
  const rest =
    before && filingMonth(before) !== month
      ? withoutItem(items, item.id)
      : items;
  return {...rest, [month]: upsert(rest[month] ?? [], item)};
}

/** For changes that move no item to another month. Untouched months keep their identity. */
export function mapItems(
  items: ItemsByMonth,
  change: (item: Item) => Item,
): ItemsByMonth {
  let next = items;
  for (const [month, before] of monthsOf(items)) {
    const after = before.map(change);
    if (after.some((item, index) => item !== before[index])) {
      next = {...next, [month]: after};
    }
  }
  return next;
}
