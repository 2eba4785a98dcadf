import {useTranslation} from 'react-i18next';
import * as z from 'zod';
import {useForm} from '../../hooks/useForm';
import {useFormat} from '../../hooks/useFormat';
import type {BalanceSuggestion} from '../../rules/balance';
import type {Money} from '../../rules/money';
import type {FieldRules} from '../../utils/fieldRules';
import {EditorSheet, MoneyField, Notice} from '../base';

interface BalanceSheetProps {
  suggestion?: BalanceSuggestion;
  onSave(amount: Money): void;
  onClose(): void;
}

const schema = (rules: FieldRules) =>
  z.object({balance: rules.money({allow: 'negative'})});

export function BalanceSheet({suggestion, onSave, onClose}: BalanceSheetProps) {
  const {t} = useTranslation();
  const format = useFormat();
  const form = useForm({
    schema,
    initialValues: {balance: format.typed(suggestion?.amount)},
    onSubmit: ({balance}) => onSave(balance),
  });
  return (
    <EditorSheet
      title={t('profile.balance.title')}
      form={form}
      onClose={onClose}>
      <MoneyField
        signed
        selectTextOnFocus
        label={t('profile.fields.balance')}
        onSubmitEditing={form.submit}
        {...form.field('balance')}
      />
      {suggestion && (
        <Notice
          icon={
            suggestion.estimated ? 'calculator-outline' : 'calendar-outline'
          }
          tint="indigo"
          message={{
            i18nKey: suggestion.estimated
              ? 'profile.balance.estimated'
              : 'profile.balance.entered',
            values: {
              amount: format.money(suggestion.entered.amount),
              date: format.fullDate(suggestion.entered.on),
            },
          }}
        />
      )}
    </EditorSheet>
  );
}
