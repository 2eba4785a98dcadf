import type {UnknownAction} from '@reduxjs/toolkit';
import {monthOf, type Month} from '../../rules/calendar';
import {adjusted, ZERO, type Money} from '../../rules/money';
import type {Category, Expense} from '../../rules/records';
import {
  categoryDeleted,
  categorySaved,
  itemBought,
  purchaseUndone,
  type Purchase,
} from '../events';
import {freshData} from '../userData';

const isFor = (categoryId: string, month: Month) => (expense: Expense) =>
  expense.month === month && expense.categoryId === categoryId;

function withoutFigure(expenses: Expense[], categoryId: string, month: Month) {
  const matches = isFor(categoryId, month);
  return expenses.filter(expense => !matches(expense));
}

function withFigure(
  expenses: Expense[],
  {id, name, monthlyLimit}: Category,
  month: Month,
  amount?: Money,
) {
  const others = withoutFigure(expenses, id, month);
  return amount
    ? [
        ...others,
        {categoryId: id, month, amount, categoryName: name, monthlyLimit},
      ]
    : others;
}

function charged(
  expenses: Expense[],
  {item, chargedCategory}: Purchase,
  sign: 1 | -1,
) {
  if (!chargedCategory) {
    return expenses;
  }
  const month = monthOf(item.decidedOn);
  const before = expenses.find(isFor(chargedCategory.id, month))?.amount;
  const after = adjusted(before ?? ZERO, item.price, sign);
  return withFigure(
    expenses,
    chargedCategory,
    month,
    after === ZERO ? undefined : after,
  );
}

export function expensesReducer(
  expenses: Expense[] = freshData.expenses,
  action: UnknownAction,
): Expense[] {
  if (categorySaved.match(action)) {
    const {category, month, spent} = action.payload;
    return withFigure(expenses, category, month, spent);
  }
  if (categoryDeleted.match(action)) {
    return withoutFigure(expenses, action.payload.id, action.payload.month);
  }
  if (itemBought.match(action)) {
    return charged(expenses, action.payload, 1);
  }
  return purchaseUndone.match(action)
    ? charged(expenses, action.payload, -1)
    : expenses;
}
