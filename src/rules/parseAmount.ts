import {CURRENCY_CODES} from './currencies';
import {decimal, money, type Decimal, type Money} from './money';
import {foldNumerals, MULTIPLIER, readNumeral} from './numerals';

export type ParseProblem = 'blank' | 'unclear' | 'tooPrecise';
type Refusal = {problem: ParseProblem};

const LONGEST_TEXT = 64;
/** The marks of the app's currencies, for use inside a pattern. */
export const CURRENCY_MARK = `(?:(?:us|hk|nt|nz|cn|jp|au|ca|sg|[sac])?[$¥€£₩₹]|${CURRENCY_CODES.join('|')}|rmb|yuan|yen|euros?|rs\\.?|fr\\.?|人民币|块钱|[元块塊円圓원])`;
const AMOUNT = new RegExp(
  `^([-+]?) ?${CURRENCY_MARK}? ?([-+]?) ?([\\d.,][\\d.,' ]*?)(?:[.,]--?)? ?(${MULTIPLIER}?) ?${CURRENCY_MARK}?$`,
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
  const numeral = readNumeral(digits, unit);
  if (!numeral || (outerSign && innerSign)) {
    return {problem: 'unclear'};
  }
  const {value, places} = numeral;
  if (places > 2) {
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
