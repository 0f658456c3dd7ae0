import Undo2 from 'lucide-react-native/icons/undo-2';
import { useTranslation } from 'react-i18next';

import { Button } from '../../ui/primitives/Button';
import { ButtonRow } from '../../ui/primitives/ButtonRow';
import { useGoBack } from '../../ui/screen/useGoBack';
import type { MoveEntry } from './useMoveEntry';

function MainButton({ moveEntry }: { moveEntry: MoveEntry }) {
  const { t } = useTranslation();
  const goBack = useGoBack();
  if (moveEntry.hasSaveFailed) {
    return <Button label={t('common.retry')} onPress={moveEntry.retrySave} />;
  }
  switch (moveEntry.status) {
    case 'movesMissing':
    case 'mateMissing':
      return <Button label={t('addMoves.finishLater')} variant="secondary" onPress={goBack} />;
    case 'outcomeDiffers':
      return <Button label={t('addMoves.updateResult')} onPress={moveEntry.applyBoardOutcome} />;
    case 'complete':
      return <Button label={t('common.done')} onPress={goBack} />;
  }
}

export function EntryButtons({ moveEntry }: { moveEntry: MoveEntry }) {
  const { t } = useTranslation();
  return (
    <ButtonRow>
      <Button
        label={t('common.undo')}
        icon={Undo2}
        variant="secondary"
        isDisabled={moveEntry.moves.length === 0}
        onPress={moveEntry.undoMove}
      />
      <MainButton moveEntry={moveEntry} />
    </ButtonRow>
  );
}
