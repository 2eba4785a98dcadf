import {decimal, sum, type Amount, type Decimal} from '../money';
import type {DecidedItem, Wage} from '../records';

export function hoursOfWork(amount: Amount, wage: Wage): Decimal {
  return decimal(amount).times(wage.hours).div(wage.pay);
}

/**
 * Each decision counts at the wage of its day. One made with no wage on record
 * counts at `fallback`; without that there is no answer.
 */
export function hoursDecided(
  items: readonly DecidedItem[],
  fallback?: Wage,
): Decimal | undefined {
  // Summed per wage first, so that each division happens once and last.
  const byWage = new Map<string, {wage: Wage; total: Decimal}>();
  for (const {price, wage = fallback} of items) {
    if (!wage) {
      return undefined;
    }
    const key = `${wage.pay}/${wage.hours}`;
    byWage.set(key, {
      wage,
      total: decimal(price).plus(byWage.get(key)?.total ?? 0),
    });
  }
  return sum(
    [...byWage.values()].map(({wage, total}) => hoursOfWork(total, wage)),
  );
}
