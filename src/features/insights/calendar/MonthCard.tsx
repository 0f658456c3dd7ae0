import { StyleSheet, View } from 'react-native';

import { type CalendarMonth, listCalendarWeeks } from '../../../domain/coaching/calendar';
import { describeWeekdays } from '../../../reports/insights/calendarDescriptions';
import { useServices } from '../../../state/useAppRuntime';
import { useTextContext } from '../../../ui/charts/useGameText';
import { AppText } from '../../../ui/primitives/AppText';
import { Button } from '../../../ui/primitives/Button';
import { Card } from '../../../ui/primitives/Card';
import { SPACING } from '../../../ui/theme/tokens';
import { DayCell } from './DayCell';
import { MonthHeader } from './MonthHeader';

interface MonthCardProps {
  month: CalendarMonth;
  /** Null in a month without games. */
  selectedDayMs: number | null;
  onSelectDay: (startMs: number) => void;
  onOpenMonth: (epochMs: number) => void;
}

export function MonthCard({ month, selectedDayMs, onSelectDay, onOpenMonth }: MonthCardProps) {
  const context = useTextContext();
  const { t, formatters } = context;
  const firstWeekday = useServices().locale.getFirstWeekday();
  const nearestGameTimesMs = [month.previousGameMs, month.nextGameMs].filter(
    (epochMs) => epochMs !== null,
  );
  return (
    <Card style={styles.card}>
      <MonthHeader month={month} onOpenMonth={onOpenMonth} />
      <View>
        <View aria-hidden style={styles.week}>
          {describeWeekdays(context, month, firstWeekday).map((weekday, columnIndex) => (
            <AppText
              key={columnIndex}
              variant="caption"
              color="textMuted"
              align="center"
              maxFontSizeMultiplier={1.5}
              style={styles.cell}
            >
              {weekday}
            </AppText>
          ))}
        </View>
        {listCalendarWeeks(month, firstWeekday).map((week, weekIndex) => (
          <View key={weekIndex} style={styles.week}>
            {week.map((day, columnIndex) => (
              <View key={columnIndex} style={styles.cell}>
                {day && (
                  <DayCell
                    day={day}
                    isSelected={day.startMs === selectedDayMs}
                    onPress={() => onSelectDay(day.startMs)}
                  />
                )}
              </View>
            ))}
          </View>
        ))}
      </View>
      {selectedDayMs === null &&
        nearestGameTimesMs.map((epochMs) => (
          <Button
            key={epochMs}
            variant="secondary"
            label={t('insights.goToMonth', {
              month: formatters.formatDate(epochMs, 'monthAndYear'),
            })}
            onPress={() => onOpenMonth(epochMs)}
          />
        ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: SPACING.sm, paddingHorizontal: SPACING.sm, paddingVertical: SPACING.sm },
  week: { flexDirection: 'row' },
  cell: { flex: 1 },
});
