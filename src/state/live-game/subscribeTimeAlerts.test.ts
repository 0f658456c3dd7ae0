import { buildTimeControl } from '../../../test/builders/buildTimeControl';
import { PLAYER_NAMES, WHITE_RESIGNS } from '../../../test/clock/gameActions';
import { launchRunningGame } from '../../../test/clock/launchRuntime';

function countSounds(app, soundName) {
  return app.services.audio.playSound.mock.calls.filter(([name]) => name === soundName).length;
}

function setWhiteTime(app, remainingMs) {
  app.dispatchCommand({ type: 'pause' });
  app.dispatchCommand({ type: 'adjust', side: 'white', remainingMs });
  app.dispatchCommand({ type: 'resume' });
}

describe('low-time alert', () => {
  it.each([
    { elapsedMs: 39_999, expectedCount: 0 },
    { elapsedMs: 40_000, expectedCount: 1 },
    { elapsedMs: 59_000, expectedCount: 1 },
  ])(
    'has played $expectedCount times after $elapsedMs ms of 1:00',
    async ({ elapsedMs, expectedCount }) => {
      const app = await launchRunningGame();

      jest.advanceTimersByTime(elapsedMs);

      expect(countSounds(app, 'lowTime')).toBe(expectedCount);
    },
  );

  it('follows lowTimeSec', async () => {
    const app = await launchRunningGame({ settings: { lowTimeSec: 45 } });

    jest.advanceTimersByTime(15_000);

    expect(countSounds(app, 'lowTime')).toBe(1);
  });

  it('is off when lowTimeSec is 0', async () => {
    const app = await launchRunningGame({ settings: { lowTimeSec: 0 } });

    jest.advanceTimersByTime(70_000);

    expect(countSounds(app, 'lowTime')).toBe(0);
  });

  it.each([
    { recoveredMs: 30_000, expectedCount: 1 },
    { recoveredMs: 30_001, expectedCount: 2 },
  ])(
    'plays $expectedCount times when the time recovers to $recoveredMs ms',
    async ({ recoveredMs, expectedCount }) => {
      const app = await launchRunningGame();
      jest.advanceTimersByTime(45_000);

      setWhiteTime(app, recoveredMs);
      jest.advanceTimersByTime(15_000);

      expect(countSounds(app, 'lowTime')).toBe(expectedCount);
    },
  );

  it('plays for each side', async () => {
    const app = await launchRunningGame();
    jest.advanceTimersByTime(45_000);

    app.dispatchCommand({ type: 'press', side: 'white' });
    jest.advanceTimersByTime(45_000);

    expect(countSounds(app, 'lowTime')).toBe(2);
  });

  it('plays when a press arrives before its overdue timeout', async () => {
    const app = await launchRunningGame();
    app.services.timeSource.simulateSleep(40_200);

    app.dispatchCommand({ type: 'press', side: 'white' });

    expect(countSounds(app, 'lowTime')).toBe(1);
  });

  it('does not play for a clock that starts below the threshold', async () => {
    const app = await launchRunningGame({ control: buildTimeControl({ baseMs: 10_000 }) });

    jest.advanceTimersByTime(9_000);

    expect(countSounds(app, 'lowTime')).toBe(0);
  });

  it('is dropped when the threshold was crossed in the background', async () => {
    const app = await launchRunningGame();

    app.suspendApp(40_100);
    jest.advanceTimersByTime(10_000);

    expect(countSounds(app, 'lowTime')).toBe(0);
  });

  it('is armed again in the next game', async () => {
    const control = buildTimeControl({ baseMs: 25_000 });
    const app = await launchRunningGame({ control });
    jest.advanceTimersByTime(6_000);

    app.startGame({ control, names: PLAYER_NAMES });
    app.dispatchCommand({ type: 'start' });
    jest.advanceTimersByTime(6_000);

    expect(countSounds(app, 'lowTime')).toBe(2);
  });

  it('does not play after the game has ended', async () => {
    const app = await launchRunningGame();

    app.dispatchCommand({ type: 'end', outcome: WHITE_RESIGNS });
    jest.advanceTimersByTime(70_000);

    expect(countSounds(app, 'lowTime')).toBe(0);
  });
});

describe('voice', () => {
  const voiceOptions = { isPro: true, settings: { voice: true } };

  function listSpokenTexts(app) {
    return app.services.speech.speakText.mock.calls.map(([text]) => text);
  }

  it('speaks in the language of the app', async () => {
    const app = await launchRunningGame({
      isPro: true,
      settings: { voice: true, language: 'de' },
      control: buildTimeControl({ baseMs: 121_000 }),
    });

    jest.advanceTimersByTime(1_000);

    expect(app.services.speech.speakText).toHaveBeenCalledWith('Weiß, 2 Minuten', 'de');
  });

  it('announces each full minute under five, and ten seconds', async () => {
    const app = await launchRunningGame({
      ...voiceOptions,
      control: buildTimeControl({ baseMs: 360_000 }),
    });

    jest.advanceTimersByTime(360_000);

    expect(listSpokenTexts(app)).toEqual([
      'White, 4 minutes',
      'White, 3 minutes',
      'White, 2 minutes',
      'White, 1 minute',
      'White, ten seconds',
    ]);
  });

  it('passes the color and the language tag to the speech engine', async () => {
    const app = await launchRunningGame(voiceOptions);

    app.dispatchCommand({ type: 'press', side: 'white' });
    jest.advanceTimersByTime(50_000);

    expect(app.services.speech.speakText.mock.calls).toEqual([['Black, ten seconds', 'en']]);
  });

  it('announces a threshold again when it is crossed again', async () => {
    const app = await launchRunningGame(voiceOptions);
    jest.advanceTimersByTime(52_000);

    setWhiteTime(app, 12_000);
    jest.advanceTimersByTime(3_000);

    expect(listSpokenTexts(app)).toEqual(['White, ten seconds', 'White, ten seconds']);
  });

  it.each([
    ['for a free user', { ...voiceOptions, isPro: false }],
    ['when the setting is off', { isPro: true }],
  ])('is silent %s', async (_description, options) => {
    const app = await launchRunningGame(options);

    jest.advanceTimersByTime(55_000);

    expect(listSpokenTexts(app)).toEqual([]);
  });

  it('drops an announcement whose timeout fires over 1 s late', async () => {
    const app = await launchRunningGame(voiceOptions);
    jest.advanceTimersByTime(45_000);

    app.services.timeSource.simulateSleep(1_001);
    jest.advanceTimersByTime(8_000);

    expect(listSpokenTexts(app)).toEqual([]);
  });

  it('plays a tone when the device has no voice for the language', async () => {
    const app = await launchRunningGame(voiceOptions);
    app.services.speech.speakText.mockResolvedValue(false);

    await jest.advanceTimersByTimeAsync(50_000);

    expect(countSounds(app, 'announcement')).toBe(1);
  });

  it('drops the tone when the speech engine replies over 1 s late', async () => {
    const app = await launchRunningGame(voiceOptions);
    app.services.speech.speakText.mockImplementation(
      () => new Promise((resolve) => setTimeout(resolve, 1_001, false)),
    );

    await jest.advanceTimersByTimeAsync(55_000);

    expect(countSounds(app, 'announcement')).toBe(0);
  });

  it('stops speaking when the game ends', async () => {
    const app = await launchRunningGame(voiceOptions);
    jest.advanceTimersByTime(50_000);

    app.dispatchCommand({ type: 'end', outcome: WHITE_RESIGNS });

    expect(app.services.speech.stopSpeaking).toHaveBeenCalledTimes(1);
  });
});
