import {plusDays, plusMonths} from '../calendar';
import type {Decimal, Money} from '../money';
import {isOpen, type Item} from '../records';
import {paidInFull} from './payment';
import {
  simulatePurchase,
  workCost,
  type Finances,
  type Simulation,
} from './simulation';
import {verdictOn, type Verdict} from './verdict';

/** Another way of buying an item. An empty one is the item as it stands, bought today. */
export interface WhatIf {
  price?: Money;
  daysFromNow?: number;
  instalments?: {amount: Money; months: number};
  uses?: number;
}

export interface ItemCost extends Simulation {
  /** Absent once the item is decided. */
  verdict?: Verdict;
  /** What the instalments add to the cash price. */
  extra?: Decimal;
  perUse?: Decimal;
}

export function itemCost(
  item: Item,
  finances: Finances,
  {price = item.price, daysFromNow = 0, instalments, uses}: WhatIf = {},
): ItemCost {
  const {today, profile} = finances;
  if (!isOpen(item)) {
    // A decided item is not charged to the budgets, the goals or the balance again.
    const past = simulatePurchase(paidInFull(item, today), {
      ...finances,
      budgets: [],
      goals: [],
      profile: {...profile, balance: undefined},
    });
    return {...past, work: workCost(past.total, profile, item.wage)};
  }
  const {categoryId} = item;
  const first = plusDays(today, daysFromNow);
  const payments = instalments
    ? Array.from({length: instalments.months}, (_, month) => ({
        on: plusMonths(first, month),
        amount: instalments.amount,
        categoryId,
      }))
    : paidInFull({price, categoryId}, first);
  const simulation = simulatePurchase(payments, finances);
  return {
    ...simulation,
    verdict: verdictOn(simulation, !!instalments),
    extra: instalments && simulation.total.minus(price),
    perUse: uses ? simulation.total.div(uses) : undefined,
  };
}
