import { StyleSheet, View } from 'react-native';

import { getMoveNumber } from '../../domain/game/side';
import type { TimelineEntry } from '../../domain/game/timeline';
import { useTextContext } from '../../ui/charts/useGameText';
import { AppText } from '../../ui/primitives/AppText';
import { Card } from '../../ui/primitives/Card';
import { ProgressBar } from '../../ui/primitives/ProgressBar';
import { RADIUS, SPACING } from '../../ui/theme/tokens';

interface NextMovePromptProps {
  /** The first press without a move. */
  entry: TimelineEntry;
  name: string;
  plyCount: number;
}

export function NextMovePrompt({ entry, name, plyCount }: NextMovePromptProps) {
  const { t, formatters } = useTextContext();
  const progressText = t('addMoves.progress', {
    moveNumber: entry.moveNumber,
    lastMoveNumber: getMoveNumber(plyCount - 1),
  });
  const thinkText =
    entry.thinkMs === null
      ? null
      : t('addMoves.thinkTime', { time: formatters.formatThinkTime(entry.thinkMs) });
  return (
    <Card style={styles.card}>
      <View accessible aria-live="polite">
        <AppText variant="bodyStrong" numberOfLines={2}>
          {t('addMoves.prompt', { name })}
        </AppText>
        <AppText variant="caption" color="textMuted">
          {formatters.joinDetails([progressText, thinkText])}
        </AppText>
      </View>
      <ProgressBar label={progressText} progress={(entry.ply - 1) / plyCount} />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: SPACING.sm, paddingVertical: SPACING.md, borderRadius: RADIUS.button },
});
