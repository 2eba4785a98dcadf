import {i18nFor, type Language} from '../i18n';
import type {Timestamp} from '../rules/calendar';
import type {Currency} from '../rules/currencies';
import type {Decimal} from '../rules/money';
import type {Substitute} from '../rules/records';
import type {Region} from '../services/locale';
import {createDateFormat} from './dateFormat';
import {createNumberFormat} from './numberFormat';

export function createFormat(
  currency: Currency,
  language: Language,
  region: Region,
) {
  const {t} = i18nFor(language);
  const numbers = createNumberFormat(currency, region);
  const dates = createDateFormat(language, region);
  return {
    ...numbers,
    ...dates,
    hours: (hours: Decimal) =>
      t('common.hours', {hours: numbers.number(hours, 1)}),
    days: (count: number) =>
      t('common.days', {count, days: numbers.number(count)}),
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
