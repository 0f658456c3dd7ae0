import { StyleSheet, View } from 'react-native';

import type { BoardMove } from '../../domain/game/buildMoves';
import type { TimedEntry } from '../../domain/game/timeline';
import { describeMove, describeTimedMove } from '../../reports/gameDescriptions';
import { BoardThumbnail } from '../../ui/board/BoardThumbnail';
import { useTextContext } from '../../ui/charts/useGameText';
import { AppText } from '../../ui/primitives/AppText';
import { LeftToRight } from '../../ui/primitives/LeftToRight';
import { Touchable } from '../../ui/primitives/Touchable';
import { useTheme } from '../../ui/theme/theme';
import { RADIUS, SPACING } from '../../ui/theme/tokens';

interface ThinkTileProps {
  entry: TimedEntry;
  /** Undefined for a press without a recorded move. */
  move: BoardMove | undefined;
  onOpenPly: (ply: number) => void;
}

/** One long think: a diagram from the mover's side, or its move number without a recorded move. */
export function ThinkTile({ entry, move, onOpenPly }: ThinkTileProps) {
  const context = useTextContext();
  const { colors } = useTheme();
  const moveText = describeMove(context, entry);
  const thinkText = context.formatters.formatThinkTime(entry.thinkMs);
  const label = describeTimedMove(context, entry);
  if (move === undefined) {
    return (
      <View
        accessible
        aria-label={label}
        style={[styles.plainTile, { backgroundColor: colors.background }]}
      >
        <AppText variant="numeral" align="center">
          {thinkText}
        </AppText>
        <AppText variant="caption" color="textMuted" align="center">
          {moveText}
        </AppText>
      </View>
    );
  }
  return (
    <Touchable aria-label={label} onPress={() => onOpenPly(entry.ply)} style={styles.diagramTile}>
      <BoardThumbnail
        fen={move.fenAfter}
        lastMoveUci={move.uci}
        isFlipped={entry.side === 'black'}
        size="100%"
      />
      <View style={styles.caption}>
        <LeftToRight style={styles.move}>
          <AppText variant="captionStrong" maxFontSizeMultiplier={1.4}>
            {moveText}
          </AppText>
        </LeftToRight>
        <AppText variant="caption" color="textMuted" maxFontSizeMultiplier={1.4}>
          {thinkText}
        </AppText>
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  plainTile: {
    flexGrow: 1,
    justifyContent: 'center',
    paddingHorizontal: SPACING.xs,
    paddingVertical: SPACING.md,
    borderRadius: RADIUS.field,
  },
  diagramTile: { gap: SPACING.xs },
  move: { maxWidth: '100%' },
  caption: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    columnGap: SPACING.xs,
  },
});
