import {weekdayOf} from '../calendar';
import type {Decimal} from '../money';
import {totalPrice} from '../prices';
import {SOURCES, type DecidedItem, type Source} from '../records';

const MONDAY_TO_SUNDAY = [1, 2, 3, 4, 5, 6, 0];
const HOURS = Array.from({length: 24}, (_, hour) => hour);

export interface Tally<Key> {
  key: Key;
  items: DecidedItem[];
  total: Decimal;
}

/** The keys that have items, the top one first. */
export type Ranking<Key> = [Tally<Key>, ...Tally<Key>[]];

export interface Triggers {
  sources: Ranking<Source>;
  /** 0 is Sunday. */
  weekdays: Ranking<number>;
  hours: Ranking<number>;
  /** Over half of the wishes share the top source, weekday and part of the day, all three at once. */
  coincide: boolean;
}

export function partOfDay(hour: number) {
  if (hour < 5) {
    return 'night';
  }
  if (hour < 12) {
    return 'morning';
  }
  return hour < 18 ? 'afternoon' : 'evening';
}

/** By count, then by total price, then in the order of `keys`. */
function rank<Key>(
  decided: readonly DecidedItem[],
  keys: readonly Key[],
  keyOf: (item: DecidedItem) => Key,
): Ranking<Key> | undefined {
  const itemKeys = decided.map(keyOf);
  const [top, ...rest] = [...new Set(itemKeys)]
    .map(key => {
      const items = decided.filter((_, index) => itemKeys[index] === key);
      return {key, items, total: totalPrice(items)};
    })
    .sort(
      (a, b) =>
        b.items.length - a.items.length ||
        b.total.comparedTo(a.total) ||
        keys.indexOf(a.key) - keys.indexOf(b.key),
    );
  return top && [top, ...rest];
}

/** What set the wishes off, and when each began. */
export function findTriggers(
  decided: readonly DecidedItem[],
): Triggers | undefined {
  const sources = rank(decided, SOURCES, item => item.source);
  const weekdays = rank(decided, MONDAY_TO_SUNDAY, item =>
    weekdayOf(item.createdOn),
  );
  const hours = rank(decided, HOURS, item => item.createdHour);
  if (!sources || !weekdays || !hours) {
    return undefined;
  }
  const typical = weekdays[0].items.filter(
    ({source, createdHour}) =>
      source === sources[0].key &&
      partOfDay(createdHour) === partOfDay(hours[0].key),
  );
  return {
    sources,
    weekdays,
    hours,
    coincide: typical.length * 2 > decided.length,
  };
}
