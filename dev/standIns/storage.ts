import type {KeyValueStorage} from '../../src/services/storage';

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
  return disk;
}
