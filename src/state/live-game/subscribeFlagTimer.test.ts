import { buildTimeControl } from '../../../test/builders/buildTimeControl';
import { PLAYER_NAMES } from '../../../test/clock/gameActions';
import { launchRunningGame } from '../../../test/clock/launchRuntime';

it('records the flag at the deadline without any input', async () => {
  const app = await launchRunningGame();

  jest.advanceTimersByTime(60_000);

  expect(app.getGame().clock.status).toBe('flagged');
});

it('keeps the game open until 1.5 s after the flag', async () => {
  const app = await launchRunningGame();

  jest.advanceTimersByTime(61_499);

  expect(app.getGame().outcome).toBeNull();
});

it('saves the game 1.5 s after the flag', async () => {
  const app = await launchRunningGame();

  jest.advanceTimersByTime(61_500);

  expect(await app.listSavedGames()).toMatchObject([{ result: '0-1', termination: 'flag' }]);
});

it('checks again when the timeout fires before the deadline', async () => {
  const app = await launchRunningGame();
  app.services.timeSource.simulateSleep(-5);

  jest.advanceTimersByTime(60_005);

  expect(app.getGame().clock.status).toBe('flagged');
});

it('does not end the game after a press has revoked the flag', async () => {
  const app = await launchRunningGame();
  jest.advanceTimersByTime(60_100);

  app.dispatchCommand({ type: 'press', side: 'white' }, 59_990);
  jest.advanceTimersByTime(5_000);

  expect(app.getGame()).toMatchObject({ outcome: null, clock: { status: 'running' } });
});

it('does not apply the timeout of one game to the next', async () => {
  const app = await launchRunningGame();
  jest.advanceTimersByTime(60_100);

  app.startGame({ control: buildTimeControl({ baseMs: 1_000 }), names: PLAYER_NAMES });
  app.dispatchCommand({ type: 'start' });
  jest.advanceTimersByTime(2_499);

  expect(app.getGame().outcome).toBeNull();
});

describe('after device sleep', () => {
  it('records a flag at its true deadline', async () => {
    const app = await launchRunningGame();

    app.suspendApp(600_000);

    expect(app.getGame().clock.events.at(-1)).toMatchObject({ type: 'flag', t: 60_000 });
  });

  it('shortens the timeout by the duration of the sleep', async () => {
    const app = await launchRunningGame();

    app.suspendApp(50_000);
    jest.advanceTimersByTime(10_000);

    expect(app.getGame().clock.status).toBe('flagged');
  });
});

it('keeps a flag that fell in the background revocable until it has been on screen', async () => {
  const app = await launchRunningGame();

  app.services.appState.setForeground(false);
  jest.advanceTimersByTime(600_000);

  expect(app.getGame()).toMatchObject({ outcome: null, clock: { status: 'flagged' } });
});
