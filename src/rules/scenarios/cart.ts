import {simulatePurchase, type Finances} from '../cost/simulation';
import {decimal, money, smaller, sum, toFixed, type Decimal} from '../money';
import type {
  CartInputs,
  CartLine,
  CartOption,
  CartResult,
  OpenItem,
  RunOf,
} from '../records';
import {apportion, hoursFigure} from './figures';

const TOP_COUNT = 3;

export function lineFromWish(wish: OpenItem): CartLine {
  const {id, name, price, desire, categoryId} = wish;
  return {id, name, price, desire, categoryId, quantity: 1};
}

export const lineTotal = ({price, quantity}: CartLine) =>
  decimal(price).times(quantity);

export const subtotalOf = (lines: readonly CartLine[]) =>
  sum(lines.map(lineTotal));

/** Most wanted first, then cheaper, then in the order entered. */
function rankLines(lines: readonly CartLine[]): CartLine[] {
  return lines
    .map((line, index) => ({line, index, total: lineTotal(line)}))
    .sort(
      (a, b) =>
        b.line.desire - a.line.desire ||
        a.total.comparedTo(b.total) ||
        a.index - b.index,
    )
    .map(({line}) => line);
}

/** Every threshold is measured against the price before any discount. */
function checkout(lines: readonly CartLine[], terms: CartInputs) {
  const subtotal = subtotalOf(lines);
  const offer = terms.offer
    ? subtotal.divToInt(terms.offer.every).times(terms.offer.off)
    : 0;
  const coupon = subtotal.gte(terms.couponFrom ?? 0)
    ? smaller(terms.coupon ?? 0, subtotal.minus(offer))
    : 0;
  const shipping = subtotal.gte(terms.freeShippingFrom ?? Infinity)
    ? 0
    : (terms.shipping ?? 0);
  return {
    subtotal: money(subtotal),
    offer: money(offer),
    coupon: money(coupon),
    shipping: money(shipping),
    total: money(subtotal.minus(offer).minus(coupon).plus(shipping)),
  };
}

function workOutOption(
  lines: readonly CartLine[],
  terms: CartInputs,
  finances: Finances,
): CartOption {
  const bill = checkout(lines, terms);
  const byCategory = new Map<string | undefined, Decimal>();
  for (const line of lines) {
    byCategory.set(
      line.categoryId,
      lineTotal(line).plus(byCategory.get(line.categoryId) ?? 0),
    );
  }
  const categoryIds = [...byCategory.keys()];
  const payments = apportion(
    decimal(bill.total),
    [...byCategory.values()],
    finances.profile.currency,
  ).map((amount, index) => ({
    on: finances.today,
    amount,
    categoryId: categoryIds[index],
  }));
  const {work, squeeze, goals} = simulatePurchase(payments, finances);
  return {
    ...bill,
    hours: work && toFixed(work.hours, 1),
    squeeze: squeeze.own.map(line => ({
      categoryId: line.category.id,
      name: line.category.name,
      limit: line.category.monthlyLimit,
      spent: line.spent,
      charge: money(line.charge),
      overrun: money(line.overrun),
      alreadyOver: money(line.alreadyOver),
    })),
    delays: goals.map(({goal, days}) => ({
      goalId: goal.id,
      name: goal.name,
      days,
    })),
  };
}

export function workOutCart(
  inputs: CartInputs,
  finances: Finances,
): CartResult {
  const topLines = rankLines(inputs.lines).slice(0, TOP_COUNT);
  const everything = workOutOption(inputs.lines, inputs, finances);
  const top = workOutOption(topLines, inputs, finances);
  const difference = money(decimal(everything.total).minus(top.total));
  return {
    everything,
    top,
    topIds: topLines.map(({id}) => id),
    difference,
    differenceHours: hoursFigure(difference, finances.profile),
  };
}

/** The top 3 can cost more than everything, when they miss a discount or free shipping. */
export function cartVerdict({
  inputs,
  result,
}: Pick<RunOf<'cart'>, 'inputs' | 'result'>) {
  if (inputs.lines.length <= TOP_COUNT) {
    return 'fewLines';
  }
  return decimal(result.difference).gt(0) ? 'topCheaper' : 'topNoCheaper';
}
