import { act, screen } from '@testing-library/react-native';
import { router } from 'expo-router';

import { enterMoves } from '../../../test/boardInteractions';
import { buildGame } from '../../../test/builders/buildGame';
import { FOOLS_MATE, PLAYER_NAMES } from '../../../test/clock/gameActions';
import { isWriteStatement } from '../../../test/fakes/sqlJsDatabase';
import { enterText, pressButton } from '../../../test/interactions';
import { endGame, pressClock, pressPlayControl } from '../../../test/playInteractions';
import { advanceTime, renderApp } from '../../../test/renderApp';
import { readGameBatches } from '../../storage/games/gameRepository';

async function openClock({ settings, ...options } = {}) {
  const app = await renderApp({ ...options, settings: { playerNames: PLAYER_NAMES, ...settings } });
  await pressButton('Open clock');
  return app;
}

/** Opens Blitz 3+2 and plays one move by each side on the clock alone. Black thinks for 30 s. */
async function playFirstMove(options) {
  const app = await openClock(options);
  await pressClock('white');
  app.services.timeSource.simulateSleep(30_000);
  await pressClock('black');
  return app;
}

async function playResignedGame(options) {
  const app = await playFirstMove(options);
  await endGame('Ben wins', 'Resignation');
  return app;
}

async function playMatedGame() {
  const app = await openClock({ settings: { isBoardOpen: true } });
  await enterMoves(FOOLS_MATE);
  await advanceTime(0);
  return app;
}

async function readPlayedGame({ database }) {
  const { value: records = [] } = await readGameBatches(database).next();
  return records.find(({ game }) => game.id !== 'game-1')?.game;
}

it('names the winner', async () => {
  await playResignedGame();

  expect(screen.getByRole('heading', { name: 'Ben wins' })).toBeOnTheScreen();
});

it.each([
  ['the reason', 'Ana resigned'],
  ['the move count and the control', '1 move · Blitz 3+2'],
])('shows %s', async (_description, expectedText) => {
  await playResignedGame();

  expect(screen.getByText(expectedText)).toBeOnTheScreen();
});

it('names the opening of a game with moves', async () => {
  await playMatedGame();

  expect(screen.getByText('Barnes Opening')).toBeOnTheScreen();
});

it('saves a name that is chosen from the suggestions', async () => {
  const app = await playResignedGame({ games: [buildGame({ blackName: 'Priya' })] });

  await pressButton('Edit name: Ben');
  await enterText('Black', 'pr');
  await pressButton(/Priya/);
  await pressButton('Save');

  expect((await readPlayedGame(app)).blackName).toBe('Priya');
});

it('offers an edited name for the next game on Home', async () => {
  await playResignedGame();
  await pressButton('Edit name: Ben');
  await enterText('Black', 'Carl');
  await pressButton('Save');

  await pressButton('Close');

  expect(screen.getByRole('button', { name: 'Name of the Black player' })).toHaveTextContent(
    'Carl',
  );
});

it('shows a Pro user the evidence for the verdict', async () => {
  await playResignedGame({ isPro: true });

  expect(screen.getByText('Never below 2:30')).toBeOnTheScreen();
});

it('leaves the verdict out for a free user', async () => {
  await playResignedGame();

  expect(screen.queryAllByText(/Clean|Never below/, { includeHiddenElements: true })).toEqual([]);
});

it('shows a Pro user a missed budget', async () => {
  await playResignedGame({
    isPro: true,
    budgets: [{ id: 'budget-1', byMove: 1, maxPctOfBase: 10 }],
  });

  expect(screen.getByText('Missed')).toBeOnTheScreen();
});

it('changes an unjudged flag to a draw with one tap', async () => {
  const app = await playFirstMove();
  app.services.timeSource.simulateSleep(180_000);
  await pressClock('white');
  await advanceTime(1_500);

  await pressButton('Change to a draw');

  expect(await readPlayedGame(app)).toMatchObject({ result: '1/2-1/2', termination: 'flag' });
});

it('keeps added moves when a name is edited afterwards', async () => {
  const app = await playResignedGame();
  await pressButton('Add moves');
  await enterMoves(['e4']);
  await act(() => router.back());
  await advanceTime(1_000);

  await pressButton('Edit name: Ana');
  await enterText('White', 'Yuki');
  await pressButton('Save');

  expect(await readPlayedGame(app)).toMatchObject({ whiteName: 'Yuki', sanMoves: ['e4'] });
});

it('shows the match score after a rematch', async () => {
  await playResignedGame();

  await pressButton('Rematch');
  await pressClock('white');
  await endGame('Ben wins', 'Resignation');

  expect(screen.getByText('2 – 0')).toBeOnTheScreen();
});

it('starts a new match when another player takes a seat for the rematch', async () => {
  await playResignedGame();
  await pressButton('Rematch');
  await pressPlayControl('Players');
  await enterText('Black', 'Carl');
  await pressButton('Save');

  await pressClock('white');
  await endGame('Ben wins', 'Resignation');

  expect(screen.queryByText('Match')).toBeNull();
});

it('reopens the game paused on Take back and play on', async () => {
  await playMatedGame();

  await pressButton('Take back and play on');

  expect(screen.getByRole('button', { name: 'Resume' })).toBeOnTheScreen();
});

it.each([
  ['Review game', /^\/games\/[\w-]+$/],
  ['Close', /^\/$/],
])('navigates on %s', async (buttonName, expectedPathname) => {
  const app = await playResignedGame();

  await pressButton(buttonName);

  expect(app.getPathname()).toMatch(expectedPathname);
});

it('closes when the game is deleted on Game Detail', async () => {
  const app = await playResignedGame();
  await pressButton('Review game');

  await pressButton('More options');
  await pressButton('Delete');
  await advanceTime(1_000);

  expect(app.getPathname()).toBe('/');
});

it('redirects to Home without a finished game', async () => {
  const app = await renderApp({ initialUrl: '/result' });

  expect(app.getPathname()).toBe('/');
});

describe('a failed save', () => {
  async function playUnsavedGame() {
    const app = await playFirstMove();
    app.database.injectFailure(isWriteStatement);
    await endGame('Ben wins', 'Resignation');
    return app;
  }

  it('is shown', async () => {
    await playUnsavedGame();

    expect(screen.getByText('Not saved')).toBeOnTheScreen();
  });

  it('succeeds on Retry', async () => {
    const app = await playUnsavedGame();
    app.database.injectFailure(null);

    await pressButton('Retry');

    expect(screen.getByText('Saved to your diary')).toBeOnTheScreen();
  });
});
