import { buildLocalization } from '../../../test/builders/buildLocalization';
import {
  buildPacedGame,
  buildPacedGames,
  repeatValue,
  SCRAMBLED_TIMES_MS,
} from '../../../test/builders/buildPacedGame';
import { loadTimeCoach, openSeededDatabase } from '../../../test/builders/insightsDatabase';
import { listFilteredGames } from '../../storage/coaching/filteredGames';
import { describeBarCharts } from './barChartDescriptions';
import { describeFigures } from './figureDescriptions';
import { describeTimeTrouble, describeVerdictColumns } from './trendDescriptions';

const context = buildLocalization();
const PREVIOUS_DATE = '2026-12-01';
const RECENT_DATE = '2027-01-05';

function buildHalf(startedAt, [scrambledCount, gameCount]) {
  return [
    ...buildPacedGames(scrambledCount, { startedAt, whiteTimesMs: SCRAMBLED_TIMES_MS }),
    ...buildPacedGames(gameCount - scrambledCount, { startedAt }),
  ];
}

describe('time-trouble headline', () => {
  // Each half is [scrambled games, all games].
  it.each([
    {
      previous: [3, 6],
      recent: [3, 10],
      expected: 'Less time trouble: 3 games in 10, down from 5.',
    },
    { previous: [1, 5], recent: [4, 5], expected: 'More time trouble: 8 games in 10, up from 2.' },
    { previous: [2, 5], recent: [3, 8], expected: 'Time trouble is steady at 4 games in 10.' },
    { previous: [0, 5], recent: [1, 25], expected: 'More time trouble: 1 game in 10, up from 0.' },
    { previous: [0, 5], recent: [0, 5], expected: 'No time trouble at all. Keep this pace.' },
    { previous: [1, 4], recent: [2, 6], expected: 'Time trouble so far: 30% of games' },
    { previous: [0, 0], recent: [1, 5], expected: 'Time trouble so far: 20% of games' },
    { previous: [0, 1], recent: [0, 3], expected: '6 more games to see a trend.' },
    { previous: [0, 0], recent: [0, 1], expected: '9 more games to see a trend.' },
  ])('reads "$expected"', async ({ previous, recent, expected }) => {
    const games = [...buildHalf(PREVIOUS_DATE, previous), ...buildHalf(RECENT_DATE, recent)];

    expect(describeTimeTrouble(context, await loadTimeCoach(games)).title).toBe(expected);
  });

  it('states how many games each half of an incomplete trend has', async () => {
    const games = [...buildHalf(PREVIOUS_DATE, [0, 4]), ...buildHalf(RECENT_DATE, [0, 9])];

    expect(describeTimeTrouble(context, await loadTimeCoach(games)).detail).toBe(
      '13 games · A trend needs 5 games in each half of the chart. So far: 4 and 9.',
    );
  });

  it('dates a trend of old games', async () => {
    const games = [...buildHalf('2019-04-10', [1, 5]), ...buildHalf('2019-05-16', [1, 6])];

    expect(describeTimeTrouble(context, await loadTimeCoach(games)).detail).toBe(
      'Last 4 weeks against the 4 before · 11 games · Up to 16 May 2019',
    );
  });
});

it('states the trend of the time left at move 40', async () => {
  const coach = await loadTimeCoach([
    ...buildPacedGames(5, { startedAt: PREVIOUS_DATE, whiteTimesMs: repeatValue(40, 6_000) }),
    ...buildPacedGames(5, { startedAt: RECENT_DATE, whiteTimesMs: repeatValue(40, 5_000) }),
  ]);

  const [, move40Chart] = describeBarCharts(context, coach);

  expect(move40Chart.headline.title).toBe('More time left at move 40: 1:40, up from 1:00.');
});

it('emphasizes the suggested moves over a longer bar with too few games', async () => {
  const whiteTimesMs = [...repeatValue(10, 1_000), ...repeatValue(10, 5_000)];
  const coach = await loadTimeCoach([
    ...buildPacedGames(5, { whiteTimesMs }),
    buildPacedGame({ whiteTimesMs: [...whiteTimesMs, ...repeatValue(10, 9_000)] }),
  ]);

  const [segmentChart] = describeBarCharts(context, coach);

  expect(segmentChart.bars.map(({ isEmphasized }) => isEmphasized)).toEqual([false, true, false]);
});

it('summarizes a column for screen readers', async () => {
  const coach = await loadTimeCoach(buildHalf(RECENT_DATE, [1, 4]));

  expect(describeVerdictColumns(context, coach)[7].summary).toBe(
    'Week of 4 January 2027 · 4 games · Clean: 75% · Scrambled: 25%',
  );
});

describe('the games behind a figure', () => {
  const games = [
    buildPacedGame({ id: 'long', startedAt: PREVIOUS_DATE, whiteTimesMs: repeatValue(40, 1_000) }),
    buildPacedGame({ id: 'scrambled', startedAt: RECENT_DATE, whiteTimesMs: SCRAMBLED_TIMES_MS }),
    buildPacedGame({
      id: 'abandoned',
      startedAt: RECENT_DATE,
      result: '*',
      termination: 'abandoned',
    }),
  ];

  it.each([
    {
      name: 'a verdict column',
      getFigure: (coach) => describeVerdictColumns(context, coach)[7],
      expectedId: 'scrambled',
    },
    {
      name: 'the time left at move 40',
      getFigure: (coach) => describeFigures(context, coach)[0],
      expectedId: 'long',
    },
    {
      name: 'the score in time trouble',
      getFigure: (coach) => describeFigures(context, coach)[1],
      expectedId: 'scrambled',
    },
    {
      name: 'a run of ten moves',
      getFigure: (coach) => describeBarCharts(context, coach)[0].bars[0],
      expectedId: 'long',
    },
    {
      name: 'a bar of the move-40 trend',
      getFigure: (coach) => describeBarCharts(context, coach)[1].bars[0],
      expectedId: 'long',
    },
  ])('are exactly those counted by $name', async ({ getFigure, expectedId }) => {
    const { selection } = getFigure(await loadTimeCoach(games));

    const items = await listFilteredGames(await openSeededDatabase(games), selection.filter);

    expect(items.map(({ id }) => id)).toEqual([expectedId]);
  });
});
