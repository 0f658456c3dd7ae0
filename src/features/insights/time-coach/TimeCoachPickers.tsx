import { useTranslation } from 'react-i18next';

import { TREND_INTERVALS } from '../../../domain/coaching/dateRanges';
import type { CategoryCount } from '../../../domain/coaching/timeCoach';
import type { TimeCoachChoice } from '../../../state/coaching/insightsQueries';
import { PickerChip } from '../../../ui/coaching/PickerChip';
import { ChipRow } from '../ChipRow';

interface TimeCoachPickersProps {
  categoryCounts: readonly CategoryCount[];
  choice: TimeCoachChoice;
  onChange: (changes: Partial<TimeCoachChoice>) => void;
}

export function TimeCoachPickers({ categoryCounts, choice, onChange }: TimeCoachPickersProps) {
  const { t } = useTranslation();
  return (
    <ChipRow>
      <PickerChip
        title={t('diary.timeControl')}
        options={categoryCounts.map(({ category, gameCount }) => ({
          value: category,
          label: t(`chess.category.${category}`),
          description: t('chess.gameCount', { count: gameCount }),
        }))}
        selectedValue={choice.category}
        onSelect={(category) => onChange({ category })}
      />
      <PickerChip
        title={t('insights.trend')}
        options={TREND_INTERVALS.map((value) => ({
          value,
          label: t(`insights.interval.${value}`),
        }))}
        selectedValue={choice.interval}
        onSelect={(interval) => onChange({ interval })}
      />
    </ChipRow>
  );
}
