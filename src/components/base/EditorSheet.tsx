import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {Button} from './Button';
import {Row} from './Flex';
import {Sheet} from './Sheet';

export interface EditorActions {
  onClose(): void;
  /** Absent for a record that has not been saved yet. */
  onDelete?(): void;
}

interface EditorSheetProps extends EditorActions {
  title: string;
  form: {dirty: boolean; submit(): void};
  children: ReactNode;
}

export function EditorSheet({form, onDelete, ...sheet}: EditorSheetProps) {
  const {t} = useTranslation();
  const footer = (
    <Row wrap>
      {onDelete && (
        <Button
          grow
          variant="outline"
          icon="trash-outline"
          label={t('common.delete')}
          onPress={onDelete}
        />
      )}
      <Button grow label={t('common.save')} onPress={form.submit} />
    </Row>
  );
  return <Sheet {...sheet} dirty={form.dirty} footer={footer} />;
}
