import { usePreventRemove, useRouter } from 'expo-router';
import { useEffect, useState } from 'react';

import { isInProgress, type LiveGame, needsAdjustment } from '../../domain/live-game/liveGame';
import { useLiveGameActions } from '../../state/live-game/useLiveGame';

type SheetName = 'names' | 'adjust' | 'end' | 'leave';

export interface PlayNavigation {
  sheetName: SheetName | null;
  /** Also pauses a running clock at `timestampMs`, because a sheet blocks both halves. */
  openSheet: (name: SheetName, timestampMs?: number) => void;
  closeSheet: () => void;
  /** Opens Home, or the leave confirmation while a game is in progress. */
  requestLeave: () => void;
  confirmLeave: () => void;
}

/** Owns the sheets of the play screen and every way out of it. */
export function usePlayNavigation(game: LiveGame): PlayNavigation {
  const router = useRouter();
  const { dispatchCommand } = useLiveGameActions();
  const [sheetName, setSheetName] = useState<SheetName | null>(
    needsAdjustment(game) ? 'adjust' : null,
  );
  const [isLeaveConfirmed, setIsLeaveConfirmed] = useState(false);
  const hasEnded = game.outcome !== null;

  function openSheet(name: SheetName, timestampMs?: number) {
    dispatchCommand({ type: 'pause' }, timestampMs);
    setSheetName(name);
  }

  usePreventRemove(isInProgress(game) && !isLeaveConfirmed, () => openSheet('leave'));
  useEffect(() => {
    if (hasEnded) {
      router.replace('/result');
    } else if (isLeaveConfirmed) {
      router.dismissTo('/');
    }
  }, [hasEnded, isLeaveConfirmed, router]);

  return {
    sheetName: hasEnded || game.clock.status === 'flagged' ? null : sheetName,
    openSheet,
    closeSheet: () => setSheetName(null),
    requestLeave: () => router.dismissTo('/'),
    confirmLeave() {
      setSheetName(null);
      setIsLeaveConfirmed(true);
    },
  };
}
