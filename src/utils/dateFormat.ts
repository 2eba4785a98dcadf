import {
  atHour,
  dayInMonth,
  type LocalDate,
  type Month,
  type Timestamp,
} from '../rules/calendar';
import type {Region} from '../services/locale';

const STARTS_ON_SUNDAY = [
  'BR',
  'CA',
  'HK',
  'ID',
  'IL',
  'IN',
  'JP',
  'KR',
  'MO',
  'MX',
  'PH',
  'PT',
  'SA',
  'SG',
  'TH',
  'TW',
  'US',
  'ZA',
];

const twoDigits = (value: number) => String(value).padStart(2, '0');

const unbroken =
  (format: (when: LocalDate | Timestamp) => string): typeof format =>
  when =>
    format(when).replaceAll(' ', '\u00a0');

export function createDateFormat(language: string, region: Region) {
  const locale = `${language}-${region.country}`;

  // A formatter keeps the zone it was made in, which travel would outdate. So each
  // works in UTC and is given the local wall time.
  function style(options: Intl.DateTimeFormatOptions) {
    let formatter: Intl.DateTimeFormat | undefined;
    return (when: LocalDate | Timestamp) => {
      const date = typeof when === 'number' ? new Date(when) : atHour(when, 12);
      formatter ??= new Intl.DateTimeFormat(locale, {
        ...options,
        calendar: 'gregory',
        timeZone: 'UTC',
      } as Intl.DateTimeFormatOptions);
      return formatter.format(
        date.getTime() - date.getTimezoneOffset() * 60_000,
      );
    };
  }

  const month = style({month: 'long', year: 'numeric'});
  const shortMonth = style({month: 'short'});
  const weekdays = {
    long: style({weekday: 'long'}),
    short: style({weekday: 'short'}),
  };
  const twelveHourTime = style({
    hour: 'numeric',
    minute: '2-digit',
    hour12: true,
  });

  return {
    locale,
    /** 0 is Sunday. */
    firstWeekday: STARTS_ON_SUNDAY.includes(region.country) ? 0 : 1,
    /** 15 Jan */
    date: unbroken(style({day: 'numeric', month: 'short'})),
    /** 15 Jan 2027 */
    fullDate: unbroken(
      style({day: 'numeric', month: 'short', year: 'numeric'}),
    ),
    month: (value: Month) => month(dayInMonth(value, 1)),
    shortMonth: (value: Month) => shortMonth(dayInMonth(value, 1)),
    // 1 January 2023 was a Sunday.
    weekday: (weekday: number, length: 'long' | 'short' = 'long') =>
      weekdays[length](new Date(2023, 0, 1 + weekday, 12).getTime()),
    time(at: Timestamp) {
      const date = new Date(at);
      return region.uses24HourClock
        ? `${twoDigits(date.getHours())}:${twoDigits(date.getMinutes())}`
        : twelveHourTime(at);
    },
  };
}
