import {decimal, type Decimal} from './money';

// Arabic, Persian, the scripts of India, Thai, Lao, Tibetan, Burmese and Khmer.
const ZERO_CODES = [
  0x660, 0x6f0, 0x966, 0x9e6, 0xa66, 0xae6, 0xb66, 0xbe6, 0xc66, 0xce6, 0xd66,
  0xe50, 0xed0, 0xf20, 0x1040, 0x17e0,
];

function westernDigit(character: string): string {
  const code = character.charCodeAt(0);
  const zero = ZERO_CODES.find(start => code >= start && code < start + 10);
  return zero === undefined ? character : String(code - zero);
}

// Normalising alone would turn 35⁹⁹ into 3599, and 10² into 102.
const RAISED_CENTS = /(?<=\d)[⁰¹²³⁴-⁹]{2}(?![⁰¹²³⁴-⁹])/g;
const OTHER_RAISED_DIGITS = /(?<![.,⁰¹²³⁴-⁹])[⁰¹²³⁴-⁹₀-₉]/g;

/** Folds the many ways of writing digits, separators and signs into ASCII. */
export function foldNumerals(text: string): string {
  return text
    .replace(/[’‘´`]/g, "'")
    .replace(RAISED_CENTS, '.$&')
    .replace(OTHER_RAISED_DIGITS, '^$&')
    .normalize('NFKC')
    .replace(/[\u0660-\u17e9]/g, westernDigit)
    .replace(/[。٫]/g, '.')
    .replace(/[、٬،]/g, ',')
    .replace(/[−–—‐]/g, '-')
    .replace(/[\u200b-\u200f\u202a-\u202e\u2060\u2066-\u2069\ufeff]/g, '');
}

const THOUSANDS = /^[1-9]\d{0,2}([., '])\d{3}(\1\d{3})*$/;
const LAKHS = /^[1-9]\d?(,\d\d)+,\d{3}$/;
const isGrouped = (text: string) => THOUSANDS.test(text) || LAKHS.test(text);
const digitsOf = (text: string) => text.replace(/\D/g, '');

interface Numeral {
  value: Decimal;
  places: number;
}

function readDigits(text: string): Numeral | undefined {
  if (/^\d+$/.test(text) || isGrouped(text)) {
    return {value: decimal(digitsOf(text)), places: 0};
  }
  const [, whole = '', mark, fraction = ''] =
    /^(.*)([.,])(\d*)$/.exec(text) ?? [];
  if (!mark || !(whole || fraction) || whole.includes(mark)) {
    return undefined;
  }
  return /^\d*$/.test(whole) || isGrouped(whole)
    ? {
        value: decimal(`0${digitsOf(whole)}.${fraction}0`),
        places: fraction.length,
      }
    : undefined;
}

const MULTIPLIERS: Record<string, number> = {
  千: 1e3,
  万: 1e4,
  萬: 1e4,
  만: 1e4,
  亿: 1e8,
  億: 1e8,
};

/** For use inside a pattern. */
export const MULTIPLIER = `[${Object.keys(MULTIPLIERS).join('')}]`;

/** Reads folded digits with grouping and a decimal mark in any common style; undefined if unclear. */
export function readNumeral(
  digits: string,
  multiplier = '',
): Numeral | undefined {
  const factor = MULTIPLIERS[multiplier];
  if (!factor) {
    return readDigits(digits);
  }
  // Where 万 is written a point is never grouping: 1.234万 is 12,340.
  const count = /^\d+\.\d+$/.test(digits)
    ? decimal(digits)
    : readDigits(digits)?.value;
  const value = count?.times(factor);
  return value && {value, places: value.decimalPlaces()};
}
