import { buildPacedGame } from '../../../test/builders/buildPacedGame';
import { buildTimeControl } from '../../../test/builders/buildTimeControl';
import { getBudgetMarkers, getBudgetResults } from './budgetResults';

/** In a five-minute game, this allows 60 s for two moves. */
const BUDGET = { id: 'budget-1', byMove: 2, maxPctOfBase: 20 };

function buildWhitePress(clockMs) {
  return { type: 'press', t: 0, side: 'white', clockMs, thinkMs: 0, bonusMs: 0, periodAddedMs: 0 };
}

it('meets a budget at exactly its percentage', () => {
  const game = buildPacedGame({ whiteTimesMs: [20_000, 40_000] });

  expect(getBudgetResults(game, BUDGET)[0]).toMatchObject({ spentPct: 20, isMet: true });
});

it('misses a budget by one millisecond, and shows a figure above the limit', () => {
  const game = buildPacedGame({ whiteTimesMs: [20_000, 40_001] });

  expect(getBudgetResults(game, BUDGET)[0]).toMatchObject({ spentPct: 21, isMet: false });
});

it('counts the increment as time on the clock', () => {
  const controlSnapshot = buildTimeControl({ mode: 'fischer', incMs: 5_000 });
  const game = buildPacedGame({ controlSnapshot, whiteTimesMs: [30_000, 40_000] });

  expect(getBudgetResults(game, BUDGET)[0].spentPct).toBe(20);
});

it('reports 0% when the increments exceed the time spent', () => {
  const controlSnapshot = buildTimeControl({ mode: 'fischer', incMs: 30_000 });
  const game = buildPacedGame({ controlSnapshot, whiteTimesMs: [1_000, 1_000] });

  expect(getBudgetResults(game, BUDGET)[0].spentPct).toBe(0);
});

it('leaves out the time added by a period', () => {
  const additionalPeriods = [{ afterMoveNumber: 2, addedMs: 600_000, incMs: 0 }];
  const controlSnapshot = buildTimeControl({ additionalPeriods });
  const game = buildPacedGame({ controlSnapshot, whiteTimesMs: [45_000, 45_000] });

  expect(getBudgetResults(game, BUDGET)[0].spentPct).toBe(30);
});

it('leaves out the time added by an adjustment', () => {
  const events = [
    buildWhitePress(250_000),
    { type: 'adjust', t: 0, side: 'white', clockMs: 370_000, deltaMs: 120_000 },
    buildWhitePress(330_000),
  ];

  expect(getBudgetResults(buildPacedGame({ events }), BUDGET)[0].spentPct).toBe(30);
});

it('checks each side against its own base time', () => {
  const controlSnapshot = buildTimeControl({ black: { baseMs: 120_000 } });
  const timesMs = [15_000, 15_000];
  const game = buildPacedGame({ controlSnapshot, whiteTimesMs: timesMs, blackTimesMs: timesMs });

  expect(getBudgetResults(game, BUDGET)).toMatchObject([
    { side: 'white', spentPct: 10, isMet: true },
    { side: 'black', spentPct: 25, isMet: false },
  ]);
});

it('does not count a game that ended before the move', () => {
  expect(getBudgetResults(buildPacedGame({ whiteTimesMs: [200_000] }), BUDGET)).toEqual([]);
});

it('does not count a move without a clock reading', () => {
  const events = [buildWhitePress(250_000), buildWhitePress(null)];

  expect(getBudgetResults(buildPacedGame({ events }), BUDGET)).toEqual([]);
});

it('puts a marker on the clock reading of each side', () => {
  const game = buildPacedGame({ whiteTimesMs: [50_000, 50_000] });

  expect(getBudgetMarkers(game, [BUDGET])).toMatchObject([
    { side: 'white', moveNumber: 2, remainingMs: 200_000, isMet: false },
    { side: 'black', moveNumber: 2, remainingMs: 298_000, isMet: true },
  ]);
});

it('gives no result for an imported control without base time', () => {
  const controlSnapshot = buildTimeControl({ baseMs: 0, mode: 'fischer', incMs: 1_000 });
  const game = { controlSnapshot, events: [buildWhitePress(3_000), buildWhitePress(2_500)] };

  expect(getBudgetResults(game, BUDGET)).toEqual([]);
});
