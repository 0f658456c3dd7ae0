import { act, screen } from '@testing-library/react-native';

import { pressButton } from '../../test/interactions';
import { getClockTime, openCustomClock, pressPlayControl } from '../../test/playInteractions';
import { advanceTime } from '../../test/renderApp';
import { countGames } from '../storage/games/gameRepository';

const RENDER_ERROR = new Error('Injected render failure');

/** Runs White's clock from 1:00 to 0:50. */
async function launchRunningGame() {
  const app = await openCustomClock(
    { baseMs: 60_000 },
    { configureServices: (services) => (services.AdSlot = jest.fn(() => null)) },
  );
  await pressPlayControl('Start');
  await advanceTime(10_000);
  return app;
}

/** Makes the banner on Home, which stays mounted under the clock, throw during one render. */
async function causeRenderError({ services }) {
  // React logs each error that a boundary catches.
  const consoleSpy = jest.spyOn(console, 'error').mockImplementation(() => {});
  await act(async () => services.network.setOnline(false));
  await services.AdSlot.withImplementation(
    () => {
      throw RENDER_ERROR;
    },
    async () => await act(async () => services.network.setOnline(true)),
  );
  consoleSpy.mockRestore();
}

describe('a render error', () => {
  it('shows the failure screen', async () => {
    await causeRenderError(await launchRunningGame());

    expect(screen.getByRole('heading', { name: 'Something went wrong' })).toBeOnTheScreen();
  });

  it('is logged', async () => {
    const app = await launchRunningGame();

    await causeRenderError(app);

    expect(app.services.logError.mock.calls).toEqual([[RENDER_ERROR]]);
  });

  it('keeps a running game, paused at the error, for Retry', async () => {
    await causeRenderError(await launchRunningGame());
    await advanceTime(120_000);

    await pressButton('Retry');
    await pressButton('Resume game');

    expect(getClockTime('white')).toBe('0:50');
  });
});

describe('a remount in the same process', () => {
  it('offers the running game, paused at the remount', async () => {
    const app = await launchRunningGame();

    await app.remountApp();
    await advanceTime(5_000);
    await pressButton('Resume game');

    expect(getClockTime('white')).toBe('0:50');
  });

  it('saves no loss on time from the first mount', async () => {
    const app = await launchRunningGame();

    await app.remountApp();
    await advanceTime(120_000);

    expect(await countGames(app.database)).toBe(0);
  });

  it('reuses the runtime', async () => {
    const app = await launchRunningGame();

    await app.remountApp();

    expect(app.services.openDatabase).toHaveBeenCalledTimes(1);
  });
});
