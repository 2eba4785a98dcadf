import {CURRENCY_CODES} from './currencies';
import {decimal, money, type Decimal, type Money} from './money';
import {foldNumerals, MULTIPLIERS, readNumeral} from './numerals';

export type ParseProblem = 'blank' | 'unclear' | 'tooPrecise';
type Refusal = {problem: ParseProblem};

const LONGEST_TEXT = 64;
const MARK = `(?:(?:us|hk|nt|nz|cn|jp|au|ca|sg|[sac])?[$¥€£₩₹]|${CURRENCY_CODES.join('|')}|rmb|yuan|yen|euros?|rs\\.?|fr\\.?|人民币|块钱|[元块塊円圓원])`;
const AMOUNT = new RegExp(
  `^([-+]?) ?${MARK}? ?([-+]?) ?([\\d.,][\\d.,' ]*?)(?:[.,]-)? ?([${Object.keys(MULTIPLIERS).join('')}]?) ?${MARK}?$`,
  'i',
);

const tidy = (text: string) => foldNumerals(text).trim().replace(/\s+/g, ' ');

/** Reads an amount of money as people type it. */
export function parseAmount(
  text: string,
): {amount: Money} | (Refusal & {amount?: undefined}) {
  const typed = tidy(text);
  if (!typed) {
    return {problem: 'blank'};
  }
  const match = typed.length <= LONGEST_TEXT ? AMOUNT.exec(typed) : null;
  const [, outerSign = '', innerSign = '', digits = '', unit = ''] =
    match ?? [];
  const numeral = readNumeral(digits);
  if (!numeral || (outerSign && innerSign)) {
    return {problem: 'unclear'};
  }
  // Where 万 is written a point is never grouping: 1.234万 is 12,340.
  const count =
    unit && /^\d+\.\d+$/.test(digits) ? decimal(digits) : numeral.value;
  const value = count.times(MULTIPLIERS[unit] ?? 1);
  if ((unit ? value.decimalPlaces() : numeral.places) > 2) {
    return {problem: 'tooPrecise'};
  }
  return {
    amount: money(outerSign + innerSign === '-' ? value.negated() : value),
  };
}

/** Reads a rate or a count. These have no grouping: 3.125 is not 3125. */
export function parseNumber(
  text: string,
): {value: Decimal} | (Refusal & {value?: undefined}) {
  const typed = tidy(text);
  if (!typed) {
    return {problem: 'blank'};
  }
  const digits = /^([-+]?(?:\d{1,15}(?:[.,]\d{0,15})?|[.,]\d{1,15})) ?%?$/.exec(
    typed,
  )?.[1];
  return digits
    ? {value: decimal(digits.replace(',', '.'))}
    : {problem: 'unclear'};
}
