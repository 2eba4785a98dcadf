import {useTranslation} from 'react-i18next';
import {BandMessage} from '../components/backup/BandMessage';
import {JobProgress} from '../components/backup/JobProgress';
import {Problem} from '../components/backup/Problem';
import {RestoreCard} from '../components/backup/RestoreCard';
import {Button, Screen, Text, TitledCard} from '../components/base';
import type {FileJob} from '../hooks/useFileJob';
import type {Restore} from '../hooks/useRestore';
import type {LoadFault} from '../store/persist/rows';

interface RecoveryScreenProps {
  fault: LoadFault;
  triedAgain: boolean;
  exportJob: FileJob;
  restore: Restore;
  onRetry(): void;
  onExport(): void;
  onStartAgain(): void;
}

export function RecoveryScreen({
  fault,
  triedAgain,
  exportJob,
  restore,
  onRetry,
  onExport,
  onStartAgain,
}: RecoveryScreenProps) {
  const {t} = useTranslation();
  return (
    <Screen
      title={t('common.appName')}
      hero={
        <BandMessage
          icon={
            fault === 'newer' ? 'arrow-up-circle-outline' : 'help-buoy-outline'
          }
          title={t(`recovery.${fault}.title`)}>
          {t(`recovery.${fault}.message`)}
        </BandMessage>
      }>
      {triedAgain && <Problem message={t('recovery.stillFailing')} />}
      <Button
        icon="refresh-outline"
        label={t('common.retry')}
        onPress={onRetry}
      />
      <TitledCard
        icon="share-outline"
        tint="blue"
        title={t('recovery.export.title')}>
        <Text variant="small" color="secondary">
          {t('recovery.export.about')}
        </Text>
        {exportJob.status === 'failed' && (
          <Problem message={t('recovery.export.failed')} />
        )}
        {exportJob.status === 'running' ? (
          <JobProgress label={t('recovery.export.running')} {...exportJob} />
        ) : (
          <Button
            variant="soft"
            label={t('recovery.export.start')}
            onPress={onExport}
          />
        )}
      </TitledCard>
      <RestoreCard {...restore} />
      <Button
        variant="dangerLink"
        icon="trash-outline"
        label={t('recovery.startAgain.start')}
        disabled={exportJob.status === 'running'}
        onPress={onStartAgain}
      />
    </Screen>
  );
}
