import type {KeyValueStorage} from '../../services/storage';
import {sameRecords} from '../lists';
import {freshData, type StoredData} from '../userData';
import {paginate, type Page} from './pages';
import {
  LoadFailure,
  MANIFEST_KEY,
  manifestRow,
  pageKey,
  parsePages,
  readRows,
  type Rows,
} from './rows';
import {assertValid, fromShelves, toShelves} from './shelves';

/** What the storage holds, by shelf. */
type Layout = Map<string, {records: readonly object[]; pages: Page[]}>;

function understand(rows: Rows) {
  const stored = parsePages(rows);
  const data = fromShelves(
    new Map(stored.map(([shelf, pages]) => [shelf, pages.flat()])),
  );
  const shelves = toShelves(data);
  const layout: Layout = new Map();
  for (const [shelf, pages] of stored) {
    const [records, loaded] = [pages.flat(), shelves.get(shelf)];
    // Sharing the state's own array lets a save skip the shelf at a glance.
    layout.set(shelf, {
      records: loaded && sameRecords(records, loaded) ? loaded : records,
      pages,
    });
  }
  return {data, layout};
}

function planWrite(data: StoredData, before: Layout) {
  const layout: Layout = new Map();
  const rows: Record<string, string> = {};
  let countsChanged = false;
  toShelves(data).forEach((records, shelf) => {
    const old = before.get(shelf);
    if (old && sameRecords(records, old.records)) {
      layout.set(shelf, old);
      return;
    }
    const pages = paginate(records, old?.pages ?? []);
    pages.forEach((page, index) => {
      const oldPage = old?.pages[index];
      if (!sameRecords(page, oldPage)) {
        // A record that would not load is never written: it would lock the user out of all the rest.
        assertValid(
          shelf,
          page.filter(record => !oldPage?.includes(record)),
        );
        rows[pageKey(shelf, index)] = JSON.stringify(page);
      }
    });
    layout.set(shelf, {records, pages});
    countsChanged ||= pages.length !== old?.pages.length;
  });
  if (countsChanged || layout.size !== before.size) {
    rows[MANIFEST_KEY] = manifestRow(
      Object.fromEntries(
        [...layout].map(([shelf, {pages}]) => [shelf, pages.length]),
      ),
    );
  }
  return {layout, rows};
}

function droppedKeys(before: Layout, after: Layout) {
  const keys: string[] = [];
  before.forEach(({pages}, shelf) => {
    const kept = after.get(shelf)?.pages.length ?? 0;
    for (let index = kept; index < pages.length; index++) {
      keys.push(pageKey(shelf, index));
    }
  });
  return keys;
}

async function commit(
  storage: KeyValueStorage,
  rows: Record<string, string>,
  dropped: string[],
) {
  // A batch cannot remove rows, so it blanks them. Removing them afterwards is only tidying.
  const batch = {...Object.fromEntries(dropped.map(key => [key, ''])), ...rows};
  if (Object.keys(batch).length > 0) {
    await storage.setMany(batch);
  }
  if (dropped.length > 0) {
    await storage.removeMany(dropped).catch(() => {});
  }
}

/**
 * Reads the stored data, or rejects with a LoadFailure. Only a load that worked gives a way to save.
 * `save` writes the rows that changed in one batch, and calls to it must not overlap.
 */
export async function loadStoredData(storage: KeyValueStorage) {
  const found = await readRows(storage);
  let stored = freshData;
  let written: Layout = new Map();
  try {
    if (Object.keys(found).length > 0) {
      ({data: stored, layout: written} = understand(found));
    }
  } catch (error) {
    throw error instanceof LoadFailure
      ? error
      : new LoadFailure('damaged', error);
  }
  async function save(data: StoredData) {
    const {layout, rows} = planWrite(data, written);
    await commit(storage, rows, droppedKeys(written, layout));
    written = layout;
  }
  return {stored, save};
}

/** Puts `data` in place of whatever the storage holds, all or nothing. */
export async function replaceStoredData(
  storage: KeyValueStorage,
  data: StoredData,
) {
  const {rows} = planWrite(data, new Map());
  const keys = await storage.getAllKeys();
  await commit(
    storage,
    rows,
    keys.filter(key => !(key in rows)),
  );
}
