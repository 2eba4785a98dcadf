import type {Decimal} from '../money';
import {MULTIPLIER, readNumeral} from '../numerals';
import {
  COUNT_LABEL,
  LETTER,
  MARK,
  MISREAD_YEN,
  MONTH_NAME,
  UNIT,
} from './vocabulary';

/** A number that could be a price, with the words on either side of it and its mark. */
export interface Figure {
  value: Decimal;
  hasCents: boolean;
  mark?: 'clear' | 'misread';
  before: string;
  after: string;
}

// Every repeat that could backtrack is bounded, which keeps the time linear in the text.
const DIGITS = "\\d{1,9}(?:[.,']\\d{1,9}){0,4}";
const START = "(?<!\\d[.,']?)";
const UNMARKED_START = `(?=\\d)${START}(?<!${MARK} ?)`;
const CONTEXT = 24;

const NOT_PRICES = new RegExp(
  [
    // Barcodes, telephone and order numbers
    '\\d{8,}',
    `${START}\\d{1,4}(?:-\\d{1,4}){2,4}(?!\\d)`,
    `${START}\\d \\d{5,6} \\d{5,6}(?: \\d)?(?!\\d)`,
    // Dates and times
    `${START}\\d{1,4}/\\d\\d?(?:/\\d{1,4})?(?![\\d.,]|${LETTER})(?<!${MARK} ?[\\d/]{1,12})`,
    `${START}\\d{1,4}\\.\\d\\d?\\.\\d{1,4}(?!\\d)`,
    `${START}\\d\\d?(?::\\d\\d){1,2}(?!\\d)`,
    `${UNMARKED_START}\\d\\d? ${MONTH_NAME}(?:,? 20\\d\\d)?`,
    `${MONTH_NAME}(?: \\d\\d?)?(?:,? 20\\d\\d)?(?![.,]?\\d)`,
    // Discount thresholds, such as 满300减50
    `[满滿减減] ?¥?${DIGITS}`,
    // Ratings, counts and measures
    `${START}\\d(?:[.,]\\d)?(?: out of |/)(?:5|10)(?!\\d)`,
    '\\(\\d{1,6}(?:,\\d{3}){0,2}\\+?\\)',
    `${COUNT_LABEL}[: (]{0,3}${DIGITS}${MULTIPLIER}?`,
    `${UNMARKED_START}(?:\\d{1,3}-)?${DIGITS}${MULTIPLIER}?k?\\+? ?${UNIT}`,
    `${START}${DIGITS} ?%`,
    '\\^\\d',
  ].join('|'),
  'g',
);

/** Cents set apart from their figure: 35€99, 35, 99 and $35 99. */
const SPLIT_CENTS: [RegExp, string][] = [
  [/(?<![.,]\d\d?)(?<=\d) ?€ ?(\d\d)(?![\d.,]| ?€)/g, ',$1€'],
  [/(?<![.,]\d\d?)(?<=\d)(?: ([.,]) ?|([.,]) )(?=\d\d(?![.,]?\d))/g, '$1$2'],
  [/([$£] ?\d{1,3}(?:,\d{3})?) (?=\d\d(?![.,]?\d))/g, '$1.'],
];

const FIGURE = new RegExp(
  `(${[
    // Yuan and yen are never grouped by spaces: ¥249 599 is two prices.
    '(?<!¥ ?)[1-9]\\d{0,2}(?: \\d{3}){1,3}(?:[.,]\\d\\d?)?(?![.,]?\\d)',
    DIGITS,
    '(?<=^|[$£€] ?)\\.\\d\\d(?![.,]?\\d)',
  ].join('|')})(?: ?(${MULTIPLIER}))?([.,]--?)?`,
  'g',
);

const MARK_BEFORE = new RegExp(`${MARK} ?$`);
const MISREAD_BEFORE = new RegExp(`${MISREAD_YEN}$`);
// In "2 $35" the mark belongs to the 35, but in "35 € 40 €" each has its own.
const MARK_AFTER = new RegExp(
  `^ ?${MARK}(?:(?<![$¥£€])|(?! ?\\d)|(?= ?[\\d., ]{1,14}${MARK}))`,
);
const LETTER_BEFORE = new RegExp(`${LETTER}-?$`);
const LETTER_AFTER = new RegExp(`^${LETTER}`);

function figureAt(text: string, match: RegExpExecArray): Figure | undefined {
  const [whole, digits = '', multiplier, dash] = match;
  const numeral = readNumeral(digits, multiplier);
  if (!numeral || numeral.value.decimalPlaces() > 2) {
    return undefined;
  }
  const end = match.index + whole.length;
  const left = text.slice(Math.max(0, match.index - CONTEXT), match.index);
  const right = text.slice(end, end + CONTEXT);
  const before = left.replace(MARK_BEFORE, '');
  const after = right.replace(MARK_AFTER, '');
  const figure = {
    value: numeral.value,
    hasCents: numeral.places === 2,
    before,
    after,
  };
  if (dash || before !== left || after !== right) {
    return {...figure, mark: 'clear'};
  }
  if (MISREAD_BEFORE.test(left)) {
    return {
      ...figure,
      mark: 'misread',
      before: left.replace(MISREAD_BEFORE, ''),
    };
  }
  const inModelName = LETTER_BEFORE.test(left) || LETTER_AFTER.test(right);
  return inModelName && !figure.hasCents ? undefined : figure;
}

/** `line` is folded and in lower case. */
export function figuresIn(line: string): Figure[] {
  if (!/\d/.test(line)) {
    return [];
  }
  const text = SPLIT_CENTS.reduce(
    (mended, [pattern, replacement]) => mended.replace(pattern, replacement),
    line.replace(NOT_PRICES, '|'),
  );
  return [...text.matchAll(FIGURE)].flatMap(
    match => figureAt(text, match) ?? [],
  );
}
