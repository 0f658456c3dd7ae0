import { buildTimeControl } from '../../../../test/builders/buildTimeControl';
import { getRemainingAtPressMs } from '../../clock/clockEvent';
import { buildImportedEvents } from './buildImportedEvents';

const BLITZ = buildTimeControl({ baseMs: 180_000, mode: 'fischer', incMs: 2_000 });
const DELAY = buildTimeControl({ baseMs: 180_000, mode: 'usdelay', incMs: 5_000 });
const TWO_PERIODS = buildTimeControl({
  baseMs: 600_000,
  additionalPeriods: [{ afterMoveNumber: 2, addedMs: 1_800_000, incMs: 0 }],
});

/** Gives both sides the same times. */
function buildTimes({ clocksMs = [], elapsedTimesMs = [] }) {
  const moveTimes = Array.from(
    { length: Math.max(clocksMs.length, elapsedTimesMs.length) },
    (_, index) => ({
      clockMs: clocksMs[index] ?? null,
      elapsedMs: elapsedTimesMs[index] ?? null,
    }),
  );
  return { white: moveTimes, black: moveTimes };
}

function buildWhitePresses(sideTimes, control) {
  return buildImportedEvents(buildTimes(sideTimes), control, null).filter(
    ({ side }) => side === 'white',
  );
}

describe('think times', () => {
  it.each([
    ['are the decrease plus the increment', BLITZ, [181_000, 175_000], [1_000, 8_000]],
    ['are 0 for an untimed first move', BLITZ, [180_000, 175_000], [0, 7_000]],
    [
      'are unknown on both sides of a missing reading',
      BLITZ,
      [181_000, null, 170_000],
      [1_000, null, null],
    ],
    ['are 0 for a rise within the sampling error', BLITZ, [181_000, 184_000], [1_000, 0]],
    ['are unknown for a larger rise', BLITZ, [181_000, 200_000], [1_000, null]],
    ['include the delay, and are unknown within it', DELAY, [170_000, 170_000], [15_000, null]],
    ['are unknown without a control', null, [181_000, 175_000], [null, null]],
  ])('%s', (_, control, clocksMs, expectedMs) => {
    expect(buildWhitePresses({ clocksMs }, control).map(({ thinkMs }) => thinkMs)).toEqual(
      expectedMs,
    );
  });

  it('come from the elapsed time where the file has one', () => {
    const [press] = buildWhitePresses({ clocksMs: [181_000], elapsedTimesMs: [1_400] }, BLITZ);

    expect(press.thinkMs).toBe(1_400);
  });
});

it('builds a press with null times for a ply without any', () => {
  expect(buildWhitePresses({ clocksMs: [null] }, null)).toEqual([
    {
      type: 'press',
      t: null,
      side: 'white',
      clockMs: null,
      thinkMs: null,
      bonusMs: 0,
      periodAddedMs: 0,
    },
  ]);
});

it('accumulates the think times of both sides in t', () => {
  const events = buildImportedEvents(buildTimes({ elapsedTimesMs: [1_000, 5_000] }), null, null);

  expect(events.map(({ t }) => t)).toEqual([1_000, 2_000, 7_000, 12_000]);
});

it('computes the readings of a game that has only elapsed times', () => {
  const presses = buildWhitePresses({ elapsedTimesMs: [0, 10_000, 500] }, BLITZ);

  expect(presses.map(({ clockMs }) => clockMs)).toEqual([180_000, 172_000, 173_500]);
});

it('leaves a single missing reading null although its elapsed time is known', () => {
  const presses = buildWhitePresses(
    { clocksMs: [181_000, null, 170_000], elapsedTimesMs: [1_000, 9_000, 6_000] },
    BLITZ,
  );

  expect(presses[1].clockMs).toBeNull();
});

describe('a period that the clock adds late', () => {
  it('is credited where the reading jumps', () => {
    const presses = buildWhitePresses(
      { clocksMs: [500_000, 400_000, 300_000, 2_040_000] },
      TWO_PERIODS,
    );

    expect(presses[3]).toMatchObject({ periodAddedMs: 1_800_000, thinkMs: 60_000 });
  });

  it('counts as time left when the move that shows it has used it', () => {
    const presses = buildWhitePresses({ clocksMs: [500_000, 60_000, 1_260_000] }, TWO_PERIODS);

    expect(getRemainingAtPressMs(presses[2])).toBe(1_260_000);
  });
});

describe('a flag', () => {
  it('ends a think as long as the last reading of that side', () => {
    const events = buildImportedEvents(buildTimes({ clocksMs: [170_000] }), BLITZ, 'white');

    expect(events.at(-1)).toEqual({
      type: 'flag',
      t: 194_000,
      side: 'white',
      clockMs: 0,
      thinkMs: 170_000,
    });
  });

  it('has no event in a game without times', () => {
    const events = buildImportedEvents(buildTimes({ clocksMs: [null] }), BLITZ, 'white');

    expect(events.map(({ type }) => type)).toEqual(['press', 'press']);
  });
});
