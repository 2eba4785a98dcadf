import {decimal, sum, type Decimal, type Money} from '../money';
import type {DecidedItem, Source} from '../records';

export const DECISIONS_FOR_LABEL = 3;
const CALM_PERCENT = 60;
const CHASER_PERCENT = 40;
const TREND_SOURCES: readonly Source[] = ['social', 'livestream'];

export type Personality =
  | {label: 'calm' | 'balanced'}
  | {label: 'chaser'; source: Source}
  | {label: 'dreamer'; median: Decimal; threshold: Money};

function medianPrice(items: readonly DecidedItem[]): Decimal {
  const prices = items
    .map(({price}) => decimal(price))
    .sort((a, b) => a.comparedTo(b));
  const centre = (prices.length - 1) / 2;
  const middle = prices.slice(Math.floor(centre), Math.ceil(centre) + 1);
  return sum(middle).div(middle.length);
}

/** The first label that fits. There is none before the third decision. */
export function personalityOf(
  decided: readonly DecidedItem[],
  topSource: Source,
): Personality | undefined {
  if (decided.length < DECISIONS_FOR_LABEL) {
    return undefined;
  }
  const blocked = decided.filter(({status}) => status === 'blocked').length;
  const blockRateReaches = (percent: number) =>
    blocked * 100 >= decided.length * percent;
  if (blockRateReaches(CALM_PERCENT)) {
    return {label: 'calm'};
  }
  if (TREND_SOURCES.includes(topSource) && !blockRateReaches(CHASER_PERCENT)) {
    return {label: 'chaser', source: topSource};
  }
  const median = medianPrice(decided);
  // The threshold of the month's last decision, which no later setting can change.
  const {threshold} = decided.reduce((last, item) =>
    item.decidedAt > last.decidedAt ? item : last,
  );
  return median.gte(threshold)
    ? {label: 'dreamer', median, threshold}
    : {label: 'balanced'};
}
