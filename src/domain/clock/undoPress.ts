import { getMoveNumber, type Side, SIDES } from '../game/side';
import { getDelayMs, MAX_CLOCK_MS, MIN_CLOCK_MS } from '../time-control/timeControl';
import type { ClockEvent, PressEvent } from './clockEvent';
import { type ClockState, getActiveSide, getRemainingMs } from './clockState';
import { adjustClock, pauseClock } from './clockTransitions';

function sumAdjustmentsMs(events: readonly ClockEvent<number>[], side: Side): number {
  return events.reduce(
    (totalMs, event) =>
      event.type === 'adjust' && event.side === side ? totalMs + event.deltaMs : totalMs,
    0,
  );
}

/** Returns the clock as it was at the instant before `press`, which is at `eventIndex`. */
function restoreStateBeforePress(
  state: ClockState,
  press: PressEvent<number>,
  eventIndex: number,
  atMs: number,
): ClockState {
  const events = state.events.slice(0, eventIndex);
  const pressCount = state.pressCount - 1;
  const delayMs = getDelayMs(state.control[press.side], getMoveNumber(pressCount));
  const deductedMs = Math.max(0, press.thinkMs - delayMs);
  const opponent = getActiveSide(state);
  const opponentAdjustmentMs = sumAdjustmentsMs(state.events.slice(eventIndex), opponent);
  const wasUntimedFirstMove = events.every((event) => event.type === 'adjust');
  return {
    ...state,
    status: wasUntimedFirstMove ? 'ready' : 'running',
    originMs: wasUntimedFirstMove ? atMs : state.originMs,
    pressCount,
    turnStartRemainingMs: {
      ...state.turnStartRemainingMs,
      [press.side]: press.clockMs - press.bonusMs - press.periodAddedMs + deductedMs,
      [opponent]: state.turnStartRemainingMs[opponent] - opponentAdjustmentMs,
    },
    priorThinkMs: press.thinkMs,
    lastEventAtMs: atMs,
    events,
  };
}

/**
 * Removes the last press and every later event, then applies the later adjustments again as
 * differences. They stop at `MIN_CLOCK_MS` and `MAX_CLOCK_MS`, so an undo never causes a flag.
 */
export function undoPress(state: ClockState, atMs: number): ClockState {
  const eventIndex = state.events.findLastIndex((event) => event.type === 'press');
  const press = state.events[eventIndex];
  if (press?.type !== 'press') {
    return state;
  }
  let nextState = restoreStateBeforePress(state, press, eventIndex, atMs);
  for (const side of SIDES) {
    const restoredMs = getRemainingMs(nextState, side, atMs);
    const adjustedMs = restoredMs + sumAdjustmentsMs(state.events.slice(eventIndex), side);
    const minimumMs = Math.min(restoredMs, MIN_CLOCK_MS);
    const maximumMs = Math.max(restoredMs, MAX_CLOCK_MS);
    const clockMs = Math.min(Math.max(adjustedMs, minimumMs), maximumMs);
    nextState = adjustClock(nextState, side, clockMs, atMs);
  }
  const shouldPause = state.status === 'paused' && nextState.status === 'running';
  return shouldPause ? pauseClock(nextState, atMs) : nextState;
}
