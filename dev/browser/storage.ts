import {createStore, delMany, getMany, keys, setMany} from 'idb-keyval';
import type {KeyValueStorage} from '../../src/services/storage';

export function createBrowserStorage(): KeyValueStorage {
  const store = createStore('afterwant-rows', 'rows');
  return {
    getAllKeys: () => keys<string>(store),
    async getMany(wanted) {
      const values = await getMany<string | undefined>(wanted, store);
      return Object.fromEntries(
        wanted.map((key, index) => [key, values[index] ?? null]),
      );
    },
    setMany: rows => setMany(Object.entries(rows), store),
    removeMany: unwanted => delMany(unwanted, store),
  };
}
