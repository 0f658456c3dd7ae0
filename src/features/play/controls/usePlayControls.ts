import type { LucideIcon } from 'lucide-react-native';
import ArrowLeftRight from 'lucide-react-native/icons/arrow-left-right';
import ArrowUpDown from 'lucide-react-native/icons/arrow-up-down';
import Diff from 'lucide-react-native/icons/diff';
import Flag from 'lucide-react-native/icons/flag';
import Grid2x2 from 'lucide-react-native/icons/grid-2x2';
import Pause from 'lucide-react-native/icons/pause';
import Play from 'lucide-react-native/icons/play';
import Undo2 from 'lucide-react-native/icons/undo-2';
import Users from 'lucide-react-native/icons/users';
import X from 'lucide-react-native/icons/x';
import { useTranslation } from 'react-i18next';

import { canUndo, type LiveGame, needsAdjustment } from '../../../domain/live-game/liveGame';
import { useLiveGameActions } from '../../../state/live-game/useLiveGame';
import { useUpdateSettings } from '../../../state/settings/useSettings';
import type { PlayLayout } from '../layout/playLayout';
import type { PlayNavigation } from '../usePlayNavigation';

export interface PlayControl {
  label: string;
  icon: LucideIcon;
  isFilled?: boolean;
  isSelected?: boolean;
  isDisabled?: boolean;
  /** `timestampMs` is the monotonic time of the touch. Screen readers omit it. */
  onActivate: (timestampMs?: number) => void;
}

/** Returns the five controls, in the order of `PlayLayout.controls`. */
export function usePlayControls(
  game: LiveGame,
  layout: PlayLayout,
  { openSheet, requestLeave }: PlayNavigation,
): PlayControl[] {
  const { t } = useTranslation();
  const { dispatchCommand } = useLiveGameActions();
  const updateSettings = useUpdateSettings();
  const { status } = game.clock;
  const isFlagged = status === 'flagged';
  const isBoardOpen = layout.board !== null;

  const boardControl: PlayControl = {
    label: t('play.board'),
    icon: Grid2x2,
    isSelected: isBoardOpen,
    onActivate: () => updateSettings({ isBoardOpen: !isBoardOpen }),
  };

  function createClockControl(type: 'start' | 'pause' | 'resume'): PlayControl {
    return {
      label: t(`play.${type}`),
      icon: type === 'pause' ? Pause : Play,
      isFilled: true,
      isDisabled: isFlagged,
      // Resuming with no time left would only make the flag fall again.
      onActivate: (timestampMs) =>
        needsAdjustment(game) ? openSheet('adjust') : dispatchCommand({ type }, timestampMs),
    };
  }

  if (status === 'ready') {
    return [
      { label: t('common.close'), icon: X, onActivate: requestLeave },
      {
        label: t('play.swapSides'),
        icon: layout.isLandscape ? ArrowLeftRight : ArrowUpDown,
        onActivate: () => dispatchCommand({ type: 'swapSides' }),
      },
      createClockControl('start'),
      boardControl,
      { label: t('common.players'), icon: Users, onActivate: () => openSheet('names') },
    ];
  }
  return [
    {
      label: t('play.end.title'),
      icon: Flag,
      isDisabled: isFlagged,
      onActivate: (timestampMs) => openSheet('end', timestampMs),
    },
    {
      label: t('play.adjust.title'),
      icon: Diff,
      isDisabled: isFlagged,
      onActivate: (timestampMs) => openSheet('adjust', timestampMs),
    },
    createClockControl(status === 'paused' ? 'resume' : 'pause'),
    boardControl,
    {
      label: t('common.undo'),
      icon: Undo2,
      isDisabled: !canUndo(game),
      onActivate: (timestampMs) => dispatchCommand({ type: 'undo' }, timestampMs),
    },
  ];
}
