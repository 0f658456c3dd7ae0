import { buildPacedGame } from '../../../test/builders/buildPacedGame';
import { openSeededDatabase, TIME_COACH_OPTIONS } from '../../../test/builders/insightsDatabase';
import { seedGames } from '../../../test/builders/seedDatabase';
import { deleteGame } from '../games/gameRepository';
import { renamePlayer } from '../games/playerRepository';
import { saveBudget } from './budgetRepository';
import { getInsightsSnapshot } from './getInsightsSnapshot';

const sanMoves = ['e4', 'e6'];
const FIRST_WIN = buildPacedGame({ sanMoves });
const GAMES = [
  FIRST_WIN,
  buildPacedGame({ sanMoves }),
  buildPacedGame({ sanMoves, whiteName: 'Anna', result: '0-1' }),
];

/** Ana starts with two wins. A loss is saved under the name Anna. */
describe.each([
  {
    name: 'an edit of a result',
    applyChange: (database) => seedGames(database, [{ ...FIRST_WIN, result: '0-1' }]),
    expected: { winCount: 1, lossCount: 1 },
  },
  {
    name: 'a delete',
    applyChange: (database) => deleteGame(database, FIRST_WIN.id),
    expected: { winCount: 1, lossCount: 0 },
  },
  {
    name: 'a rename that merges two players',
    applyChange: (database) =>
      renamePlayer(database, { playerKey: 'anna', newName: 'Ana' }, async () => {}),
    expected: { winCount: 2, lossCount: 1 },
  },
])('after $name', ({ applyChange, expected }) => {
  const gameCount = expected.winCount + expected.lossCount;
  let snapshot;

  beforeAll(async () => {
    const database = await openSeededDatabase(GAMES);
    await saveBudget(database, { id: 'budget-1', byMove: 1, maxPctOfBase: 10 });
    await applyChange(database);
    snapshot = await getInsightsSnapshot(database, TIME_COACH_OPTIONS);
  });

  it('updates Time Coach', () => {
    expect(snapshot.coaches[0].overall.cleanScore).toEqual({
      value: expected.winCount / gameCount,
      gameCount,
    });
  });

  it('updates Head-to-head', () => {
    expect(snapshot.opponents).toMatchObject([expected]);
  });

  it('updates Openings', () => {
    expect(snapshot.openings.white).toMatchObject([expected]);
  });

  it('updates Calendar', () => {
    expect(snapshot.months[0].days[6].gameCount).toBe(gameCount);
  });

  it('updates the budgets', () => {
    expect(snapshot.budgets.histories[0].games).toHaveLength(gameCount);
  });
});

it('skips the months without games', async () => {
  const games = ['2019-05-02', '2026-12-31'].map((startedAt) => buildPacedGame({ startedAt }));

  const { months } = await getInsightsSnapshot(await openSeededDatabase(games), TIME_COACH_OPTIONS);

  expect(months.map(({ startMs }) => startMs)).toEqual([
    Date.parse('2026-12-01T00:00+01:00'),
    Date.parse('2019-05-01T00:00+02:00'),
  ]);
});

it('keeps the latest 13 months, which a year of games spans', async () => {
  const games = Array.from({ length: 14 }, (_, monthOffset) =>
    buildPacedGame({ startedAt: new Date(2025, 11 + monthOffset, 8, 12).toISOString() }),
  );

  const { months } = await getInsightsSnapshot(await openSeededDatabase(games), TIME_COACH_OPTIONS);

  expect(months.at(-1).startMs).toBe(Date.parse('2026-01-01T00:00+01:00'));
});
