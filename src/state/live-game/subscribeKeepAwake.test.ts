import { WHITE_RESIGNS } from '../../../test/clock/gameActions';
import { launchRunningGame } from '../../../test/clock/launchRuntime';

it('keeps the screen on with one request while the clock runs', async () => {
  const app = await launchRunningGame();

  app.dispatchCommand({ type: 'press', side: 'white' });

  expect(app.services.keepAwake.setKeepAwake.mock.calls).toEqual([[true]]);
});

it.each([{ type: 'pause' }, { type: 'end', outcome: WHITE_RESIGNS }])(
  'releases the screen on $type',
  async (command) => {
    const app = await launchRunningGame();

    app.dispatchCommand(command);

    expect(app.services.keepAwake.setKeepAwake).toHaveBeenLastCalledWith(false);
  },
);

it('releases the screen when a flag has ended the game', async () => {
  const app = await launchRunningGame();

  jest.advanceTimersByTime(61_500);

  expect(app.services.keepAwake.setKeepAwake).toHaveBeenLastCalledWith(false);
});
