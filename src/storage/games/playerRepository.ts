import { EMPTY_DIARY_FILTER } from '../../domain/diary/diaryFilter';
import { applyRename, type Player, type PlayerRename } from '../../domain/diary/player';
import { getPlayerKey } from '../../domain/game/playerName';
import type { SqlExecutor } from '../../services/database';
import { listDiaryGameIds } from './diaryRepository';
import { getGame, saveGame } from './gameRepository';
import { WILDCARD } from './writeDiaryEntries';

interface PlayerRow {
  player_key: string;
  game_count: number;
  white_name: string;
  black_name: string;
}

/** Returns the named players, most frequent first, then most recent first. */
export async function listPlayers(executor: SqlExecutor): Promise<Player[]> {
  // In SQLite, the bare column `sequence` comes from the row that has the MAX value.
  const rows = await executor.queryRows<PlayerRow>(
    `SELECT player_key, game_count, white_name, black_name
     FROM (
       SELECT player_key, COUNT(*) AS game_count, MAX(sort_ms) AS newest_ms, sequence
       FROM diary_entries WHERE term = ? AND player_key > ? AND control_key = ?
       GROUP BY player_key
     ) JOIN games USING (sequence)
     ORDER BY game_count DESC, newest_ms DESC, player_key`,
    [WILDCARD, WILDCARD, WILDCARD],
  );
  return rows.map((row) => ({
    key: row.player_key,
    name: getPlayerKey(row.white_name) === row.player_key ? row.white_name : row.black_name,
    gameCount: row.game_count,
  }));
}

/** Saves each of the player's games again with the new name and its stored board summary. */
export async function renamePlayer(
  transaction: SqlExecutor,
  rename: PlayerRename,
  yieldToEventLoop: () => Promise<void>,
): Promise<void> {
  const filter = { ...EMPTY_DIARY_FILTER, playerKey: rename.playerKey };
  for (const gameId of await listDiaryGameIds(transaction, filter)) {
    const record = await getGame(transaction, gameId);
    if (record !== null) {
      const whiteName = applyRename(record.game.whiteName, rename);
      const blackName = applyRename(record.game.blackName, rename);
      await saveGame(transaction, { ...record, game: { ...record.game, whiteName, blackName } });
    }
    await yieldToEventLoop();
  }
}
