import { screen } from '@testing-library/react-native';

import { buildBackupText } from '../../../test/builders/buildBackup';
import { buildGame } from '../../../test/builders/buildGame';
import { buildTimeControl } from '../../../test/builders/buildTimeControl';
import { isWriteStatement } from '../../../test/fakes/sqlJsDatabase';
import { pressButton } from '../../../test/interactions';
import { advanceTime, renderApp } from '../../../test/renderApp';
import { listGameIds } from '../../storage/games/gameRepository';

const BACKUP_GAMES = [buildGame({ id: 'new-1' }), buildGame({ id: 'new-2' })];

function renderBackup(options = {}) {
  return renderApp({ initialUrl: '/backup', games: [buildGame()], ...options });
}

async function renderPreview(options = {}) {
  const app = await renderBackup(options);
  app.services.files.setNextPickedFile('a.json', await buildBackupText({ games: BACKUP_GAMES }));
  await pressButton('Import a backup');
  return app;
}

/** Picks a valid backup that takes one second to read. */
async function renderSlowImport() {
  const { services } = await renderBackup();
  const bytes = Buffer.from(await buildBackupText({ games: BACKUP_GAMES }));
  const readBytes = () => new Promise((resolve) => setTimeout(() => resolve(bytes), 1_000));
  services.files.pickFile.mockResolvedValue({ name: 'a.json', sizeBytes: bytes.length, readBytes });
  await pressButton('Import a backup');
  return { services };
}

describe('export', () => {
  it('says that the cloud backup is off', async () => {
    await renderBackup();

    expect(screen.getByText(/cloud backup is off/)).toBeOnTheScreen();
  });

  it('shows the date of the last export', async () => {
    await renderBackup();

    await pressButton('Export archive');

    expect(screen.getByText('1 game · Last export: Today')).toBeOnTheScreen();
  });

  it('reports a failure instead of a new export date', async () => {
    const { services } = await renderBackup();
    services.files.shareFile.mockRejectedValue(new Error('ENOSPC'));

    await pressButton('Export archive');

    expect(screen.getByRole('alert', { name: /couldn't be written/ })).toBeOnTheScreen();
    expect(screen.getByText('1 game · Never exported')).toBeOnTheScreen();
  });
});

describe('import', () => {
  it('previews the game count', async () => {
    await renderPreview();

    expect(screen.getByText('This backup has 2 games')).toBeOnTheScreen();
  });

  it('shows progress while the file is checked', async () => {
    await renderSlowImport();

    expect(screen.getByRole('progressbar', { name: 'Checking the file' })).toBeOnTheScreen();
  });

  it('keeps the screen awake while the file is checked', async () => {
    const { services } = await renderSlowImport();

    expect(services.keepAwake.setKeepAwake).toHaveBeenLastCalledWith(true);
  });

  it('shows no preview after the check is canceled', async () => {
    await renderSlowImport();

    await pressButton('Cancel');
    await advanceTime(1_100);

    expect(screen.queryByTestId('sheet')).toBeNull();
  });

  it('updates the game count after Merge', async () => {
    await renderPreview();

    await pressButton('Merge: add 2 games');

    expect(screen.getByText('3 games · Never exported')).toBeOnTheScreen();
  });

  it('leads to the merged games in the Diary', async () => {
    await renderPreview();
    await pressButton('Merge: add 2 games');

    await pressButton('Open the diary');

    expect(screen.getAllByRole('button', { name: /^Ana 1–0 Ben/ })).toHaveLength(3);
  });

  it.each([
    'Games removed 2',
    'Games overwritten 1',
    'Time controls removed 1',
    'Time budgets removed 0',
  ])('confirms Replace with "%s"', async (name) => {
    const games = ['local-1', 'local-2', 'new-1'].map((id) => buildGame({ id, note: 'Edited' }));
    await renderPreview({ games, controls: [buildTimeControl()] });

    await pressButton('Replace everything');

    expect(screen.getByRole('listitem', { name })).toBeOnTheScreen();
  });

  it('changes nothing when Replace is not confirmed', async () => {
    const { database } = await renderPreview();

    await pressButton('Replace everything');
    await pressButton('Cancel');

    expect(await listGameIds(database)).toEqual(['game-1']);
  });

  it('reports a failed write', async () => {
    const { database } = await renderPreview();
    database.injectFailure(isWriteStatement);

    await pressButton('Merge: add 2 games');

    expect(screen.getByRole('alert', { name: /nothing was changed/ })).toBeOnTheScreen();
  });

  it.each([
    ['This backup is from a newer version', '{"schemaVersion":2,"games":[]}', undefined],
    ['This backup is incomplete', '{"schemaVersion":1,"games":[', undefined],
    ['This file is empty', '', undefined],
    ["This file isn't a backup from this app", '[Event "Club night"]', undefined],
    ['A backup can be up to 250 MB.', '{}', 250_000_001],
  ])('rejects a file with "%s"', async (message, content, sizeBytes) => {
    const { services } = await renderBackup();
    services.files.setNextPickedFile('a.json', content, sizeBytes);

    await pressButton('Import a backup');

    expect(screen.getByText(message)).toBeOnTheScreen();
  });

  it('reports a file that cannot be opened', async () => {
    const { services } = await renderBackup();
    services.files.pickFile.mockRejectedValue(new Error('EACCES'));

    await pressButton('Import a backup');

    expect(screen.getByText("This file couldn't be opened")).toBeOnTheScreen();
  });
});
