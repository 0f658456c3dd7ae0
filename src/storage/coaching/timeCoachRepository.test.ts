import {
  buildPacedGame,
  buildPacedGames,
  FLAGGED_TIMES_MS,
  repeatValue,
  SCRAMBLED_TIMES_MS,
} from '../../../test/builders/buildPacedGame';
import { buildTimeControl } from '../../../test/builders/buildTimeControl';
import { loadTimeCoach, openSeededDatabase } from '../../../test/builders/insightsDatabase';
import { listCategoryCounts } from './timeCoachRepository';

const RAPID_CONTROL = buildTimeControl({ baseMs: 900_000 });

async function countGamesByBucket(startTimes, options) {
  const games = startTimes.map((startedAt) => buildPacedGame({ startedAt }));
  const { buckets } = await loadTimeCoach(games, options);
  return buckets.map(({ summary }) => summary.gameCount);
}

describe('trend buckets', () => {
  it('keeps a week together across the new year', async () => {
    const counts = await countGamesByBucket([
      '2026-12-27T23:59:59+01:00',
      '2026-12-28T00:00:00+01:00',
      '2027-01-03T23:59:59+01:00',
      '2027-01-04T00:00:00+01:00',
    ]);

    expect(counts).toEqual([0, 0, 0, 0, 0, 1, 2, 1]);
  });

  it('splits months at local midnight of the new year', async () => {
    const startTimes = ['2026-12-31T23:59:59+01:00', '2027-01-01T00:00:00+01:00'];

    const counts = await countGamesByBucket(startTimes, { interval: 'month' });

    expect(counts).toEqual([0, 0, 0, 0, 0, 0, 1, 1]);
  });

  it('gives the week in which daylight saving ends 169 hours', async () => {
    const counts = await countGamesByBucket([
      '2026-10-19T00:00:00+02:00',
      '2026-10-25T23:30:00+01:00',
      '2026-10-26T00:00:00+01:00',
    ]);

    expect(counts).toEqual([0, 0, 0, 0, 0, 0, 2, 1]);
  });

  it('gives the week in which daylight saving begins 167 hours', async () => {
    const counts = await countGamesByBucket([
      '2026-03-22T23:30:00+01:00',
      '2026-03-23T00:00:00+01:00',
      '2026-03-30T00:30:00+02:00',
    ]);

    expect(counts).toEqual([0, 0, 0, 0, 0, 1, 1, 1]);
  });

  it('starts weeks on the first weekday of the locale', async () => {
    const saturdayAndSunday = ['2027-01-02T12:00:00+01:00', '2027-01-03T12:00:00+01:00'];

    const counts = await countGamesByBucket(saturdayAndSunday, { firstWeekday: 0 });

    expect(counts).toEqual([0, 0, 0, 0, 0, 0, 1, 1]);
  });

  it('ends with the latest game when all games are old', async () => {
    expect(await countGamesByBucket(['2019-05-02', '2019-05-16'])).toEqual([
      0, 0, 0, 0, 0, 1, 0, 1,
    ]);
  });

  it('leaves out a game dated in the future', async () => {
    const counts = await countGamesByBucket(['2027-01-05', '2027-01-06', '2207-01-05']);

    expect(counts).toEqual([0, 0, 0, 0, 0, 0, 0, 2]);
  });

  it('leaves out a game with an unknown date', async () => {
    expect(await countGamesByBucket([null, '2027-01-05'])).toEqual([0, 0, 0, 0, 0, 0, 0, 1]);
  });
});

describe('verdict shares', () => {
  it('divides a week between the three verdicts', async () => {
    const { buckets } = await loadTimeCoach([
      ...buildPacedGames(5),
      ...buildPacedGames(2, { whiteTimesMs: SCRAMBLED_TIMES_MS }),
      buildPacedGame({ whiteTimesMs: FLAGGED_TIMES_MS }),
    ]);

    expect(buckets[7].summary.verdictShares).toEqual({
      clean: 5 / 8,
      scrambled: 2 / 8,
      flagged: 1 / 8,
    });
  });

  it('never mixes categories', async () => {
    const games = [buildPacedGame(), buildPacedGame({ controlSnapshot: RAPID_CONTROL })];

    expect((await loadTimeCoach(games)).overall.gameCount).toBe(1);
  });

  it('counts both sides of an unnamed game, as one game, for Everyone', async () => {
    const game = buildPacedGame({ whiteName: '', blackName: '', whiteTimesMs: SCRAMBLED_TIMES_MS });

    const { overall } = await loadTimeCoach([game], { playerKey: null });

    expect(overall.timeTroubleShare).toEqual({ value: 0.5, gameCount: 1 });
  });
});

describe('time left at move 40', () => {
  it('averages only the games that reached it', async () => {
    const { overall } = await loadTimeCoach([
      buildPacedGame({ whiteTimesMs: repeatValue(40, 5_000) }),
      buildPacedGame({ whiteTimesMs: repeatValue(50, 4_000) }),
      buildPacedGame({ whiteTimesMs: repeatValue(39, 1_000) }),
    ]);

    expect(overall.move40RemainingMs).toEqual({ value: (100_000 + 140_000) / 2, gameCount: 2 });
  });

  it('is read before the time of the next period', async () => {
    const additionalPeriods = [{ afterMoveNumber: 40, addedMs: 60_000, incMs: 0 }];
    const game = buildPacedGame({
      controlSnapshot: buildTimeControl({ additionalPeriods }),
      whiteTimesMs: repeatValue(40, 5_000),
    });

    expect((await loadTimeCoach([game])).overall.move40RemainingMs.value).toBe(100_000);
  });
});

it('scores time trouble against clean games, without unfinished games', async () => {
  const { overall } = await loadTimeCoach([
    buildPacedGame({ whiteTimesMs: FLAGGED_TIMES_MS, result: '0-1' }),
    buildPacedGame({ whiteTimesMs: SCRAMBLED_TIMES_MS, result: '1/2-1/2' }),
    ...buildPacedGames(3, { result: '1-0' }),
    buildPacedGame({ result: '0-1' }),
    buildPacedGame({ result: '*', termination: 'unknown' }),
  ]);

  expect(overall).toMatchObject({
    timeTroubleScore: { value: 0.25, gameCount: 2 },
    cleanScore: { value: 0.75, gameCount: 4 },
  });
});

it('averages each run of ten moves over the games that completed it', async () => {
  const { segments } = await loadTimeCoach([
    buildPacedGame({ whiteTimesMs: [...repeatValue(10, 3_000), ...repeatValue(15, 9_000)] }),
    buildPacedGame({ whiteTimesMs: repeatValue(19, 6_000) }),
  ]);

  expect(segments).toEqual([
    { segmentIndex: 0, gameCount: 2, thinkMs: 45_000, spentPct: 15 },
    { segmentIndex: 1, gameCount: 1, thinkMs: 90_000, spentPct: 40 },
  ]);
});

it('lists the categories that have verdicts, most played first', async () => {
  const database = await openSeededDatabase([
    buildPacedGame(),
    ...buildPacedGames(2, { controlSnapshot: RAPID_CONTROL }),
    ...buildPacedGames(3, { result: '*', termination: 'abandoned' }),
  ]);

  expect(await listCategoryCounts(database, 'ana')).toEqual([
    { category: 'rapid', gameCount: 2 },
    { category: 'blitz', gameCount: 1 },
  ]);
});
