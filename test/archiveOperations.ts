import type { RestoreMode } from '../src/domain/backup/backup';
import type { Database } from '../src/services/database';
import { exportArchive } from '../src/storage/backup/exportArchive';
import { previewBackup } from '../src/storage/backup/previewBackup';
import { restoreBackup } from '../src/storage/backup/restoreBackup';
import { listBudgets, saveBudget } from '../src/storage/coaching/budgetRepository';
import { readGameBatches } from '../src/storage/games/gameRepository';
import { listTimeControls, saveTimeControl } from '../src/storage/timeControlRepository';
import {
  type ArchiveContent,
  BACKUP_EXPORTED_AT,
  ignoreProgress,
  joinChunks,
} from './builders/buildBackup';
import { seedGames } from './builders/seedDatabase';
import { openTestDatabase } from './fakes/sqlJsDatabase';

export async function openArchive({
  games = [],
  controls = [],
  budgets = [],
}: ArchiveContent = {}) {
  const database = await openTestDatabase();
  await seedGames(database, games);
  await Promise.all(controls.map((control) => saveTimeControl(database, control)));
  await Promise.all(budgets.map((budget) => saveBudget(database, budget)));
  return database;
}

export async function readArchive(database: Database) {
  const games = [];
  for await (const records of readGameBatches(database)) {
    games.push(...records.map((record) => record.game));
  }
  return {
    games,
    controls: await listTimeControls(database),
    budgets: await listBudgets(database),
  };
}

/** Returns every row of every table, summaries included. */
export async function dumpTables(database: Database) {
  const tables = await database.queryRows<{ name: string }>(
    "SELECT name FROM sqlite_schema WHERE type = 'table' ORDER BY name",
  );
  return Promise.all(tables.map(({ name }) => database.queryRows(`SELECT * FROM ${name}`)));
}

export function exportBackupText(database: Database) {
  return joinChunks(exportArchive(database, BACKUP_EXPORTED_AT, ignoreProgress));
}

export function previewBackupContent(database: Database, content: string | Uint8Array) {
  const bytes = Buffer.from(content);
  const file = { name: 'backup.json', sizeBytes: bytes.length, readBytes: async () => bytes };
  return previewBackup(database, file, ignoreProgress);
}

export async function importBackupContent(
  database: Database,
  content: string | Uint8Array,
  mode: RestoreMode,
) {
  const { backup } = await previewBackupContent(database, content);
  return restoreBackup(database, backup, mode, ignoreProgress);
}
