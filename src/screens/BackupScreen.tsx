import {useTranslation} from 'react-i18next';
import {
  BackUpCard,
  type BackUpCardProps,
} from '../components/backup/BackUpCard';
import {BandMessage} from '../components/backup/BandMessage';
import {RestoreCard} from '../components/backup/RestoreCard';
import {useLimits} from '../components/backup/useLimits';
import {Notice, Screen, Text} from '../components/base';
import type {Restore} from '../hooks/useRestore';

interface BackupScreenProps {
  /** Absent before onboarding, when there is nothing to back up. */
  backUp?: BackUpCardProps;
  restore: Restore;
  onBack(): void;
}

export function BackupScreen({backUp, restore, onBack}: BackupScreenProps) {
  const {t} = useTranslation();
  const limits = useLimits();
  const phone = backUp ? 'inUse' : 'newPhone';
  return (
    <Screen
      title={t(`backup.${phone}.title`)}
      onBack={onBack}
      hero={
        <BandMessage
          icon="phone-portrait-outline"
          title={t(`backup.${phone}.headline`)}>
          {t(`backup.${phone}.lead`)}
        </BandMessage>
      }>
      {backUp && <BackUpCard {...backUp} />}
      <RestoreCard {...restore} alone={!backUp} />
      <Notice
        icon="bag-check-outline"
        tint="indigo"
        message={t('backup.purchases')}
      />
      <Text variant="caption" color="secondary" align="center">
        {t('backup.limits', limits)}
      </Text>
    </Screen>
  );
}
