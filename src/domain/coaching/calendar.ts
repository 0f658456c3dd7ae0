import type { Day } from 'date-fns';
import { getDay } from 'date-fns/getDay';

import type { DateRange } from './dateRanges';

export const DAYS_PER_WEEK = 7;

export interface CalendarDay extends DateRange {
  gameCount: number;
  /** The time that both clocks ran. */
  durationMs: number;
}

export interface CalendarMonth extends DateRange {
  days: CalendarDay[];
  /** The start of the nearest game before and after this month. Null when there is none. */
  previousGameMs: number | null;
  nextGameMs: number | null;
}

export type HeatLevel = 0 | 1 | 2 | 3;

/** The scale is absolute, so a color means the same in every month. */
export function getHeatLevel(gameCount: number): HeatLevel {
  if (gameCount === 0) return 0;
  if (gameCount <= 2) return 1;
  return gameCount <= 4 ? 2 : 3;
}

/** Arranges the days of `month` in rows of seven. A cell outside the month is null. */
export function listCalendarWeeks(
  month: CalendarMonth,
  firstWeekday: Day,
): (CalendarDay | null)[][] {
  const leadingCellCount = (getDay(month.startMs) - firstWeekday + DAYS_PER_WEEK) % DAYS_PER_WEEK;
  const weekCount = Math.ceil((leadingCellCount + month.days.length) / DAYS_PER_WEEK);
  return Array.from({ length: weekCount }, (_week, weekIndex) =>
    Array.from(
      { length: DAYS_PER_WEEK },
      (_cell, columnIndex) =>
        month.days[weekIndex * DAYS_PER_WEEK + columnIndex - leadingCellCount] ?? null,
    ),
  );
}
