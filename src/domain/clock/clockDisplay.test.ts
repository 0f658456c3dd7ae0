import { formatClockTime, formatRemainingTime, getMsUntilDisplayChange } from './clockDisplay';

it.each([
  [0, '0:00.0'],
  [1, '0:00.1'],
  [8_301, '0:08.4'],
  [19_900, '0:19.9'],
  [19_901, '0:20'],
  [20_000, '0:20'],
  [20_001, '0:21'],
  [59_001, '1:00'],
  [3_599_001, '1:00:00'],
  [35_999_000, '9:59:59'],
])('formats a clock at %i ms as %s', (remainingMs, expectedText) => {
  expect(formatClockTime(remainingMs)).toBe(expectedText);
});

it.each([
  [0, '0:00'],
  [1, '0:01'],
  [8_001, '0:09'],
])('formats a remaining time of %i ms as %s', (remainingMs, expectedText) => {
  expect(formatRemainingTime(remainingMs)).toBe(expectedText);
});

it.each([
  [60_000, 1_000],
  [59_250, 250],
  [20_400, 400],
  [20_000, 100],
  [8_330, 30],
  [1, 1],
])('changes the display of %i ms after %i ms', (remainingMs, expectedMs) => {
  expect(getMsUntilDisplayChange(remainingMs)).toBe(expectedMs);
});
