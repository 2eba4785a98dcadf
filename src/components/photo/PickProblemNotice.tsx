import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import type {PickProblem} from '../../hooks/usePhotoPicker';
import {Button, Notice, Row} from '../base';

interface PickProblemNoticeProps {
  problem: PickProblem;
  deniedMessage: string;
  onOpenSettings(): void;
}

export function PickProblemNotice({
  problem,
  deniedMessage,
  onOpenSettings,
}: PickProblemNoticeProps) {
  const {t} = useTranslation();
  return (
    <View role="alert" aria-live="polite">
      {problem === 'denied' ? (
        <Notice icon="lock-closed-outline" tint="amber" message={deniedMessage}>
          <Row>
            <Button
              small
              variant="outline"
              label={t('common.openSettings')}
              onPress={onOpenSettings}
            />
          </Row>
        </Notice>
      ) : (
        <Notice
          icon="alert-circle-outline"
          tint="amber"
          message={t('photo.unreadable')}
        />
      )}
    </View>
  );
}
