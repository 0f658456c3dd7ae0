import { useMutation } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';

import { useShowToast } from '../../ui/screen/toastContext';
import { useAppRuntime } from '../useAppRuntime';
import { useProgressTask } from '../useProgressTask';
import { exportPgn } from './exportPgn';

/** The ids in file order, or a function that loads them. */
type GameIdSource = readonly string[] | (() => Promise<readonly string[]>);

/** Exports games to the share sheet. A toast reports games without moves and failures. */
export function useExportPgn() {
  const { t } = useTranslation();
  const runtime = useAppRuntime();
  const showToast = useShowToast();
  const { progress, runTask, cancelTask } = useProgressTask();

  async function exportAndReport(source: GameIdSource): Promise<void> {
    const gameIds = typeof source === 'function' ? await source() : source;
    const exportedCount = await runTask((reportProgress) =>
      exportPgn(runtime, gameIds, reportProgress),
    );
    if (exportedCount === 0) {
      showToast({ message: t('pgn.export.noMoves') });
    } else if (exportedCount !== null && exportedCount < gameIds.length) {
      showToast({ message: t('pgn.export.skipped', { count: gameIds.length - exportedCount }) });
    }
  }

  const { mutate } = useMutation({
    mutationFn: exportAndReport,
    onError: () => showToast({ message: t('pgn.export.failed') }),
  });
  return {
    exportGames: (source: GameIdSource) => mutate(source),
    /** Null unless the file is being written. The task itself lasts until the share sheet closes. */
    progress: progress === 1 ? null : progress,
    cancelExport: cancelTask,
  };
}
