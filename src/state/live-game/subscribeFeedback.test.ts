import { buildTimeControl } from '../../../test/builders/buildTimeControl';
import { parseUci } from '../../../test/clock/gameActions';
import { launchReadyGame, launchRunningGame } from '../../../test/clock/launchRuntime';

const WHITE_PRESS = { type: 'press', side: 'white' };
const BLACK_PRESS = { type: 'press', side: 'black' };
const FIRST_MOVE = { type: 'move', move: parseUci('e2e4') };

it('loads the sounds before the first press', async () => {
  const app = await launchReadyGame();

  expect(app.services.audio.prepareSounds).toHaveBeenCalled();
});

it.each([
  ['a press by each side', [WHITE_PRESS, BLACK_PRESS], ['whitePress', 'blackPress']],
  ['a move on the board', [FIRST_MOVE], ['whitePress']],
  ['a press and its catch-up move', [WHITE_PRESS, FIRST_MOVE], ['whitePress']],
  ['a press and its undo', [WHITE_PRESS, { type: 'undo' }], ['whitePress']],
  ['a tap by the side that is not on move', [BLACK_PRESS], []],
  ['a tap during a pause', [{ type: 'pause' }, WHITE_PRESS], []],
])('plays one sound per accepted press for %s', async (_description, commands, expectedSounds) => {
  const app = await launchRunningGame();

  commands.forEach((command) => app.dispatchCommand(command));

  expect(app.services.audio.playSound.mock.calls.flat()).toEqual(expectedSounds);
});

it("plays Black's sound for the tap of a tournament start", async () => {
  const app = await launchReadyGame({ control: buildTimeControl({ isTournamentStart: true }) });

  app.dispatchCommand(BLACK_PRESS);

  expect(app.services.audio.playSound.mock.calls).toEqual([['blackPress']]);
});

it('vibrates differently for a press, low time and a flag', async () => {
  const app = await launchRunningGame();

  app.dispatchCommand(WHITE_PRESS);
  jest.advanceTimersByTime(70_000);

  expect(app.services.haptics.playVibration.mock.calls.flat()).toEqual([
    'press',
    'lowTime',
    'flag',
  ]);
});

it('plays no sound when the setting is off', async () => {
  const app = await launchRunningGame({ settings: { sound: false } });

  app.dispatchCommand(WHITE_PRESS);

  expect(app.services.audio.playSound).not.toHaveBeenCalled();
});

it('does not vibrate when the setting is off', async () => {
  const app = await launchRunningGame({ settings: { vibration: false } });

  app.dispatchCommand(WHITE_PRESS);

  expect(app.services.haptics.playVibration).not.toHaveBeenCalled();
});

it('plays no sound for a flag that fell in the background', async () => {
  const app = await launchRunningGame();

  app.suspendApp(90_000);

  expect(app.services.audio.playSound).not.toHaveBeenCalled();
});

describe.each([
  ['rejects', (error) => () => Promise.reject(error)],
  [
    'throws',
    (error) => () => {
      throw error;
    },
  ],
])('when every sound and vibration %s', (_description, createFailure) => {
  const error = new Error('Device failure');

  async function launchFailingGame() {
    const app = await launchRunningGame();
    app.services.audio.playSound.mockImplementation(createFailure(error));
    app.services.haptics.playVibration.mockImplementation(createFailure(error));
    return app;
  }

  it('still plays the game to its flag', async () => {
    const app = await launchFailingGame();

    app.dispatchCommand(WHITE_PRESS);
    jest.advanceTimersByTime(61_500);

    expect(await app.listSavedGames()).toMatchObject([{ result: '1-0', termination: 'flag' }]);
  });

  it('logs the error', async () => {
    const app = await launchFailingGame();

    app.dispatchCommand(WHITE_PRESS);
    await jest.advanceTimersByTimeAsync(0);

    expect(app.services.logError).toHaveBeenCalledWith(error);
  });
});
