import {mkdir} from '@dr.pogodin/react-native-fs';
import {createAsyncStorage} from '@react-native-async-storage/async-storage';
import {createMemoryStorage} from '../../dev/standIns/storage';
import {createStorage} from '../../src/services/native/storage';

jest.mock('@react-native-async-storage/async-storage', () => ({
  createAsyncStorage: jest.fn(),
}));
jest.mock('@dr.pogodin/react-native-fs', () => ({
  LibraryDirectoryPath: '/app/Library',
  mkdir: jest.fn(async () => {}),
}));

test('writes any number of rows in one batch, and reads and removes them within SQLite’s limit', async () => {
  const database = createMemoryStorage();
  const [setMany, getMany] = ['setMany', 'getMany'].map(name =>
    jest.spyOn(database, name),
  );
  createAsyncStorage.mockReturnValue(database);
  const rows = Object.fromEntries(
    Array.from({length: 1200}, (_, index) => [`row/${index}`, `${index}`]),
  );
  const storage = createStorage();

  await storage.setMany(rows);
  expect(await storage.getMany(await storage.getAllKeys())).toEqual(rows);
  expect(setMany).toHaveBeenCalledTimes(1);
  expect(getMany.mock.calls.map(([keys]) => keys.length)).toEqual([
    500, 500, 200,
  ]);
  await storage.removeMany(Object.keys(rows));
  expect(await storage.getAllKeys()).toEqual([]);
});

test('uses its own database, kept out of iCloud backups', () => {
  createStorage();
  expect(createAsyncStorage).toHaveBeenCalledWith('afterwant');
  expect(mkdir).toHaveBeenCalledWith('/app/Library/Application Support', {
    NSURLIsExcludedFromBackupKey: true,
  });
});
