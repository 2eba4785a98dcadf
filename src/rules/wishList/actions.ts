import type {LocalDate} from '../calendar';
import {canUndoBlock} from '../items';
import {isOpen, type Item} from '../records';

export type RowAction = 'giveUp' | 'buy' | 'undo' | 'delete';

export function actionsFor(item: Item, today: LocalDate): RowAction[] {
  if (isOpen(item)) {
    return ['giveUp', 'buy', 'delete'];
  }
  return item.status === 'blocked' && canUndoBlock(item, today)
    ? ['undo', 'delete']
    : ['delete'];
}
