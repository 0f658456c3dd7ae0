import { useRouter } from 'expo-router';
import { useState } from 'react';

import type { TimeControl } from '../../domain/time-control/timeControl';
import { getGameInProgress } from '../../state/live-game/liveGameStore';
import { useLiveGameActions } from '../../state/live-game/useLiveGame';
import { useSetting, useUpdateSettings } from '../../state/settings/useSettings';
import { useAppRuntime } from '../../state/useAppRuntime';

/** Starts games from Home. While another game is unfinished, the choice waits in `pendingControl`. */
export function useOpenClock() {
  const router = useRouter();
  const { liveGameStore } = useAppRuntime();
  const { startGame } = useLiveGameActions();
  const names = useSetting('playerNames');
  const updateSettings = useUpdateSettings();
  const [pendingControl, setPendingControl] = useState<TimeControl | null>(null);

  function openClock(control: TimeControl) {
    startGame({ control, names });
    updateSettings({ lastControlId: control.id });
    router.navigate('/play');
  }

  function selectControl(control: TimeControl) {
    if (getGameInProgress(liveGameStore.getState()) === null) {
      openClock(control);
    } else {
      setPendingControl(control);
    }
  }

  return {
    pendingControl,
    selectControl,
    openClock,
    clearPendingControl: () => setPendingControl(null),
  };
}
