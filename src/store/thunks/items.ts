import {createItem, editItem} from '../../rules/items';
import type {Item, ItemDraft} from '../../rules/records';
import {itemDeleted, itemDeletionUndone, itemSaved} from '../events';
import {newId} from '../newId';
import {selectCategory} from '../selectors/finances';
import {selectItem} from '../selectors/items';
import type {AppThunk} from '../types';
import {catchUp} from './time';

export const addItem =
  (draft: ItemDraft): AppThunk<Item> =>
  (dispatch, getState) => {
    const item = createItem(
      draft,
      newId(),
      getState().profile.largeThreshold,
      dispatch(catchUp()),
    );
    dispatch(itemSaved(item));
    return item;
  };

export const changeItem =
  (id: string, changes: Partial<ItemDraft>): AppThunk =>
  (dispatch, getState) => {
    const now = dispatch(catchUp());
    const item = selectItem(getState(), id);
    if (item) {
      dispatch(
        itemSaved(
          editItem(
            item,
            {...item, ...changes},
            getState().profile.largeThreshold,
            now,
          ),
        ),
      );
    }
  };

/** Gives a function that undoes the deletion. */
export const deleteItem =
  (item: Item): AppThunk<() => void> =>
  (dispatch, getState) => {
    const sandboxes = getState().sandboxes.filter(({itemIds}) =>
      itemIds.includes(item.id),
    );
    dispatch(itemDeleted(item));
    return () => {
      const categoryId = selectCategory(getState(), item.categoryId)?.id;
      dispatch(itemDeletionUndone({item: {...item, categoryId}, sandboxes}));
      dispatch(catchUp());
    };
  };
