import {useRef, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {AccessibilityInfo} from 'react-native';
import {useForm} from '../../../hooks/useForm';
import {useFormat} from '../../../hooks/useFormat';
import type {CartLine, Category} from '../../../rules/records';
import {nextKey} from '../../../utils/nextKey';
import {
  Button,
  Choices,
  Field,
  MoneyField,
  Notice,
  Row,
  Sheet,
  TextField,
} from '../../base';
import {DesireField} from '../../itemForm/DesireField';
import {lineSchema} from './cartFields';

interface CartLineSheetProps {
  /** Absent for a new line. */
  line?: CartLine;
  categories: readonly Category[];
  onSave(line: Omit<CartLine, 'id'>): void;
  onRemove?(): void;
  onClose(): void;
}

export function CartLineSheet({
  line,
  categories,
  onSave,
  onRemove,
  onClose,
}: CartLineSheetProps) {
  const {t} = useTranslation();
  const format = useFormat();
  const addsAnother = useRef(false);
  const [confirmation, setConfirmation] = useState<string>();
  const form = useForm({
    schema: lineSchema,
    initialValues: {
      name: line?.name ?? '',
      price: format.typed(line?.price),
      quantity: String(line?.quantity ?? 1),
      desire: line?.desire ?? 3,
      categoryId: line?.categoryId,
    },
    onSubmit(entered) {
      onSave(entered);
      if (addsAnother.current) {
        startNextLine(t('scenarios.cart.added', {name: entered.name}));
      } else {
        onClose();
      }
    },
  });

  function startNextLine(message: string): void {
    setConfirmation(message);
    AccessibilityInfo.announceForAccessibility(message);
    form.reset();
    form.focus('name');
  }

  function submit(another: boolean) {
    addsAnother.current = another;
    form.submit();
  }

  const {desire, categoryId} = form.values;
  return (
    <Sheet
      title={t(line ? 'scenarios.cart.editLine' : 'scenarios.cart.addLine')}
      dirty={form.dirty}
      onClose={onClose}
      footer={
        <Row wrap>
          <Button
            grow
            variant="outline"
            label={t(
              onRemove ? 'scenarios.cart.remove' : 'scenarios.cart.addAnother',
            )}
            onPress={onRemove ?? (() => submit(true))}
          />
          {confirmation && !form.dirty ? (
            <Button grow label={t('common.done')} onPress={onClose} />
          ) : (
            <Button
              grow
              label={t('common.save')}
              onPress={() => submit(false)}
            />
          )}
        </Row>
      }>
      {confirmation ? (
        <Notice
          icon="checkmark-circle-outline"
          tint="green"
          message={confirmation}
        />
      ) : null}
      <TextField
        label={t('scenarios.cart.line.name')}
        {...form.field('name')}
        {...nextKey(form, 'price')}
      />
      <MoneyField
        label={t('scenarios.cart.line.price')}
        {...form.field('price')}
      />
      <TextField
        label={t('scenarios.cart.line.quantity')}
        inputMode="numeric"
        {...form.field('quantity')}
      />
      <DesireField
        value={desire}
        onChange={changes => form.set('desire', changes.desire)}
      />
      {categories.length > 0 && (
        <Field optional label={t('scenarios.cart.line.category')}>
          <Choices
            label={t('scenarios.cart.line.category')}
            options={categories.map(({id, name}) => ({value: id, label: name}))}
            value={categoryId}
            onChange={id =>
              form.set('categoryId', id === categoryId ? undefined : id)
            }
          />
        </Field>
      )}
    </Sheet>
  );
}
