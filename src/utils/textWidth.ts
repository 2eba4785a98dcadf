/** The text's width in ems, a little over for Geist at any weight. */
export function widthInEms(text: string): number {
  const count = (pattern: RegExp) => text.match(pattern)?.length ?? 0;
  return (
    (text.length - count(/\u2060/g)) * 0.66 -
    count(/[\s.,:'’]/g) * 0.36 +
    count(/[%₩\u2e80-\uffff]/g) * 0.36
  );
}

export const widestInEms = (texts: readonly string[]) =>
  Math.max(0, ...texts.map(widthInEms));
