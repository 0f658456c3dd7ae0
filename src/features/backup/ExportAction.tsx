import Share from 'lucide-react-native/icons/share';
import { useTranslation } from 'react-i18next';

import type { useBackupExport } from '../../state/backup/useBackupExport';
import { Button } from '../../ui/primitives/Button';
import { Notice } from '../../ui/primitives/Notice';
import { TaskProgress } from '../../ui/primitives/TaskProgress';

interface ExportActionProps {
  backupExport: ReturnType<typeof useBackupExport>;
  variant: 'primary' | 'secondary';
}

/** The export button, or the progress of the running export. */
export function ExportAction({ backupExport, variant }: ExportActionProps) {
  const { t } = useTranslation();
  const { progress, hasFailed, startExport, cancelExport } = backupExport;
  if (progress !== null) {
    return (
      <TaskProgress label={t('backup.exporting')} progress={progress} onCancel={cancelExport} />
    );
  }
  return (
    <>
      {hasFailed && <Notice tone="error" title={t('backup.exportFailed')} />}
      <Button label={t('backup.export')} icon={Share} variant={variant} onPress={startExport} />
    </>
  );
}
