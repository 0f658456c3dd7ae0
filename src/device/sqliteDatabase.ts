import type * as SQLite from 'expo-sqlite';

import type { Database } from '../services/database';
import { createQueuedDatabase } from '../storage/queuedDatabase';

const DATABASE_NAME = 'diary.db';

export async function openSqliteDatabase(
  sqlite: Pick<typeof SQLite, 'openDatabaseAsync'>,
): Promise<Database> {
  const connection = await sqlite.openDatabaseAsync(DATABASE_NAME);
  return createQueuedDatabase({
    executeScript: (sql) => connection.execAsync(sql),
    async runStatement(sql, parameters = []) {
      await connection.runAsync(sql, [...parameters]);
    },
    queryRows: (sql, parameters = []) => connection.getAllAsync(sql, [...parameters]),
  });
}
