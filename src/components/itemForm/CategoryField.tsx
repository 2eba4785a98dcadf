import {memo} from 'react';
import {useTranslation} from 'react-i18next';
import type {ChangeItemValues} from '../../hooks/useItemForm';
import type {Category} from '../../rules/records';
import {Chip, Field, Row} from '../base';

interface CategoryFieldProps {
  categories: readonly Category[];
  value?: string;
  onChange: ChangeItemValues;
  onNew(): void;
}

/** A second tap on the chosen category clears it. */
export const CategoryField = memo(function CategoryChips({
  categories,
  value,
  onChange,
  onNew,
}: CategoryFieldProps) {
  const {t} = useTranslation();
  const label = t('itemForm.category');
  return (
    <Field optional label={label}>
      <Row wrap role="radiogroup" aria-label={label}>
        {categories.map(({id, name}) => (
          <Chip
            key={id}
            label={name}
            selected={id === value}
            onPress={() =>
              onChange({categoryId: id === value ? undefined : id})
            }
          />
        ))}
        <Chip label={t('itemForm.newCategory')} onPress={onNew} />
      </Row>
    </Field>
  );
});
