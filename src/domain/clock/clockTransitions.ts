import { getMoveNumber, type Side } from '../game/side';
import { getBonusMs, getIncMs, getPeriodAddedMs } from '../time-control/timeControl';
import {
  type ClockState,
  getActiveSide,
  getDeadlineMs,
  getRemainingMs,
  getThinkMs,
} from './clockState';

// Each transition assumes that `applyClockAction` has checked its preconditions.

/** Returns the fields that every event of the active side has at `atMs`. */
function readActiveClock(state: ClockState, atMs: number) {
  const side = getActiveSide(state);
  return { t: atMs - state.originMs, side, clockMs: getRemainingMs(state, side, atMs) };
}

export function resumeClock(state: ClockState, atMs: number): ClockState {
  return {
    ...state,
    status: 'running',
    lastEventAtMs: atMs,
    events: [...state.events, { type: 'resume', ...readActiveClock(state, atMs) }],
  };
}

export function pauseClock(state: ClockState, atMs: number): ClockState {
  const thinkMs = getThinkMs(state, atMs);
  return {
    ...state,
    status: 'paused',
    priorThinkMs: thinkMs,
    lastEventAtMs: atMs,
    events: [...state.events, { type: 'pause', ...readActiveClock(state, atMs), thinkMs }],
  };
}

/** Ends the turn of the active side. On a ready clock this is the untimed first move. */
export function endTurn(state: ClockState, atMs: number): ClockState {
  const { t, side, clockMs: remainingMs } = readActiveClock(state, atMs);
  const sideControl = state.control[side];
  const moveNumber = getMoveNumber(state.pressCount);
  const thinkMs = getThinkMs(state, atMs);
  const bonusMs =
    state.status === 'ready'
      ? 0
      : getBonusMs(sideControl.mode, getIncMs(sideControl, moveNumber), thinkMs);
  const periodAddedMs = getPeriodAddedMs(sideControl, moveNumber);
  const clockMs = remainingMs + bonusMs + periodAddedMs;
  return {
    ...state,
    status: 'running',
    pressCount: state.pressCount + 1,
    turnStartRemainingMs: { ...state.turnStartRemainingMs, [side]: clockMs },
    priorThinkMs: 0,
    lastEventAtMs: atMs,
    events: [...state.events, { type: 'press', t, side, clockMs, thinkMs, bonusMs, periodAddedMs }],
  };
}

/** Sets the remaining time of `side` to `clockMs`. Think time and unused delay are unchanged. */
export function adjustClock(
  state: ClockState,
  side: Side,
  clockMs: number,
  atMs: number,
): ClockState {
  const deltaMs = clockMs - getRemainingMs(state, side, atMs);
  if (deltaMs === 0) {
    return state;
  }
  return {
    ...state,
    turnStartRemainingMs: {
      ...state.turnStartRemainingMs,
      [side]: state.turnStartRemainingMs[side] + deltaMs,
    },
    priorThinkMs: getThinkMs(state, atMs),
    lastEventAtMs: atMs,
    events: [...state.events, { type: 'adjust', t: atMs - state.originMs, side, clockMs, deltaMs }],
  };
}

/** Records the flag at the deadline. Only `status` and `events` change, so it can be revoked. */
export function recordFlag(state: ClockState): ClockState {
  const deadlineMs = getDeadlineMs(state);
  const thinkMs = getThinkMs(state, deadlineMs);
  return {
    ...state,
    status: 'flagged',
    events: [...state.events, { type: 'flag', ...readActiveClock(state, deadlineMs), thinkMs }],
  };
}

export function revokeFlag(state: ClockState): ClockState {
  return { ...state, status: 'running', events: state.events.slice(0, -1) };
}
