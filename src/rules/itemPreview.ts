import type {Timestamp} from './calendar';
import {isWaiting} from './cooling';
import {paidInFull} from './cost/payment';
import {simulatePurchase, type Finances} from './cost/simulation';
import {isOverrun} from './cost/squeeze';
import {createItem, editItem} from './items';
import type {Money} from './money';
import {isOpen, type Item, type ItemDraft} from './records';

/** What a wish would cost, in brief, before it is saved. */
export function previewCost(
  wish: Pick<Item, 'price' | 'categoryId'>,
  finances: Finances,
) {
  const {work, substitutes, squeeze} = simulatePurchase(
    paidInFull(wish, finances.today),
    finances,
  );
  const fitsNoBudget =
    squeeze.others.length > 0 &&
    squeeze.others.length === finances.budgets.length;
  return {
    hours: work?.hours,
    instead: substitutes[0],
    overBudget: squeeze.own.some(isOverrun) || fitsNoBudget,
  };
}

export type CostPreview = ReturnType<typeof previewCost>;

export interface CoolingPreview {
  change: 'starts' | 'restarts' | 'continues';
  hours: number;
  until: Timestamp;
}

/** The wait that saving now would leave `item`, or a new wish, with. */
export function previewCooling(
  wish: Pick<Item, 'price' | 'desire'>,
  item: Item | undefined,
  threshold: Money,
  now: Timestamp,
): CoolingPreview | undefined {
  const draft: ItemDraft = {name: '', source: 'other', ...wish};
  const saved = item
    ? editItem(item, draft, threshold, now)
    : createItem(draft, '', threshold, now);
  if (!isOpen(saved) || !isWaiting(saved, now)) {
    return undefined;
  }
  const {coolingHours: hours = 0, coolingUntil: until = now} = saved;
  if (item?.coolingUntil === undefined) {
    return {change: 'starts', hours, until};
  }
  const change = until === item.coolingUntil ? 'continues' : 'restarts';
  return {change, hours, until};
}
