import { createDatabaseOpener } from './sqliteDatabase';

const DATABASE_DIRECTORY = '/var/mobile/Containers/Data/Application/1A2B/Documents/SQLite';

function createFixture() {
  const connection = {
    execAsync: jest.fn(async () => {}),
    runAsync: jest.fn(async () => ({ lastInsertRowId: 1, changes: 1 })),
    getAllAsync: jest.fn(async () => [{ user_version: 1 }]),
  };
  const sqlite = {
    defaultDatabaseDirectory: DATABASE_DIRECTORY,
    openDatabaseAsync: jest.fn(async () => connection),
  };
  const excludeDirectory = jest.fn(async () => {});
  const logError = jest.fn();
  const openDatabase = createDatabaseOpener(sqlite, { excludeDirectory }, logError);
  return { openDatabase, connection, sqlite, excludeDirectory, logError };
}

it('binds parameters instead of interpolating them', async () => {
  const { openDatabase, connection } = createFixture();
  const database = await openDatabase();

  await database.runStatement('DELETE FROM games WHERE id = ?', ["a'b"]);

  expect(connection.runAsync).toHaveBeenCalledWith('DELETE FROM games WHERE id = ?', ["a'b"]);
});

it('excludes the database directory from the iCloud backup', async () => {
  const { openDatabase, excludeDirectory } = createFixture();

  await openDatabase();

  expect(excludeDirectory).toHaveBeenCalledWith(DATABASE_DIRECTORY);
});

it('logs a failed exclusion instead of rejecting', async () => {
  const { openDatabase, excludeDirectory, logError } = createFixture();
  const error = new Error('The volume is read only');
  excludeDirectory.mockRejectedValue(error);

  await openDatabase();

  expect(logError).toHaveBeenCalledWith(error);
});

it('opens without the exclusion module, as on Android', async () => {
  const { sqlite, logError } = createFixture();

  const database = await createDatabaseOpener(sqlite, null, logError)();

  expect(await database.queryRows('PRAGMA user_version')).toEqual([{ user_version: 1 }]);
});

it('returns the same database to a retried startup', async () => {
  const { openDatabase } = createFixture();

  expect(await openDatabase()).toBe(await openDatabase());
});

it('opens again after a failure', async () => {
  const { openDatabase, sqlite } = createFixture();
  sqlite.openDatabaseAsync.mockRejectedValueOnce(new Error('unable to open database file'));
  await Promise.allSettled([openDatabase()]);

  await openDatabase();

  expect(sqlite.openDatabaseAsync).toHaveBeenCalledTimes(2);
});
