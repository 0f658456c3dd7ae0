import { launchReadyGame, launchRunningGame } from '../../../test/clock/launchRuntime';

describe('a call', () => {
  it('pauses at the moment it began', async () => {
    const app = await launchRunningGame();
    jest.advanceTimersByTime(9_000);

    app.services.calls.startCall(4_000);

    expect(app.getGame().clock.events.at(-1)).toMatchObject({ type: 'pause', clockMs: 56_000 });
  });

  it('revokes a flag that fell during the call', async () => {
    const app = await launchRunningGame();
    app.suspendApp(600_000);

    app.services.calls.startCall(4_000);
    jest.advanceTimersByTime(5_000);

    expect(app.getGame()).toMatchObject({ outcome: null, isPausedByCall: true });
  });

  it('pauses a game that was restored from the draft', async () => {
    const app = await (await launchRunningGame()).relaunchRuntime();
    app.dispatchCommand({ type: 'resume' });

    app.services.calls.startCall(0);

    expect(app.getGame().isPausedByCall).toBe(true);
  });
});

it('unsubscribes from calls when the game ends', async () => {
  const app = await launchReadyGame();
  const unsubscribe = jest.fn();
  app.services.calls.subscribe = () => unsubscribe;
  app.dispatchCommand({ type: 'start' });

  app.abandonGame();

  expect(unsubscribe).toHaveBeenCalledTimes(1);
});
