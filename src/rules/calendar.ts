import {addDays} from 'date-fns/addDays';
import {addMonths} from 'date-fns/addMonths';
import {differenceInCalendarDays} from 'date-fns/differenceInCalendarDays';
import {formatISO} from 'date-fns/formatISO';

/** Milliseconds since the epoch. */
export type Timestamp = number;
/** A day on the user's own calendar, YYYY-MM-DD. These sort as text. */
export type LocalDate = string & {readonly brand: 'LocalDate'};
/** YYYY-MM. */
export type Month = string & {readonly brand: 'Month'};

export const MINUTE = 60_000;
export const HOUR = 60 * MINUTE;

export function localDateOf(time: Timestamp | Date): LocalDate {
  return formatISO(time, {representation: 'date'}) as LocalDate;
}

/** That day at that hour, in the device's time zone. */
export function atHour(day: LocalDate, hour: number): Date {
  return new Date(
    Number(day.slice(0, 4)),
    Number(day.slice(5, 7)) - 1,
    Number(day.slice(8)),
    hour,
  );
}

// Noon exists on every day; midnight is skipped where daylight saving starts at it.
const atNoon = (day: LocalDate) => atHour(day, 12);

export function monthOf(day: LocalDate): Month {
  return day.slice(0, 7) as Month;
}

export function dayInMonth(month: Month, dayOfMonth: number): LocalDate {
  return `${month}-${String(dayOfMonth).padStart(2, '0')}` as LocalDate;
}

export function plusDays(day: LocalDate, days: number): LocalDate {
  return localDateOf(addDays(atNoon(day), days));
}

/** 31 January plus one month is the last day of February. */
export function plusMonths(day: LocalDate, months: number): LocalDate {
  return localDateOf(addMonths(atNoon(day), months));
}

export function shiftMonth(month: Month, months: number): Month {
  return monthOf(plusMonths(dayInMonth(month, 1), months));
}

export function daysBetween(from: LocalDate, to: LocalDate): number {
  return differenceInCalendarDays(atNoon(to), atNoon(from));
}

/** 0 is Sunday. */
export function weekdayOf(day: LocalDate): number {
  return atNoon(day).getDay();
}
