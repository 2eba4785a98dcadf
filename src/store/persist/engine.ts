import type {Item} from '../../rules/records';
import type {KeyValueStorage} from '../../services/storage';
import {groupByMonth, monthsOf} from '../itemsByMonth';
import {freshData, type StoredData} from '../userData';

function toRows({items, ...rest}: StoredData): Record<string, unknown> {
  return {
    ...rest,
    ...Object.fromEntries(
      monthsOf(items).map(([month, list]) => [`items/${month}`, list]),
    ),
  };
}

/** Keeps the data in small rows and writes only those that changed. */
export function createEngine(storage: KeyValueStorage) {
  let written: Record<string, unknown> = {};
  return {
    async load(): Promise<StoredData> {
      const rows = await storage.getMany(await storage.getAllKeys());
      const parsed = Object.entries(rows).map(
        ([key, text]) => [key, JSON.parse(text ?? '')] as [string, unknown],
      );
      const isItems = ([key]: [string, unknown]) => key.startsWith('items/');
      const data = {
        ...freshData,
        ...Object.fromEntries(parsed.filter(row => !isItems(row))),
        items: groupByMonth(
          parsed.filter(isItems).flatMap(([, list]) => list as Item[]),
        ),
      };
      written = parsed.length > 0 ? toRows(data) : {};
      return data;
    },
    async save(data: StoredData) {
      const rows = toRows(data);
      const changed = Object.keys({...written, ...rows}).filter(
        key => rows[key] !== written[key],
      );
      await storage.setMany(
        Object.fromEntries(
          changed.map(key => [key, JSON.stringify(rows[key] ?? [])]),
        ),
      );
      written = rows;
    },
  };
}

/** Puts `data` in place of whatever the storage holds. */
export async function replaceStoredData(
  storage: KeyValueStorage,
  data: StoredData,
) {
  await storage.removeMany(await storage.getAllKeys());
  await createEngine(storage).save(data);
}
