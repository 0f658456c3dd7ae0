import { useMemo } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Game } from '../../domain/game/game';
import { getShortNames } from '../../domain/game/playerName';
import { type BySide, SIDES } from '../../domain/game/side';
import { describeMissingReadings, describeStats } from '../../reports/gameDescriptions';
import { useTextContext } from '../../ui/charts/useGameText';
import { PlayerName } from '../../ui/games/PlayerName';
import { AppText } from '../../ui/primitives/AppText';
import { Card } from '../../ui/primitives/Card';
import { SPACING } from '../../ui/theme/tokens';

export function StatsCard({ game, names }: { game: Game; names: BySide<string> }) {
  const context = useTextContext();
  const rows = useMemo(() => describeStats(context, game), [context, game]);
  const footnote = describeMissingReadings(context, game);
  const shortNames = getShortNames(names);
  return (
    <Card style={styles.card}>
      <View aria-hidden style={styles.row}>
        {SIDES.map((side) => (
          <PlayerName key={side} side={side} name={shortNames[side]} />
        ))}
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
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: SPACING.sm,
  },
  value: { minWidth: '24%' },
  label: { flex: 1 },
});
