import {useSyncExternalStore} from 'react';
import type {Timestamp} from '../rules/calendar';
import {useServices} from './useServices';

/** Follows the clock, and renders again only when `read` gives another answer. */
export function useClock<Value extends string | number | boolean | undefined>(
  read: (now: Timestamp) => Value,
): Value {
  const {clock} = useServices();
  return useSyncExternalStore(clock.onTick, () => read(clock.now()));
}
