import type { CalendarMonth } from '../../domain/coaching/calendar';
import type { InsightsSnapshot } from '../../domain/coaching/insightsSnapshot';
import type { SqlExecutor } from '../../services/database';
import { getBudgetOverview } from './budgetHistoryRepository';
import { getCalendarMonth } from './calendarRepository';
import { countFilteredGames, findGameStartMs } from './filteredGames';
import { getOpeningRecords, listOpponentRecords } from './scoreRepository';
import { getTimeCoach, listCategoryCounts, type TimeCoachOptions } from './timeCoachRepository';

/** A year of games spans 13 calendar months. */
const MAX_MONTH_COUNT = 13;

async function listLatestMonths(
  executor: SqlExecutor,
  playerKey: string | null,
): Promise<CalendarMonth[]> {
  const months: CalendarMonth[] = [];
  let gameMs = await findGameStartMs(executor, 'MAX', { playerKey });
  while (gameMs !== null && months.length < MAX_MONTH_COUNT) {
    const month = await getCalendarMonth(executor, playerKey, gameMs);
    months.push(month);
    gameMs = month.previousGameMs;
  }
  return months;
}

export async function getInsightsSnapshot(
  executor: SqlExecutor,
  options: Omit<TimeCoachOptions, 'category'>,
): Promise<InsightsSnapshot> {
  const { playerKey, nowMs, firstWeekday } = options;
  const categoryCounts = await listCategoryCounts(executor, playerKey);
  return {
    playerKey,
    nowMs,
    firstWeekday,
    gameCount: await countFilteredGames(executor, { playerKey }),
    coaches: await Promise.all(
      categoryCounts.map(({ category }) => getTimeCoach(executor, { ...options, category })),
    ),
    budgets: await getBudgetOverview(executor, playerKey),
    opponents: playerKey === null ? [] : await listOpponentRecords(executor, playerKey),
    openings:
      playerKey === null
        ? { white: [], black: [] }
        : await getOpeningRecords(executor, { playerKey }),
    months: await listLatestMonths(executor, playerKey),
  };
}
