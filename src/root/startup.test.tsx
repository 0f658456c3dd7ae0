import { screen } from '@testing-library/react-native';

import { buildGame } from '../../test/builders/buildGame';
import { pressButton, pressControl } from '../../test/interactions';
import { renderApp } from '../../test/renderApp';
import { countGames } from '../storage/games/gameRepository';

function failFirstOpen(services) {
  services.openDatabase.mockRejectedValueOnce(new Error('unable to open database file'));
}

async function relaunchOnNewerDatabase() {
  const app = await renderApp({ games: [buildGame()] });
  await app.database.executeScript('PRAGMA user_version = 99');
  return app.relaunchApp();
}

it('opens on the Play tab', async () => {
  await renderApp();

  expect(screen.getByRole('tab', { name: 'Play' })).toBeSelected();
});

it('hides the splash screen after startup', async () => {
  const { services } = await renderApp();

  expect(services.hideSplashScreen).toHaveBeenCalled();
});

it.each(['Diary', 'Insights', 'Settings'])(
  'selects the %s tab when it is pressed',
  async (name) => {
    await renderApp({ isPro: true });

    await pressControl('tab', name);

    expect(screen.getByRole('heading', { name })).toBeOnTheScreen();
  },
);

it('offers Home for an unknown link', async () => {
  const app = await renderApp({ initialUrl: '/no-such-page' });

  await pressButton('Go to Play');

  expect(app.getPathname()).toBe('/');
});

it('reports a database that cannot be opened', async () => {
  await renderApp({ configureServices: failFirstOpen });

  expect(screen.getByText("Your diary couldn't be opened")).toBeOnTheScreen();
});

it('starts when the database opens on Retry', async () => {
  await renderApp({ configureServices: failFirstOpen });

  await pressButton('Retry');

  expect(screen.getByRole('tab', { name: 'Play' })).toBeOnTheScreen();
});

it('reports a database from a newer version', async () => {
  await relaunchOnNewerDatabase();

  expect(screen.getByText('Your diary is from a newer version')).toBeOnTheScreen();
});

it('keeps the games of a database from a newer version', async () => {
  const { database } = await relaunchOnNewerDatabase();

  expect(await countGames(database)).toBe(1);
});
