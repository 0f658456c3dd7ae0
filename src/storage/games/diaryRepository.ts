import type { DiaryFilter } from '../../domain/diary/diaryFilter';
import type { ControlSummary } from '../../domain/game/gameListItem';
import type { SqlExecutor } from '../../services/database';
import { buildFilterCondition } from './buildFilterCondition';
import type { GameRow } from './gameRows';
import { WILDCARD } from './writeDiaryEntries';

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
export function listPlayedControls(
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
