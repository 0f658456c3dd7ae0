import { useMutation } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';

import { useShowToast } from '../../ui/screen/toastContext';
import { useAppRuntime } from '../useAppRuntime';
import { exportPgn } from './exportPgn';

/** The ids in file order, or a function that loads them. */
type GameIdSource = readonly string[] | (() => Promise<readonly string[]>);

/** Exports games to the share sheet. A toast reports games without moves and failures. */
export function useExportPgn() {
  const { t } = useTranslation();
  const runtime = useAppRuntime();
  const showToast = useShowToast();

  async function exportAndReport(source: GameIdSource): Promise<void> {
    const gameIds = typeof source === 'function' ? await source() : source;
    const exportedCount = await exportPgn(runtime, gameIds);
    if (exportedCount === 0) {
      showToast({ message: t('pgn.export.noMoves') });
    } else if (exportedCount < gameIds.length) {
      showToast({ message: t('pgn.export.skipped', { count: gameIds.length - exportedCount }) });
    }
  }

  const { mutate, isPending } = useMutation({
    mutationFn: exportAndReport,
    onError: () => showToast({ message: t('pgn.export.failed') }),
  });
  return { exportGames: (source: GameIdSource) => mutate(source), isExporting: isPending };
}
