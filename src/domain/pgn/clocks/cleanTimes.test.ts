import { buildTimeControl } from '../../../../test/builders/buildTimeControl';
import { cleanTimes } from './cleanTimes';

const CLASSICAL = buildTimeControl({ baseMs: 5_400_000, mode: 'fischer', incMs: 30_000 });
const BLITZ = buildTimeControl({ baseMs: 180_000 });
const TWO_PERIODS = buildTimeControl({
  baseMs: 5_400_000,
  additionalPeriods: [{ afterMoveNumber: 2, addedMs: 1_800_000, incMs: 0 }],
});

function cleanSeconds(readings, control) {
  const white = readings.map((seconds) => ({ clockMs: seconds * 1_000, elapsedMs: null }));
  return cleanTimes({ white, black: [] }, control).white.map(({ clockMs }) =>
    clockMs === null ? null : clockMs / 1_000,
  );
}

it.each([
  ['zero in the middle of a game', null, [5_400, 0, 5_300], [5_400, null, 5_300]],
  ['zero after a large reading', null, [5_400, 5_300, 0], [5_400, 5_300, null]],
  ['102 hours', null, [5_400, 367_980, 5_300], [5_400, null, 5_300]],
  ['a first reading far below the second', null, [55, 5_475, 5_480], [null, 5_475, 5_480]],
  ['a single reading far below both neighbors', CLASSICAL, [5_400, 3, 5_300], [5_400, null, 5_300]],
  [
    'a single reading far above both neighbors',
    CLASSICAL,
    [900, 800, 5_000, 700],
    [900, 800, null, 700],
  ],
  [
    'a reading that a relay repeated',
    CLASSICAL,
    [4_034, 4_034, 4_034, 3_900],
    [null, null, null, 3_900],
  ],
])('removes %s', (_, control, readings, expectedReadings) => {
  expect(cleanSeconds(readings, control)).toEqual(expectedReadings);
});

it.each([
  ['zero at the end of a time scramble', BLITZ, [2, 1, 0, 0]],
  ['the equal readings of premoves', BLITZ, [180, 180, 180, 179]],
  ['the low reading before a period is added', TWO_PERIODS, [2_000, 100, 1_850]],
])('keeps %s', (_, control, readings) => {
  expect(cleanSeconds(readings, control)).toEqual(readings);
});
