import { getTrendRanges, type TrendInterval } from '../../domain/coaching/dateRanges';
import type { SegmentAverage } from '../../domain/coaching/moveSegments';
import type { SideFilter } from '../../domain/coaching/sideFilter';
import type { CategoryCount, TimeCoach } from '../../domain/coaching/timeCoach';
import { CATEGORIES, type Category } from '../../domain/time-control/category';
import type { SqlExecutor } from '../../services/database';
import type { Weekday } from '../../services/locale';
import { buildSideCondition } from './buildSideCondition';
import { countFilteredGames, findAnchorMs } from './filteredGames';
import { getTimeSummary } from './timeSummary';

export interface TimeCoachOptions {
  playerKey: string | null;
  category: Category;
  interval: TrendInterval;
  firstWeekday: Weekday;
  nowMs: number;
}

/** Returns the categories in which `playerKey` has a verdict, most played first. */
export async function listCategoryCounts(
  executor: SqlExecutor,
  playerKey: string | null,
): Promise<CategoryCount[]> {
  const counts = await Promise.all(
    CATEGORIES.map(async (category) => {
      const filter = { playerKey, category, requirement: 'verdict' } as const;
      return { category, gameCount: await countFilteredGames(executor, filter) };
    }),
  );
  return counts
    .filter(({ gameCount }) => gameCount > 0)
    .sort((left, right) => right.gameCount - left.gameCount);
}

function listSegmentAverages(executor: SqlExecutor, filter: SideFilter): Promise<SegmentAverage[]> {
  const { condition, parameters } = buildSideCondition(filter);
  return executor.queryRows<SegmentAverage>(
    `SELECT segment.key AS segmentIndex, COUNT(DISTINCT game_id) AS gameCount,
       AVG(segment.value ->> 0) AS thinkMs, AVG(segment.value ->> 1) AS spentPct
     FROM game_sides, json_each(segments_json) AS segment
     WHERE ${condition} AND segment.type = 'array'
     GROUP BY segment.key ORDER BY segment.key`,
    parameters,
  );
}

export async function getTimeCoach(
  executor: SqlExecutor,
  { playerKey, category, interval, firstWeekday, nowMs }: TimeCoachOptions,
): Promise<TimeCoach> {
  const filter = { playerKey, category };
  const anchorMs = await findAnchorMs(executor, { ...filter, requirement: 'verdict' }, nowMs);
  const ranges = getTrendRanges(anchorMs, interval, firstWeekday);
  const [overall, previous, recent, segments, buckets] = await Promise.all([
    getTimeSummary(executor, filter),
    getTimeSummary(executor, { ...filter, ...ranges.previous }),
    getTimeSummary(executor, { ...filter, ...ranges.recent }),
    listSegmentAverages(executor, filter),
    Promise.all(
      ranges.buckets.map(async (range) => ({
        ...range,
        summary: await getTimeSummary(executor, { ...filter, ...range }),
      })),
    ),
  ]);
  const pastEndMs = ranges.recent.endMs <= nowMs ? anchorMs : null;
  return { playerKey, category, interval, pastEndMs, overall, segments, buckets, previous, recent };
}
