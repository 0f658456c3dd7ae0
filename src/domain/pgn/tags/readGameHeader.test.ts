import { readGameHeader } from './readGameHeader';

it.each([
  ['a date', { Date: '2023.04.09' }, '2023-04-09'],
  ['a date with hyphens and no padding', { Date: '2023-4-9' }, '2023-04-09'],
  ['a day-first date with dots', { Date: '09.04.2023' }, '2023-04-09'],
  ['an ambiguous date with slashes', { Date: '09/04/2023' }, null],
  ['an unknown date', { Date: '????.??.??' }, null],
  ['a partial date', { Date: '2023.04.??' }, null],
  ['an impossible date', { Date: '2023.02.30' }, null],
  ['no date', {}, null],
  ['UTCDate alone', { UTCDate: '2023.04.09' }, '2023-04-09'],
  [
    'UTC tags and an unknown Date',
    { Date: '????.??.??', UTCDate: '2023.04.09', UTCTime: '07:41:19' },
    '2023-04-09T07:41:19.000Z',
  ],
  [
    'UTC tags whose local day is Date',
    { Date: '2023.04.10', UTCDate: '2023.04.09', UTCTime: '23:00:00' },
    '2023-04-09T23:00:00.000Z',
  ],
  [
    'UTC tags of another day',
    { Date: '2023.04.09', UTCDate: '2023.04.11', UTCTime: '07:41:19' },
    '2023-04-09',
  ],
  ['an impossible UTCTime', { UTCDate: '2023.04.09', UTCTime: '25:00:00' }, '2023-04-09'],
  [
    'the UTCTime of a study chapter',
    { UTCDate: '2023.04.09', UTCTime: '07:41:19', ChapterName: 'One' },
    '2023-04-09',
  ],
])('reads the start of a game with %s', (_, tags, expectedStartedAt) => {
  expect(readGameHeader(tags).startedAt).toBe(expectedStartedAt);
});

it.each(['?', '-', ' '])('reads the name "%s" as an unnamed player', (name) => {
  expect(readGameHeader({ White: name }).whiteName).toBe('');
});

it('trims and composes a name', () => {
  expect(readGameHeader({ Black: ' Zoe\u0308 ' }).blackName).toBe('Zoë');
});

it('shortens a name to 60 code units without splitting a surrogate pair', () => {
  expect(readGameHeader({ White: `${'a'.repeat(59)}😀` }).whiteName).toBe('a'.repeat(59));
});
