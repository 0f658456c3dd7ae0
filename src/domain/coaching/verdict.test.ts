import { buildPacedGame, repeatValue } from '../../../test/builders/buildPacedGame';
import { buildTimeControl } from '../../../test/builders/buildTimeControl';
import { getVerdict, getVerdictEvidence } from './verdict';

const FISCHER_3_2 = buildTimeControl({ baseMs: 180_000, mode: 'fischer', incMs: 2_000 });
const ODDS_5_TO_2 = buildTimeControl({ baseMs: 300_000, black: { baseMs: 120_000 } });

describe('ten moves with under 10% of the base time', () => {
  // The first move leaves `remainingMs` of 5:00, so the threshold is 30 s.
  it.each([
    { remainingMs: 29_999, moveCount: 10, expected: 'scrambled' },
    { remainingMs: 29_999, moveCount: 9, expected: 'clean' },
    { remainingMs: 30_000, moveCount: 10, expected: 'clean' },
  ])(
    'is $expected for $moveCount moves from $remainingMs ms',
    ({ remainingMs, moveCount, expected }) => {
      const whiteTimesMs = [300_000 - remainingMs, ...repeatValue(moveCount - 1, 1_000)];

      expect(getVerdict(buildPacedGame({ whiteTimesMs }), 'white')).toBe(expected);
    },
  );

  // Each later move takes exactly the increment, so all ten presses have `remainingMs` left.
  it.each([
    { remainingMs: 17_999, expected: 'scrambled' },
    { remainingMs: 18_000, expected: 'clean' },
  ])('is $expected at $remainingMs ms before the increment in 3+2', ({ remainingMs, expected }) => {
    const whiteTimesMs = [180_000 - remainingMs, ...repeatValue(9, 2_000)];
    const game = buildPacedGame({ controlSnapshot: FISCHER_3_2, whiteTimesMs });

    expect(getVerdict(game, 'white')).toBe(expected);
  });

  it.each([
    { side: 'black', firstThinkMs: 108_001, expected: 'scrambled' },
    { side: 'black', firstThinkMs: 108_000, expected: 'clean' },
    { side: 'white', firstThinkMs: 270_001, expected: 'scrambled' },
    { side: 'white', firstThinkMs: 270_000, expected: 'clean' },
  ])(
    'is $expected for $side after $firstThinkMs ms with odds of 5:00 to 2:00',
    ({ side, firstThinkMs, expected }) => {
      const timesMs = [firstThinkMs, ...repeatValue(9, 200)];
      const game = buildPacedGame({ controlSnapshot: ODDS_5_TO_2, [`${side}TimesMs`]: timesMs });

      expect(getVerdict(game, side)).toBe(expected);
    },
  );

  it('reports the number of moves and the threshold', () => {
    const whiteTimesMs = [165_000, ...repeatValue(12, 2_000)];
    const game = buildPacedGame({ controlSnapshot: FISCHER_3_2, whiteTimesMs });

    expect(getVerdictEvidence(game, 'white')).toEqual({
      verdict: 'scrambled',
      moveCount: 13,
      thresholdMs: 18_000,
    });
  });
});

describe.each([
  { name: 'without a bonus', control: buildTimeControl(), baseMs: 300_000 },
  { name: 'before the increment', control: FISCHER_3_2, baseMs: 180_000 },
  { name: 'with time odds', control: ODDS_5_TO_2, baseMs: 120_000 },
  {
    name: 'before the time of the next period',
    control: buildTimeControl({
      additionalPeriods: [{ afterMoveNumber: 1, addedMs: 60_000, incMs: 0 }],
    }),
    baseMs: 300_000,
  },
])('one move with under 5 s $name', ({ control, baseMs }) => {
  it.each([
    { remainingMs: 4_999, expected: 'scrambled' },
    { remainingMs: 5_000, expected: 'clean' },
    { remainingMs: 1, expected: 'scrambled' },
    { remainingMs: 0, expected: 'flagged' },
  ])('is $expected at $remainingMs ms', ({ remainingMs, expected }) => {
    const game = buildPacedGame({ controlSnapshot: control, blackTimesMs: [baseMs - remainingMs] });

    expect(getVerdict(game, 'black')).toBe(expected);
  });
});

describe('flag fall', () => {
  const whiteTimesMs = [100_000, 100_000, 100_000];

  it('reports the move that was not completed', () => {
    const game = buildPacedGame({ whiteTimesMs, result: '0-1', termination: 'flag' });

    expect(getVerdictEvidence(game, 'white')).toEqual({ verdict: 'flagged', moveNumber: 3 });
  });

  it('is flagged in a draw too', () => {
    const game = buildPacedGame({ whiteTimesMs, result: '1/2-1/2', termination: 'flag' });

    expect(getVerdict(game, 'white')).toBe('flagged');
  });

  it('judges the opponent by their own clock', () => {
    const game = buildPacedGame({ whiteTimesMs, result: '0-1', termination: 'flag' });

    expect(getVerdictEvidence(game, 'black')).toEqual({
      verdict: 'clean',
      lowestRemainingMs: 298_000,
    });
  });
});

it.each([
  { name: 'an abandoned game', overrides: { result: '*', termination: 'abandoned' } },
  { name: 'an unknown control', overrides: { controlSnapshot: null } },
  { name: 'a game without clock events', overrides: { events: [] } },
  {
    name: 'a loss on time without clock readings',
    overrides: {
      result: '0-1',
      termination: 'flag',
      events: [{ type: 'flag', t: null, side: 'white', clockMs: 0, thinkMs: null }],
    },
  },
])('gives no verdict for $name', ({ overrides }) => {
  expect(getVerdict(buildPacedGame(overrides), 'white')).toBeNull();
});
