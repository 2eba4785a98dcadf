import type {FileService, Folder} from '../services/files';
import type {ItemsByMonth} from './userData';

export function photoNamesOf(items: ItemsByMonth): Set<string> {
  const names = new Set<string>();
  for (const month of Object.values(items)) {
    for (const {photoPath} of month) {
      if (photoPath) {
        names.add(photoPath);
      }
    }
  }
  return names;
}

/** Never rejects: a file that cannot be removed now is swept at the next launch. */
export async function discardFiles(
  files: FileService,
  folder: Folder,
  names: Iterable<string>,
) {
  await Promise.allSettled([...names].map(name => files.remove(folder, name)));
}

export async function emptyFolder(files: FileService, folder: Folder) {
  await discardFiles(files, folder, await files.list(folder));
}
