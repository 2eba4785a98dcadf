import {isAnyOf, type UnknownAction} from '@reduxjs/toolkit';
import {hasExpired} from '../../rules/cooling';
import {reopenItem} from '../../rules/items';
import {isOpen} from '../../rules/records';
import {
  blockPutTowardsGoal,
  blocksUndone,
  categoryDeleted,
  itemBought,
  itemDeleted,
  itemDeletionUndone,
  itemSaved,
  itemsBlocked,
  purchaseUndone,
  timePassed,
} from '../events';
import {mapItems, withItem, withoutItem} from '../itemsByMonth';
import {freshData, type ItemsByMonth} from '../userData';

// A plain reducer, because Immer would walk and freeze ten years of items on the first change.
export function itemsReducer(
  items: ItemsByMonth = freshData.items,
  action: UnknownAction,
): ItemsByMonth {
  if (isAnyOf(itemSaved, blockPutTowardsGoal)(action)) {
    return withItem(items, action.payload);
  }
  if (isAnyOf(itemBought, itemDeletionUndone)(action)) {
    return withItem(items, action.payload.item);
  }
  if (itemsBlocked.match(action)) {
    return action.payload.reduce(withItem, items);
  }
  if (blocksUndone.match(action)) {
    return action.payload.map(reopenItem).reduce(withItem, items);
  }
  if (purchaseUndone.match(action)) {
    return withItem(items, action.payload.before);
  }
  if (itemDeleted.match(action)) {
    return withoutItem(items, action.payload.id);
  }
  if (categoryDeleted.match(action)) {
    return mapItems(items, item =>
      item.categoryId === action.payload.id
        ? {...item, categoryId: undefined}
        : item,
    );
  }
  if (timePassed.match(action)) {
    return mapItems(items, item =>
      isOpen(item) && hasExpired(item, action.payload.now)
        ? {...item, status: 'considering'}
        : item,
    );
  }
  return items;
}
