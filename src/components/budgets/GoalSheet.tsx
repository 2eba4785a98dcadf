import {useTranslation} from 'react-i18next';
import * as z from 'zod';
import {useForm} from '../../hooks/useForm';
import {useFormat} from '../../hooks/useFormat';
import {ZERO} from '../../rules/money';
import type {Goal} from '../../rules/records';
import type {FieldRules} from '../../utils/fieldRules';
import {nextKey} from '../../utils/nextKey';
import {type EditorActions, EditorSheet, MoneyField, TextField} from '../base';

interface GoalSheetProps extends EditorActions {
  goal?: Goal;
  onSave(draft: Omit<Goal, 'id'>): void;
}

function schema({name, money, optional}: FieldRules) {
  // These fields show 0 until something is typed.
  const amountOrNothing = optional(money({allow: 'zero'})).transform(
    amount => amount ?? ZERO,
  );
  return z.object({
    name: name(),
    target: money(),
    saved: amountOrNothing,
    monthlyContribution: amountOrNothing,
  });
}

export function GoalSheet({goal, onSave, ...actions}: GoalSheetProps) {
  const {t} = useTranslation();
  const format = useFormat();
  const form = useForm({
    schema,
    initialValues: {
      name: goal?.name ?? '',
      target: format.typed(goal?.target),
      saved: format.typed(goal?.saved),
      monthlyContribution: format.typed(goal?.monthlyContribution),
    },
    onSubmit: onSave,
  });
  return (
    <EditorSheet
      {...actions}
      title={t(goal ? 'budgets.goal.edit' : 'budgets.goal.new')}
      form={form}>
      <TextField
        label={t('budgets.name')}
        placeholder={t('budgets.goal.namePlaceholder')}
        {...form.field('name')}
        {...nextKey(form, 'target')}
      />
      <MoneyField
        label={t('budgets.goal.target')}
        {...form.field('target')}
        {...nextKey(form, 'saved')}
      />
      <MoneyField
        optional
        label={t('budgets.goal.saved')}
        placeholder="0"
        {...form.field('saved')}
        {...nextKey(form, 'monthlyContribution')}
      />
      <MoneyField
        optional
        label={t('budgets.goal.contribution')}
        hint={t('budgets.goal.contributionHint')}
        placeholder="0"
        onSubmitEditing={form.submit}
        {...form.field('monthlyContribution')}
      />
    </EditorSheet>
  );
}
