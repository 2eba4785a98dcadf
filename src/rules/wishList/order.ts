import {decimal, type Decimal} from '../money';
import {isOpen, type Item} from '../records';

export const SORT_ORDERS = ['newest', 'price', 'desire'] as const;
export type SortOrder = (typeof SORT_ORDERS)[number];

// Whole cents are exact for nine million of the largest price, and quick enough for every keystroke.
const centsOf = ({price}: Item) => Math.round(Number(price) * 100);

export function totalPrice(items: readonly Item[]): Decimal {
  return decimal(items.reduce((cents, item) => cents + centsOf(item), 0)).div(
    100,
  );
}

const timeOf = (item: Item) => (isOpen(item) ? item.createdAt : item.decidedAt);

const RANKS: Record<SortOrder, (item: Item) => number> = {
  newest: timeOf,
  price: centsOf,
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
