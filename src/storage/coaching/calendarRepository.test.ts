import { buildPacedGame } from '../../../test/builders/buildPacedGame';
import { openSeededDatabase } from '../../../test/builders/insightsDatabase';
import { listCalendarWeeks } from '../../domain/coaching/calendar';
import { getCalendarMonth } from './calendarRepository';

async function loadMonth(yearAndMonth, games, playerKey = 'ana') {
  const database = await openSeededDatabase(games);
  return getCalendarMonth(database, playerKey, Date.parse(`${yearAndMonth}-15`));
}

function buildGamesAt(startTimes) {
  return startTimes.map((startedAt) => buildPacedGame({ startedAt }));
}

function getCountsByDayNumber({ days }) {
  const entries = days.map((day, dayIndex) => [dayIndex + 1, day.gameCount]);
  return Object.fromEntries(entries.filter(([, gameCount]) => gameCount > 0));
}

it('starts the new year at local midnight', async () => {
  const games = buildGamesAt(['2026-12-31T23:59:59+01:00', '2027-01-01T00:00:00+01:00']);

  expect(getCountsByDayNumber(await loadMonth('2027-01', games))).toEqual({ 1: 1 });
});

it('gives the day on which daylight saving ends 25 hours', async () => {
  const games = buildGamesAt([
    '2026-10-25T00:00:00+02:00',
    '2026-10-25T23:30:00+01:00',
    '2026-10-26T00:00:00+01:00',
  ]);

  expect(getCountsByDayNumber(await loadMonth('2026-10', games))).toEqual({ 25: 2, 26: 1 });
});

it('gives the day on which daylight saving begins 23 hours', async () => {
  const games = buildGamesAt(['2026-03-29T00:00:00+01:00', '2026-03-30T00:30:00+02:00']);

  expect(getCountsByDayNumber(await loadMonth('2026-03', games))).toEqual({ 29: 1, 30: 1 });
});

it('shows a date without a time on that day', async () => {
  expect(getCountsByDayNumber(await loadMonth('2024-02', buildGamesAt(['2024-02-29'])))).toEqual({
    29: 1,
  });
});

it('leaves out a game with an unknown date', async () => {
  const month = await loadMonth('2027-01', buildGamesAt([null, '2027-01-05']));

  expect(getCountsByDayNumber(month)).toEqual({ 5: 1 });
});

it.each([
  { playerKey: 'ana', expected: 1 },
  { playerKey: null, expected: 2 },
])(
  'counts $expected of a named and an unnamed game for $playerKey',
  async ({ playerKey, expected }) => {
    const games = [buildPacedGame(), buildPacedGame({ whiteName: '', blackName: '' })];

    expect(getCountsByDayNumber(await loadMonth('2027-01', games, playerKey))).toEqual({
      7: expected,
    });
  },
);

it('adds the time of both clocks once per game', async () => {
  const games = [
    buildPacedGame({ whiteTimesMs: [10_000], blackTimesMs: [20_000] }),
    buildPacedGame({ whiteTimesMs: [3_000], blackTimesMs: [4_000] }),
  ];

  expect((await loadMonth('2027-01', games, null)).days[6].durationMs).toBe(37_000);
});

it('finds the nearest games outside an empty month', async () => {
  const startTimes = ['2020-01-01T10:00Z', '2021-06-01T10:00Z', '2026-02-01T10:00Z'];

  expect(await loadMonth('2024-01', buildGamesAt(startTimes))).toMatchObject({
    previousGameMs: Date.parse('2021-06-01T10:00Z'),
    nextGameMs: Date.parse('2026-02-01T10:00Z'),
  });
});

it.each([
  { weekdayName: 'Monday', firstWeekday: 1, expected: 4 },
  { weekdayName: 'Sunday', firstWeekday: 0, expected: 5 },
  { weekdayName: 'Saturday', firstWeekday: 6, expected: 6 },
])(
  'puts Friday, 1 January 2027 at index $expected of a week from $weekdayName',
  async ({ firstWeekday, expected }) => {
    const month = await loadMonth('2027-01', []);

    const [firstWeek] = listCalendarWeeks(month, firstWeekday);

    expect(firstWeek.indexOf(month.days[0])).toBe(expected);
  },
);
