import {LibraryDirectoryPath, mkdir} from '@dr.pogodin/react-native-fs';
import {createAsyncStorage} from '@react-native-async-storage/async-storage';
import {Platform} from 'react-native';
import type {KeyValueStorage} from '../storage';

/** SQLite before Android 12 takes at most 999 variables in a statement. */
const KEYS_PER_CALL = 500;

const inGroups = (keys: string[]) =>
  Array.from({length: Math.ceil(keys.length / KEYS_PER_CALL)}, (_, index) =>
    keys.slice(index * KEYS_PER_CALL, (index + 1) * KEYS_PER_CALL),
  );

export function createStorage(): KeyValueStorage {
  // The library's default store does not write a batch atomically on iOS.
  const database = createAsyncStorage('afterwant');
  if (Platform.OS === 'ios') {
    // Keeps the database out of iCloud backups. A failure is tried again at the next launch.
    mkdir(`${LibraryDirectoryPath}/Application Support`, {
      NSURLIsExcludedFromBackupKey: true,
    }).catch(() => {});
  }
  return {
    getAllKeys: () => database.getAllKeys(),
    async getMany(keys) {
      const groups = inGroups(keys).map(group => database.getMany(group));
      return Object.assign({}, ...(await Promise.all(groups)));
    },
    setMany: rows => database.setMany(rows),
    async removeMany(keys) {
      await Promise.all(
        inGroups(keys).map(group => database.removeMany(group)),
      );
    },
  };
}
