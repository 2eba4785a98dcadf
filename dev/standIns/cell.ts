import type {Subscribe} from '../../src/services/subscription';

export function createSignal<Event = void>() {
  const listeners = new Set<(event: Event) => void>();
  const subscribe: Subscribe<Event> = listener => {
    listeners.add(listener);
    return () => {
      listeners.delete(listener);
    };
  };
  return {
    subscribe,
    emit: (event: Event) => [...listeners].forEach(listener => listener(event)),
  };
}

/** A piece of a stand-in's state, which tests read and set and the panel watches. */
export interface Cell<Value> {
  get(): Value;
  set(value: Value): void;
  subscribe: Subscribe;
}

export function createCell<Value>(initial: Value): Cell<Value> {
  let value = initial;
  const {subscribe, emit} = createSignal();
  return {
    get: () => value,
    set(next) {
      value = next;
      emit();
    },
    subscribe,
  };
}

/** Something to await that lasts until the cell is switched off. */
export const whileSet = (cell: Cell<boolean>) =>
  cell.get() &&
  new Promise<void>(resolve => {
    const stop = cell.subscribe(() => {
      stop();
      resolve();
    });
  });

/** Makes the cells that outlive a restart of the app, as the phone's own state does. */
export type Remember = <Value>(name: string, initial: Value) => Cell<Value>;
