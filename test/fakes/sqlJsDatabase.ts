import initSqlJs from 'sql.js';

import type { Database, SqlExecutor, SqlValue } from '../../src/services/database';
import { migrateDatabase } from '../../src/storage/migrations/migrateDatabase';
import { createQueuedDatabase } from '../../src/storage/queuedDatabase';

export interface TestDatabase extends Database {
  /** Makes each later statement for which `shouldFail` returns true reject. Null stops that. */
  injectFailure: (shouldFail: ((sql: string) => boolean) | null) => void;
}

// Loaded on import, because the WebAssembly module needs real timers and I/O to initialize.
const sqlJsPromise = initSqlJs();

/** Opens an empty, unmigrated SQLite database in memory. */
export async function openEmptyDatabase(): Promise<TestDatabase> {
  const sqlJs = await sqlJsPromise;
  const sqlite = new sqlJs.Database();
  let failurePredicate: ((sql: string) => boolean) | null = null;

  function throwInjectedFailure(sql: string) {
    if (failurePredicate?.(sql)) {
      throw new Error(`Injected failure at: ${sql}`);
    }
  }

  const connection: SqlExecutor = {
    async executeScript(sql) {
      throwInjectedFailure(sql);
      sqlite.exec(sql);
    },
    async runStatement(sql, parameters = []) {
      throwInjectedFailure(sql);
      sqlite.run(sql, [...parameters]);
    },
    async queryRows<Row>(sql: string, parameters: readonly SqlValue[] = []) {
      throwInjectedFailure(sql);
      const statement = sqlite.prepare(sql, [...parameters]);
      const rows: Row[] = [];
      while (statement.step()) {
        rows.push(statement.getAsObject() as Row);
      }
      statement.free();
      return rows;
    },
  };

  return {
    ...createQueuedDatabase(connection),
    injectFailure(shouldFail) {
      failurePredicate = shouldFail;
    },
  };
}

/** Opens an in-memory database with the current schema. */
export async function openTestDatabase(): Promise<TestDatabase> {
  const database = await openEmptyDatabase();
  await migrateDatabase(database);
  return database;
}

export function isWriteStatement(sql: string): boolean {
  return /^\s*(INSERT|UPDATE|DELETE|REPLACE)/i.test(sql);
}
