import { useMutation } from '@tanstack/react-query';
import { formatISO } from 'date-fns/formatISO';

import type { ReportProgress } from '../../domain/backup/backup';
import { exportArchive } from '../../storage/backup/exportArchive';
import { useUpdateSettings } from '../settings/useSettings';
import { useAppRuntime } from '../useAppRuntime';
import { useProgressTask } from '../useProgressTask';

export function useBackupExport() {
  const { database, services } = useAppRuntime();
  const updateSettings = useUpdateSettings();
  const { progress, runTask, cancelTask } = useProgressTask();

  async function shareBackup(reportProgress: ReportProgress) {
    const now = new Date(services.timeSource.getEpochMs());
    await services.files.shareFile({
      baseName: `chess-diary-backup-${formatISO(now, { representation: 'date' })}`,
      format: 'json',
      chunks: exportArchive(database, now.toISOString(), reportProgress),
    });
    updateSettings({ lastBackupAt: now.toISOString() });
  }

  const { mutate, isError } = useMutation({ mutationFn: () => runTask(shareBackup) });
  return { progress, hasFailed: isError, startExport: () => mutate(), cancelExport: cancelTask };
}
