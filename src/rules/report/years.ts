import {shiftMonth, type Month} from '../calendar';

export const yearOf = (month: Month) => month.slice(0, 4);

export function monthsIn(year: string): Month[] {
  return Array.from({length: 12}, (_, index) =>
    shiftMonth(`${year}-01` as Month, index),
  );
}

/** Each year once, newest first. */
export function yearsOf(months: readonly Month[]): string[] {
  return [...new Set(months.map(yearOf))].sort().reverse();
}
