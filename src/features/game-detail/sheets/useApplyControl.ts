import { useTranslation } from 'react-i18next';

import type { GameRecord } from '../../../domain/game/gameRecord';
import { applyControl } from '../../../domain/pgn/applyControl';
import type { TimeControl } from '../../../domain/time-control/timeControl';
import { getControlLabel } from '../../../i18n/gameLabels';
import { useSaveGameMutation } from '../../../state/games/gameQueries';
import { useShowToast } from '../../../ui/screen/toastContext';

/** Returns a function that gives an imported game its control and offers Undo in a toast. */
export function useApplyControl(record: GameRecord): (control: TimeControl) => void {
  const { t } = useTranslation();
  const showToast = useShowToast();
  // Unlike the callbacks of `mutate`, this promise also settles after the screen has closed.
  const { mutateAsync: saveRecord } = useSaveGameMutation();
  const showFailure = () => showToast({ message: t('common.saveFailed') });
  const restoreRecord = () => void saveRecord(record).catch(showFailure);

  return (control) => {
    const showSuccess = () =>
      showToast({
        message: t('gameDetail.controlApplied', { control: getControlLabel(t, control) }),
        action: { label: t('common.undo'), onPress: restoreRecord },
      });
    saveRecord({ ...record, game: applyControl(record.game, control) }).then(
      showSuccess,
      showFailure,
    );
  };
}
