import { getDate } from 'date-fns/getDate';
import { StyleSheet, View } from 'react-native';

import { type CalendarDay, getHeatLevel } from '../../../domain/coaching/calendar';
import { HEAT_STYLES } from '../../../graphics/coachingColors';
import { useTextContext } from '../../../ui/charts/useGameText';
import { AppText } from '../../../ui/primitives/AppText';
import { Touchable } from '../../../ui/primitives/Touchable';
import { useTheme } from '../../../ui/theme/theme';
import { RADIUS } from '../../../ui/theme/tokens';

const RING_WIDTH = 2;
const RING_GAP = 1.5;
const DOT_SIZE = 3;

/** The dots repeat the heat level, so that it does not rest on color alone. */
function DayTile({ day }: { day: CalendarDay }) {
  const { formatters } = useTextContext();
  const { colors } = useTheme();
  const heatLevel = getHeatLevel(day.gameCount);
  const { baseColor, opacity, textColor } = HEAT_STYLES[heatLevel];
  return (
    <View style={[styles.tile, { backgroundColor: colors[baseColor] }]}>
      <View style={[StyleSheet.absoluteFill, { opacity, backgroundColor: colors.positive }]} />
      <AppText variant="labelMedium" color={textColor} align="center" maxFontSizeMultiplier={1.5}>
        {formatters.formatNumber(getDate(day.startMs))}
      </AppText>
      <View style={styles.dots}>
        {Array.from({ length: heatLevel }, (_, dotIndex) => (
          <View key={dotIndex} style={[styles.dot, { backgroundColor: colors[textColor] }]} />
        ))}
      </View>
    </View>
  );
}

interface DayCellProps {
  day: CalendarDay;
  isSelected: boolean;
  onPress: () => void;
}

export function DayCell({ day, isSelected, onPress }: DayCellProps) {
  const { t, formatters } = useTextContext();
  const { colors } = useTheme();
  const style = [styles.ring, { borderColor: isSelected ? colors.text : colors.surface }];
  if (day.gameCount === 0) {
    return (
      <View aria-hidden style={style}>
        <DayTile day={day} />
      </View>
    );
  }
  return (
    <Touchable
      aria-label={formatters.joinDetails([
        formatters.formatDate(day.startMs, 'fullDate'),
        t('chess.gameCount', { count: day.gameCount }),
      ])}
      aria-selected={isSelected}
      onPress={onPress}
      style={style}
    >
      <DayTile day={day} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  ring: {
    padding: RING_GAP,
    borderWidth: RING_WIDTH,
    borderRadius: RADIUS.field + RING_GAP + RING_WIDTH,
  },
  tile: { minHeight: 41, justifyContent: 'center', borderRadius: RADIUS.field, overflow: 'hidden' },
  dots: {
    position: 'absolute',
    left: 0,
    right: 0,
    bottom: 5,
    flexDirection: 'row',
    justifyContent: 'center',
    gap: 2,
  },
  dot: { width: DOT_SIZE, height: DOT_SIZE, borderRadius: RADIUS.round },
});
