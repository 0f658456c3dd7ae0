import Undo2 from 'lucide-react-native/icons/undo-2';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { canAddMoves } from '../../domain/game/addMoves';
import type { Game } from '../../domain/game/game';
import { listClockReadings } from '../../domain/game/replayFrames';
import { getPlySide } from '../../domain/game/side';
import { buildTimeline } from '../../domain/game/timeline';
import { InteractiveBoard } from '../../ui/board/InteractiveBoard';
import { usePlayerLabels } from '../../ui/charts/useGameText';
import { Button } from '../../ui/primitives/Button';
import { ButtonRow } from '../../ui/primitives/ButtonRow';
import { BoardScreen } from '../../ui/review/BoardScreen';
import { MoveStrip } from '../../ui/review/MoveStrip';
import { useBoardLayout } from '../../ui/review/useBoardLayout';
import { useGoBack } from '../../ui/screen/useGoBack';
import { MIN_TOUCH_SIZE, SCREEN_MARGIN, SPACING } from '../../ui/theme/tokens';
import { EntryStatus } from './EntryStatus';
import { UnsavedMovesGuard } from './UnsavedMovesGuard';
import { useMoveEntry } from './useMoveEntry';

const MIN_PANEL_HEIGHT = 152;

export function MoveEditor({ savedGame }: { savedGame: Game }) {
  const { t } = useTranslation();
  const goBack = useGoBack();
  const names = usePlayerLabels(savedGame);
  const { boardSize, isSideBySide, spareHeight } = useBoardLayout(MIN_PANEL_HEIGHT);
  const moveEntry = useMoveEntry(savedGame);
  const { game, moves, boardOutcome } = moveEntry;
  const clockReadings = useMemo(() => listClockReadings(savedGame), [savedGame]);
  const isComplete = boardOutcome !== null || !canAddMoves(game);

  return (
    <BoardScreen
      title={t('addMoves.title')}
      names={names}
      clocksMs={clockReadings[moves.length] ?? clockReadings.at(-1)}
      activeSide={isComplete ? null : getPlySide(moves.length)}
      isSideBySide={isSideBySide}
      renderBoard={(isFlipped) => (
        <InteractiveBoard
          lastMove={moves.at(-1)}
          size={boardSize}
          isFlipped={isFlipped}
          isDisabled={boardOutcome !== null}
          onMove={moveEntry.enterMove}
          onIllegalMove={moveEntry.vibrateForIllegalMove}
        />
      )}
    >
      <View style={styles.status}>
        <View style={styles.inset}>
          <EntryStatus moveEntry={moveEntry} />
        </View>
        {spareHeight > MIN_TOUCH_SIZE + SPACING.sm && (
          <MoveStrip
            entries={buildTimeline(game).slice(0, moves.length)}
            selectedPly={moves.length}
          />
        )}
      </View>
      <View style={styles.inset}>
        <ButtonRow>
          <Button
            label={t('common.undo')}
            icon={Undo2}
            variant="secondary"
            isDisabled={moves.length === 0}
            onPress={moveEntry.undoMove}
          />
          <Button
            label={t(isComplete ? 'common.done' : 'addMoves.finishLater')}
            variant={isComplete ? 'primary' : 'secondary'}
            onPress={goBack}
          />
        </ButtonRow>
        <UnsavedMovesGuard hasUnsavedMoves={moveEntry.hasSaveFailed} />
      </View>
    </BoardScreen>
  );
}

const styles = StyleSheet.create({
  status: { gap: SPACING.sm, paddingTop: SPACING.xs, paddingBottom: SPACING.sm },
  inset: { paddingHorizontal: SCREEN_MARGIN },
});
