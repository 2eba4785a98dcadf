import {useTranslation} from 'react-i18next';
import type {ProfileForm} from '../../hooks/useProfileForm';
import {Notice} from '../base';

const CASH_FIELDS = ['balance', 'fixedMonthlyOut', 'payday'] as const;

/** Once the cash flow is begun, names the blanks that still keep the curve from being drawn. */
export function CurveNeeds({values}: Pick<ProfileForm, 'values'>) {
  const {t} = useTranslation();
  const isBlank = (field: keyof typeof values) => !values[field].trim();
  const payFields =
    values.incomeMode === 'hourly'
      ? (['income', 'hoursPerMonth'] as const)
      : (['income'] as const);
  const missing = [...payFields, ...CASH_FIELDS].filter(isBlank);
  if (missing.length === 0 || CASH_FIELDS.every(isBlank)) {
    return null;
  }
  const fields = missing
    .map(field =>
      t(`profile.fields.${field === 'income' ? values.incomeMode : field}`),
    )
    .join(t('profile.listSeparator'));
  return (
    <Notice
      icon="pulse-outline"
      tint="indigo"
      message={{i18nKey: 'profile.curveNeeds', values: {fields}}}
    />
  );
}
