import {useCallback} from 'react';
import {useTranslation} from 'react-i18next';
import * as z from 'zod';
import {useForm} from '../../hooks/useForm';
import {useFormat} from '../../hooks/useFormat';
import {CATEGORY_SUGGESTIONS} from '../../rules/categorySuggestions';
import type {Money} from '../../rules/money';
import {
  CATEGORY_ICONS,
  CATEGORY_TINTS,
  categorySchema,
  type Category,
} from '../../rules/records';
import type {FieldRules} from '../../utils/fieldRules';
import {nextKey} from '../../utils/nextKey';
import {
  Chip,
  type EditorActions,
  EditorSheet,
  Field,
  MoneyField,
  Row,
  TextField,
} from '../base';
import {BadgePicker} from './BadgePicker';

interface CategorySheetProps extends EditorActions {
  category?: Category;
  spent?: Money;
  others: readonly Category[];
  onSave(draft: Omit<Category, 'id'> & {spent?: Money}): void;
}

const isFree = (name: string, others: readonly Category[]) =>
  others.every(other => other.name.toLowerCase() !== name.toLowerCase());

export function CategorySheet({
  category,
  spent,
  others,
  onSave,
  ...actions
}: CategorySheetProps) {
  const {t} = useTranslation();
  const format = useFormat();
  const form = useForm({
    schema: useCallback(
      (rules: FieldRules) =>
        z.object({
          name: rules
            .name()
            .refine(
              name => isFree(name, others),
              t('budgets.category.nameTaken'),
            ),
          monthlyLimit: rules.money({allow: 'zero'}),
          spent: rules.optional(rules.money({allow: 'zero'})),
          icon: categorySchema.shape.icon,
          tint: categorySchema.shape.tint,
        }),
      [others, t],
    ),
    initialValues: {
      name: category?.name ?? '',
      monthlyLimit: format.typed(category?.monthlyLimit),
      spent: format.typed(spent),
      icon: category?.icon ?? 'pricetag',
      tint: category?.tint ?? 'indigo',
    },
    onSubmit: onSave,
  });
  const {values} = form;
  const suggestions = CATEGORY_SUGGESTIONS.map(({key, ...badge}) => ({
    ...badge,
    name: t(`budgets.suggestions.${key}`),
  })).filter(({name}) => isFree(name, others));

  return (
    <EditorSheet
      {...actions}
      title={t(category ? 'budgets.category.edit' : 'budgets.category.new')}
      form={form}>
      {!category && suggestions.length > 0 && (
        <Field label={t('budgets.category.suggestions')}>
          <Row wrap>
            {suggestions.map(suggestion => (
              <Chip
                key={suggestion.name}
                label={suggestion.name}
                onPress={() => {
                  form.setValues({...values, ...suggestion});
                  form.focus('monthlyLimit');
                }}
              />
            ))}
          </Row>
        </Field>
      )}
      <TextField
        label={t('budgets.name')}
        {...form.field('name')}
        {...nextKey(form, 'monthlyLimit')}
      />
      <MoneyField
        label={t('budgets.category.limit')}
        {...form.field('monthlyLimit')}
        {...nextKey(form, 'spent')}
      />
      <MoneyField
        optional
        label={t('budgets.category.spent')}
        {...form.field('spent')}
      />
      <BadgePicker
        label={t('budgets.category.icon')}
        options={CATEGORY_ICONS.map(icon => ({
          value: icon,
          label: t(`budgets.icons.${icon}`),
          icon: `${icon}-outline`,
          tint: icon === values.icon ? values.tint : 'grey',
        }))}
        value={values.icon}
        onChange={icon => form.set('icon', icon)}
      />
      <BadgePicker
        label={t('budgets.category.tint')}
        options={CATEGORY_TINTS.map(tint => ({
          value: tint,
          label: t(`budgets.tints.${tint}`),
          icon: `${values.icon}-outline`,
          tint,
        }))}
        value={values.tint}
        onChange={tint => form.set('tint', tint)}
      />
    </EditorSheet>
  );
}
