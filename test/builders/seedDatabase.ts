import type { Game } from '../../src/domain/game/game';
import { createGameRecord, type GameRecord } from '../../src/domain/game/gameRecord';
import type { Database } from '../../src/services/database';
import { saveGame } from '../../src/storage/games/gameRepository';

export function seedRecords(database: Database, records: Iterable<GameRecord>): Promise<void> {
  return database.runTransaction(async (transaction) => {
    for (const record of records) {
      await saveGame(transaction, record);
    }
  });
}

export function seedGames(database: Database, games: readonly Game[]): Promise<void> {
  return seedRecords(database, games.map(createGameRecord));
}
