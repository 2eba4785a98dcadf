import {useTranslation} from 'react-i18next';
import {
  BackUpCard,
  type BackUpCardProps,
} from '../components/backup/BackUpCard';
import {Button, EmptyState, Screen} from '../components/base';

interface CrashScreenProps {
  backUp: BackUpCardProps;
  onReturn(): void;
}

export function CrashScreen({backUp, onReturn}: CrashScreenProps) {
  const {t} = useTranslation();
  return (
    <Screen title={t('common.appName')}>
      <EmptyState
        icon="bandage-outline"
        tint="amber"
        title={t('recovery.crash.title')}
        message={t('recovery.crash.message')}>
        <Button label={t('recovery.crash.back')} onPress={onReturn} />
      </EmptyState>
      <BackUpCard {...backUp} />
    </Screen>
  );
}
