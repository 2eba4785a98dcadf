import {i18nFor, type Language} from '../i18n';
import {daysBetween, type LocalDate, type Timestamp} from '../rules/calendar';
import type {Currency} from '../rules/currencies';
import {decimal, type Amount, type Decimal} from '../rules/money';
import type {Substitute} from '../rules/records';
import type {Region} from '../services/locale';
import {createDateFormat} from './dateFormat';
import {createNumberFormat} from './numberFormat';

const LARGE_UNITS: Record<Language, [size: number, unit: string][]> = {
  en: [
    [1e9, 'B'],
    [1e6, 'M'],
    [1e3, 'k'],
  ],
  zh: [
    [1e8, '亿'],
    [1e4, '万'],
  ],
};
const NEARBY_DAYS = 180;

export function createFormat(
  currency: Currency,
  language: Language,
  region: Region,
) {
  const {t} = i18nFor(language);
  const numbers = createNumberFormat(currency, region);
  const dates = createDateFormat(language, region);
  /** A round value on a chart's axis: 15k, or 1.5万. */
  function compact(value: number) {
    const [size, unit] = LARGE_UNITS[language].find(
      ([least]) => Math.abs(value) >= least,
    ) ?? [1, ''];
    return numbers.plain(value / size).replace('-', '−') + unit;
  }

  return {
    ...numbers,
    ...dates,
    hours: (hours: Decimal) =>
      t('common.hours', {hours: numbers.number(hours, 1)}),
    days: (count: number) =>
      t('common.days', {count, days: numbers.number(count)}),
    compact,
    /** Three digits of an amount, for a chart's column: 66.6k. */
    brief: (amount: Amount) =>
      compact(decimal(amount).toSignificantDigits(3).toNumber()),
    /** "Today", or the date, with its year when that is not obvious. */
    day(day: LocalDate, today: LocalDate) {
      if (day === today) {
        return t('common.today');
      }
      return Math.abs(daysBetween(today, day)) < NEARBY_DAYS
        ? dates.date(day)
        : dates.fullDate(day);
    },
    /** Saturday 21:40 */
    weekdayAndTime: (at: Timestamp) =>
      `${dates.weekday(new Date(at).getDay())} ${dates.time(at)}`,
    /** "coffees", or the name the user gave it. */
    substitute: (substitute: Substitute, count: number) =>
      'preset' in substitute
        ? t(`common.substitutes.${substitute.preset}`, {count})
        : substitute.name,
  };
}

export type Format = ReturnType<typeof createFormat>;
