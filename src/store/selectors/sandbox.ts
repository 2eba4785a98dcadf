import {createSelector} from '@reduxjs/toolkit';
import {isOpen} from '../../rules/records';
import {sortItems} from '../../rules/wishList/order';
import {searchAmong} from '../../rules/wishList/search';
import {findItem} from '../itemsByMonth';
import type {RootState} from '../types';
import type {ItemsByMonth} from '../userData';
import {selectItemsByMonth, selectOpenItems} from './items';

const itemsWithIds = (items: ItemsByMonth, ids: readonly string[] = []) =>
  ids.flatMap(id => findItem(items, id) ?? []);

export const selectDraft = (state: RootState) => state.sandboxPicks.draft;

export const selectPickedItems = createSelector(
  [selectItemsByMonth, selectDraft],
  (items, draft) => itemsWithIds(items, draft?.itemIds).filter(isOpen),
);

/** Picking ends by itself when everything picked has been decided or deleted. */
export const selectIsPicking = (state: RootState) =>
  selectDraft(state)?.itemIds.length === 0 ||
  selectPickedItems(state).length > 0;

export const selectCandidateSearch = createSelector([selectOpenItems], open =>
  searchAmong(sortItems(open, 'newest')),
);

export const selectSetsNewestFirst = createSelector(
  [(state: RootState) => state.sandboxes],
  sets => [...sets].sort((a, b) => b.createdAt - a.createdAt),
);

export const selectShownSet = createSelector(
  [selectSetsNewestFirst, (state: RootState) => state.sandboxPicks.shownId],
  (sets, shownId) => sets.find(({id}) => id === shownId) ?? sets[0],
);

/** A new list each time: compare with `shallowEqual`. */
export const selectItemsWithIds = (state: RootState, ids: readonly string[]) =>
  itemsWithIds(state.items, ids);
