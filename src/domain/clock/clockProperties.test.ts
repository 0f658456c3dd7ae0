import * as fc from 'fast-check';

import { buildTimeControl } from '../../../test/builders/buildTimeControl';
import { runClock } from '../../../test/clock/clockActions';
import { simulateClock, TICK_MS } from '../../../test/clock/simulateClock';
import { getPlySide, mapSides, SIDES } from '../game/side';
import { TIMING_MODES } from '../time-control/timeControl';
import { getPressEvents } from './clockEvent';
import { getActiveSide, getRemainingDelayMs, getRemainingMs, getThinkMs } from './clockState';

function generateDurationMs(minMs, maxMs) {
  return fc
    .integer({ min: minMs / TICK_MS, max: maxMs / TICK_MS })
    .map((tickCount) => tickCount * TICK_MS);
}

const periodArbitrary = fc.record({
  afterMoveNumber: fc.integer({ min: 1, max: 5 }),
  addedMs: generateDurationMs(0, 5_000),
  incMs: generateDurationMs(0, 2_000),
});
const sideControlArbitrary = fc.record({
  baseMs: generateDurationMs(1_000, 15_000),
  mode: fc.constantFrom(...TIMING_MODES),
  incMs: generateDurationMs(0, 2_000),
  additionalPeriods: fc
    .uniqueArray(periodArbitrary, { maxLength: 2, selector: (period) => period.afterMoveNumber })
    .map((periods) =>
      [...periods].sort((left, right) => left.afterMoveNumber - right.afterMoveNumber),
    ),
});
const controlArbitrary = fc
  .tuple(sideControlArbitrary, sideControlArbitrary, fc.boolean())
  .map(([white, black, isTournamentStart]) =>
    buildTimeControl({ ...white, black, isTournamentStart }),
  );

const stepArbitrary = fc.record({
  type: fc.oneof(
    { weight: 3, arbitrary: fc.constant('press') },
    { weight: 1, arbitrary: fc.constant('resume') },
    { weight: 2, arbitrary: fc.constantFrom('start', 'pause', 'adjust', 'undo', 'checkFlag') },
  ),
  side: fc.constantFrom(...SIDES),
  remainingMs: generateDurationMs(0, 15_000),
  intervalMs: generateDurationMs(0, 1_000),
});
const actionsArbitrary = fc
  .array(stepArbitrary, { minLength: 1, maxLength: 80, size: 'max' })
  .map((steps) => {
    let timestampMs = 0;
    return steps.map(({ intervalMs, ...action }) => {
      timestampMs += intervalMs;
      return { ...action, timestampMs };
    });
  });

function assertProperty(predicate) {
  fc.assert(fc.property(controlArbitrary, actionsArbitrary, predicate), {
    seed: 1858,
    numRuns: 1_500,
  });
}

it('agrees with a tick-by-tick simulation', () => {
  assertProperty((control, actions) => {
    const nowMs = actions.at(-1).timestampMs;

    const state = runClock(control, actions);

    expect({
      status: state.status,
      activeSide: getActiveSide(state),
      remainingMs: mapSides((side) => getRemainingMs(state, side, nowMs)),
      thinkMs: getThinkMs(state, nowMs),
      delayMs: getRemainingDelayMs(state, nowMs),
      pressCount: state.pressCount,
    }).toEqual(simulateClock(control, actions));
  });
});

it('logs one press per ply, alternating from White', () => {
  assertProperty((control, actions) => {
    const { events, pressCount } = runClock(control, actions);

    expect(getPressEvents(events).map((press) => press.side)).toEqual(
      Array.from({ length: pressCount }, (_, plyIndex) => getPlySide(plyIndex)),
    );
  });
});

it('logs events in time order', () => {
  assertProperty((control, actions) => {
    const timesMs = runClock(control, actions).events.map((event) => event.t);

    expect(timesMs).toEqual([...timesMs].sort((left, right) => left - right));
  });
});

it('logs the same events for any origin of monotonic time', () => {
  assertProperty((control, actions) => {
    const laterActions = actions.map((action) => ({
      ...action,
      timestampMs: action.timestampMs + 987_654_321,
    }));

    expect(runClock(control, laterActions).events).toEqual(runClock(control, actions).events);
  });
});
