import { useState } from 'react';

import {
  BackupError,
  type BackupErrorCode,
  type BackupPreview,
  type RestoreMode,
} from '../../domain/backup/backup';
import { previewBackup } from '../../storage/backup/previewBackup';
import { restoreBackup } from '../../storage/backup/restoreBackup';
import { useAppRuntime } from '../useAppRuntime';
import { useProgressTask } from '../useProgressTask';

export type ImportState =
  | { status: 'idle' }
  | { status: 'rejected'; code: BackupErrorCode | 'unreadable'; path: string }
  | { status: 'preview'; preview: BackupPreview; hasRestoreFailed: boolean }
  | { status: 'done'; mode: RestoreMode; gameCount: number };

/** Uses component state, because the mutation cache would retain a large backup for minutes. */
export function useBackupImport() {
  const { database, queryClient, services } = useAppRuntime();
  const [state, setState] = useState<ImportState>({ status: 'idle' });
  const { progress, runTask, cancelTask } = useProgressTask();
  const resetImport = () => setState({ status: 'idle' });

  async function pickBackup() {
    resetImport();
    try {
      const file = await services.files.pickFile();
      const preview =
        file && (await runTask((reportProgress) => previewBackup(database, file, reportProgress)));
      if (preview !== null) {
        setState({ status: 'preview', preview, hasRestoreFailed: false });
      }
    } catch (error) {
      if (error instanceof BackupError) {
        setState({ status: 'rejected', code: error.code, path: error.path });
      } else {
        services.logError(error);
        setState({ status: 'rejected', code: 'unreadable', path: '' });
      }
    }
  }

  async function restorePreview(preview: BackupPreview, mode: RestoreMode) {
    try {
      const gameCount = await runTask((reportProgress) =>
        restoreBackup(database, preview.backup, mode, reportProgress),
      );
      if (gameCount !== null) {
        setState({ status: 'done', mode, gameCount });
        void queryClient.invalidateQueries();
      }
    } catch (error) {
      services.logError(error);
      setState({ status: 'preview', preview, hasRestoreFailed: true });
    }
  }

  return { state, progress, pickBackup, restorePreview, cancelTask, resetImport };
}
