import {strToU8} from 'fflate';
import {localDateOf} from '../../rules/calendar';
import type {Services} from '../../services';
import type {KeyValueStorage} from '../../services/storage';
import {writeZip, type OnProgress} from '../backup/zipWriter';
import {clearDevice} from '../thunks/deleteAllData';
import {freshData} from '../userData';
import {replaceStoredData} from './engine';
import {LoadFailure, type Rows} from './rows';

/** One row at a time, so that a row that cannot be read does not take the others with it. */
async function salvageRows(storage: KeyValueStorage) {
  const rows: Rows = {};
  const unreadable: string[] = [];
  const keys = await storage.getAllKeys().catch(() => []);
  for (const key of keys) {
    try {
      Object.assign(rows, await storage.getMany([key]));
    } catch {
      unreadable.push(key);
    }
  }
  // An empty copy would pass for a safe one, and invite starting again.
  if (unreadable.length === keys.length) {
    throw new LoadFailure('unreadable');
  }
  return {rows, unreadable};
}

/** Offers the rows exactly as they are stored, and every photo, in the share sheet. */
export async function exportStoredRows(
  {storage, files, clock, share}: Services,
  onProgress: OnProgress,
) {
  const at = clock.now();
  const text = JSON.stringify(await salvageRows(storage), null, 2);
  const contents = {
    json: {name: 'stored-rows.json', bytes: strToU8(text)},
    photos: await files.list('photos'),
    at,
  };
  const name = `Afterwant-stored-data-${localDateOf(at)}.zip`;
  await share.open(await writeZip(files, name, contents, onProgress));
}

export async function startAgain(services: Services) {
  await replaceStoredData(services.storage, freshData);
  await clearDevice(services);
}
