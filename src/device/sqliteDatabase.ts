import type * as SQLite from 'expo-sqlite';

import type { BackupExclusionModule } from '../../modules/backup-exclusion/backupExclusion';
import type { Services } from '../services/services';
import { createQueuedDatabase } from '../storage/queuedDatabase';
import { memoizeSuccess } from './memoizeSuccess';

const DATABASE_NAME = 'diary.db';

interface SqliteLibrary extends Pick<typeof SQLite, 'openDatabaseAsync'> {
  defaultDatabaseDirectory: string;
}

/**
 * Returns `Services.openDatabase`. A retried startup gets the same connection and the same queue.
 * `backupExclusion` is null on Android, where the manifest turns the cloud backup off.
 */
export function createDatabaseOpener(
  sqlite: SqliteLibrary,
  backupExclusion: BackupExclusionModule | null,
  logError: Services['logError'],
): Services['openDatabase'] {
  return memoizeSuccess(async () => {
    const connection = await sqlite.openDatabaseAsync(DATABASE_NAME);
    // Opening creates the directory. Excluding it also covers the write-ahead log.
    await backupExclusion?.excludeDirectory(sqlite.defaultDatabaseDirectory).catch(logError);
    return createQueuedDatabase({
      executeScript: (sql) => connection.execAsync(sql),
      async runStatement(sql, parameters = []) {
        await connection.runAsync(sql, [...parameters]);
      },
      queryRows: (sql, parameters = []) => connection.getAllAsync(sql, [...parameters]),
    });
  });
}
