import {
  appendFile,
  CachesDirectoryPath,
  copyFile,
  DocumentDirectoryPath,
  mkdir,
  read,
  readdir,
  stat,
  unlink,
} from '@dr.pogodin/react-native-fs';
import {fromByteArray, toByteArray} from 'base64-js';
import type {FileService, Folder} from '../files';

const FOLDERS: Record<Folder, string> = {
  photos: `${DocumentDirectoryPath}/photos`,
  exports: `${CachesDirectoryPath}/exports`,
};

/** The library drops the scheme but does not decode the rest. */
export const pathOf = (uri: string) =>
  uri.startsWith('file://')
    ? decodeURIComponent(uri.slice('file://'.length))
    : uri;

/** Made on each use, because the system may clear the cache at any time. */
export async function readyFolder(folder: Folder) {
  await mkdir(FOLDERS[folder], {NSURLIsExcludedFromBackupKey: true});
  return FOLDERS[folder];
}

export function createFiles(): FileService {
  return {
    uri: (folder, name) => encodeURI(`file://${FOLDERS[folder]}/${name}`),
    list: async folder => readdir(await readyFolder(folder)),
    size: async uri => (await stat(pathOf(uri))).size,
    // On iOS a length of 0 means the whole file.
    read: async (uri, offset, length) =>
      toByteArray(
        length > 0 ? await read(pathOf(uri), length, offset, 'base64') : '',
      ),
    append: async (folder, name, bytes) =>
      appendFile(
        `${await readyFolder(folder)}/${name}`,
        fromByteArray(bytes),
        'base64',
      ),
    copyIn: async (uri, folder, name) =>
      copyFile(pathOf(uri), `${await readyFolder(folder)}/${name}`),
    remove: (folder, name) => unlink(`${FOLDERS[folder]}/${name}`),
  };
}
