import { applyAdjustmentStep, isValidAdjustedMs } from './adjustedTime';

it.each([
  [999, false],
  [1_000, true],
  [35_999_000, true],
  [35_999_001, false],
])('isValidAdjustedMs(%d) is %s', (remainingMs, expected) => {
  expect(isValidAdjustedMs(remainingMs)).toBe(expected);
});

it.each([
  ['keeps the fraction of a second', 8_350, 60_000, 68_350],
  ['stops at 0:00:01', 4_000, -10_000, 1_000],
  ['stops at 9:59:59', 35_990_000, 120_000, 35_999_000],
  ['adds no time when subtracting below 0:00:01', 400, -1_000, 400],
])('applyAdjustmentStep %s', (_, remainingMs, stepMs, expectedMs) => {
  expect(applyAdjustmentStep(remainingMs, stepMs)).toBe(expectedMs);
});
