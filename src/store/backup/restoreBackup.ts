import type {Item} from '../../rules/records';
import type {FileService} from '../../services/files';
import {discardFiles, photoNamesOf} from '../folders';
import {mapItems} from '../itemsByMonth';
import {newId} from '../newId';
import type {UserData} from '../userData';
import type {Backup} from './openBackup';
import {readEntry} from './zipReader';
import type {OnProgress} from './zipWriter';

/** Stores the records in place of the present ones, or rejects and leaves those as they were. */
export type ReplaceRecords = (data: UserData) => Promise<void>;

/**
 * All or nothing: photos are unpacked beside the present ones, the records are
 * replaced in one write, and only then are the old photos removed.
 */
export async function restoreBackup(
  files: FileService,
  {data, file, photos, missingPhotos}: Backup,
  replaceRecords: ReplaceRecords,
  onProgress: OnProgress,
) {
  const oldPhotos = new Set(await files.list('photos'));
  const targets = new Map(
    [...photos.keys()].map(name => [
      name,
      oldPhotos.has(name) ? name.replace(/^[^.]+/, newId()) : name,
    ]),
  );
  const items = mapItems(data.items, (item): Item => {
    const name = item.photoPath;
    if (!name) {
      return item;
    }
    const photoPath = missingPhotos.has(name)
      ? undefined
      : (targets.get(name) ?? name);
    return {...item, photoPath};
  });

  try {
    let done = 0;
    for (const [name, entry] of photos) {
      await readEntry(file, entry, bytes =>
        files.append('photos', targets.get(name)!, bytes),
      );
      onProgress(++done / photos.size);
    }
    await replaceRecords({...data, items});
  } catch (error) {
    await discardFiles(files, 'photos', targets.values());
    throw error;
  }

  photoNamesOf(items).forEach(name => oldPhotos.delete(name));
  await discardFiles(files, 'photos', oldPhotos);
}
