import {useTranslation} from 'react-i18next';
import * as z from 'zod';
import {useForm} from '../../hooks/useForm';
import {useFormat} from '../../hooks/useFormat';
import type {Month} from '../../rules/calendar';
import type {Money} from '../../rules/money';
import type {Category} from '../../rules/records';
import type {SpentFigure} from '../../store/thunks/spending';
import type {FieldRules} from '../../utils/fieldRules';
import {nextKey} from '../../utils/nextKey';
import {EditorSheet, IconBadge, MoneyField, Text} from '../base';

interface SpendingSheetProps {
  month: Month;
  categories: readonly Category[];
  spentIn(categoryId: string): Money | undefined;
  onSave(figures: SpentFigure[]): void;
  onClose(): void;
}

const schema = ({optional, money}: FieldRules) =>
  z.object({
    figures: z.array(
      z.object({
        categoryId: z.string(),
        spent: optional(money({allow: 'zero'})),
      }),
    ),
  });

export function SpendingSheet({
  month,
  categories,
  spentIn,
  onSave,
  onClose,
}: SpendingSheetProps) {
  const {t} = useTranslation();
  const format = useFormat();
  const form = useForm({
    schema,
    initialValues: {
      figures: categories.map(({id}) => ({
        categoryId: id,
        spent: format.typed(spentIn(id)),
      })),
    },
    onSubmit: ({figures}) => onSave(figures),
  });
  return (
    <EditorSheet
      title={t('budgets.spending.title', {month: format.month(month)})}
      form={form}
      onClose={onClose}>
      <Text variant="small" color="secondary">
        {t('budgets.spending.intro')}
      </Text>
      {categories.map(({id, name, icon, tint}, index) => (
        <MoneyField
          key={id}
          selectTextOnFocus
          label={name}
          suffix={<IconBadge icon={`${icon}-outline`} tint={tint} size={30} />}
          {...form.field(`figures.${index}.spent`)}
          {...(index + 1 < categories.length
            ? nextKey(form, `figures.${index + 1}.spent`)
            : {onSubmitEditing: form.submit})}
        />
      ))}
    </EditorSheet>
  );
}
