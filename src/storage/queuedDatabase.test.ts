import { openEmptyDatabase } from '../../test/fakes/sqlJsDatabase';

async function openDatabaseWithTable() {
  const database = await openEmptyDatabase();
  await database.executeScript('CREATE TABLE items (name TEXT)');
  return database;
}

async function insertAndFail(transaction) {
  await transaction.runStatement("INSERT INTO items VALUES ('rolled back')");
  throw new Error('task failed');
}

it('commits a transaction whose task resolves', async () => {
  const database = await openDatabaseWithTable();

  await database.runTransaction((transaction) =>
    transaction.runStatement("INSERT INTO items VALUES ('kept')"),
  );

  expect(await database.queryRows('SELECT name FROM items')).toEqual([{ name: 'kept' }]);
});

it('keeps a concurrent statement out of a transaction that rolls back', async () => {
  const database = await openDatabaseWithTable();

  await Promise.allSettled([
    database.runTransaction(insertAndFail),
    database.runStatement("INSERT INTO items VALUES ('kept')"),
  ]);

  expect(await database.queryRows('SELECT name FROM items')).toEqual([{ name: 'kept' }]);
});

it('rejects with the error of the task when ROLLBACK also fails', async () => {
  const database = await openDatabaseWithTable();
  database.injectFailure((sql) => sql === 'ROLLBACK');

  await expect(database.runTransaction(insertAndFail)).rejects.toThrow('task failed');
});
