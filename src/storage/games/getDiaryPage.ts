import { endOfDay } from 'date-fns/endOfDay';
import { startOfDay } from 'date-fns/startOfDay';

import { HOUR_MS } from '../../domain/clock/duration';
import type { DiaryFilter } from '../../domain/diary/diaryFilter';
import type { DayTotals } from '../../domain/diary/groupByDay';
import type { GameListItem } from '../../domain/game/gameListItem';
import type { SqlExecutor } from '../../services/database';
import { buildFilterCondition } from './buildFilterCondition';
import { parseGameListItem } from './gameRows';

/** The first page fills a screen. The list loads later pages ahead of the scroll position. */
const FIRST_PAGE_SIZE = 10;
const LATER_PAGE_SIZE = 50;
/** The length of the day on which daylight saving time ends. */
const MAX_DAY_MS = 25 * HOUR_MS;

/** The sort key of the last game on a page. */
export interface DiaryCursor {
  sortMs: number;
  sequence: number;
}

const START_CURSOR: DiaryCursor = { sortMs: Number.MAX_SAFE_INTEGER, sequence: 0 };

export interface DiaryPage {
  items: GameListItem[];
  /** Null when the page is not full. */
  nextCursor: DiaryCursor | null;
  /** The totals of the whole last day, when that day may continue on the next page. */
  lastDayTotals: DayTotals | null;
}

type ItemRow = DiaryCursor & { kind: 'item'; list_item_json: string };
type TotalsRow = DayTotals & { kind: 'totals'; sortMs: number };

/**
 * Selects one page, and the totals per start time within a day of its oldest game. One statement
 * reads both from the same snapshot, in one round trip to the native module.
 */
function buildPageSql(condition: string, pageSize: number): string {
  return `
    WITH matches AS NOT MATERIALIZED (SELECT * FROM diary_entries WHERE ${condition}),
    page AS (
      SELECT DISTINCT sequence, sort_ms FROM matches WHERE (sort_ms, sequence) < (?, ?)
      ORDER BY sort_ms DESC, sequence DESC LIMIT ${pageSize}
    ),
    nearby AS (
      SELECT DISTINCT sequence, sort_ms, side_result
      FROM (SELECT MIN(sort_ms) AS oldest_ms FROM page) CROSS JOIN matches
      WHERE sort_ms BETWEEN oldest_ms - ${MAX_DAY_MS} AND oldest_ms + ${MAX_DAY_MS}
    )
    SELECT 'item' AS kind, sort_ms AS sortMs, sequence, list_item_json,
      NULL AS gameCount, NULL AS points
    FROM page JOIN games USING (sequence)
    UNION ALL
    SELECT 'totals', sort_ms, NULL, NULL,
      COUNT(*), TOTAL(CASE side_result WHEN 'win' THEN 1 WHEN 'draw' THEN 0.5 END)
    FROM nearby GROUP BY sort_ms
    ORDER BY sortMs DESC, sequence DESC`;
}

/** Sums the `rows` of the local day that contains `epochMs`. */
function sumDayTotals(rows: readonly TotalsRow[], epochMs: number): DayTotals {
  const startMs = startOfDay(epochMs).getTime();
  const endMs = endOfDay(epochMs).getTime();
  const dayRows = rows.filter(({ sortMs }) => sortMs >= startMs && sortMs <= endMs);
  return {
    gameCount: dayRows.reduce((total, row) => total + row.gameCount, 0),
    points: dayRows.reduce((total, row) => total + row.points, 0),
  };
}

/** Returns the games after `cursor` that match `filter`: newest first, unknown dates last. */
export async function getDiaryPage(
  executor: SqlExecutor,
  filter: DiaryFilter,
  cursor: DiaryCursor | null,
): Promise<DiaryPage> {
  const condition = buildFilterCondition(filter);
  const pageSize = cursor ? LATER_PAGE_SIZE : FIRST_PAGE_SIZE;
  const { sortMs, sequence } = cursor ?? START_CURSOR;
  const rows = await executor.queryRows<ItemRow | TotalsRow>(
    buildPageSql(condition.sql, pageSize),
    [...condition.parameters, sortMs, sequence],
  );
  const itemRows = rows.filter((row) => row.kind === 'item');
  const totalsRows = rows.filter((row) => row.kind === 'totals');
  const lastRow = itemRows[pageSize - 1];
  return {
    items: itemRows.map(parseGameListItem),
    nextCursor: lastRow ? { sortMs: lastRow.sortMs, sequence: lastRow.sequence } : null,
    lastDayTotals: lastRow ? sumDayTotals(totalsRows, lastRow.sortMs) : null,
  };
}
