import {
  getCountry,
  getLocales,
  getNumberFormatSettings,
  uses24HourClock,
} from 'react-native-localize';
import type {LocaleService} from '../locale';

export function createLocale(): LocaleService {
  return {
    region() {
      const {decimalSeparator, groupingSeparator} = getNumberFormatSettings();
      return {
        languageTags: getLocales().map(({languageTag}) => languageTag),
        country: getCountry(),
        decimalSeparator,
        groupingSeparator,
        uses24HourClock: uses24HourClock(),
      };
    },
  };
}
