import {useTranslation} from 'react-i18next';
import {FormatContext} from '../../hooks/useFormat';
import type {ProfileForm} from '../../hooks/useProfileForm';
import {CURRENCY_CODES} from '../../rules/currencies';
import {LAST_PAYDAY} from '../../rules/limits';
import {profileSchema} from '../../rules/records';
import {nextKey} from '../../utils/nextKey';
import {
  ChoiceRow,
  Choices,
  ListGroup,
  MoneyField,
  TextField,
  TitledCard,
} from '../base';
import {CurveNeeds} from './CurveNeeds';

interface ProfileFieldsProps {
  form: ProfileForm;
  withThreshold?: boolean;
}

export function ProfileFields({form, withThreshold}: ProfileFieldsProps) {
  const {t} = useTranslation();
  const {values, field, format} = form;
  const {balance} = form.saved;
  return (
    <FormatContext value={format}>
      <ListGroup>
        <ChoiceRow
          icon="cash-outline"
          tint="green"
          label={t('profile.fields.currency')}
          options={CURRENCY_CODES.map(code => ({
            value: code,
            label: t(`profile.currencies.${code}`),
            detail: code,
          }))}
          value={format.currency}
          onChange={form.chooseCurrency}
        />
      </ListGroup>

      <TitledCard
        icon="time-outline"
        tint="indigo"
        title={t('profile.groups.work.title')}
        note={t('profile.groups.work.note')}>
        <Choices
          grow
          label={t('profile.modes.label')}
          options={profileSchema.shape.incomeMode.options.map(mode => ({
            value: mode,
            label: t(`profile.modes.${mode}`),
          }))}
          value={values.incomeMode}
          onChange={form.chooseIncomeMode}
        />
        <MoneyField
          label={t(`profile.fields.${values.incomeMode}`)}
          hint={t('profile.hints.income')}
          {...field('income')}
          {...nextKey(form, 'hoursPerMonth')}
        />
        <TextField
          inputMode="numeric"
          label={t('profile.fields.hoursPerMonth')}
          hint={t('profile.hints.hoursPerMonth')}
          {...field('hoursPerMonth')}
          {...nextKey(form, 'balance')}
        />
      </TitledCard>

      <TitledCard
        icon="pulse-outline"
        tint="blue"
        title={t('profile.groups.cash.title')}
        note={t('profile.groups.cash.note')}>
        <MoneyField
          signed
          label={t('profile.fields.balance')}
          hint={
            balance && values.balance === format.typed(balance.amount)
              ? t('profile.hints.balanceDate', {
                  date: format.fullDate(balance.on),
                })
              : t('profile.hints.balance')
          }
          {...field('balance')}
          {...nextKey(form, 'fixedMonthlyOut')}
        />
        <MoneyField
          label={t('profile.fields.fixedMonthlyOut')}
          hint={t('profile.hints.fixedMonthlyOut')}
          {...field('fixedMonthlyOut')}
          {...nextKey(form, 'payday')}
        />
        <TextField
          inputMode="numeric"
          label={t('profile.fields.payday')}
          hint={t('profile.hints.payday', {last: LAST_PAYDAY})}
          {...field('payday')}
          {...nextKey(form, 'everydaySpending')}
        />
        <MoneyField
          optional
          label={t('profile.fields.everydaySpending')}
          hint={t('profile.hints.everydaySpending')}
          {...field('everydaySpending')}
        />
        <CurveNeeds values={values} />
      </TitledCard>

      <TitledCard
        icon="options-outline"
        tint="amber"
        title={t('profile.groups.assumptions')}>
        <TextField
          inputMode="decimal"
          suffix="%"
          label={t('profile.fields.annualReturn')}
          hint={t('profile.hints.annualReturn')}
          placeholder={form.defaults.annualReturn}
          {...field('annualReturn')}
        />
        {withThreshold && (
          <MoneyField
            label={t('profile.fields.largeThreshold')}
            hint={t('profile.hints.largeThreshold')}
            placeholder={form.defaults.largeThreshold}
            {...field('largeThreshold')}
          />
        )}
      </TitledCard>
    </FormatContext>
  );
}
