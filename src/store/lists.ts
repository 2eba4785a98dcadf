interface Identified {
  id: string;
}

/** Replaces the record that has this id, or adds it at the end. */
export function upsert<T extends Identified>(
  list: readonly T[],
  record: T,
): T[] {
  return list.some(({id}) => id === record.id)
    ? list.map(existing => (existing.id === record.id ? record : existing))
    : [...list, record];
}

export function without<T extends Identified>(
  list: readonly T[],
  id: string,
): T[] {
  return list.filter(record => record.id !== id);
}

export const sameRecords = (
  one: readonly object[],
  other: readonly object[] | undefined,
) =>
  one === other ||
  (one.length === other?.length &&
    one.every((record, index) => record === other[index]));
