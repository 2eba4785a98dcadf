import {foldNumerals} from '../numerals';
import {
  FORMER_PRICE,
  MARK,
  PRICE_LABEL,
  PRICE_TO_PAY,
  UNIT,
} from './vocabulary';

export interface TextLine {
  text: string;
  height?: number;
}

const MARK_ALONE = new RegExp(`^${MARK}$`);
const LEAD_IN = new RegExp(
  `^(?:(?:${PRICE_TO_PAY}|${FORMER_PRICE}|${PRICE_LABEL})[: ]{0,3})?(?:${MARK})?$`,
);
const STARTS_WITH_FIGURE = new RegExp(`^(?:${MARK}(?: ?\\d|$)|\\d)`);
const ENDS_WITH_WHOLE_PRICE = new RegExp(`${MARK} ?\\d{1,4}(?:,\\d{3})?$`);
/** Pieces are short. Not joining past this also keeps the work linear. */
const LONGEST_PIECE = 32;

// In ¥299，128GB the comma is punctuation, though in ¥1，299 it is grouping.
const PAUSE_BEFORE_MEASURE = new RegExp(`[，。、](?=\\d{1,9}${UNIT})`, 'g');

const fold = (text: string) =>
  foldNumerals(text.toLowerCase().replace(PAUSE_BEFORE_MEASURE, ' '))
    .replace(/\s+/g, ' ')
    .trim();

/** Raised cents are smaller than the figure they follow. */
const isSmaller = (line: TextLine, than: TextLine) =>
  !line.height || !than.height || line.height < than.height;

/** What goes between two lines that are pieces of one price; undefined if they are not. */
function joint(line: TextLine, next: TextLine): string | undefined {
  const {text} = line;
  if (text.length > LONGEST_PIECE) {
    return undefined;
  }
  if (/\d$/.test(text) && /^[.,]\d\d?(?!\d)/.test(next.text)) {
    return '';
  }
  if (/^\d\d$/.test(next.text) && ENDS_WITH_WHOLE_PRICE.test(text)) {
    return isSmaller(next, line) ? '.' : undefined;
  }
  return LEAD_IN.test(text) && STARTS_WITH_FIGURE.test(next.text)
    ? ' '
    : undefined;
}

/** Folds the text, and rejoins prices whose label, mark or cents were read as lines of their own. */
export function tidyLines(lines: readonly TextLine[]): TextLine[] {
  const folded = lines
    .map(({text, height}) => ({
      text: fold(text),
      height,
    }))
    .filter(({text}) => text);
  const joined: TextLine[] = [];
  folded.forEach((line, index) => {
    const last = joined.at(-1);
    const closesLast =
      MARK_ALONE.test(line.text) && !/^\d/.test(folded[index + 1]?.text ?? '');
    const between = last && (closesLast ? ' ' : joint(last, line));
    if (last && between !== undefined) {
      last.text += between + line.text;
      last.height = Math.max(last.height ?? 0, line.height ?? 0);
    } else {
      joined.push(line);
    }
  });
  return joined;
}
