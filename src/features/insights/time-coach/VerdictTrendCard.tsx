import { StyleSheet, View } from 'react-native';

import type { TimeCoach } from '../../../domain/coaching/timeCoach';
import { isolateText } from '../../../i18n/bidi';
import type { VerdictColumn } from '../../../reports/insights/insightContent';
import {
  describeTimeTrouble,
  describeVerdictColumns,
} from '../../../reports/insights/trendDescriptions';
import { useTextContext } from '../../../ui/charts/useGameText';
import { GamesLink } from '../../../ui/coaching/GamesLink';
import { VerdictLegend } from '../../../ui/coaching/VerdictLegend';
import { VerdictStack } from '../../../ui/coaching/VerdictStack';
import { AppText } from '../../../ui/primitives/AppText';
import { Card } from '../../../ui/primitives/Card';
import { LeftToRight } from '../../../ui/primitives/LeftToRight';
import { SPACING } from '../../../ui/theme/tokens';
import { HeadlineText } from '../HeadlineText';

const COLUMN_INSET = 3;

function AxisText({ children }: { children: string }) {
  return (
    <AppText variant="axis" color="textMuted" align="center" maxFontSizeMultiplier={1.3}>
      {children}
    </AppText>
  );
}

/** Labels every second column, so that a label can be two columns wide. */
function DateAxis({ columns }: { columns: readonly VerdictColumn[] }) {
  return (
    <View aria-hidden style={[styles.row, { left: `${50 / columns.length}%` }]}>
      {columns
        .filter((_, columnIndex) => columnIndex % 2 === 1)
        .map(({ axisLabel }) => (
          <View key={axisLabel} style={styles.axisLabel}>
            <AxisText>{isolateText(axisLabel, 'ltr')}</AxisText>
          </View>
        ))}
    </View>
  );
}

export function VerdictTrendCard({ coach }: { coach: TimeCoach }) {
  const context = useTextContext();
  const columns = describeVerdictColumns(context, coach);
  return (
    <Card>
      <HeadlineText headline={describeTimeTrouble(context, coach)} />
      <LeftToRight style={styles.chart}>
        <View style={styles.row}>
          {columns.map(({ axisLabel, gameCount, parts, summary, selection }) => (
            <GamesLink
              key={axisLabel}
              label={summary}
              selection={gameCount > 0 ? selection : null}
              style={styles.column}
            >
              {gameCount > 0 && <AxisText>{context.formatters.formatNumber(gameCount)}</AxisText>}
              <VerdictStack parts={parts} />
            </GamesLink>
          ))}
        </View>
        <DateAxis columns={columns} />
      </LeftToRight>
      <VerdictLegend />
    </Card>
  );
}

const styles = StyleSheet.create({
  chart: { gap: SPACING.xs, marginHorizontal: -COLUMN_INSET },
  row: { flexDirection: 'row' },
  column: { flex: 1, justifyContent: 'flex-end', gap: 2, paddingHorizontal: COLUMN_INSET },
  axisLabel: { flex: 1 },
});
