import type {DatePickerProps} from '../../src/services/datePicker';
import {fonts, radius, themes} from '../../src/styles';
import {pickIfAllowed} from '../standIns/DatePicker';

export function DateInput(props: DatePickerProps) {
  const {label, value, min, scheme} = props;
  const {colors} = themes[scheme];
  const style = {
    colorScheme: scheme,
    padding: 12,
    font: `16px ${fonts.regular}`,
    color: colors.text,
    background: colors.card,
    border: `1px solid ${colors.accent}`,
    borderRadius: radius.field,
  };
  return (
    <input
      type="date"
      data-testid="date-picker"
      aria-label={label}
      defaultValue={value}
      min={min}
      style={style}
      onChange={event => pickIfAllowed(event.target.value, props)}
    />
  );
}
