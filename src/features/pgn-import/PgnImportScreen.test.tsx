import { screen } from '@testing-library/react-native';

import { buildPgnRounds, buildPgnText } from '../../../test/builders/buildPgn';
import { listSavedRecords } from '../../../test/builders/importPgnText';
import { isWriteStatement } from '../../../test/fakes/sqlJsDatabase';
import { enterText, pressButton } from '../../../test/interactions';
import { advanceTime, renderApp } from '../../../test/renderApp';
import { countGames } from '../../storage/games/gameRepository';

async function renderWithFile(content) {
  const app = await renderApp({ initialUrl: '/import' });
  app.services.files.setNextPickedFile('games.pgn', content);
  await pressButton('Choose a PGN file');
  return app;
}

async function renderWithPastedText(text) {
  const app = await renderApp({ initialUrl: '/import' });
  await pressButton('Paste PGN text');
  await enterText('PGN text', text);
  await pressButton('Continue');
  return app;
}

it('saves nothing before the preview is confirmed', async () => {
  const { database } = await renderWithFile(buildPgnRounds(2));

  expect(screen.getByText('This PGN has 2 games')).toBeOnTheScreen();
  expect(await countGames(database)).toBe(0);
});

it('shows an imported game in the diary', async () => {
  await renderWithFile(buildPgnText());

  await pressButton('Import 1 game');
  await pressButton('Open the diary');

  expect(await screen.findByRole('button', { name: /^Ana 1–0 Ben/ })).toBeOnTheScreen();
});

it('opens an imported game from the report', async () => {
  const { getPathname } = await renderWithFile(buildPgnText());
  await pressButton('Import 1 game');
  await screen.findByRole('button', { name: /^Ana 1–0 Ben/ });

  await pressButton(/^Ana 1–0 Ben/);

  expect(getPathname()).toMatch(/^\/games\//);
});

it('lists the illegal move of a truncated game', async () => {
  await renderWithPastedText('1. e4 e5 2. Ke3');

  await pressButton('Import 1 game');

  expect(screen.getByText('Ends before the illegal move 2. Ke3')).toBeOnTheScreen();
});

it('lists the reasons at once when the file has no new game', async () => {
  await renderWithFile(buildPgnText(undefined, { Variant: 'Atomic' }));

  expect(screen.getByText('Not standard chess')).toBeOnTheScreen();
});

it('applies a time control that the user enters in the preview', async () => {
  const { database } = await renderWithFile(buildPgnText());

  await pressButton('Choose a time control');
  await pressButton('Another time control');
  await enterText('Starting time, minutes', '45');
  await pressButton('Save');
  await pressButton('Import 1 game');

  const [{ game }] = await listSavedRecords(database);
  expect(game.controlSnapshot.white).toMatchObject({ baseMs: 2_700_000, incMs: 10_000 });
});

describe('a running import', () => {
  /** Each statement exceeds a time slice, so the import yields after every game. */
  async function renderRunningImport() {
    const app = await renderWithFile(buildPgnRounds(20));
    app.database.injectFailure(() => {
      app.services.timeSource.simulateSleep(100);
      return false;
    });
    await pressButton('Import 20 games');
    return app;
  }

  async function cancelImport() {
    await pressButton('Cancel');
    await advanceTime(100);
  }

  it('keeps the screen awake', async () => {
    const { services } = await renderRunningImport();

    expect(services.keepAwake.setKeepAwake).toHaveBeenLastCalledWith(true);
  });

  it('lets the screen lock after it is canceled', async () => {
    const { services } = await renderRunningImport();

    await cancelImport();

    expect(services.keepAwake.setKeepAwake).toHaveBeenLastCalledWith(false);
  });

  it('has no backdrop that would cancel it', async () => {
    await renderRunningImport();

    expect(screen.queryByRole('button', { name: 'Dismiss' })).toBeNull();
  });

  it('saves no game when it is canceled', async () => {
    const { database } = await renderRunningImport();

    await cancelImport();

    expect(await countGames(database)).toBe(0);
  });
});

it('imports on the second attempt after a failed save', async () => {
  const { database } = await renderWithFile(buildPgnText());
  database.injectFailure(isWriteStatement);
  await pressButton('Import 1 game');
  expect(screen.getByRole('alert')).toHaveTextContent(/nothing was changed/);

  database.injectFailure(null);
  await pressButton('Import 1 game');

  expect(screen.getByText('1 game imported')).toBeOnTheScreen();
});

it('refuses a file over 10 MB without reading it', async () => {
  const { services } = await renderApp({ initialUrl: '/import' });
  const readBytes = jest.fn();
  services.files.pickFile.mockResolvedValueOnce({
    name: 'all.pgn',
    sizeBytes: 10 * 1024 * 1024 + 1,
    readBytes,
  });

  await pressButton('Choose a PGN file');

  expect(screen.getByRole('alert')).toHaveTextContent(/up to 10 MB/);
  expect(readBytes).not.toHaveBeenCalled();
});

it('reports a file that cannot be opened', async () => {
  const { services } = await renderApp({ initialUrl: '/import' });
  services.files.pickFile.mockRejectedValueOnce(new Error('permission denied'));

  await pressButton('Choose a PGN file');

  expect(screen.getByRole('alert')).toHaveTextContent(/couldn't be opened/);
});

it('reports a file of another format', async () => {
  await renderWithFile(JSON.stringify({ games: [{ sanMoves: ['e4', 'e5'] }] }, null, 2));

  expect(screen.getByRole('alert')).toHaveTextContent(/No games found/);
});

it('links to Backup', async () => {
  const { getPathname } = await renderApp({ initialUrl: '/import' });

  await pressButton('Import a backup');

  expect(getPathname()).toBe('/backup');
});

it('keeps pasted text when the preview is canceled', async () => {
  await renderWithPastedText('1. e4 e5');

  await pressButton('Cancel');

  expect(screen.getByLabelText('PGN text')).toHaveDisplayValue('1. e4 e5');
});
