import TextRecognition from '@react-native-ml-kit/text-recognition';
import {Platform} from 'react-native';
import NativeAfterwant from '../../src/services/native/specs/NativeAfterwant';
import {createTextReader} from '../../src/services/native/textReader';

jest.mock('../../src/services/native/specs/NativeAfterwant', () => ({
  recognizeText: jest.fn(),
}));

const uri = 'file:///photo.jpg';
const mlKit = jest.spyOn(TextRecognition, 'recognize');

function readOn(system) {
  jest.replaceProperty(Platform, 'OS', system);
  return createTextReader().read(uri);
}

beforeEach(() => jest.clearAllMocks());

test('iOS uses the system’s recogniser, and never ML Kit', async () => {
  const lines = [{text: '¥299', height: 0.08}];
  NativeAfterwant.recognizeText.mockResolvedValue(JSON.stringify(lines));
  expect(await readOn('ios')).toEqual(lines);
  expect(NativeAfterwant.recognizeText).toHaveBeenCalledWith(uri);
  expect(mlKit).not.toHaveBeenCalled();
});

test('Android uses ML Kit’s Chinese model, whose lines may lack a frame', async () => {
  mlKit.mockResolvedValue({
    blocks: [
      {lines: [{text: '到手价'}]},
      {lines: [{text: '¥299', frame: {height: 64}}]},
    ],
  });
  expect(await readOn('android')).toEqual([
    {text: '到手价'},
    {text: '¥299', height: 64},
  ]);
  expect(mlKit).toHaveBeenCalledWith(uri, 'Chinese');
});

test.each(['ios', 'android'])(
  'on %s, a failure is not mistaken for a picture without text',
  async system => {
    const failure = new Error('Unreadable');
    mlKit.mockRejectedValue(failure);
    NativeAfterwant.recognizeText.mockRejectedValue(failure);
    await expect(readOn(system)).rejects.toBe(failure);
  },
);
