import { Stack } from 'expo-router';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { Game } from '../../domain/game/game';
import { listClockReadings } from '../../domain/game/replayFrames';
import { getPlySide } from '../../domain/game/side';
import { buildTimeline } from '../../domain/game/timeline';
import { InteractiveBoard } from '../../ui/board/InteractiveBoard';
import { usePlayerLabels } from '../../ui/charts/useGameText';
import { AppText } from '../../ui/primitives/AppText';
import { BoardScreen } from '../../ui/review/BoardScreen';
import { MoveStrip } from '../../ui/review/MoveStrip';
import { useBoardLayout } from '../../ui/review/useBoardLayout';
import { MIN_TOUCH_SIZE, SCREEN_MARGIN, SPACING } from '../../ui/theme/tokens';
import { EntryButtons } from './EntryButtons';
import { EntryStatus } from './EntryStatus';
import { UnsavedMovesGuard } from './UnsavedMovesGuard';
import { useMoveEntry } from './useMoveEntry';

/** The back swipe of iOS would take over a drag that starts on the leftmost file. */
const SCREEN_OPTIONS = { gestureEnabled: false };

function EnteredMoves({ game }: { game: Game }) {
  const { t } = useTranslation();
  const plyCount = game.sanMoves.length;
  if (plyCount === 0) {
    return (
      <AppText variant="caption" color="textMuted" align="center" style={styles.inset}>
        {t('addMoves.hint')}
      </AppText>
    );
  }
  return <MoveStrip entries={buildTimeline(game).slice(0, plyCount)} selectedPly={plyCount} />;
}

export function MoveEditor({ savedGame }: { savedGame: Game }) {
  const { t } = useTranslation();
  const names = usePlayerLabels(savedGame);
  const { boardSize, isSideBySide, spareHeight } = useBoardLayout();
  const moveEntry = useMoveEntry(savedGame);
  const { game, moves, status, boardOutcome } = moveEntry;
  const clockReadings = useMemo(() => listClockReadings(savedGame), [savedGame]);
  const awaitsMove = status === 'movesMissing' || status === 'mateMissing';

  return (
    <>
      <Stack.Screen options={SCREEN_OPTIONS} />
      <BoardScreen
        title={t('addMoves.title')}
        names={names}
        clocksMs={clockReadings[moves.length] ?? clockReadings.at(-1)}
        activeSide={awaitsMove ? getPlySide(moves.length) : null}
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
        <View style={[styles.inset, styles.status]}>
          <EntryStatus moveEntry={moveEntry} />
        </View>
        {spareHeight > MIN_TOUCH_SIZE && <EnteredMoves game={game} />}
        <View style={[styles.inset, styles.buttons]}>
          <EntryButtons moveEntry={moveEntry} />
        </View>
      </BoardScreen>
      <UnsavedMovesGuard hasUnsavedMoves={moveEntry.hasSaveFailed} />
    </>
  );
}

const styles = StyleSheet.create({
  inset: { paddingHorizontal: SCREEN_MARGIN },
  status: { paddingVertical: SPACING.xs },
  buttons: { paddingTop: SPACING.xs },
});
