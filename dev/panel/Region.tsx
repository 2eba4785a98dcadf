import {useSyncExternalStore, type ReactNode} from 'react';
import type {Cell} from '../standIns/cell';

export const useCell = <Value,>(cell: Cell<Value>) =>
  useSyncExternalStore(cell.subscribe, cell.get);

export function Region({name, children}: {name: string; children: ReactNode}) {
  return (
    <section aria-label={name}>
      <h2>{name}</h2>
      {children}
    </section>
  );
}

export function Tick({label, cell}: {label: string; cell: Cell<boolean>}) {
  return (
    <label>
      <input
        type="checkbox"
        checked={useCell(cell)}
        onChange={event => cell.set(event.target.checked)}
      />
      {label}
    </label>
  );
}
