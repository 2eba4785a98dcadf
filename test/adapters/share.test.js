import Share from 'react-native-share';
import {createShare} from '../../src/services/native/share';

jest.mock('react-native-share', () => ({open: jest.fn()}));

const file = (name, mimeType) => ({
  uri: `file:///cache/exports/${name}`,
  name,
  mimeType,
});
const report = file('report.pdf', 'application/pdf');

test.each([report, file('backup.zip', 'application/zip')])(
  'offers $name as a file, and cancelling is no error',
  async offered => {
    Share.open.mockImplementation(async ({failOnCancel = true}) => {
      if (failOnCancel) {
        throw new Error('User did not share');
      }
      return {success: false, dismissedAction: true};
    });
    await expect(createShare().open(offered)).resolves.toBeUndefined();
    expect(Share.open.mock.lastCall[0]).toMatchObject({
      url: offered.uri,
      type: offered.mimeType,
    });
  },
);

test('a sheet that cannot open is an error', async () => {
  Share.open.mockRejectedValue(new Error('not_available'));
  await expect(createShare().open(report)).rejects.toThrow('not_available');
});
