import {HOUR, MINUTE, type Timestamp} from './calendar';
import {decimal, type Money} from './money';
import type {Item, OpenItem} from './records';

export const IMPULSIVE_DESIRE = 4;
const EXTENSION_HOURS = 24;

/** How long the rule makes this wish wait; 0 when it need not. */
export function coolingHoursFor(
  {price, desire}: Pick<Item, 'price' | 'desire'>,
  threshold: Money,
): 0 | 24 | 48 {
  if (decimal(threshold).times(3).lte(price)) {
    return 48;
  }
  return decimal(threshold).lte(price) || desire >= IMPULSIVE_DESIRE ? 24 : 0;
}

/** Runs the rule. It can lengthen a wait and never shortens one. */
export function applyCoolingRule(
  item: OpenItem,
  threshold: Money,
  now: Timestamp,
): OpenItem {
  const hours = coolingHoursFor(item, threshold);
  if (hours === 0) {
    return item;
  }
  const end = now + hours * HOUR;
  return end > (item.coolingUntil ?? 0)
    ? {...item, status: 'cooling', coolingUntil: end, coolingHours: hours}
    : {...item, status: 'cooling'};
}

export function extendCooling(
  item: OpenItem,
  now: Timestamp,
): OpenItem & {coolingUntil: Timestamp} {
  return {
    ...item,
    status: 'cooling',
    coolingUntil:
      Math.max(now, item.coolingUntil ?? 0) + EXTENSION_HOURS * HOUR,
    coolingHours: (item.coolingHours ?? 0) + EXTENSION_HOURS,
  };
}

/** Goes by the time, not the status, so that undoing a block is no way around the wait. */
export function isWaiting(item: OpenItem, now: Timestamp): boolean {
  return (item.coolingUntil ?? 0) > now;
}

export function hasExpired(item: OpenItem, now: Timestamp): boolean {
  return item.status === 'cooling' && !isWaiting(item, now);
}

/** It has waited its time and now needs an answer. */
export function hasCooledOff(item: OpenItem, now: Timestamp): boolean {
  return item.coolingUntil !== undefined && !isWaiting(item, now);
}

/** Rounded up, so that a new item shows its full 48 h. */
export function timeLeft(until: Timestamp, now: Timestamp) {
  const left = Math.max(0, until - now);
  return left > HOUR - MINUTE
    ? ({unit: 'hours', count: Math.ceil(left / HOUR)} as const)
    : ({unit: 'minutes', count: Math.ceil(left / MINUTE)} as const);
}
