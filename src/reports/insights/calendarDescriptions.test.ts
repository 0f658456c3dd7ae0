import { buildLocalization } from '../../../test/builders/buildLocalization';
import { formatMonthTitle } from './calendarDescriptions';

it.each([
  ['fr-FR', 'Décembre 2026'],
  ['ja-JP', '2026年12月'],
])('writes the title of a month in %s as %s', (deviceTag, expectedTitle) => {
  const epochMs = Date.parse('2026-12-17T12:00:00.000Z');

  expect(formatMonthTitle(buildLocalization(deviceTag), epochMs)).toBe(expectedTitle);
});
