import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import type {Form} from '../../../hooks/useForm';
import {Card, Disclosure, TextField} from '../../base';

interface FoldedFieldsProps<Values extends object> {
  label: string;
  form: Form<Values>;
  names: readonly (keyof Values & string)[];
  children: ReactNode;
}

/** Optional fields. They start open if one is filled in, and open on each refused submit that is theirs. */
export function FoldedFields<Values extends object>({
  label,
  form,
  names,
  children,
}: FoldedFieldsProps<Values>) {
  const prefilled = !form.dirty && names.some(name => form.values[name] !== '');
  const refused = !form.submitting && names.some(name => form.errorAt(name));
  return (
    <Card>
      <Disclosure label={label} reveal={prefilled || refused}>
        {children}
      </Disclosure>
    </Card>
  );
}

export function RunNameField<Values extends {name: string}>({
  form,
}: {
  form: Form<Values>;
}) {
  const {t} = useTranslation();
  return (
    <TextField
      optional
      label={t('scenarios.runName')}
      {...form.field('name')}
    />
  );
}
