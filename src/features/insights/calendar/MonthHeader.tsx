import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { StyleSheet, View } from 'react-native';

import type { CalendarMonth } from '../../../domain/coaching/calendar';
import { describeMonth } from '../../../reports/insights/calendarDescriptions';
import { useTextContext } from '../../../ui/charts/useGameText';
import { AppText } from '../../../ui/primitives/AppText';
import { IconButton } from '../../../ui/primitives/IconButton';

interface MonthHeaderProps {
  month: CalendarMonth;
  onOpenMonth: (epochMs: number) => void;
}

export function MonthHeader({ month, onOpenMonth }: MonthHeaderProps) {
  const context = useTextContext();
  const { title, detail } = describeMonth(context, month);
  return (
    <View>
      <View style={styles.row}>
        <IconButton
          icon={ChevronLeft}
          label={context.t('insights.previousMonth')}
          isDirectional
          isDisabled={month.previousGameMs === null}
          onPress={() => onOpenMonth(month.startMs - 1)}
        />
        <AppText role="heading" variant="title" align="center" style={styles.title}>
          {title}
        </AppText>
        <IconButton
          icon={ChevronRight}
          label={context.t('insights.nextMonth')}
          isDirectional
          isDisabled={month.nextGameMs === null}
          onPress={() => onOpenMonth(month.endMs)}
        />
      </View>
      <AppText variant="caption" color="textMuted" align="center">
        {detail}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center' },
  title: { flex: 1 },
});
