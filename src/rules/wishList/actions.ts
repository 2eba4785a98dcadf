import type {LocalDate} from '../calendar';
import {canUndoBlock} from '../items';
import {isOpen, type Item} from '../records';

export type RowAction = 'giveUp' | 'buy' | 'undo' | 'delete';

const TO_DECIDE: RowAction[] = ['giveUp', 'buy', 'delete'];
const TO_UNDO: RowAction[] = ['undo', 'delete'];
const TO_DELETE: RowAction[] = ['delete'];

/** Alike items get the same list, so that a reused row keeps its buttons. */
export function actionsFor(item: Item, today: LocalDate): readonly RowAction[] {
  if (isOpen(item)) {
    return TO_DECIDE;
  }
  return item.status === 'blocked' && canUndoBlock(item, today)
    ? TO_UNDO
    : TO_DELETE;
}
