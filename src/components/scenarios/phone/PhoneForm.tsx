import {useTranslation} from 'react-i18next';
import {useFormat} from '../../../hooks/useFormat';
import {MoneyField, TextField, TitledCard} from '../../base';
import {FoldedFields, RunNameField} from '../form/FieldGroups';
import {FormPage} from '../form/FormPage';
import {useScenarioForm, type ScenarioFormProps} from '../form/useScenarioForm';
import {phoneSchema, phoneValues} from './phoneFields';

export function PhoneForm({
  run,
  onSubmit,
  onClose,
}: ScenarioFormProps<'phone'>) {
  const {t} = useTranslation();
  const format = useFormat();
  const form = useScenarioForm(phoneSchema, phoneValues(run, format), onSubmit);
  const field = (name: Exclude<keyof typeof form.values, 'name'>) => ({
    label: t(`scenarios.phone.fields.${name}`),
    ...form.field(name),
  });
  return (
    <FormPage type="phone" onSubmit={form.submit} onClose={onClose}>
      <TitledCard
        icon="sparkles-outline"
        tint="indigo"
        title={t('scenarios.phone.newPhone')}>
        <MoneyField {...field('newPrice')} />
        <TextField
          inputMode="decimal"
          suffix={t('scenarios.units.years')}
          {...field('years')}
        />
      </TitledCard>
      <TitledCard
        icon="phone-portrait-outline"
        tint="grey"
        title={t('scenarios.phone.currentPhone')}>
        <MoneyField {...field('currentPrice')} />
        <TextField
          inputMode="decimal"
          suffix={t('scenarios.units.years')}
          {...field('yearsOwned')}
        />
        <MoneyField hint={t('scenarios.zeroIfNone')} {...field('tradeIn')} />
      </TitledCard>
      <FoldedFields
        label={t('scenarios.phone.more')}
        form={form}
        names={['repairs', 'tradeInNextYear', 'newResale']}>
        <MoneyField
          optional
          hint={t('scenarios.phone.repairsHint')}
          {...field('repairs')}
        />
        <MoneyField optional {...field('tradeInNextYear')} />
        <MoneyField
          optional
          hint={t('scenarios.phone.resaleHint')}
          {...field('newResale')}
        />
      </FoldedFields>
      <RunNameField form={form} />
    </FormPage>
  );
}
