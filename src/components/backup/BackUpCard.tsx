import {useTranslation} from 'react-i18next';
import type {FileJob} from '../../hooks/useFileJob';
import type {Contents} from '../../store/backup/contents';
import {Button, Text, TitledCard} from '../base';
import {ContentsGrid} from './ContentsGrid';
import {JobProgress} from './JobProgress';
import {Problem} from './Problem';
import {useLimits} from './useLimits';

export interface BackUpCardProps {
  contents: Contents;
  job: FileJob;
  onBackUp(options: {withPhotos: boolean}): void;
}

function failureOf(job: FileJob) {
  if (job.status !== 'failed') {
    return undefined;
  }
  if (!job.refusal) {
    return 'failed';
  }
  return job.refusal.cause === 'fileTooLarge'
    ? 'tooManyPhotos'
    : 'tooManyRecords';
}

export function BackUpCard({contents, job, onBackUp}: BackUpCardProps) {
  const {t} = useTranslation();
  const limits = useLimits();
  const failure = failureOf(job);
  const withPhotos = failure !== 'tooManyPhotos';
  return (
    <TitledCard
      icon="archive-outline"
      tint="indigo"
      title={t('backup.make.title')}>
      <Text variant="small" color="secondary">
        {t('backup.make.about')}
      </Text>
      <ContentsGrid contents={contents} />
      {failure && <Problem message={t(`backup.make.${failure}`, limits)} />}
      {job.status === 'running' ? (
        <JobProgress label={t('backup.make.running')} {...job} />
      ) : (
        <Button
          icon="share-outline"
          label={t(
            withPhotos ? 'backup.make.start' : 'backup.make.withoutPhotos',
          )}
          onPress={() => onBackUp({withPhotos})}
        />
      )}
    </TitledCard>
  );
}
