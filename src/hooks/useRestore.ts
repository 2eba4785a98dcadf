import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import type {Timestamp} from '../rules/calendar';
import {countRecords, type Contents} from '../store/backup/contents';
import {openBackup, type Backup} from '../store/backup/openBackup';
import {
  restoreBackup,
  type ReplaceRecords,
} from '../store/backup/restoreBackup';
import {useFileJob, type FileJob} from './useFileJob';
import {useConfirm} from './useOverlays';
import {useServices} from './useServices';

export interface RestorePreview {
  fileName: string;
  createdAt: Timestamp;
  contents: Contents;
  missingPhotos: number;
  onRestore(): void;
  onClose(): void;
}

export interface Restore {
  job: FileJob;
  preview?: RestorePreview;
  onChoose(): void;
}

interface RestoreOptions {
  /** The phone holds data that the restore would replace, so it asks first. */
  replacesData: boolean;
  replaceRecords: ReplaceRecords;
  onRestored(): void;
}

/** Choosing a file, previewing it and restoring it. It needs no store, so recovery can use it too. */
export function useRestore({
  replacesData,
  replaceRecords,
  onRestored,
}: RestoreOptions): Restore {
  const {t} = useTranslation();
  const {documents, files} = useServices();
  const confirm = useConfirm();
  const [job, run] = useFileJob();
  const [chosen, setChosen] = useState<{fileName: string; backup: Backup}>();

  const onChoose = () =>
    run(async () => {
      const picked = await documents.pick();
      if (picked) {
        const backup = await openBackup(files, picked.uri);
        setChosen({fileName: picked.name, backup});
      }
    });

  async function restore(backup: Backup) {
    const confirmed =
      !replacesData ||
      (await confirm({
        title: t('backup.replace.title'),
        message: t('backup.replace.message'),
        confirmLabel: t('backup.replace.confirm'),
        destructive: true,
      }));
    if (confirmed) {
      await run(async onProgress => {
        await restoreBackup(files, backup, replaceRecords, onProgress).finally(
          () => setChosen(undefined),
        );
        onRestored();
      });
    }
  }

  return {
    job,
    onChoose,
    preview: chosen && {
      fileName: chosen.fileName,
      createdAt: chosen.backup.createdAt,
      contents: {
        ...countRecords(chosen.backup.data),
        photos: chosen.backup.photos.size,
      },
      missingPhotos: chosen.backup.missingPhotos.size,
      onRestore: () => restore(chosen.backup),
      onClose: () =>
        job.status === 'running' ? job.cancel() : setChosen(undefined),
    },
  };
}
