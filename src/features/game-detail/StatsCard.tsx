import { useMemo } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import type { Game } from '../../domain/game/game';
import type { BySide } from '../../domain/game/side';
import { describeMissingReadings, describeStats } from '../../reports/gameDescriptions';
import { useTextContext } from '../../ui/charts/useGameText';
import { PlayerName } from '../../ui/games/PlayerName';
import { AppText } from '../../ui/primitives/AppText';
import { Card } from '../../ui/primitives/Card';
import { SPACING } from '../../ui/theme/tokens';

/** Long names take a line each. The limit keeps each one nearer to its own column. */
const MAX_NAME_WIDTH_RATIO = 0.6;

export function StatsCard({ game, names }: { game: Game; names: BySide<string> }) {
  const context = useTextContext();
  const rows = useMemo(() => describeStats(context, game), [context, game]);
  const footnote = describeMissingReadings(context, game);
  const nameStyle = { maxWidth: useWindowDimensions().width * MAX_NAME_WIDTH_RATIO };
  return (
    <Card style={styles.card}>
      <View aria-hidden style={styles.names}>
        <View style={nameStyle}>
          <PlayerName side="white" name={names.white} />
        </View>
        <View style={styles.blackName}>
          <View style={nameStyle}>
            <PlayerName side="black" name={names.black} />
          </View>
        </View>
      </View>
      {rows.map(({ label, white, black }) => (
        <View
          key={label}
          accessible
          aria-label={context.t('gameDetail.statsRow', {
            label,
            whiteName: names.white,
            whiteValue: white,
            blackName: names.black,
            blackValue: black,
          })}
          style={styles.row}
        >
          <AppText variant="numeralSmall" style={styles.value}>
            {white}
          </AppText>
          <AppText variant="label" color="textMuted" align="center" style={styles.label}>
            {label}
          </AppText>
          <AppText variant="numeralSmall" align="end" style={styles.value}>
            {black}
          </AppText>
        </View>
      ))}
      {footnote !== null && (
        <AppText variant="caption" color="textMuted" align="center">
          {footnote}
        </AppText>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: SPACING.sm },
  names: { flexDirection: 'row', flexWrap: 'wrap', columnGap: SPACING.md },
  blackName: { flexGrow: 1, maxWidth: '100%', flexDirection: 'row', justifyContent: 'flex-end' },
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: SPACING.sm,
  },
  value: { minWidth: '24%' },
  label: { flex: 1 },
});
