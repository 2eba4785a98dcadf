import {useTranslation} from 'react-i18next';
import {useFileJob} from '../hooks/useFileJob';
import {useConfirm, useToast} from '../hooks/useOverlays';
import {useRestore} from '../hooks/useRestore';
import {useServices} from '../hooks/useServices';
import {RecoveryScreen} from '../screens/RecoveryScreen';
import {replaceStoredData} from '../store/persist/engine';
import {exportStoredRows, startAgain} from '../store/persist/recovery';
import type {LoadFault} from '../store/persist/rows';
import {freshData} from '../store/userData';

interface RecoveryContainerProps {
  fault: LoadFault;
  triedAgain: boolean;
  reopen(): void;
}

export function RecoveryContainer({
  fault,
  triedAgain,
  reopen,
}: RecoveryContainerProps) {
  const {t} = useTranslation();
  const services = useServices();
  const confirm = useConfirm();
  const toast = useToast();
  const [exportJob, runExport] = useFileJob();
  const restore = useRestore({
    replacesData: true,
    replaceRecords: data =>
      replaceStoredData(services.storage, {...freshData, ...data}),
    onRestored: reopen,
  });

  async function confirmStartAgain() {
    const confirmed = await confirm({
      title: t('recovery.startAgain.title'),
      message: t('recovery.startAgain.message'),
      confirmLabel: t('recovery.startAgain.confirm'),
      destructive: true,
    });
    if (confirmed) {
      await startAgain(services).then(reopen, () =>
        toast({message: t('recovery.startAgain.failed'), tone: 'error'}),
      );
    }
  }

  return (
    <RecoveryScreen
      fault={fault}
      triedAgain={triedAgain}
      exportJob={exportJob}
      restore={restore}
      onRetry={reopen}
      onExport={() =>
        runExport(onProgress => exportStoredRows(services, onProgress))
      }
      onStartAgain={confirmStartAgain}
    />
  );
}
