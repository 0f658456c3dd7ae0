import type { Database } from '../../services/database';
import { COACHING_TABLES } from './version1/coachingTables';
import { DRAFT_TABLE } from './version1/draftTable';
import { GAME_TABLES } from './version1/gameTables';
import { TIME_CONTROL_TABLE } from './version1/timeControlTable';

/** The script at index N upgrades version N to N + 1. A released script must never change. */
export const MIGRATIONS: readonly string[] = [
  [GAME_TABLES, COACHING_TABLES, TIME_CONTROL_TABLE, DRAFT_TABLE].join('\n'),
];

/** With the default cache and temporary store, a large import spills index pages to disk. */
const CONNECTION_PRAGMAS = `
PRAGMA journal_mode = WAL;
PRAGMA foreign_keys = ON;
PRAGMA cache_size = -32000;
PRAGMA temp_store = MEMORY;
`;

export class NewerDatabaseError extends Error {
  constructor(version: number, supportedVersion: number) {
    super(`user_version must be at most ${supportedVersion}, received ${version}`);
    this.name = 'NewerDatabaseError';
  }
}

/** Applies each pending migration in its own transaction. A newer database is left untouched. */
export async function migrateDatabase(database: Database, migrations = MIGRATIONS): Promise<void> {
  const [row] = await database.queryRows<{ user_version: number }>('PRAGMA user_version');
  const version = row?.user_version ?? 0;
  if (version > migrations.length) {
    throw new NewerDatabaseError(version, migrations.length);
  }
  await database.executeScript(CONNECTION_PRAGMAS);
  for (const [offset, script] of migrations.slice(version).entries()) {
    await database.runTransaction(async (transaction) => {
      await transaction.executeScript(script);
      await transaction.executeScript(`PRAGMA user_version = ${version + offset + 1}`);
    });
  }
}
