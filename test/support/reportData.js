import {onboardedData} from '../../dev/samples/demo';
import {money} from '../../src/rules/money';
import {SOURCES} from '../../src/rules/records';
import {groupByMonth} from '../../src/store/itemsByMonth';

let serial = 0;

/** By default a wish from a friend, begun on Friday 1 January 2027 at 21:00. Each is decided after the last. */
function decision(status, {price = 100, threshold = 1000, ...facts} = {}) {
  const {createdOn = '2027-01-01', decidedOn = '2027-01-07'} = facts;
  serial += 1;
  return {
    id: `item-${serial}`,
    name: `Wish ${serial}`,
    status,
    price: money(price),
    threshold: money(threshold),
    desire: 3,
    source: 'friend',
    createdAt: Date.parse(createdOn),
    createdOn,
    createdHour: 21,
    decidedAt: Date.parse(decidedOn) + serial,
    decidedOn,
    ...facts,
  };
}

export const blocked = facts => decision('blocked', facts);
export const bought = facts =>
  decision('bought', {regretDueAt: Date.parse('2027-01-21'), ...facts});
export const times = (count, make, facts) =>
  Array.from({length: count}, () => make(facts));

export const expense = (categoryName, spent, limit) => ({
  categoryId: `category-${++serial}`,
  month: '2027-01',
  categoryName,
  amount: money(spent),
  monthlyLimit: money(limit),
});

export function dataWith(items, expenses = []) {
  return {
    ...onboardedData,
    items: groupByMonth(items),
    expenses,
    categories: expenses.map(({categoryId, categoryName, monthlyLimit}) => ({
      id: categoryId,
      name: categoryName,
      monthlyLimit,
      icon: 'cart',
      tint: 'indigo',
    })),
  };
}

/** 200 decisions and 30 categories, all near or over their limit. */
export function crowdedMonth() {
  const items = Array.from({length: 200}, (_, index) =>
    (index % 2 ? bought : blocked)({
      name: `Thing ${index}.${index % 25 ? '' : ' The limited anniversary edition, with every accessory and a gift box'}`,
      price: index === 0 ? 9999999.99 : 400 + index * 17.5,
      source: SOURCES[(index % 11) % 6],
      createdOn: `2027-01-0${1 + ((index % 9) % 7)}`,
      createdHour: 23 - ((index % 29) % 24),
      wage: {pay: money(12000), hours: 160},
      ...(index % 6 === 1 && {regret: index % 4 === 1 ? 'yes' : 'no'}),
    }),
  );
  const expenses = Array.from({length: 30}, (_, index) =>
    expense(
      `Budget ${index}.${index % 13 ? '' : 'W'.repeat(100)}`,
      900 + index * 23,
      1000,
    ),
  );
  return dataWith(items, expenses);
}
