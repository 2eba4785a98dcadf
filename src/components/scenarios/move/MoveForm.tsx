import {useTranslation} from 'react-i18next';
import {useFormat} from '../../../hooks/useFormat';
import {MoneyField, TextField, TitledCard} from '../../base';
import {FoldedFields, RunNameField} from '../form/FieldGroups';
import {FormPage} from '../form/FormPage';
import {useScenarioForm, type ScenarioFormProps} from '../form/useScenarioForm';
import {moveSchema, moveValues} from './moveFields';

export function MoveForm({
  run,
  profile,
  onSubmit,
  onClose,
}: ScenarioFormProps<'move'>) {
  const {t} = useTranslation();
  const format = useFormat();
  const form = useScenarioForm(
    moveSchema,
    moveValues(run, format, profile),
    onSubmit,
  );
  const field = (name: Exclude<keyof typeof form.values, 'name'>) => ({
    label: t(`scenarios.move.fields.${name}`),
    ...form.field(name),
  });
  const monthly = t('scenarios.units.monthly');
  return (
    <FormPage type="move" onSubmit={form.submit} onClose={onClose}>
      <TitledCard
        icon="home-outline"
        tint="grey"
        title={t('scenarios.move.before')}>
        <MoneyField suffix={monthly} {...field('income')} />
        <MoneyField suffix={monthly} {...field('rent')} />
        <MoneyField suffix={monthly} {...field('commute')} />
        <MoneyField
          suffix={monthly}
          hint={t('scenarios.move.livingHint')}
          {...field('living')}
        />
      </TitledCard>
      <TitledCard
        icon="navigate-outline"
        tint="green"
        title={t('scenarios.move.after')}>
        <MoneyField suffix={monthly} {...field('newRent')} />
        <MoneyField suffix={monthly} {...field('newCommute')} />
        <TextField
          inputMode="decimal"
          hint={t('scenarios.move.indexHint')}
          {...field('newIndex')}
        />
      </TitledCard>
      <FoldedFields
        label={t('scenarios.move.more')}
        form={form}
        names={['newIncome', 'otherFixed', 'oneOff', 'currentIndex']}>
        <MoneyField
          optional
          suffix={monthly}
          hint={t('scenarios.move.newIncomeHint')}
          {...field('newIncome')}
        />
        <MoneyField
          optional
          suffix={monthly}
          hint={t('scenarios.move.otherFixedHint')}
          {...field('otherFixed')}
        />
        <MoneyField optional {...field('oneOff')} />
        <TextField
          optional
          inputMode="decimal"
          hint={t('scenarios.move.currentIndexHint')}
          {...field('currentIndex')}
        />
      </FoldedFields>
      <RunNameField form={form} />
    </FormPage>
  );
}
