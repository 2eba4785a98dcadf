import {isOpen, type Item} from '../records';

export const SORT_ORDERS = ['newest', 'price', 'desire'] as const;
export type SortOrder = (typeof SORT_ORDERS)[number];

const timeOf = (item: Item) => (isOpen(item) ? item.createdAt : item.decidedAt);

const RANKS: Record<SortOrder, (item: Item) => number> = {
  newest: timeOf,
  price: ({price}) => Number(price),
  desire: ({desire}) => desire,
};

/** Highest first, then newest. A decided item is as new as its decision. */
export function sortItems<Sorted extends Item>(
  items: readonly Sorted[],
  order: SortOrder,
): Sorted[] {
  return items
    .map(item => ({item, rank: RANKS[order](item), time: timeOf(item)}))
    .sort((a, b) => b.rank - a.rank || b.time - a.time)
    .map(({item}) => item);
}
