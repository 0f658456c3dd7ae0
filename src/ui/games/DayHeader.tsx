import { useTranslation } from 'react-i18next';

import type { DayTotals } from '../../domain/diary/groupByDay';
import { formatPoints } from '../../domain/game/scoreNotation';
import { useFormatters } from '../../i18n/useFormatters';
import { ListHeading } from './ListHeading';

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
    <ListHeading
      title={dayStartMs === null ? t('format.unknownDate') : formatDay(dayStartMs)}
      summary={joinDetails([
        t('chess.gameCount', { count: gameCount }),
        showsPoints
          ? t('diary.points', { count: pluralCount, points: formatPoints(points) })
          : null,
      ])}
    />
  );
}
