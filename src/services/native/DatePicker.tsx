import DateTimePicker, {
  DateTimePickerAndroid,
} from '@react-native-community/datetimepicker';
import {useEffect, useEffectEvent} from 'react';
import {Platform, StyleSheet} from 'react-native';
import {atHour, localDateOf} from '../../rules/calendar';
import {themes} from '../../styles';
import type {DatePickerProps} from '../datePicker';

const calendarOf = ({value, min}: DatePickerProps) => ({
  mode: 'date' as const,
  value: atHour(value, 12),
  minimumDate: atHour(min, 0),
});

function InlineCalendar(props: DatePickerProps) {
  return (
    <DateTimePicker
      {...calendarOf(props)}
      display="inline"
      accessibilityLabel={props.label}
      locale={props.locale}
      themeVariant={props.scheme}
      accentColor={themes[props.scheme].colors.accent}
      style={styles.calendar}
      onValueChange={(_, date) => props.onPick(localDateOf(date))}
    />
  );
}

// The library's own component would open the dialog again whenever a callback changed.
function CalendarDialog(props: DatePickerProps) {
  const close = useEffectEvent((picked?: Date) => {
    if (picked) {
      props.onPick(localDateOf(picked));
    }
    props.onDismiss();
  });
  const open = useEffectEvent(() =>
    DateTimePickerAndroid.open({
      ...calendarOf(props),
      onValueChange: (_, date) => close(date),
      onDismiss: () => close(),
      onError: () => close(),
    }),
  );
  useEffect(() => {
    open();
    return () => {
      DateTimePickerAndroid.dismiss('date');
    };
  }, []);
  return null;
}

export function DatePicker(props: DatePickerProps) {
  return Platform.OS === 'android' ? (
    <CalendarDialog {...props} />
  ) : (
    <InlineCalendar {...props} />
  );
}

const styles = StyleSheet.create({calendar: {alignSelf: 'center'}});
