import {exists, readDir, unlink} from '@dr.pogodin/react-native-fs';
import {Platform} from 'react-native';
import {launchImageLibrary} from 'react-native-image-picker';
import {createPhotoLibrary} from '../../src/services/native/photoLibrary';

jest.mock('react-native-image-picker', () => ({launchImageLibrary: jest.fn()}));
jest.mock('@dr.pogodin/react-native-fs', () => ({
  CachesDirectoryPath: '/cache',
  TemporaryDirectoryPath: '/temporary',
  exists: jest.fn(),
  readDir: jest.fn(),
  unlink: jest.fn(),
}));

const asset = {uri: 'file:///temporary/a.jpg', width: 800, height: 600};

beforeEach(() => {
  jest.clearAllMocks();
  exists.mockImplementation(async uri => uri === asset.uri);
});

test.each([
  ['a photo', {assets: [asset]}, {outcome: 'picked', uri: asset.uri}],
  ['a cancel', {didCancel: true}, {outcome: 'cancelled'}],
  ['a refusal', {errorCode: 'permission'}, {outcome: 'denied'}],
  ['another error', {errorCode: 'others'}, {outcome: 'failed'}],
  ['no camera', {errorCode: 'camera_unavailable'}, {outcome: 'failed'}],
  ['no asset', {assets: []}, {outcome: 'failed'}],
  [
    'a photo that did not load',
    {assets: [{...asset, width: 0, height: 0}]},
    {outcome: 'failed'},
  ],
  [
    'a missing file',
    {assets: [{...asset, uri: 'file:///gone.jpg'}]},
    {outcome: 'failed'},
  ],
])('the picker answers with %s', async (_, response, pick) => {
  launchImageLibrary.mockResolvedValue(response);
  expect(await createPhotoLibrary().pick()).toEqual(pick);
});

test.each([
  ['ios', true],
  ['android', false],
])('on %s, permission is requested first: %s', async (system, includeExtra) => {
  jest.replaceProperty(Platform, 'OS', system);
  launchImageLibrary.mockResolvedValue({didCancel: true});
  await createPhotoLibrary().pick();
  expect(launchImageLibrary).toHaveBeenCalledWith(
    expect.objectContaining({mediaType: 'photo', includeExtra}),
  );
});

test('a double tap opens one picker', async () => {
  launchImageLibrary.mockResolvedValue({assets: [asset]});
  const library = createPhotoLibrary();
  const picks = await Promise.all([library.pick(), library.pick()]);
  expect(picks.map(({outcome}) => outcome)).toEqual(['picked', 'cancelled']);
  expect(launchImageLibrary).toHaveBeenCalledTimes(1);
});

test('the picker opens again after it has thrown', async () => {
  launchImageLibrary
    .mockRejectedValueOnce(new Error('No activity'))
    .mockResolvedValue({assets: [asset]});
  const library = createPhotoLibrary();
  expect(await library.pick()).toEqual({outcome: 'failed'});
  expect(await library.pick()).toMatchObject({outcome: 'picked'});
});

test.each([
  ['ios', '/temporary', '3F2504E0-4F89-41D3-9A0C-0305E82C3301.jpg'],
  ['android', '/cache', 'rn_image_picker_lib_temp_3f2504e0.heic'],
])(
  'on %s, only the picker’s copies are cleared',
  async (system, folder, copy) => {
    jest.replaceProperty(Platform, 'OS', system);
    readDir.mockImplementation(async parent =>
      [copy, 'report.pdf'].map(name => ({name, path: `${parent}/${name}`})),
    );
    await createPhotoLibrary().clearCopies();
    expect(unlink.mock.calls).toEqual([[`${folder}/${copy}`]]);
  },
);
