import {useMemo} from 'react';
import {useTranslation} from 'react-i18next';
import {useFormat} from '../../../hooks/useFormat';
import {goalGap, isUnfinished} from '../../../rules/cost/goals';
import {decimal} from '../../../rules/money';
import type {BonusInputs} from '../../../rules/records';
import {allocation} from '../../../rules/scenarios/bonus';
import {wishesToOffer} from '../../../rules/scenarios/wishes';
import {
  Button,
  Card,
  MoneyField,
  Notice,
  TitledCard,
  ValueRow,
} from '../../base';
import {RunNameField} from '../form/FieldGroups';
import {FormPage} from '../form/FormPage';
import {useScenarioForm, type ScenarioFormProps} from '../form/useScenarioForm';
import {bonusSchema, bonusValues, typedSplit} from './bonusFields';
import {BonusWishes} from './BonusWishes';

function Remainder({inputs}: {inputs: BonusInputs}) {
  const {t} = useTranslation();
  const format = useFormat();
  const remaining = decimal(allocation(inputs).remaining);
  const over = remaining.lt(0);
  return (
    <ValueRow
      label={t(over ? 'scenarios.bonus.excess' : 'scenarios.bonus.remains')}
      value={format.money(remaining.abs())}
      color={over ? 'over' : 'good'}
    />
  );
}

export function BonusForm({run, ...props}: ScenarioFormProps<'bonus'>) {
  const {t} = useTranslation();
  const format = useFormat();
  const choices = useMemo(
    () => ({
      goals: run?.applied ? [] : props.goals.filter(isUnfinished),
      appliedShares: run?.applied && run.inputs.shares,
      wishes: wishesToOffer(props.wishes, run?.inputs.wishes),
    }),
    [run, props.goals, props.wishes],
  );
  const form = useScenarioForm(
    useMemo(() => bonusSchema(choices, format), [choices, format]),
    bonusValues(run, format),
    props.onSubmit,
  );
  const {goals, appliedShares, wishes} = choices;
  const {values, output} = form;
  const suggested = typedSplit(values.amount, goals, format);
  const followsSuggestion =
    values.savings === suggested.savings &&
    goals.every(({id}) => (values.shares[id] ?? '') === suggested.shares[id]);

  function changeAmount(amount: string) {
    const split =
      followsSuggestion && !appliedShares && typedSplit(amount, goals, format);
    form.setValues({...values, ...split, amount});
  }

  return (
    <FormPage
      type="bonus"
      tally={output?.type === 'bonus' && <Remainder inputs={output.inputs} />}
      onSubmit={form.submit}
      onClose={props.onClose}>
      <Card>
        <MoneyField
          label={t('scenarios.bonus.amount')}
          hint={t('scenarios.bonus.amountHint')}
          {...form.field('amount')}
          onChangeText={changeAmount}
        />
      </Card>
      <TitledCard
        icon="flag-outline"
        tint="pink"
        title={t('scenarios.bonus.setAside')}>
        {goals.map(goal => (
          <MoneyField
            key={goal.id}
            label={goal.name}
            hint={t('scenarios.bonus.toGo', {gap: format.money(goalGap(goal))})}
            {...form.field(`shares.${goal.id}`)}
            value={values.shares[goal.id] ?? ''}
          />
        ))}
        {appliedShares?.map(({goal, amount}) => (
          <ValueRow
            key={goal.id}
            label={goal.name}
            value={format.money(amount)}
          />
        ))}
        {appliedShares && (
          <Notice
            icon="lock-closed-outline"
            tint="grey"
            message={t('scenarios.bonus.sharesFixed')}
          />
        )}
        {!appliedShares && goals.length === 0 && (
          <Notice
            icon="add-circle-outline"
            tint="indigo"
            message={t('scenarios.bonus.noGoals')}
            onPress={props.onAddGoal}
          />
        )}
        <MoneyField
          label={t('scenarios.bonus.savings')}
          hint={t('scenarios.bonus.savingsHint', {
            rate: format.percent(props.profile.annualReturn, 4),
          })}
          {...form.field('savings')}
        />
        {!followsSuggestion && !appliedShares && suggested.savings !== '' && (
          <Button
            variant="link"
            icon="refresh-outline"
            label={t('scenarios.bonus.resetSplit')}
            onPress={() => form.setValues({...values, ...suggested})}
          />
        )}
      </TitledCard>
      <BonusWishes
        wishes={wishes}
        ticked={values.wishIds}
        onChange={ids => form.set('wishIds', ids)}
      />
      <RunNameField form={form} />
    </FormPage>
  );
}
