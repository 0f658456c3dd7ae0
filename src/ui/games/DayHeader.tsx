import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { DayTotals } from '../../domain/diary/groupByDay';
import { formatPoints } from '../../domain/game/scoreNotation';
import { useFormatters } from '../../i18n/useFormatters';
import { AppText } from '../primitives/AppText';
import { SCREEN_MARGIN, SPACING } from '../theme/tokens';

interface DayHeaderProps {
  dayStartMs: number | null;
  totals: DayTotals;
  showsPoints: boolean;
}

export function DayHeader({ dayStartMs, totals, showsPoints }: DayHeaderProps) {
  const { t } = useTranslation();
  const { formatDay, joinDetails } = useFormatters();
  const { gameCount, points } = totals;
  // Half a point takes the singular.
  const pluralCount = points === 0.5 ? 1 : points;
  return (
    <View accessible role="heading" style={styles.header}>
      <AppText variant="bodyStrong">
        {dayStartMs === null ? t('format.unknownDate') : formatDay(dayStartMs)}
      </AppText>
      <AppText variant="caption" color="textMuted">
        {joinDetails([
          t('chess.gameCount', { count: gameCount }),
          showsPoints
            ? t('diary.points', { count: pluralCount, points: formatPoints(points) })
            : null,
        ])}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: SPACING.md,
    paddingTop: SPACING.md,
    paddingBottom: SPACING.sm,
    paddingHorizontal: SCREEN_MARGIN,
  },
});
