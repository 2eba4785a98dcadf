import {useTranslation} from 'react-i18next';
import type {ProfileForm} from '../../hooks/useProfileForm';
import {hourlyRateOf, monthlyIncomeOf} from '../../rules/profile';
import {BandCard, Figure, Stack, Text} from '../base';

export function HourWorth({form: {pay, format}}: {form: ProfileForm}) {
  const {t} = useTranslation();
  const rate = pay && hourlyRateOf(pay);
  const monthly = pay && monthlyIncomeOf(pay);
  return (
    <BandCard>
      <Stack gap="none">
        <Text variant="overline" color="onBand">
          {t('profile.worth.title')}
        </Text>
        <Figure color="onBand">
          {rate ? format.money(rate) : `${format.symbol} –`}
        </Figure>
      </Stack>
      <Text variant="small" color="onBand">
        {rate && monthly
          ? t('profile.worth.month', {
              amount: format.money(monthly),
              hours: pay.hoursPerMonth,
            })
          : t(rate ? 'profile.worth.needsHours' : 'profile.worth.unknown')}
      </Text>
    </BandCard>
  );
}
