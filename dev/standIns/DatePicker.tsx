import {TextInput} from 'react-native';
import {localDateSchema} from '../../src/rules/records/values';
import type {DatePickerProps} from '../../src/services/datePicker';

/** Like the real picker, it lets through only whole dates from `min` on. */
export function pickIfAllowed(text: string, {min, onPick}: DatePickerProps) {
  const {data: day} = localDateSchema.safeParse(text);
  if (day && day >= min) {
    onPick(day);
  }
}

export function DatePicker(props: DatePickerProps) {
  return (
    <TextInput
      testID="date-picker"
      defaultValue={props.value}
      onChangeText={text => pickIfAllowed(text, props)}
    />
  );
}
