import DateTimePicker, {
  DateTimePickerAndroid,
} from '@react-native-community/datetimepicker';
import {render} from '@testing-library/react-native';
import {Platform} from 'react-native';
import {DatePicker} from '../../src/services/native/DatePicker';

jest.mock('@react-native-community/datetimepicker', () => ({
  __esModule: true,
  default: jest.fn(() => null),
  DateTimePickerAndroid: {open: jest.fn(), dismiss: jest.fn()},
}));

const props = {
  label: 'Ask me on',
  value: '2027-01-21',
  min: '2027-01-08',
  locale: 'zh-CN',
  scheme: 'dark',
  onPick: jest.fn(),
  onDismiss: jest.fn(),
};
// Still 31 January in UTC.
const EARLY_ON_1_FEBRUARY = new Date('2027-02-01T00:30+08:00');

function show(platform) {
  jest.clearAllMocks();
  jest.replaceProperty(Platform, 'OS', platform);
  return render(<DatePicker {...props} />);
}

test('iOS draws a calendar in place and gives the local day', () => {
  show('ios');
  const [calendar] = DateTimePicker.mock.lastCall;
  expect(calendar).toMatchObject({
    display: 'inline',
    locale: 'zh-CN',
    themeVariant: 'dark',
    value: new Date('2027-01-21T12:00+08:00'),
    minimumDate: new Date('2027-01-08T00:00+08:00'),
  });
  calendar.onValueChange({}, EARLY_ON_1_FEBRUARY);
  expect(props.onPick).toHaveBeenCalledWith('2027-02-01');
});

test('Android opens one dialog, answers the latest callback and closes with its owner', () => {
  const {rerender, unmount} = show('android');
  const onPick = jest.fn();
  rerender(<DatePicker {...props} onPick={onPick} />);
  expect(DateTimePickerAndroid.open).toHaveBeenCalledTimes(1);
  DateTimePickerAndroid.open.mock.lastCall[0].onValueChange(
    {},
    EARLY_ON_1_FEBRUARY,
  );
  expect(onPick).toHaveBeenCalledWith('2027-02-01');
  unmount();
  expect(DateTimePickerAndroid.dismiss).toHaveBeenCalledWith('date');
});

test.each(['onDismiss', 'onError'])("Android's %s picks nothing", ending => {
  show('android');
  DateTimePickerAndroid.open.mock.lastCall[0][ending](new Error('No activity'));
  expect(props.onDismiss).toHaveBeenCalledTimes(1);
  expect(props.onPick).not.toHaveBeenCalled();
});
