const LONGEST = 24;
const BROKEN_WORD = /[\s,]+\S{0,8}$/u;

/** A name cut to fit inside a sentence, so that the rest of the sentence stays in view. */
export function shortName(name: string): string {
  const letters = [...name];
  return letters.length > LONGEST
    ? `${letters.slice(0, LONGEST).join('').replace(BROKEN_WORD, '')}…`
    : name;
}
