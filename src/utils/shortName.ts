const LONGEST = 24;

/** A name cut to fit inside a sentence, so that the rest of the sentence stays in view. */
export function shortName(name: string): string {
  const letters = [...name];
  return letters.length > LONGEST
    ? `${letters
        .slice(0, LONGEST - 1)
        .join('')
        .trimEnd()}…`
    : name;
}
