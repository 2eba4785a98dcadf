import type {LocalDate} from '../calendar';
import type {Amount} from '../money';
import type {Item} from '../records';

export interface Payment {
  on: LocalDate;
  amount: Amount;
  categoryId?: string;
}

export function paidInFull(
  {price, categoryId}: Pick<Item, 'price' | 'categoryId'>,
  on: LocalDate,
): Payment[] {
  return [{on, amount: price, categoryId}];
}
