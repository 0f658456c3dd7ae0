import Undo2 from 'lucide-react-native/icons/undo-2';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Button } from '../../ui/primitives/Button';
import { IconButton } from '../../ui/primitives/IconButton';
import { useGoBack } from '../../ui/screen/useGoBack';
import { SPACING } from '../../ui/theme/tokens';
import { useIsCompactWindow } from '../../ui/useIsCompactWindow';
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

/** Stays on one line, because the board leaves no height for a second. */
export function EntryButtons({ moveEntry }: { moveEntry: MoveEntry }) {
  const { t } = useTranslation();
  const isCompact = useIsCompactWindow();
  const undoProps = {
    label: t('common.undo'),
    icon: Undo2,
    isDisabled: moveEntry.moves.length === 0,
    onPress: moveEntry.undoMove,
  };
  return (
    <View style={styles.row}>
      {isCompact ? (
        <IconButton {...undoProps} />
      ) : (
        <View style={styles.cell}>
          <Button {...undoProps} variant="secondary" />
        </View>
      )}
      <View style={styles.cell}>
        <MainButton moveEntry={moveEntry} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
  cell: { flex: 1 },
});
