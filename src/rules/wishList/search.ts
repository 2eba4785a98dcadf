import type {Item} from '../records';

/** Letters that Unicode does not split into a base and an accent, and the keyboard's curly quotes. */
const PLAIN: Record<string, string> = {
  Ø: 'O',
  Ł: 'L',
  Đ: 'D',
  Æ: 'AE',
  Œ: 'OE',
  '‘': "'",
  '’': "'",
  '“': '"',
  '”': '"',
};
const DECORATED = new RegExp(
  `[${Object.keys(PLAIN).join('')}]|[\\u0300-\\u036f]`,
  'g',
);

// Upper case, because it also joins ß with ss and both Greek sigmas.
const fold = (text: string) =>
  text
    .normalize('NFKD')
    .toUpperCase()
    .replace(DECORATED, letter => PLAIN[letter] ?? '');

type Searchable = Pick<Item, 'name' | 'note'>;

const foldedTexts = new WeakMap<Searchable, string>();

function foldedTextOf(item: Searchable): string {
  let text = foldedTexts.get(item);
  if (text === undefined) {
    text = fold(`${item.name} ${item.note ?? ''}`);
    foldedTexts.set(item, text);
  }
  return text;
}

/** Gives a search for the items whose name or note holds every word, whatever its case, width or accents. */
export function searchAmong<Found extends Searchable>(items: readonly Found[]) {
  const texts = items.map(foldedTextOf);
  return (query: string): Found[] => {
    const words = fold(query).trim().split(/\s+/);
    return items.filter((_, index) =>
      words.every(word => texts[index]?.includes(word)),
    );
  };
}
