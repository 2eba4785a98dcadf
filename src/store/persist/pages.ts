/** The records of one stored row. */
export type Page = readonly object[];

// In characters of JSON. The gap between the two absorbs edits, so that one does not ripple through later pages.
const FILL_TO = 16_000;
const GROW_TO = 64_000;

const sizes = new WeakMap<object, number>();

function sizeOf(record: object) {
  let size = sizes.get(record);
  if (size === undefined) {
    size = JSON.stringify(record).length;
    sizes.set(record, size);
  }
  return size;
}

/** Splits the records in order, leaving unchanged ones on the page that they had `before`. */
export function paginate(
  records: readonly object[],
  before: readonly Page[],
): Page[] {
  const homes = new Map<object, number>();
  before.forEach((page, index) =>
    page.forEach(record => homes.set(record, index)),
  );
  const pages: object[][] = [];
  let used = 0;
  for (const record of records) {
    const page = pages.at(-1);
    const home = homes.get(record);
    const size = sizeOf(record);
    const belongsHere =
      home === undefined
        ? used + size <= FILL_TO
        : home < pages.length && used + size <= GROW_TO;
    if (page && belongsHere) {
      page.push(record);
      used += size;
    } else {
      pages.push([record]);
      used = size;
    }
  }
  return pages;
}
