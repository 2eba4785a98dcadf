import {AppState, Linking} from 'react-native';
import {trigger} from 'react-native-haptic-feedback';
import {getCountry} from 'react-native-localize';
import {createClock} from '../../src/services/native/clock';
import {createHaptics} from '../../src/services/native/haptics';
import {createLifecycle} from '../../src/services/native/lifecycle';
import {createLinks} from '../../src/services/native/links';
import {createLocale} from '../../src/services/native/locale';
import NativeAfterwant from '../../src/services/native/specs/NativeAfterwant';
import {createWidget} from '../../src/services/native/widget';

jest.mock('react-native-haptic-feedback', () => ({trigger: jest.fn()}));
jest.mock('react-native-localize', () => ({
  getLocales: () => [{languageTag: 'zh-Hans-DE'}, {languageTag: 'en-DE'}],
  getCountry: jest.fn(() => 'DE'),
  getNumberFormatSettings: () => ({
    decimalSeparator: ',',
    groupingSeparator: '.',
  }),
  uses24HourClock: () => true,
}));
jest.mock('../../src/services/native/specs/NativeAfterwant', () => ({
  writeWidgetSnapshot: jest.fn(),
}));

afterEach(() => jest.useRealTimers());

test('the clock ticks four times a minute for those still listening', () => {
  jest.useFakeTimers({now: 0});
  const clock = createClock();
  const [staying, leaving] = [jest.fn(), jest.fn()];
  clock.onTick(staying);
  clock.onTick(leaving)();
  jest.advanceTimersByTime(60_000);
  expect(clock.now()).toBe(60_000);
  expect(staying).toHaveBeenCalledTimes(4);
  expect(leaving).not.toHaveBeenCalled();
});

test.each([
  ['onResume', ['active']],
  ['onBackground', ['inactive', 'background']],
])('%s fires on entering %j', (event, expected) => {
  const listener = jest.fn();
  const unsubscribe = createLifecycle()[event](listener);
  const {lastCall, results} = AppState.addEventListener.mock;
  const heard = ['inactive', 'background', 'active'].filter(state => {
    listener.mockClear();
    lastCall[1](state);
    return listener.mock.calls.length > 0;
  });
  expect(heard).toEqual(expected);
  unsubscribe();
  expect(results.at(-1).value.remove).toHaveBeenCalled();
});

test.each([
  ['afterwant://add', ['afterwant://add', 'afterwant://wishes']],
  [null, ['afterwant://wishes']],
])(
  'links wait for the first screen and open once, launched by %s',
  async (launch, expected) => {
    Linking.getInitialURL.mockResolvedValueOnce(launch);
    const links = createLinks();
    await Linking.getInitialURL.mock.results.at(-1).value;
    Linking.addEventListener.mock.lastCall[1]({url: 'afterwant://wishes'});
    const opened = [];
    links.onOpen(link => opened.push(link))();
    links.onOpen(link => opened.push(link));
    expect(opened).toEqual(expected);
  },
);

test('the region is read afresh each time', () => {
  const locale = createLocale();
  expect(locale.region()).toEqual({
    languageTags: ['zh-Hans-DE', 'en-DE'],
    country: 'DE',
    decimalSeparator: ',',
    groupingSeparator: '.',
    uses24HourClock: true,
  });
  getCountry.mockReturnValueOnce('AT');
  expect(locale.region().country).toBe('AT');
});

test("success is the system's own haptic", () => {
  createHaptics().success();
  expect(trigger).toHaveBeenCalledWith('notificationSuccess');
});

test('the widget snapshot crosses as JSON, and a failed write is reported', async () => {
  const widget = createWidget();
  await widget.write({month: '2027-01', amountText: '¥4,386.00'});
  expect(NativeAfterwant.writeWidgetSnapshot).toHaveBeenCalledWith(
    '{"month":"2027-01","amountText":"¥4,386.00"}',
  );
  NativeAfterwant.writeWidgetSnapshot.mockRejectedValueOnce(
    new Error('Disk full'),
  );
  await expect(widget.write({})).rejects.toThrow('Disk full');
});
