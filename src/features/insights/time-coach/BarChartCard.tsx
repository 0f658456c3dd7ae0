import { StyleSheet, View } from 'react-native';

import { useFormatters } from '../../../i18n/useFormatters';
import type { Bar, BarChart } from '../../../reports/insights/insightContent';
import { GamesLink } from '../../../ui/coaching/GamesLink';
import { AppText } from '../../../ui/primitives/AppText';
import { Card } from '../../../ui/primitives/Card';
import { useTheme } from '../../../ui/theme/theme';
import { MIN_TOUCH_SIZE, RADIUS, SPACING } from '../../../ui/theme/tokens';
import { HeadlineText } from '../HeadlineText';

function BarRow({ label, gameCountLabel, value, ratio, isEmphasized, selection }: Bar) {
  const { colors } = useTheme();
  const { joinDetails } = useFormatters();
  return (
    <GamesLink
      label={joinDetails([selection.title, value, gameCountLabel])}
      selection={selection}
      style={styles.row}
    >
      <View style={styles.texts}>
        <AppText variant={isEmphasized ? 'labelStrong' : 'label'}>{label}</AppText>
        <AppText variant="caption" color="textMuted" style={styles.gameCount}>
          {gameCountLabel}
        </AppText>
        <AppText variant="numeralSmall">{value}</AppText>
      </View>
      <View style={[styles.bar, { backgroundColor: colors.background }]}>
        <View
          style={[
            styles.bar,
            !isEmphasized && styles.muted,
            { width: `${ratio * 100}%`, backgroundColor: colors.positive },
          ]}
        />
      </View>
    </GamesLink>
  );
}

export function BarChartCard({ chart }: { chart: BarChart }) {
  return (
    <Card style={styles.card}>
      <HeadlineText headline={chart.headline} variant="bodyStrong" />
      <View>
        {chart.bars.map((bar) => (
          <BarRow key={bar.label} {...bar} />
        ))}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: SPACING.sm },
  row: { minHeight: MIN_TOUCH_SIZE, gap: 2, paddingVertical: SPACING.xs },
  texts: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: SPACING.sm },
  gameCount: { flexGrow: 1 },
  bar: { height: 8, borderRadius: RADIUS.round },
  muted: { opacity: 0.45 },
});
