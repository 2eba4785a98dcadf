import type {LocalDate, Timestamp} from '../../rules/calendar';
import {extendCooling} from '../../rules/cooling';
import {goalGap, isUnfinished} from '../../rules/cost/goals';
import {blockItem, buyItem, canUndoBlock} from '../../rules/items';
import {money, smaller} from '../../rules/money';
import {isOpen, type BlockedItem, type RegretAnswer} from '../../rules/records';
import {
  blockPutTowardsGoal,
  blocksUndone,
  itemBought,
  itemSaved,
  itemsBlocked,
  purchaseUndone,
  type Purchase,
} from '../events';
import {selectCategory} from '../selectors/finances';
import {selectItem} from '../selectors/items';
import {selectToday} from '../selectors/session';
import type {AppThunk, RootState} from '../types';
import {catchUp} from './time';

// Each thunk looks its item up afresh, so that a double tap decides nothing twice.
function findOpen(state: RootState, id: string) {
  const item = selectItem(state, id);
  return item && isOpen(item) ? item : undefined;
}

export const giveUp =
  (ids: readonly string[]): AppThunk<BlockedItem[]> =>
  (dispatch, getState, {services}) => {
    const now = dispatch(catchUp());
    const state = getState();
    const blocked = ids
      .flatMap(id => findOpen(state, id) ?? [])
      .map(item => blockItem(item, state.profile, now));
    if (blocked.length > 0) {
      dispatch(itemsBlocked(blocked));
      services.haptics.success();
    }
    return blocked;
  };

/** Gives whether it was still in time. */
export const undoGiveUp =
  (ids: readonly string[]): AppThunk<boolean> =>
  (dispatch, getState) => {
    dispatch(catchUp());
    const state = getState();
    const undoable = ids
      .map(id => selectItem(state, id))
      .filter(item => item?.status === 'blocked')
      .filter(item => canUndoBlock(item, selectToday(state)));
    dispatch(blocksUndone(undoable));
    return undoable.length > 0;
  };

export const putTowardsGoal =
  (ids: readonly string[], goalId: string): AppThunk =>
  (dispatch, getState) => {
    for (const id of ids) {
      const item = selectItem(getState(), id);
      const goal = getState().goals.find(candidate => candidate.id === goalId);
      if (
        goal &&
        isUnfinished(goal) &&
        item?.status === 'blocked' &&
        !item.goalDeposit
      ) {
        const amount = money(smaller(item.price, goalGap(goal)));
        dispatch(blockPutTowardsGoal({...item, goalDeposit: {goalId, amount}}));
      }
    }
  };

export interface BuyChoices {
  regretOn: LocalDate;
  addToSpent: boolean;
  takeOffBalance: boolean;
}

export const buy =
  (
    id: string,
    {regretOn, addToSpent, takeOffBalance}: BuyChoices,
  ): AppThunk<Purchase | undefined> =>
  (dispatch, getState) => {
    const now = dispatch(catchUp());
    const state = getState();
    const before = findOpen(state, id);
    return (
      before &&
      dispatch(
        itemBought({
          before,
          item: buyItem(before, regretOn, state.profile, now),
          chargedCategory: addToSpent
            ? selectCategory(state, before.categoryId)
            : undefined,
          chargedBalance: takeOffBalance && state.profile.balance !== undefined,
        }),
      ).payload
    );
  };

export const undoBuy =
  (purchase: Purchase): AppThunk =>
  (dispatch, getState) => {
    const state = getState();
    if (selectItem(state, purchase.item.id)?.status === 'bought') {
      dispatch(
        purchaseUndone({
          ...purchase,
          chargedCategory: selectCategory(state, purchase.chargedCategory?.id),
        }),
      );
      dispatch(catchUp());
    }
  };

/** Gives the new end of the wait. */
export const extendWait =
  (id: string): AppThunk<Timestamp | undefined> =>
  (dispatch, getState) => {
    const now = dispatch(catchUp());
    const item = findOpen(getState(), id);
    if (!item) {
      return undefined;
    }
    const extended = extendCooling(item, now);
    dispatch(itemSaved(extended));
    return extended.coolingUntil;
  };

export const answerRegret =
  (id: string, regret: RegretAnswer): AppThunk =>
  (dispatch, getState) => {
    const item = selectItem(getState(), id);
    if (item?.status === 'bought') {
      dispatch(itemSaved({...item, regret}));
    }
  };
