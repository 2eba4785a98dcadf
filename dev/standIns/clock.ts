import type {Clock} from '../../src/services/clock';
import {createSignal, type Remember} from './cell';

/** The real time plus an offset. */
export function createClock(remember: Remember) {
  const offset = remember('clock', 0);
  const ticks = createSignal();
  const clock: Clock = {
    now: () => Date.now() + offset.get(),
    onTick: ticks.subscribe,
  };
  function advance(milliseconds: number) {
    offset.set(offset.get() + milliseconds);
    ticks.emit();
  }
  return {
    ...clock,
    advance,
    moveTo: (time: number | string) =>
      advance(new Date(time).getTime() - clock.now()),
  };
}
