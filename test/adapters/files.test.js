import * as fs from '@dr.pogodin/react-native-fs';
import {keepLocalCopy, pick} from '@react-native-documents/picker';
import {createDocumentPicker} from '../../src/services/native/documents';
import {createFiles} from '../../src/services/native/files';

jest.mock('@dr.pogodin/react-native-fs', () => ({
  DocumentDirectoryPath: '/my app/Documents',
  CachesDirectoryPath: '/my app/Caches',
  ...Object.fromEntries(
    'appendFile copyFile exists mkdir moveFile read unlink'
      .split(' ')
      .map(name => [name, jest.fn()]),
  ),
}));
jest.mock('@react-native-documents/picker', () => ({
  errorCodes: {OPERATION_CANCELED: 'OPERATION_CANCELED'},
  isErrorWithCode: error => 'code' in error,
  keepLocalCopy: jest.fn(),
  pick: jest.fn(),
}));

afterEach(() => jest.resetAllMocks());

describe('files', () => {
  const files = createFiles();

  test('reads a range as bytes, and nothing for a length of 0', async () => {
    fs.read.mockResolvedValue('AP+A');
    const uri = files.uri('photos', 'a.jpg');
    expect([...(await files.read(uri, 10, 3))]).toEqual([0, 255, 128]);
    expect(await files.read(uri, 0, 0)).toHaveLength(0);
    expect(fs.read.mock.calls).toEqual([
      ['/my app/Documents/photos/a.jpg', 3, 10, 'base64'],
    ]);
  });

  test('appends exports in the cache', async () => {
    await files.append(
      'exports',
      'a.zip',
      Uint8Array.of(9, 0, 255, 128).subarray(1),
    );
    expect(fs.appendFile).toHaveBeenCalledWith(
      '/my app/Caches/exports/a.zip',
      'AP+A',
      'base64',
    );
  });

  test('copies photos into a folder that is kept out of iCloud backups', async () => {
    await files.copyIn('file:///my%20app/tmp/x.jpg', 'photos', 'a.jpg');
    expect(fs.mkdir).toHaveBeenCalledWith('/my app/Documents/photos', {
      NSURLIsExcludedFromBackupKey: true,
    });
    expect(fs.copyFile).toHaveBeenCalledWith(
      '/my app/tmp/x.jpg',
      '/my app/Documents/photos/a.jpg',
    );
  });
});

describe('the document picker', () => {
  const documents = createDocumentPicker();

  test('moves its copy among the exports, in place of the last one', async () => {
    pick.mockResolvedValue([{uri: 'content://drive/7', name: '备份.zip'}]);
    keepLocalCopy.mockResolvedValue([
      {status: 'success', localUri: 'file:///my%20app/Caches/1F2E/picked'},
    ]);
    fs.exists.mockResolvedValue(true);

    expect(await documents.pick()).toEqual({
      name: '备份.zip',
      uri: createFiles().uri('exports', 'picked'),
    });
    expect(fs.moveFile).toHaveBeenCalledWith(
      '/my app/Caches/1F2E/picked',
      '/my app/Caches/exports/picked',
    );
    expect(fs.unlink.mock.calls.flat()).toEqual([
      '/my app/Caches/exports/picked',
      '/my app/Caches/1F2E',
    ]);
  });

  test('gives nothing when cancelled, and rejects when the copy fails', async () => {
    pick.mockRejectedValueOnce({code: 'OPERATION_CANCELED'});
    expect(await documents.pick()).toBeUndefined();

    pick.mockResolvedValue([{uri: 'content://drive/7', name: null}]);
    keepLocalCopy.mockResolvedValue([
      {status: 'error', copyError: 'No space left'},
    ]);
    await expect(documents.pick()).rejects.toThrow('No space left');
  });
});
