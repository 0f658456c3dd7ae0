import type { CalendarDay, CalendarMonth } from '../../domain/coaching/calendar';
import { type DateRange, getMonthRange, listDayRanges } from '../../domain/coaching/dateRanges';
import type { SqlExecutor } from '../../services/database';
import { buildSideCondition } from './buildSideCondition';
import { findGameStartMs } from './filteredGames';

interface DayRow {
  dayIndex: number;
  gameCount: number;
  durationMs: number;
}

/** The local day boundaries are parameters, so SQLite's own time zone is never used. */
async function listCalendarDays(
  executor: SqlExecutor,
  playerKey: string | null,
  month: DateRange,
): Promise<CalendarDay[]> {
  const dayRanges = listDayRanges(month);
  const dayCases = dayRanges.map((_, dayIndex) => `WHEN started_at_ms < ? THEN ${dayIndex}`);
  const { condition, parameters } = buildSideCondition({ playerKey, ...month });
  const rows = await executor.queryRows<DayRow>(
    `SELECT CASE ${dayCases.join(' ')} END AS dayIndex,
       COUNT(*) AS gameCount, SUM(duration_ms) AS durationMs
     FROM (SELECT DISTINCT started_at_ms, game_id, duration_ms FROM game_sides WHERE ${condition})
     GROUP BY dayIndex`,
    [...dayRanges.map(({ endMs }) => endMs), ...parameters],
  );
  return dayRanges.map((range, dayIndex) => {
    const { gameCount = 0, durationMs = 0 } = rows.find((row) => row.dayIndex === dayIndex) ?? {};
    return { ...range, gameCount, durationMs };
  });
}

/** Returns the local month that contains `epochMs`. */
export async function getCalendarMonth(
  executor: SqlExecutor,
  playerKey: string | null,
  epochMs: number,
): Promise<CalendarMonth> {
  const month = getMonthRange(epochMs);
  const [days, previousGameMs, nextGameMs] = await Promise.all([
    listCalendarDays(executor, playerKey, month),
    findGameStartMs(executor, 'MAX', { playerKey, endMs: month.startMs }),
    findGameStartMs(executor, 'MIN', { playerKey, startMs: month.endMs }),
  ]);
  return { ...month, days, previousGameMs, nextGameMs };
}
