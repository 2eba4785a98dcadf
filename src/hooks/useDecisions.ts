import {createContext, useContext} from 'react';
import type {BlockedItem, Item, OpenItem} from '../rules/records';

/** Each decision with its questions, its feedback and its Undo, the same from every screen. */
export interface Decisions {
  buy(item: OpenItem, onBought?: () => void): void;
  giveUp(items: readonly OpenItem[]): void;
  undoGiveUp(item: BlockedItem): void;
  remove(item: Item, onRemoved?: () => void): void;
}

export const DecisionsContext = createContext<Decisions | undefined>(undefined);

export function useDecisions(): Decisions {
  const decisions = useContext(DecisionsContext);
  if (!decisions) {
    throw new Error('useDecisions needs <DecisionsProvider> above it.');
  }
  return decisions;
}
