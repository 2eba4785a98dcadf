import {createAction} from '@reduxjs/toolkit';
import type {LocalDate, Month, Timestamp} from '../rules/calendar';
import type {Currency} from '../rules/currencies';
import type {Money} from '../rules/money';
import type {
  BlockedItem,
  BoughtItem,
  Category,
  Item,
  OpenItem,
  Profile,
  SandboxSet,
} from '../rules/records';
import type {Region} from '../services/locale';
import type {UserData} from './userData';

export interface Purchase {
  item: BoughtItem;
  before: OpenItem;
  /** The category whose spent figure took the price. */
  chargedCategory?: Category;
  chargedBalance: boolean;
}

/** At launch, and on each return from the background. */
export const appOpened = createAction<Region>('app/opened');
export const timePassed = createAction<{now: Timestamp; today: LocalDate}>(
  'app/timePassed',
);
export const dataReplaced = createAction<UserData>('app/dataReplaced');

export const profileSaved = createAction<{
  profile: Profile;
  previousCurrency: Currency;
}>('profile/saved');

export const itemSaved = createAction<Item>('items/saved');
export const itemDeleted = createAction<Item>('items/deleted');
/** `sandboxes` are the comparisons that held the item, as they stood before. */
export const itemDeletionUndone = createAction<{
  item: Item;
  sandboxes: SandboxSet[];
}>('items/deletionUndone');
export const itemsBlocked = createAction<BlockedItem[]>('items/blocked');
export const blocksUndone = createAction<BlockedItem[]>('items/blocksUndone');
export const blockPutTowardsGoal = createAction<BlockedItem>(
  'items/blockPutTowardsGoal',
);
export const itemBought = createAction<Purchase>('items/bought');
export const purchaseUndone = createAction<Purchase>('items/purchaseUndone');

/** `spent` is the figure for `month`; absent clears it. */
export const categorySaved = createAction<{
  category: Category;
  month: Month;
  spent?: Money;
}>('categories/saved');
export const categoryDeleted = createAction<{id: string; month: Month}>(
  'categories/deleted',
);
