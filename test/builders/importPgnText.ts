import type { GameRecord } from '../../src/domain/game/gameRecord';
import type { TimeControl } from '../../src/domain/time-control/timeControl';
import type { Database } from '../../src/services/database';
import type { ImportContext } from '../../src/state/pgn/importContext';
import { importGames, type ImportReport } from '../../src/state/pgn/importGames';
import { previewImport } from '../../src/state/pgn/previewImport';
import { readGameBatches } from '../../src/storage/games/gameRepository';

export function createImportContext(database: Database): ImportContext {
  return { database, createId: () => crypto.randomUUID(), reportProgress: () => Promise.resolve() };
}

/** Runs the preview and the import, as the screen does. */
export async function importPgnText(
  database: Database,
  text: string,
  fallbackControl: TimeControl | null = null,
): Promise<ImportReport> {
  const context = createImportContext(database);
  return importGames(context, await previewImport(context, text), fallbackControl);
}

/** Returns the saved games in insertion order. */
export async function listSavedRecords(database: Database): Promise<GameRecord[]> {
  const records: GameRecord[] = [];
  for await (const batch of readGameBatches(database)) {
    records.push(...batch);
  }
  return records;
}
