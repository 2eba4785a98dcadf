import type {LocalDate} from '../rules/calendar';

/** Mounted while the user is picking. */
export interface DatePickerProps {
  label: string;
  value: LocalDate;
  min: LocalDate;
  locale: string;
  scheme: 'light' | 'dark';
  onPick(day: LocalDate): void;
  onDismiss(): void;
}
