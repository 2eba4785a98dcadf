import type {KeyValueStorage} from '../../src/services/storage';
import {createCell, whileSet} from './cell';

/** Android writes a larger row without complaint, and then cannot read it back. */
const LARGEST_READABLE_ROW = 2 * 1024 * 1024;
const MOST_BYTES_PER_CHARACTER = 3;

const isTooLarge = (row: string | null) =>
  row !== null &&
  row.length * MOST_BYTES_PER_CHARACTER > LARGEST_READABLE_ROW &&
  new TextEncoder().encode(row).length > LARGEST_READABLE_ROW;

export function createMemoryStorage() {
  const rows = new Map<string, string>();
  const storage: KeyValueStorage = {
    getAllKeys: async () => [...rows.keys()],
    getMany: async keys =>
      Object.fromEntries(keys.map(key => [key, rows.get(key) ?? null])),
    setMany: async batch =>
      Object.entries(batch).forEach(([key, value]) => rows.set(key, value)),
    removeMany: async keys => keys.forEach(key => rows.delete(key)),
  };
  return storage;
}

export function createStorage(disk: KeyValueStorage = createMemoryStorage()) {
  const unreadable = createCell(false);
  const full = createCell(false);
  /** Holds a read for as long as it is set. */
  const slow = createCell(false);

  function needRoom() {
    if (full.get()) {
      throw new Error('database or disk is full');
    }
  }

  const service: KeyValueStorage = {
    getAllKeys: disk.getAllKeys,
    async getMany(keys) {
      await whileSet(slow);
      if (unreadable.get()) {
        throw new Error('disk I/O error');
      }
      const rows = await disk.getMany(keys);
      if (Object.values(rows).some(isTooLarge)) {
        throw new Error('Row too big to fit into CursorWindow');
      }
      return rows;
    },
    async setMany(rows) {
      needRoom();
      await disk.setMany(rows);
    },
    async removeMany(keys) {
      needRoom();
      await disk.removeMany(keys);
    },
  };
  return {...service, unreadable, full, slow};
}
