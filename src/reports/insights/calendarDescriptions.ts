import type { Day } from 'date-fns';
import { addDays } from 'date-fns/addDays';
import { startOfWeek } from 'date-fns/startOfWeek';

import { type CalendarMonth, DAYS_PER_WEEK } from '../../domain/coaching/calendar';
import type { TextContext } from '../reportContext';
import type { Headline } from './insightContent';

/** Many languages write a month in lower case, which a title capitalizes. */
export function formatMonthTitle({ formatters }: TextContext, epochMs: number): string {
  const text = formatters.formatDate(epochMs, 'monthAndYear');
  return text.charAt(0).toUpperCase() + text.slice(1);
}

/** Returns `December 2026` with `47 games · 15 days · 11 h 20 min at the board`. */
export function describeMonth(context: TextContext, month: CalendarMonth): Headline {
  const { t, formatters } = context;
  const title = formatMonthTitle(context, month.startMs);
  const playedDays = month.days.filter(({ gameCount }) => gameCount > 0);
  if (playedDays.length === 0) {
    return { title, detail: t('insights.emptyMonth') };
  }
  const gameCount = playedDays.reduce((total, day) => total + day.gameCount, 0);
  const durationMs = playedDays.reduce((totalMs, day) => totalMs + day.durationMs, 0);
  const time = formatters.formatTimeSpan(durationMs);
  return {
    title,
    detail: formatters.joinDetails([
      t('chess.gameCount', { count: gameCount }),
      t('insights.dayCount', { count: playedDays.length }),
      durationMs > 0 ? t('insights.boardTime', { time }) : null,
    ]),
  };
}

/** Returns the column headings of `month`, such as `M`, `T`, `W`. */
export function describeWeekdays(
  { formatters }: TextContext,
  month: CalendarMonth,
  firstWeekday: Day,
): string[] {
  const weekStart = startOfWeek(month.startMs, { weekStartsOn: firstWeekday });
  return Array.from({ length: DAYS_PER_WEEK }, (_, dayIndex) =>
    formatters.formatDate(addDays(weekStart, dayIndex).getTime(), 'narrowWeekday'),
  );
}
