import type {Clock} from '../clock';

const TICK_INTERVAL = 15_000;

export function createClock(): Clock {
  const listeners = new Set<() => void>();
  // One timer for all, so that every countdown on a screen changes in the same frame.
  setInterval(
    () => [...listeners].forEach(listener => listener()),
    TICK_INTERVAL,
  );
  return {
    now: () => Date.now(),
    onTick(listener) {
      listeners.add(listener);
      return () => {
        listeners.delete(listener);
      };
    },
  };
}
