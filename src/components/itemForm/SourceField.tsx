import {memo} from 'react';
import {useTranslation} from 'react-i18next';
import type {ChangeItemValues} from '../../hooks/useItemForm';
import {SOURCES, type Source} from '../../rules/records';
import {Choices, Field} from '../base';

interface SourceFieldProps {
  value?: Source;
  locked: boolean;
  onChange: ChangeItemValues;
}

export const SourceField = memo(function SourceChips({
  value,
  locked,
  onChange,
}: SourceFieldProps) {
  const {t} = useTranslation();
  const label = t('itemForm.source');
  return (
    <Field label={label}>
      <Choices
        label={label}
        options={SOURCES.map(source => ({
          value: source,
          label: t(`common.sources.${source}`),
        }))}
        value={value}
        disabled={locked}
        onChange={source => onChange({source})}
      />
    </Field>
  );
});
