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

it.each([
  ['de-DE', '1.234,5'],
  ['fa-IR', '۱٬۲۳۴٫۵'],
])('formats a number for %s', (deviceTag, expectedText) => {
  expect(buildLocalization(deviceTag).formatters.formatNumber(1234.5)).toBe(expectedText);
});

it.each([
  ['de-DE', 'Dezember 2026'],
  ['ja-JP', '2026年12月'],
  ['fa-IR', 'دسامبر ۲۰۲۶'],
])('names the Gregorian month for %s', (deviceTag, expectedText) => {
  const epochMs = Date.parse('2026-12-17T12:00:00.000Z');

  expect(buildLocalization(deviceTag).formatters.formatDate(epochMs, 'monthAndYear')).toBe(
    expectedText,
  );
});

it.each(['ar-EG', 'ar-MA', 'de-CH'])(
  'formats a count inside a sentence like other numbers for %s',
  (deviceTag) => {
    const localization = buildLocalization(deviceTag);

    const sentence = localization.t('chess.gameCount', { count: 1200 });

    expect(sentence).toContain(localization.formatters.formatNumber(1200));
  },
);
