import {useTranslation} from 'react-i18next';
import type {FileJob} from '../../hooks/useFileJob';
import {useFormat} from '../../hooks/useFormat';
import type {RestorePreview} from '../../hooks/useRestore';
import {
  Button,
  Card,
  IconBadge,
  Notice,
  Row,
  Sheet,
  Stack,
  Text,
} from '../base';
import {ContentsGrid} from './ContentsGrid';
import {JobProgress} from './JobProgress';

export function RestoreSheet({
  fileName,
  createdAt,
  contents,
  missingPhotos,
  job,
  onRestore,
  onClose,
}: RestorePreview & {job: FileJob}) {
  const {t} = useTranslation();
  const format = useFormat();
  return (
    <Sheet
      title={t('backup.preview.title')}
      onClose={onClose}
      footer={
        job.status === 'running' ? (
          <JobProgress label={t('backup.preview.running')} {...job} />
        ) : (
          <Button label={t('backup.preview.start')} onPress={onRestore} />
        )
      }>
      <Card>
        <Row gap="md">
          <IconBadge icon="document-text-outline" tint="green" />
          <Stack fill gap="none">
            <Text variant="cardTitle">
              {t('backup.preview.madeOn', {
                date: format.fullDate(createdAt),
                time: format.time(createdAt),
              })}
            </Text>
            <Text variant="small" color="secondary" numberOfLines={2}>
              {fileName}
            </Text>
          </Stack>
        </Row>
        <ContentsGrid contents={contents} />
        <Text variant="small" color="secondary">
          {t('backup.preview.also')}
        </Text>
      </Card>
      {missingPhotos > 0 && (
        <Notice
          icon="image-outline"
          tint="amber"
          message={t('backup.preview.missingPhotos', {
            count: missingPhotos,
            photos: format.number(missingPhotos),
          })}
        />
      )}
    </Sheet>
  );
}
