import {
  dumpTables,
  importBackupContent,
  openArchive,
  previewBackupContent,
  readArchive,
} from '../../../test/archiveOperations';
import { buildBackupText, ignoreProgress } from '../../../test/builders/buildBackup';
import { buildGame } from '../../../test/builders/buildGame';
import { buildTimeControl } from '../../../test/builders/buildTimeControl';
import { previewBackup } from './previewBackup';
import { restoreBackup } from './restoreBackup';

function buildBudget(id, byMove) {
  return { id, byMove, maxPctOfBase: 50 };
}

const ARCHIVE = {
  games: [
    buildGame({ id: 'identical' }),
    buildGame({ id: 'edited', note: 'Added after the export' }),
    buildGame({ id: 'local-1' }),
    buildGame({ id: 'local-2' }),
  ],
  controls: [
    buildTimeControl({ id: 'edited', name: 'Renamed' }),
    buildTimeControl({ id: 'local' }),
  ],
  budgets: [buildBudget('edited', 11), buildBudget('local', 20)],
};
const BACKUP = {
  games: [buildGame({ id: 'identical' }), buildGame({ id: 'edited' }), buildGame({ id: 'new' })],
  controls: [buildTimeControl({ id: 'edited' }), buildTimeControl({ id: 'new' })],
  budgets: [buildBudget('edited', 10), buildBudget('new', 30)],
};

async function openPreview() {
  const database = await openArchive(ARCHIVE);
  return { database, ...(await previewBackupContent(database, await buildBackupText(BACKUP))) };
}

async function countRestoreStatements(mode) {
  const { database, backup } = await openPreview();
  const shouldFail = jest.fn(() => false);
  database.injectFailure(shouldFail);
  await restoreBackup(database, backup, mode, ignoreProgress);
  return shouldFail.mock.calls.length;
}

it('counts what Merge adds and what Replace removes or overwrites', async () => {
  const { comparison } = await openPreview();

  expect(comparison).toEqual({
    newGameCount: 1,
    removedGameCount: 2,
    overwrittenGameCount: 1,
    removedControlCount: 1,
    removedBudgetCount: 1,
  });
});

it('rejects a file over 250 MB without reading it', async () => {
  const readBytes = () => Promise.reject(new Error('readBytes must not be called'));
  const file = { name: 'backup.json', sizeBytes: 250_000_001, readBytes };

  const preview = previewBackup(await openArchive(), file, ignoreProgress);

  await expect(preview).rejects.toMatchObject({ code: 'oversized' });
});

it('adds only new ids on Merge', async () => {
  const { database, backup } = await openPreview();

  await restoreBackup(database, backup, 'merge', ignoreProgress);

  expect(await readArchive(database)).toEqual({
    games: [...ARCHIVE.games, BACKUP.games[2]],
    controls: [...ARCHIVE.controls, BACKUP.controls[1]],
    budgets: [...ARCHIVE.budgets, BACKUP.budgets[1]],
  });
});

it('adds no game when the same backup is merged again', async () => {
  const database = await openArchive(BACKUP);

  expect(await importBackupContent(database, await buildBackupText(BACKUP), 'merge')).toBe(0);
});

it('leaves exactly the backup on Replace', async () => {
  const { database, backup } = await openPreview();

  await restoreBackup(database, backup, 'replace', ignoreProgress);

  expect(await readArchive(database)).toEqual(BACKUP);
});

describe.each(['merge', 'replace'])('%s', (mode) => {
  it('leaves the archive unchanged after a failure at any statement', async () => {
    const statementCount = await countRestoreStatements(mode);
    const { database, backup } = await openPreview();
    const expectedTables = await dumpTables(database);
    expect.hasAssertions();

    for (let failingIndex = 0; failingIndex < statementCount; failingIndex += 1) {
      let statementIndex = 0;
      database.injectFailure(() => statementIndex++ === failingIndex);

      await expect(restoreBackup(database, backup, mode, ignoreProgress)).rejects.toThrow(
        'Injected',
      );
      expect(await dumpTables(database)).toEqual(expectedTables);
    }
  });

  it('leaves the archive unchanged when the progress callback cancels', async () => {
    const { database, backup } = await openPreview();
    const cancelRestore = () => Promise.reject(new Error('canceled'));

    await Promise.allSettled([restoreBackup(database, backup, mode, cancelRestore)]);

    expect(await readArchive(database)).toEqual(ARCHIVE);
  });
});
