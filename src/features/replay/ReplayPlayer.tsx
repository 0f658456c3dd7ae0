import { useMemo } from 'react';
import { View } from 'react-native';

import type { GameRecord } from '../../domain/game/gameRecord';
import { buildReplayFrames } from '../../domain/game/replayFrames';
import { hasThinkTime } from '../../domain/game/timeline';
import {
  describeMove,
  describeOutcome,
  describeRecordedMoves,
} from '../../reports/gameDescriptions';
import { Board } from '../../ui/board/Board';
import { usePlayerLabels, useTextContext } from '../../ui/charts/useGameText';
import { BoardScreen } from '../../ui/review/BoardScreen';
import { MoveStrip } from '../../ui/review/MoveStrip';
import { useBoardLayout } from '../../ui/review/useBoardLayout';
import { SPACING } from '../../ui/theme/tokens';
import { PlaybackControls } from './PlaybackControls';
import { Scrubber } from './Scrubber';
import { usePlayback } from './usePlayback';

const MIN_BARS_HEIGHT = 28;
const MAX_BARS_HEIGHT = 120;

/** The move-time bars use the height that a full-width board leaves, if that is enough. */
function getBarsHeight(spareHeight: number): number {
  const barsHeight = Math.min(spareHeight - SPACING.md, MAX_BARS_HEIGHT);
  return barsHeight >= MIN_BARS_HEIGHT ? barsHeight : 0;
}

interface ReplayPlayerProps {
  /** Has at least one move. */
  record: GameRecord;
  initialPly: number | null;
}

export function ReplayPlayer({ record: { game, board }, initialPly }: ReplayPlayerProps) {
  const context = useTextContext();
  const { t } = context;
  const names = usePlayerLabels(game);
  const { boardSize, isSideBySide, spareHeight } = useBoardLayout();
  const frames = useMemo(() => buildReplayFrames(game).slice(0, game.sanMoves.length + 1), [game]);
  const timeline = useMemo(() => frames.flatMap((frame) => frame.entry ?? []), [frames]);
  const playback = usePlayback(frames, initialPly);
  const { entry, move, clocksMs, activeSide = null } = frames[playback.frameIndex] ?? {};

  function getTitle(): string {
    if (activeSide === null) {
      return describeOutcome(context, game);
    }
    return playback.frameIndex === playback.lastFrameIndex
      ? describeRecordedMoves(context, game)
      : (board?.opening?.family ?? t('replay.title'));
  }

  const positionLabel = entry
    ? t('replay.positionAfter', { move: describeMove(context, entry) })
    : t('replay.startPosition');
  return (
    <BoardScreen
      title={getTitle()}
      names={names}
      clocksMs={clocksMs}
      activeSide={activeSide}
      isSideBySide={isSideBySide}
      renderBoard={(isFlipped) => (
        <View accessible role="img" aria-label={positionLabel}>
          <Board lastMove={move} size={boardSize} isFlipped={isFlipped} />
        </View>
      )}
    >
      <MoveStrip
        entries={timeline}
        selectedPly={playback.frameIndex}
        onSelectPly={playback.seekFrame}
      />
      <Scrubber
        playback={playback}
        timeline={timeline}
        valueText={positionLabel}
        barsHeight={timeline.some(hasThinkTime) ? getBarsHeight(spareHeight) : 0}
      />
      <PlaybackControls playback={playback} />
    </BoardScreen>
  );
}
