import type { GameRecord } from '../../domain/game/gameRecord';
import type { SqlExecutor } from '../../services/database';
import { writeGameSides } from '../coaching/writeGameSides';
import { upsertRow } from '../upsertRow';
import {
  buildGameContentRow,
  buildGameRow,
  type GameContentRow,
  type GameRow,
  parseGameRecord,
} from './gameRows';

const SELECT_RECORDS = 'SELECT * FROM games JOIN game_contents ON game_id = id';
const RECORD_BATCH_SIZE = 50;

/** Inserts or updates a game and its summaries. It writes several tables, hence `transaction`. */
export async function saveGame(transaction: SqlExecutor, record: GameRecord): Promise<void> {
  await upsertRow(transaction, 'games', buildGameRow(record));
  await upsertRow(transaction, 'game_contents', buildGameContentRow(record.game));
  await writeGameSides(transaction, record);
}

export async function getGame(executor: SqlExecutor, gameId: string): Promise<GameRecord | null> {
  const [row] = await executor.queryRows<GameRow & GameContentRow>(
    `${SELECT_RECORDS} WHERE id = ?`,
    [gameId],
  );
  return row ? parseGameRecord(row) : null;
}

/** Yields every game in id order, holding one batch in memory at a time. */
export async function* readGameBatches(executor: SqlExecutor): AsyncGenerator<GameRecord[]> {
  let lastId: string | undefined = '';
  while (lastId !== undefined) {
    const rows: (GameRow & GameContentRow)[] = await executor.queryRows(
      `${SELECT_RECORDS} WHERE id > ? ORDER BY id LIMIT ${RECORD_BATCH_SIZE}`,
      [lastId],
    );
    if (rows.length > 0) {
      yield rows.map(parseGameRecord);
    }
    lastId = rows.at(-1)?.id;
  }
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
