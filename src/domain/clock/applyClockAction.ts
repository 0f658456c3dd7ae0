import type { Side } from '../game/side';
import { MAX_CLOCK_MS, MIN_CLOCK_MS } from '../time-control/timeControl';
import { type ClockState, getActiveSide, getDeadlineMs } from './clockState';
import {
  adjustClock,
  endTurn,
  pauseClock,
  recordFlag,
  resumeClock,
  revokeFlag,
} from './clockTransitions';
import { undoPress } from './undoPress';

export type ClockAction =
  | { type: 'start' | 'pause' | 'resume' | 'undo' | 'checkFlag'; timestampMs: number }
  | { type: 'press'; side: Side; timestampMs: number }
  | { type: 'adjust'; side: Side; remainingMs: number; timestampMs: number };

const DEBOUNCE_MS = 150;

function applyTap(state: ClockState, side: Side, atMs: number): ClockState {
  if (state.status === 'ready' && state.control.isTournamentStart) {
    return side === 'black' ? resumeClock(state, atMs) : state;
  }
  const endsTurn =
    state.status === 'ready' || (state.status === 'running' && side === getActiveSide(state));
  return endsTurn ? endTurn(state, atMs) : state;
}

function applyDebouncedTap(state: ClockState, side: Side, atMs: number): ClockState {
  const lastTapAtMs = state.lastTapAtMs[side];
  if (lastTapAtMs !== null && atMs - lastTapAtMs < DEBOUNCE_MS) {
    return state;
  }
  const nextState = applyTap(state, side, atMs);
  return nextState === state
    ? state
    : { ...nextState, lastTapAtMs: { ...state.lastTapAtMs, [side]: atMs } };
}

/** Applies `action` at `atMs` to a clock whose flag has not fallen by then. */
function applyActionBeforeDeadline(
  state: ClockState,
  action: ClockAction,
  atMs: number,
): ClockState {
  switch (action.type) {
    case 'start':
      return state.status === 'ready' ? resumeClock(state, atMs) : state;
    case 'pause':
      return state.status === 'running' ? pauseClock(state, atMs) : state;
    case 'resume':
      return state.status === 'paused' ? resumeClock(state, atMs) : state;
    case 'press':
      return applyDebouncedTap(state, action.side, atMs);
    case 'adjust': {
      const clockMs = Math.min(
        Math.max(Math.round(action.remainingMs), MIN_CLOCK_MS),
        MAX_CLOCK_MS,
      );
      return adjustClock(state, action.side, clockMs, atMs);
    }
    case 'undo':
      return undoPress(state, atMs);
    case 'checkFlag':
      return state;
  }
}

/** Runs `transition` at `timestampMs`, or records the flag when the deadline has passed by then. */
function applyTransition(
  state: ClockState,
  timestampMs: number,
  transition: (baseState: ClockState, atMs: number) => ClockState,
): ClockState {
  const atMs = Math.max(Math.round(timestampMs), state.lastEventAtMs);
  const isPastDeadline = atMs >= getDeadlineMs(state);

  function applyTransitionTo(baseState: ClockState): ClockState {
    const nextState = transition(baseState, atMs);
    return nextState === baseState ? state : nextState;
  }

  switch (state.status) {
    case 'ready':
      return applyTransitionTo({ ...state, originMs: atMs });
    case 'paused':
      return applyTransitionTo(state);
    case 'running':
      return isPastDeadline ? recordFlag(state) : applyTransitionTo(state);
    case 'flagged':
      // A touch or a call can be delivered after the flag although it happened before the deadline.
      return isPastDeadline ? state : applyTransitionTo(revokeFlag(state));
  }
}

/**
 * Returns the clock after `action`, or the same `state` object when the action is ignored.
 * `timestampMs` is rounded to a whole millisecond and never precedes the last event.
 */
export function applyClockAction(state: ClockState, action: ClockAction): ClockState {
  const canRevokeFlag = action.type === 'press' || action.type === 'pause';
  if (state.status === 'flagged' && !canRevokeFlag) {
    return state;
  }
  return applyTransition(state, action.timestampMs, (baseState, atMs) =>
    applyActionBeforeDeadline(baseState, action, atMs),
  );
}

/**
 * Presses the clock for a move on the board. Unlike a tap, it is never debounced, and it is the
 * untimed first move also with a tournament start.
 */
export function applyMovePress(state: ClockState, timestampMs: number): ClockState {
  return state.status === 'paused' ? state : applyTransition(state, timestampMs, endTurn);
}
