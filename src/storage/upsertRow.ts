import type { SqlExecutor, SqlValue } from '../services/database';

/** SQLite bindings pass text as a C string, which would lose everything after a NUL. */
function replaceNul(value: SqlValue): SqlValue {
  return typeof value === 'string' ? value.replaceAll('\0', '\uFFFD') : value;
}

/**
 * Inserts `row`, or updates the row that has its primary key. `tableName` and the keys of `row`
 * become SQL identifiers and must be constants; the values are bound as parameters.
 */
export function upsertRow<Row extends Record<keyof Row, SqlValue>>(
  executor: SqlExecutor,
  tableName: string,
  row: Row,
): Promise<void> {
  const columns = Object.keys(row);
  const placeholders = columns.map(() => '?');
  const assignments = columns.map((column) => `${column} = excluded.${column}`);
  return executor.runStatement(
    `INSERT INTO ${tableName} (${columns.join(', ')}) VALUES (${placeholders.join(', ')})
     ON CONFLICT DO UPDATE SET ${assignments.join(', ')}`,
    Object.values<SqlValue>(row).map(replaceNul),
  );
}
