import {useTranslation} from 'react-i18next';
import * as z from 'zod';
import {useForm} from '../../hooks/useForm';
import {useFormat} from '../../hooks/useFormat';
import type {Money} from '../../rules/money';
import type {FieldRules} from '../../utils/fieldRules';
import {nextKey} from '../../utils/nextKey';
import {type EditorActions, EditorSheet, MoneyField, TextField} from '../base';

export interface SubstituteDraft {
  name: string;
  unitPrice: Money;
}

interface SubstituteSheetProps extends EditorActions {
  saved?: SubstituteDraft;
  onSave(draft: SubstituteDraft): void;
}

const schema = ({name, money}: FieldRules) =>
  z.object({name: name(), unitPrice: money()});

export function SubstituteSheet({
  saved,
  onSave,
  ...actions
}: SubstituteSheetProps) {
  const {t} = useTranslation();
  const format = useFormat();
  const form = useForm({
    schema,
    initialValues: {
      name: saved?.name ?? '',
      unitPrice: format.typed(saved?.unitPrice),
    },
    onSubmit: onSave,
  });
  return (
    <EditorSheet
      {...actions}
      title={t(saved ? 'substitutes.edit' : 'substitutes.new')}
      form={form}>
      <TextField
        label={t('substitutes.name')}
        placeholder={t('substitutes.namePlaceholder')}
        {...form.field('name')}
        {...nextKey(form, 'unitPrice')}
      />
      <MoneyField
        label={t('substitutes.unitPrice')}
        onSubmitEditing={form.submit}
        {...form.field('unitPrice')}
      />
    </EditorSheet>
  );
}
