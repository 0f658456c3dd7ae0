import { useDeferredValue, useMemo } from 'react';
import { StyleSheet, View } from 'react-native';

import { replayMoves } from '../../domain/game/buildMoves';
import type { Game } from '../../domain/game/game';
import { listLongestThinks, LONGEST_THINK_COUNT } from '../../domain/game/longestThinks';
import type { BySide } from '../../domain/game/side';
import { describeTimeShare } from '../../reports/gameDescriptions';
import { useTextContext } from '../../ui/charts/useGameText';
import { AppText } from '../../ui/primitives/AppText';
import { Card } from '../../ui/primitives/Card';
import { SPACING } from '../../ui/theme/tokens';
import { ThinkTile } from './ThinkTile';

interface LongestThinkCardsProps {
  game: Game;
  names: BySide<string>;
  onOpenPly: (ply: number) => void;
}

/** One card for each player who has a timed move. */
export function LongestThinkCards({ game, names, onOpenPly }: LongestThinkCardsProps) {
  const context = useTextContext();
  const thinksBySide = useMemo(() => listLongestThinks(game), [game]);
  const lastPly = Math.max(
    0,
    ...thinksBySide.flatMap(({ entries }) => entries.map(({ ply }) => ply)),
  );
  // Replaying the moves is the slowest work of this screen, so it follows the first paint.
  const replayedPlyCount = useDeferredValue(lastPly, 0);
  const moves = useMemo(
    () => replayMoves(game.sanMoves.slice(0, replayedPlyCount)),
    [game.sanMoves, replayedPlyCount],
  );

  return thinksBySide.map((thinks) => (
    <Card key={thinks.side}>
      <View>
        <AppText role="heading" variant="bodyStrong">
          {context.t('gameDetail.longestThinks', { name: names[thinks.side] })}
        </AppText>
        <AppText variant="caption" color="textMuted">
          {describeTimeShare(context, thinks)}
        </AppText>
      </View>
      <View style={styles.tiles}>
        {thinks.entries.map((entry) => (
          <View key={entry.ply} style={styles.cell}>
            <ThinkTile entry={entry} move={moves[entry.ply - 1]} onOpenPly={onOpenPly} />
          </View>
        ))}
      </View>
    </Card>
  ));
}

const styles = StyleSheet.create({
  tiles: { flexDirection: 'row', marginHorizontal: -SPACING.xs },
  cell: { width: `${100 / LONGEST_THINK_COUNT}%`, paddingHorizontal: SPACING.xs },
});
