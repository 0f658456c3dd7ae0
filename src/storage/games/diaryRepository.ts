import { endOfDay } from 'date-fns/endOfDay';
import { startOfDay } from 'date-fns/startOfDay';

import { type DiaryFilter, SIDE_RESULTS } from '../../domain/diary/diaryFilter';
import type { DayTotals } from '../../domain/diary/groupByDay';
import { getSearchWords } from '../../domain/diary/searchText';
import type { ControlSummary, GameListItem } from '../../domain/game/gameListItem';
import type { SqlExecutor } from '../../services/database';
import { type GameRow, parseGameListItem } from './gameRows';
import { WILDCARD } from './writeDiaryEntries';

/** The first page fills a screen. The list loads later pages ahead of the scroll position. */
const FIRST_PAGE_SIZE = 10;
const LATER_PAGE_SIZE = 50;

type ListItemRow = Pick<GameRow, 'list_item_json'>;

/** The sort key of the last game on a page. */
export interface DiaryCursor {
  sortMs: number;
  sequence: number;
}

interface DiaryPage {
  items: GameListItem[];
  /** Null on the last page. */
  nextCursor: DiaryCursor | null;
  /** The totals of the whole last day, when that day continues on the next page. */
  lastDayTotals: DayTotals | null;
}

/**
 * Constrains every key column before `sort_ms`, listing all results when the filter has none.
 * Only then can SQLite stop reading each range after one page.
 */
function buildFilterCondition(filter: DiaryFilter) {
  const searchWords = getSearchWords(filter.searchText);
  const hasSearch = searchWords.length > 0;
  const wordConditions = searchWords.map(() => 'instr(term, ?)').join(' AND ');
  const terms = hasSearch ? `SELECT term FROM search_terms WHERE ${wordConditions}` : '?';
  const sideResults = filter.sideResult === null ? SIDE_RESULTS : [filter.sideResult];
  return {
    sql: `term IN (${terms}) AND player_key = ? AND control_key = ?
      AND side_result IN (${sideResults.map(() => '?').join(', ')})`,
    parameters: [
      ...(hasSearch ? searchWords : [WILDCARD]),
      filter.playerKey ?? WILDCARD,
      filter.controlNotation ?? WILDCARD,
      ...sideResults,
    ],
  };
}

async function queryDayTotals(executor: SqlExecutor, filter: DiaryFilter, sortMs: number) {
  const condition = buildFilterCondition(filter);
  const [totals] = await executor.queryRows<DayTotals>(
    `SELECT COUNT(*) AS gameCount,
       TOTAL(CASE side_result WHEN 'win' THEN 1 WHEN 'draw' THEN 0.5 END) AS points
     FROM (
       SELECT DISTINCT sort_ms, sequence, side_result FROM diary_entries
       WHERE ${condition.sql} AND sort_ms BETWEEN ? AND ?
     )`,
    [...condition.parameters, startOfDay(sortMs).getTime(), endOfDay(sortMs).getTime()],
  );
  return totals ?? null;
}

/** Returns the games after `cursor` that match `filter`: newest first, unknown dates last. */
export async function getDiaryPage(
  executor: SqlExecutor,
  filter: DiaryFilter,
  cursor: DiaryCursor | null,
): Promise<DiaryPage> {
  const condition = buildFilterCondition(filter);
  const pageSize = cursor ? LATER_PAGE_SIZE : FIRST_PAGE_SIZE;
  const rows = await executor.queryRows<ListItemRow & DiaryCursor>(
    `SELECT list_item_json, sort_ms AS sortMs, sequence
     FROM (
       SELECT DISTINCT sequence, sort_ms FROM diary_entries
       WHERE ${condition.sql} ${cursor ? 'AND (sort_ms, sequence) < (?, ?)' : ''}
       ORDER BY sort_ms DESC, sequence DESC LIMIT ${pageSize + 1}
     ) JOIN games USING (sequence)
     ORDER BY sort_ms DESC, sequence DESC`,
    cursor ? [...condition.parameters, cursor.sortMs, cursor.sequence] : condition.parameters,
  );
  const items = rows.slice(0, pageSize).map(parseGameListItem);
  const lastRow = rows[pageSize - 1];
  const nextRow = rows[pageSize];
  if (!lastRow || !nextRow) {
    return { items, nextCursor: null, lastDayTotals: null };
  }
  const doesDayContinue = nextRow.sortMs >= startOfDay(lastRow.sortMs).getTime();
  return {
    items,
    nextCursor: { sortMs: lastRow.sortMs, sequence: lastRow.sequence },
    lastDayTotals: doesDayContinue ? await queryDayTotals(executor, filter, lastRow.sortMs) : null,
  };
}

/** Returns the ids of all games that match `filter`, in the order of the diary. */
export async function listDiaryGameIds(
  executor: SqlExecutor,
  filter: DiaryFilter,
): Promise<string[]> {
  const condition = buildFilterCondition(filter);
  const rows = await executor.queryRows<Pick<GameRow, 'id'>>(
    `SELECT id FROM games
     WHERE sequence IN (SELECT sequence FROM diary_entries WHERE ${condition.sql})
     ORDER BY started_at_ms DESC NULLS LAST, sequence DESC`,
    condition.parameters,
  );
  return rows.map((row) => row.id);
}

/** Returns the controls of the saved games, most frequent first. */
export async function listPlayedControls(
  executor: SqlExecutor,
): Promise<(ControlSummary & { gameCount: number })[]> {
  return executor.queryRows(
    `SELECT list_item_json ->> '$.control.category' AS category, notation, gameCount
     FROM (
       SELECT control_key AS notation, COUNT(*) AS gameCount, MAX(sequence) AS sequence
       FROM diary_entries WHERE term = ? AND player_key = ? AND control_key > ?
       GROUP BY control_key
     ) JOIN games USING (sequence)
     ORDER BY gameCount DESC, notation`,
    [WILDCARD, WILDCARD, WILDCARD],
  );
}
