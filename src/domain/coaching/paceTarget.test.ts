import { buildClockEvents } from '../../../test/builders/buildGame';
import { repeatValue } from '../../../test/builders/buildPacedGame';
import { buildTimeControl } from '../../../test/builders/buildTimeControl';
import { getPaceTarget } from './paceTarget';

const CONTROL = buildTimeControl({ baseMs: 600_000 });
const BUDGETS = [
  { id: 'budget-1', byMove: 20, maxPctOfBase: 45 },
  { id: 'budget-2', byMove: 10, maxPctOfBase: 20 },
];

function buildClock(plyCount, control = CONTROL) {
  return { control, events: buildClockEvents(control, repeatValue(plyCount, 1_000)) };
}

it.each([
  { plyCount: 0, side: 'white', expected: { byMove: 10, remainingMs: 480_000 } },
  { plyCount: 19, side: 'black', expected: { byMove: 10, remainingMs: 480_000 } },
  { plyCount: 19, side: 'white', expected: { byMove: 20, remainingMs: 330_000 } },
  { plyCount: 39, side: 'white', expected: null },
])('targets $expected for $side after $plyCount plies', ({ plyCount, side, expected }) => {
  expect(getPaceTarget(buildClock(plyCount), side, BUDGETS)).toEqual(expected);
});

it('uses the stricter of two budgets for one move', () => {
  const budgets = [...BUDGETS, { id: 'budget-3', byMove: 10, maxPctOfBase: 10 }];

  expect(getPaceTarget(buildClock(0), 'white', budgets).remainingMs).toBe(540_000);
});

it('includes the time of a period that opens before the move', () => {
  const additionalPeriods = [{ afterMoveNumber: 5, addedMs: 100_000, incMs: 0 }];
  const clock = buildClock(0, buildTimeControl({ baseMs: 600_000, additionalPeriods }));

  expect(getPaceTarget(clock, 'white', BUDGETS).remainingMs).toBe(580_000);
});

it('includes an adjustment of that side', () => {
  const events = [{ type: 'adjust', t: 0, side: 'white', clockMs: 660_000, deltaMs: 60_000 }];

  expect(getPaceTarget({ control: CONTROL, events }, 'white', BUDGETS).remainingMs).toBe(540_000);
});
