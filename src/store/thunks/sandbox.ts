import {
  MAX_COMPARED,
  type OpenItem,
  type SandboxSet,
} from '../../rules/records';
import {holdsExactly, withItems} from '../../rules/sandbox/sets';
import {newId} from '../newId';
import {selectItem} from '../selectors/items';
import {
  selectDraft,
  selectIsPicking,
  selectPickedItems,
} from '../selectors/sandbox';
import {comparisonDeleted, comparisonSaved} from '../slices/sandboxes';
import {picksChanged} from '../slices/sandboxPicks';
import type {AppThunk, RootState} from '../types';

const pickedIds = (state: RootState) =>
  selectPickedItems(state).map(({id}) => id);
const withPicks = (state: RootState, itemIds: string[]) =>
  picksChanged({
    itemIds,
    replaces: selectIsPicking(state) ? selectDraft(state)?.replaces : undefined,
  });

/** Gives how many are now picked, or undefined when there was no room. */
export const pickItem =
  ({id}: OpenItem): AppThunk<number | undefined> =>
  (dispatch, getState) => {
    const itemIds = [...new Set([...pickedIds(getState()), id])];
    if (itemIds.length > MAX_COMPARED) {
      return undefined;
    }
    dispatch(withPicks(getState(), itemIds));
    return itemIds.length;
  };

export const unpickItem =
  (item: OpenItem): AppThunk =>
  (dispatch, getState) => {
    dispatch(
      withPicks(
        getState(),
        pickedIds(getState()).filter(id => id !== item.id),
      ),
    );
  };

/** Saves and shows the picks, if they are enough. Picking the same items again reopens their comparison. */
export const comparePicks =
  (): AppThunk =>
  (dispatch, getState, {services}) => {
    const state = getState();
    const itemIds = pickedIds(state);
    const earlier =
      state.sandboxes.find(set => holdsExactly(set, itemIds)) ??
      state.sandboxes.find(({id}) => id === selectDraft(state)?.replaces);
    const set = withItems(
      earlier ?? {id: newId(), itemIds, createdAt: services.clock.now()},
      itemIds,
    );
    if (set) {
      dispatch(comparisonSaved(set));
    }
  };

/** Gives a function that undoes the deletion. */
export const deleteComparison =
  (set: SandboxSet): AppThunk<() => void> =>
  (dispatch, getState) => {
    dispatch(comparisonDeleted(set.id));
    return () => {
      const restored = withItems(
        set,
        set.itemIds.filter(id => selectItem(getState(), id)),
      );
      if (restored) {
        dispatch(comparisonSaved(restored));
      }
    };
  };
