import { openEmptyDatabase } from '../../../test/fakes/sqlJsDatabase';
import { migrateDatabase, NewerDatabaseError } from './migrateDatabase';

const CREATE_FIRST_TABLE = 'CREATE TABLE first_table (id TEXT)';
const CREATE_SECOND_TABLE = 'CREATE TABLE second_table (id TEXT)';

async function readSchema(database) {
  const [{ user_version: version }] = await database.queryRows('PRAGMA user_version');
  const tables = await database.queryRows('SELECT name FROM sqlite_schema ORDER BY name');
  return { version, tableNames: tables.map((table) => table.name) };
}

it('applies only the pending migrations', async () => {
  const database = await openEmptyDatabase();
  await migrateDatabase(database, [CREATE_FIRST_TABLE]);

  await migrateDatabase(database, [CREATE_FIRST_TABLE, CREATE_SECOND_TABLE]);

  expect(await readSchema(database)).toEqual({
    version: 2,
    tableNames: ['first_table', 'second_table'],
  });
});

it('rolls back a migration that fails halfway', async () => {
  const database = await openEmptyDatabase();

  await Promise.allSettled([
    migrateDatabase(database, [CREATE_FIRST_TABLE, `${CREATE_SECOND_TABLE}; INVALID SQL`]),
  ]);

  expect(await readSchema(database)).toEqual({ version: 1, tableNames: ['first_table'] });
});

it('rejects a database from a newer version', async () => {
  const database = await openEmptyDatabase();
  await database.executeScript('PRAGMA user_version = 2');

  await expect(migrateDatabase(database, [CREATE_FIRST_TABLE])).rejects.toThrow(NewerDatabaseError);
});
