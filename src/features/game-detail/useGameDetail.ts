import { useRouter } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { GameRecord } from '../../domain/game/gameRecord';
import { getControlLabel } from '../../i18n/gameLabels';
import { buildGameReport, getReportBaseName } from '../../reports/game/gameReport';
import { useShareReport } from '../../state/reports/useShareReport';
import { useIsOnline } from '../../state/useIsOnline';
import { usePlayerLabels } from '../../ui/charts/useGameText';
import { useShowToast } from '../../ui/screen/toastContext';
import type { SheetName } from './sheets/sheetName';
import { useGameCoaching } from './useGameCoaching';

export function useGameDetail(record: GameRecord) {
  const { game } = record;
  const { t } = useTranslation();
  const router = useRouter();
  const showToast = useShowToast();
  const isOnline = useIsOnline();
  const names = usePlayerLabels(game);
  const coaching = useGameCoaching(game);
  const { shareReport, isSharing } = useShareReport();
  const [sheetName, setSheetName] = useState<SheetName | null>(null);

  function changeSheet(nextSheetName: SheetName | null) {
    // A pending Undo restores a whole record, which would also revert the edit that begins now.
    if (nextSheetName !== null) showToast(null);
    setSheetName(nextSheetName);
  }

  function openReplay(ply?: number) {
    const params = { gameId: game.id, ...(ply === undefined ? {} : { ply }) };
    router.navigate({ pathname: '/games/[gameId]/replay', params });
  }

  /** Shows `ply` in Replay when its move is recorded. */
  function openPly(ply: number) {
    if (ply <= game.sanMoves.length) {
      openReplay(ply);
    }
  }

  function shareGameReport() {
    const { verdicts, markers } = coaching;
    const controlLabel = getControlLabel(t, game.controlSnapshot);
    shareReport({
      baseName: getReportBaseName(game, names),
      buildReport: (context) =>
        buildGameReport(context, { ...record, names, controlLabel, verdicts, markers }),
    });
  }

  function requestAnalysis() {
    if (isOnline) {
      changeSheet('analysis');
    } else {
      showToast({ message: t('common.offline') });
    }
  }

  return {
    names,
    coaching,
    sheetName,
    changeSheet,
    openPly,
    openReplay,
    openAddMoves: () =>
      router.navigate({ pathname: '/games/[gameId]/add-moves', params: { gameId: game.id } }),
    shareGameReport,
    isSharing,
    requestAnalysis,
  };
}
