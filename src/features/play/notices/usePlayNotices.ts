import type { LucideIcon } from 'lucide-react-native';
import Handshake from 'lucide-react-native/icons/handshake';
import PencilLine from 'lucide-react-native/icons/pencil-line';
import SaveOff from 'lucide-react-native/icons/save-off';
import { useTranslation } from 'react-i18next';

import {
  getAvailableDrawClaim,
  getMissingPlyCount,
  type LiveGame,
} from '../../../domain/live-game/liveGame';
import { useHasDraftFailed, useLiveGameActions } from '../../../state/live-game/useLiveGame';

export interface PlayNotice {
  tone: 'action' | 'warning' | 'error';
  label: string;
  detail?: string;
  icon: LucideIcon;
  /** Makes the notice a button. Without it, a touch on the notice presses the clock. */
  onActivate?: (timestampMs?: number) => void;
}

export function usePlayNotices(game: LiveGame, isBoardOpen: boolean): PlayNotice[] {
  const { t } = useTranslation();
  const { dispatchCommand } = useLiveGameActions();
  const hasDraftFailed = useHasDraftFailed();
  const drawClaim = getAvailableDrawClaim(game);
  const missingPlyCount = getMissingPlyCount(game);
  const notices: PlayNotice[] = [];
  if (drawClaim !== null) {
    notices.push({
      tone: 'action',
      label: t('play.claimDraw'),
      detail: t(`chess.termination.${drawClaim}`),
      icon: Handshake,
      onActivate: (timestampMs) => dispatchCommand({ type: 'claimDraw' }, timestampMs),
    });
  }
  if (isBoardOpen && missingPlyCount > 0) {
    const label = t('play.movesMissing', { count: missingPlyCount });
    notices.push({ tone: 'warning', label, icon: PencilLine });
  }
  if (hasDraftFailed) {
    notices.push({ tone: 'error', label: t('play.notSaving'), icon: SaveOff });
  }
  return notices;
}
