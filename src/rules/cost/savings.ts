import {decimal, type Amount, type Decimal} from '../money';

export const SAVINGS_YEARS = [1, 5, 10] as const;

export interface SavingsPoint {
  years: (typeof SAVINGS_YEARS)[number];
  value: Decimal;
  gain: Decimal;
}

/** Compounded monthly. */
export function savingsGrowth(
  amount: Amount,
  annualReturn: string,
): SavingsPoint[] {
  const yearly = decimal(annualReturn).div(12).plus(1).pow(12);
  return SAVINGS_YEARS.map(years => {
    const value = yearly.pow(years).times(amount);
    return {years, value, gain: value.minus(amount)};
  });
}
