import {useTranslation} from 'react-i18next';
import {useFormat} from '../../hooks/useFormat';

/** "2.5 years", or "2.5 y" under a column. */
export function useYears() {
  const {t} = useTranslation();
  const format = useFormat();
  return (years: string | number, form: 'years' | 'yearsShort' = 'years') =>
    t(`scenarios.${form}`, {count: Number(years), years: format.plain(years)});
}
