import {useTranslation} from 'react-i18next';
import {useFormat} from '../../../hooks/useFormat';
import {MoneyField, TextField, TitledCard} from '../../base';
import {FoldedFields, RunNameField} from '../form/FieldGroups';
import {FormPage} from '../form/FormPage';
import {useScenarioForm, type ScenarioFormProps} from '../form/useScenarioForm';
import {carSchema, carValues} from './carFields';

export function CarForm({run, onSubmit, onClose}: ScenarioFormProps<'car'>) {
  const {t} = useTranslation();
  const format = useFormat();
  const form = useScenarioForm(carSchema, carValues(run, format), onSubmit);
  const field = (name: Exclude<keyof typeof form.values, 'name'>) => ({
    label: t(`scenarios.car.fields.${name}`),
    ...form.field(name),
  });
  const monthly = t('scenarios.units.monthly');
  const yearly = t('scenarios.units.yearly');
  const yearlyRate = t('scenarios.units.yearlyRate');
  return (
    <FormPage type="car" onSubmit={form.submit} onClose={onClose}>
      <TitledCard
        icon="car-outline"
        tint="blue"
        title={t('scenarios.car.theCar')}>
        <MoneyField {...field('price')} />
        <TextField
          inputMode="decimal"
          suffix={t('scenarios.units.years')}
          {...field('years')}
        />
        <TextField
          inputMode="decimal"
          suffix={yearlyRate}
          hint={t('scenarios.car.depreciationHint')}
          {...field('depreciation')}
        />
      </TitledCard>
      <TitledCard
        icon="speedometer-outline"
        tint="amber"
        title={t('scenarios.car.running')}>
        <MoneyField suffix={yearly} {...field('insurance')} />
        <MoneyField suffix={monthly} {...field('fuel')} />
        <MoneyField
          suffix={monthly}
          hint={t('scenarios.zeroIfNone')}
          {...field('parking')}
        />
      </TitledCard>
      <FoldedFields
        label={t('scenarios.car.more')}
        form={form}
        names={['upkeep', 'fees', 'loanAmount', 'loanRate', 'loanMonths']}>
        <MoneyField optional suffix={yearly} {...field('upkeep')} />
        <MoneyField optional {...field('fees')} />
        <MoneyField optional {...field('loanAmount')} />
        <TextField
          optional
          inputMode="decimal"
          suffix={yearlyRate}
          {...field('loanRate')}
        />
        <TextField
          optional
          inputMode="numeric"
          suffix={t('scenarios.units.months')}
          {...field('loanMonths')}
        />
      </FoldedFields>
      <RunNameField form={form} />
    </FormPage>
  );
}
