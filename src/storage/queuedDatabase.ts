import type { Database, SqlExecutor } from '../services/database';
import { createTaskQueue } from './createTaskQueue';

async function runInTransaction<Result>(
  connection: SqlExecutor,
  task: (transaction: SqlExecutor) => Promise<Result>,
): Promise<Result> {
  await connection.executeScript('BEGIN IMMEDIATE');
  try {
    const result = await task(connection);
    await connection.executeScript('COMMIT');
    return result;
  } catch (error) {
    // After some errors, such as a full disk, SQLite has already rolled back and rejects ROLLBACK.
    await Promise.allSettled([connection.executeScript('ROLLBACK')]);
    throw error;
  }
}

/** Serializes all calls on `connection`, so no unrelated statement joins an open transaction. */
export function createQueuedDatabase(connection: SqlExecutor): Database {
  const enqueueTask = createTaskQueue();
  return {
    executeScript: (sql) => enqueueTask(() => connection.executeScript(sql)),
    runStatement: (sql, parameters) => enqueueTask(() => connection.runStatement(sql, parameters)),
    queryRows: (sql, parameters) => enqueueTask(() => connection.queryRows(sql, parameters)),
    runTransaction: (task) => enqueueTask(() => runInTransaction(connection, task)),
  };
}
