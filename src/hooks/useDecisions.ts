import {createContext, useContext} from 'react';
import type {BlockedItem, Item, OpenItem} from '../rules/records';

/** Each decision with its questions, its feedback and its Undo, the same from every screen. */
export interface Decisions {
  /** Resolves to whether it was bought. */
  buy(item: OpenItem): Promise<boolean>;
  giveUp(items: readonly OpenItem[]): void;
  undoGiveUp(item: BlockedItem): void;
  /** Resolves to whether it was deleted. */
  remove(item: Item): Promise<boolean>;
}

export const DecisionsContext = createContext<Decisions | undefined>(undefined);

export function useDecisions(): Decisions {
  const decisions = useContext(DecisionsContext);
  if (!decisions) {
    throw new Error('useDecisions needs <DecisionsProvider> above it.');
  }
  return decisions;
}
