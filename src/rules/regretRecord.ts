import type {BoughtItem, Source} from './records';

const LEAST_ANSWERS = 3;

export interface RegretRecord {
  /** Absent when the record covers every source. */
  source?: Source;
  answered: number;
  regretted: number;
}

/** How past purchases turned out: those from this source if there are enough, else all of them. */
export function regretRecord(
  purchases: readonly BoughtItem[],
  source: Source,
): RegretRecord | undefined {
  const answered = purchases.filter(({regret}) => regret);
  const alike = answered.filter(purchase => purchase.source === source);
  const counted = alike.length >= LEAST_ANSWERS ? alike : answered;
  return counted.length < LEAST_ANSWERS
    ? undefined
    : {
        source: counted === alike ? source : undefined,
        answered: counted.length,
        regretted: counted.filter(({regret}) => regret === 'yes').length,
      };
}
