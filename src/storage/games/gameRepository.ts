import type { GameListItem } from '../../domain/game/gameListItem';
import type { GameRecord } from '../../domain/game/gameRecord';
import type { SqlExecutor } from '../../services/database';
import { writeGameSides } from '../coaching/writeGameSides';
import { upsertRow } from '../upsertRow';
import {
  buildGameContentRow,
  buildGameRow,
  type GameContentRow,
  type GameRow,
  parseGameListItem,
  parseGameRecord,
} from './gameRows';
import { writeDiaryEntries } from './writeDiaryEntries';

const SELECT_RECORDS = 'SELECT * FROM games JOIN game_contents ON game_id = id';
const RECORD_BATCH_SIZE = 50;

/** Inserts or updates a game and its summaries. It writes several tables, hence `transaction`. */
export async function saveGame(transaction: SqlExecutor, record: GameRecord): Promise<void> {
  await upsertRow(transaction, 'games', buildGameRow(record));
  await upsertRow(transaction, 'game_contents', buildGameContentRow(record.game));
  await writeDiaryEntries(transaction, record);
  await writeGameSides(transaction, record);
}

export async function getGame(executor: SqlExecutor, gameId: string): Promise<GameRecord | null> {
  const [row] = await executor.queryRows<GameRow & GameContentRow>(
    `${SELECT_RECORDS} WHERE id = ?`,
    [gameId],
  );
  return row ? parseGameRecord(row) : null;
}

/** Returns the list items of `gameIds`, newest first. Unknown ids are ignored. */
export async function getGameListItems(
  executor: SqlExecutor,
  gameIds: readonly string[],
): Promise<GameListItem[]> {
  const rows = await executor.queryRows<Pick<GameRow, 'list_item_json'>>(
    `SELECT list_item_json FROM games WHERE id IN (SELECT value FROM json_each(?))
     ORDER BY started_at_ms DESC NULLS LAST, sequence DESC`,
    [JSON.stringify(gameIds)],
  );
  return rows.map(parseGameListItem);
}

/** Yields every game in insertion order, holding one batch in memory at a time. */
export async function* readGameBatches(executor: SqlExecutor): AsyncGenerator<GameRecord[]> {
  let lastSequence: number | undefined = 0;
  while (lastSequence !== undefined) {
    const rows: (GameRow & GameContentRow & { sequence: number })[] = await executor.queryRows(
      `${SELECT_RECORDS} WHERE sequence > ? ORDER BY sequence LIMIT ${RECORD_BATCH_SIZE}`,
      [lastSequence],
    );
    if (rows.length > 0) {
      yield rows.map(parseGameRecord);
    }
    lastSequence = rows.at(-1)?.sequence;
  }
}

export async function listGameIds(executor: SqlExecutor): Promise<string[]> {
  const rows = await executor.queryRows<Pick<GameRow, 'id'>>('SELECT id FROM games');
  return rows.map((row) => row.id);
}

export async function countGames(executor: SqlExecutor): Promise<number> {
  const [row] = await executor.queryRows<{ game_count: number }>(
    'SELECT COUNT(*) AS game_count FROM games',
  );
  return row?.game_count ?? 0;
}

export function deleteGame(transaction: SqlExecutor, gameId: string): Promise<void> {
  return transaction.runStatement('DELETE FROM games WHERE id = ?', [gameId]);
}

export function deleteAllGames(transaction: SqlExecutor): Promise<void> {
  return transaction.runStatement('DELETE FROM games');
}
