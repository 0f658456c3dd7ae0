import { buildLocalization } from '../../test/builders/buildLocalization';

const { formatters } = buildLocalization('en-GB');

it.each([
  ['2027-01-08T23:30:00.000Z', /^Today, 0?0:30$/],
  ['2027-01-08T19:41:00.000Z', /^Yesterday, 20:41$/],
  ['2027-01-07T19:41:00.000Z', /^Thursday,? 7 January, 20:41$/],
  ['2023-04-09', /^9 April 2023$/],
  [null, /^Unknown date$/],
])('formats the game start %p in local time', (startedAt, expectedPattern) => {
  expect(formatters.formatGameStart(startedAt)).toMatch(expectedPattern);
});

it.each([
  [6_240, '6.2 s'],
  [38_400, '38 s'],
  [259_000, '4:19'],
])('formats a think time of %i ms as %s', (durationMs, expectedText) => {
  expect(formatters.formatThinkTime(durationMs)).toBe(expectedText);
});

it.each([
  [18_000, '18 s'],
  [120_000, '2 min'],
  [150_000, '2 min 30 s'],
  [3_600_000, '1 h'],
  [3_800_000, '1 h 3 min'],
])('formats a time span of %i ms as %s', (durationMs, expectedText) => {
  expect(formatters.formatTimeSpan(durationMs)).toBe(expectedText);
});

it('leaves empty details out of a joined line', () => {
  expect(formatters.joinDetails(['Blitz', null, '', '42 moves'])).toBe('Blitz · 42 moves');
});
