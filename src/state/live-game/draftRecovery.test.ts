import { buildTimeControl } from '../../../test/builders/buildTimeControl';
import { parseUci, WHITE_RESIGNS } from '../../../test/clock/gameActions';
import { launchReadyGame, launchRunningGame } from '../../../test/clock/launchRuntime';
import { isWriteStatement } from '../../../test/fakes/sqlJsDatabase';
import { generateMoves } from '../../../test/generators/generateMoves';
import { createRandom } from '../../../test/generators/random';
import { getRemainingMs } from '../../domain/clock/clockState';
import { getPlySide, SIDES } from '../../domain/game/side';

const WHITE_PRESS = { type: 'press', side: 'white' };

function readRemainingMs(app, side) {
  return getRemainingMs(app.getGame().clock, side, app.services.timeSource.getMonotonicMs());
}

describe('after a relaunch', () => {
  it('restores a running game paused', async () => {
    const app = await launchRunningGame();

    const relaunchedApp = await app.relaunchRuntime();

    expect(relaunchedApp.getGame().clock.status).toBe('paused');
  });

  it('restores the time of the last 2 s write', async () => {
    const app = await launchRunningGame();
    await jest.advanceTimersByTimeAsync(11_900);

    const relaunchedApp = await app.relaunchRuntime();

    expect(readRemainingMs(relaunchedApp, 'white')).toBe(50_000);
  });

  it('restores the time at which the app left the foreground', async () => {
    const app = await launchRunningGame();
    await jest.advanceTimersByTimeAsync(11_900);
    app.services.appState.setForeground(false);

    const relaunchedApp = await app.relaunchRuntime();

    expect(readRemainingMs(relaunchedApp, 'white')).toBe(48_100);
  });

  it('restores the names, the seats and the match score', async () => {
    const app = await launchRunningGame();
    app.dispatchCommand({ type: 'end', outcome: WHITE_RESIGNS });
    app.startRematch((await app.listSavedGames())[0]);
    app.dispatchCommand(WHITE_PRESS);

    const relaunchedApp = await app.relaunchRuntime();

    expect(relaunchedApp.getGame()).toMatchObject({
      names: { white: 'Ben', black: 'Ana' },
      nearSide: 'black',
      priorPoints: { white: 1, black: 0 },
    });
  });

  it.each([
    ['an hour later', '2027-01-09T13:00:00.000Z', '2027-01-09T13:00:05.000Z'],
    ['with the wall clock set back', '2027-01-01T00:00:00.000Z', '2027-01-09T12:00:15.000Z'],
  ])('dates a game that resumes for 5 s %s', async (_description, relaunchedAt, endedAt) => {
    const app = await launchRunningGame();
    await jest.advanceTimersByTimeAsync(10_000);
    jest.setSystemTime(new Date(relaunchedAt));
    const relaunchedApp = await app.relaunchRuntime();

    relaunchedApp.dispatchCommand({ type: 'resume' }, 0);
    relaunchedApp.dispatchCommand({ type: 'end', outcome: WHITE_RESIGNS }, 5_000);

    expect(await relaunchedApp.listSavedGames()).toMatchObject([
      { startedAt: '2027-01-09T12:00:00.000Z', endedAt },
    ]);
  });

  it('saves a game whose flag was on screen', async () => {
    const app = await launchRunningGame();
    jest.advanceTimersByTime(60_500);

    const relaunchedApp = await app.relaunchRuntime();

    expect(await relaunchedApp.listSavedGames()).toMatchObject([
      { result: '0-1', termination: 'flag' },
    ]);
  });

  it.each([
    ['was discarded', (app) => app.discardGame()],
    ['was undone to its start', (app) => app.dispatchCommand({ type: 'undo' })],
  ])('restores no game that %s', async (_description, removeGame) => {
    const app = await launchReadyGame();
    app.dispatchCommand(WHITE_PRESS);
    await jest.advanceTimersByTimeAsync(0);
    removeGame(app);

    const relaunchedApp = await app.relaunchRuntime();

    expect(relaunchedApp.getGame()).toBeNull();
  });

  it.each([
    ['is truncated', 'substr(draft_json, 1, 40)'],
    ['lacks a field', `json_remove(draft_json, '$.snapshot.clock.turnStartRemainingMs')`],
    ['has an illegal move', `json_set(draft_json, '$.snapshot.sanMoves', json('["Ke5"]'))`],
  ])('launches without a game when the draft %s', async (_description, sqlExpression) => {
    const app = await launchRunningGame();
    await jest.advanceTimersByTimeAsync(0);
    await app.database.runStatement(`UPDATE draft SET draft_json = ${sqlExpression}`);

    const relaunchedApp = await app.relaunchRuntime();

    expect(relaunchedApp.getGame()).toBeNull();
  });
});

it('recovers every move, and both clocks within 2 s, after each event of a 120-ply game', async () => {
  const random = createRandom(120);
  const moves = generateMoves(random, 120);
  let app = await launchRunningGame({
    control: buildTimeControl({ mode: 'fischer', incMs: 5_000 }),
  });

  async function expectRecoveryAfter(command, expectedPlyCount) {
    app.dispatchCommand(command);
    await jest.advanceTimersByTimeAsync(random.getInteger(0, 5_000));
    const relaunchedApp = await app.relaunchRuntime();

    expect(relaunchedApp.getGame().moves).toEqual(moves.slice(0, expectedPlyCount));
    for (const side of SIDES) {
      const errorMs = readRemainingMs(relaunchedApp, side) - readRemainingMs(app, side);
      expect(Math.abs(errorMs)).toBeLessThan(2_000);
    }
    app = relaunchedApp;
  }

  for (const [plyIndex, { uci }] of moves.entries()) {
    await expectRecoveryAfter({ type: 'resume' }, plyIndex);
    app.dispatchCommand({ type: 'resume' });
    await expectRecoveryAfter({ type: 'move', move: parseUci(uci) }, plyIndex + 1);
  }
});

describe('a database that rejects every write', () => {
  async function launchFailingGame() {
    const app = await launchReadyGame();
    app.database.injectFailure(isWriteStatement);
    app.dispatchCommand(WHITE_PRESS);
    await jest.advanceTimersByTimeAsync(5_000);
    return app;
  }

  it('does not affect the clock', async () => {
    const app = await launchFailingGame();

    app.dispatchCommand({ type: 'press', side: 'black' });

    expect(app.getGame().clock.events.at(-1)).toMatchObject({ side: 'black', clockMs: 55_000 });
  });

  it('is reported', async () => {
    const app = await launchFailingGame();

    expect(app.getState().hasDraftFailed).toBe(true);
  });

  it('is no longer reported after a write succeeds', async () => {
    const app = await launchFailingGame();

    app.database.injectFailure(null);
    await jest.advanceTimersByTimeAsync(2_000);

    expect(app.getState().hasDraftFailed).toBe(false);
  });
});

it('writes the draft once for all the presses made during a slow write', async () => {
  const app = await launchReadyGame();
  const runStatement = jest.spyOn(app.database, 'runStatement');
  runStatement.mockImplementationOnce(() => new Promise((resolve) => setTimeout(resolve, 10_500)));

  for (let plyIndex = 0; plyIndex < 11; plyIndex += 1) {
    app.dispatchCommand({ type: 'press', side: getPlySide(plyIndex) });
    await jest.advanceTimersByTimeAsync(1_000);
  }

  expect(runStatement).toHaveBeenCalledTimes(2);
});
