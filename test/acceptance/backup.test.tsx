import { screen } from '@testing-library/react-native';

import { getPlayerStats } from '../../src/domain/game/playerStats';
import { readArchive } from '../archiveOperations';
import { buildGame } from '../builders/buildGame';
import { pressButton } from '../interactions';
import { renderApp } from '../renderApp';

const WHITE_THINK_TIMES_MS = [11_000, 12_000, 13_000, 14_000, 15_000];

it('check 11: Replace restores 5 exported games with their stats on a fresh install', async () => {
  const games = WHITE_THINK_TIMES_MS.map((thinkMs, index) =>
    buildGame({ id: `game-${index}`, thinkTimesMs: [0, 2_000, thinkMs, 4_000] }),
  );
  const oldInstall = await renderApp({ games, initialUrl: '/backup' });
  await pressButton('Export archive');
  const [exportedFile] = oldInstall.services.files.sharedFiles;
  await screen.unmount();
  const freshInstall = await renderApp({ initialUrl: '/backup' });
  freshInstall.services.files.setNextPickedFile('backup.json', exportedFile.text);

  await pressButton('Import a backup');
  await pressButton('Replace everything');
  await pressButton('Replace');

  const { games: restoredGames } = await readArchive(freshInstall.database);
  expect(restoredGames).toEqual(games);
  expect(restoredGames.map((game) => getPlayerStats(game, 'white').longestMs)).toEqual(
    WHITE_THINK_TIMES_MS,
  );
});
