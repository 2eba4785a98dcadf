import {useTranslation} from 'react-i18next';
import type {Restore} from '../../hooks/useRestore';
import {Button, Text, TitledCard} from '../base';
import {Problem} from './Problem';
import {RestoreSheet} from './RestoreSheet';
import {useLimits} from './useLimits';

/** `alone` makes its button the main action of the screen. */
export function RestoreCard({
  job,
  preview,
  onChoose,
  alone,
}: Restore & {alone?: boolean}) {
  const {t} = useTranslation();
  const limits = useLimits();
  return (
    <TitledCard
      icon="folder-open-outline"
      tint="green"
      title={t('backup.restore.title')}>
      <Text variant="small" color="secondary">
        {t('backup.restore.about')}
      </Text>
      {job.status === 'failed' && (
        <Problem
          message={t('backup.restore.unchanged', {
            why: t(`backup.refused.${job.refusal?.cause ?? 'device'}`, {
              ...limits,
              ...job.refusal,
            }),
          })}
        />
      )}
      <Button
        variant={alone ? 'primary' : 'soft'}
        label={t('backup.restore.choose')}
        busy={job.status === 'running'}
        onPress={onChoose}
      />
      {preview && <RestoreSheet {...preview} job={job} />}
    </TitledCard>
  );
}
