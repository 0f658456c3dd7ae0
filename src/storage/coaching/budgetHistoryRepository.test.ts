import {
  buildPacedGame,
  buildPacedGames,
  repeatValue,
} from '../../../test/builders/buildPacedGame';
import { buildTimeControl } from '../../../test/builders/buildTimeControl';
import { openSeededDatabase } from '../../../test/builders/insightsDatabase';
import { getBudgetOverview } from './budgetHistoryRepository';
import { saveBudget } from './budgetRepository';

const MET_TIMES_MS = [30_000, 30_000];
const MISSED_TIMES_MS = [30_000, 30_001];

async function loadOverview(games, playerKey = 'ana') {
  const database = await openSeededDatabase(games);
  await saveBudget(database, { id: 'budget-1', byMove: 2, maxPctOfBase: 20 });
  return getBudgetOverview(database, playerKey);
}

async function listOutcomes(games, playerKey) {
  const { histories } = await loadOverview(games, playerKey);
  return histories[0].games.map(({ isMet }) => isMet);
}

it('keeps the last ten games, oldest first', async () => {
  const games = [
    buildPacedGame({ startedAt: '2027-01-03', whiteTimesMs: MISSED_TIMES_MS }),
    buildPacedGame({ startedAt: '2027-01-01', whiteTimesMs: MISSED_TIMES_MS }),
    ...buildPacedGames(9, { startedAt: '2027-01-02', whiteTimesMs: MET_TIMES_MS }),
  ];

  expect(await listOutcomes(games)).toEqual([...repeatValue(9, true), false]);
});

it('skips games that ended before the move', async () => {
  const games = [
    buildPacedGame({ startedAt: '2027-01-01', whiteTimesMs: MISSED_TIMES_MS }),
    ...buildPacedGames(10, { startedAt: '2027-01-02', whiteTimesMs: [1_000] }),
  ];

  expect(await listOutcomes(games)).toEqual([false]);
});

it.each([
  { playerKey: 'ana', expected: true },
  { playerKey: 'ben', expected: false },
  { playerKey: null, expected: false },
])('reports $expected for $playerKey when only White met it', async ({ playerKey, expected }) => {
  const game = buildPacedGame({ whiteTimesMs: MET_TIMES_MS, blackTimesMs: MISSED_TIMES_MS });

  expect(await listOutcomes([game], playerKey)).toEqual([expected]);
});

it("takes the example from the player's side of the latest game", async () => {
  const controlSnapshot = buildTimeControl({ black: { baseMs: 120_000 } });
  const games = [
    buildPacedGame({ startedAt: '2027-01-02', controlSnapshot }),
    buildPacedGame({ startedAt: '2027-01-01' }),
  ];

  expect((await loadOverview(games, 'ben')).exampleControl.baseMs).toBe(120_000);
});
