import { type BySide, getMoveNumber, getPlySide, mapSides, type Side } from '../game/side';
import { getDelayMs, getInitialMs, type TimeControl } from '../time-control/timeControl';
import type { ClockEvent } from './clockEvent';

type ClockStatus = 'ready' | 'running' | 'paused' | 'flagged';

/** An immutable clock. Remaining time is derived from timestamps and never accumulated by ticks. */
export interface ClockState {
  control: TimeControl;
  status: ClockStatus;
  pressCount: number;
  /** Each side's remaining time before the current turn is deducted, adjustments included. */
  turnStartRemainingMs: BySide<number>;
  /** Think time of the current turn up to `lastEventAtMs`. */
  priorThinkMs: number;
  /** Monotonic timestamp at which `ClockEvent.t` is 0. */
  originMs: number;
  /** Monotonic timestamp of the last event other than a flag. */
  lastEventAtMs: number;
  /** Monotonic timestamp of each side's last accepted tap, for the debounce. */
  lastTapAtMs: BySide<number | null>;
  events: readonly ClockEvent<number>[];
}

export function createClockState(control: TimeControl): ClockState {
  return {
    control,
    status: 'ready',
    pressCount: 0,
    turnStartRemainingMs: mapSides((side) => getInitialMs(control, side)),
    priorThinkMs: 0,
    originMs: 0,
    lastEventAtMs: 0,
    lastTapAtMs: { white: null, black: null },
    events: [],
  };
}

export function getActiveSide(state: ClockState): Side {
  return getPlySide(state.pressCount);
}

/** Returns the US delay of the current turn, or 0 in other modes. */
function getTurnDelayMs(state: ClockState): number {
  return getDelayMs(state.control[getActiveSide(state)], getMoveNumber(state.pressCount));
}

/** Returns the think time at which the flag of the active side falls. */
function getMaxThinkMs(state: ClockState): number {
  return state.turnStartRemainingMs[getActiveSide(state)] + getTurnDelayMs(state);
}

/** Returns the timestamp at which the flag falls, or fell, unless the clock stops earlier. */
export function getDeadlineMs(state: ClockState): number {
  return state.lastEventAtMs + getMaxThinkMs(state) - state.priorThinkMs;
}

/** Returns the duration of the current turn at `nowMs`, pauses excluded. */
export function getThinkMs(state: ClockState, nowMs: number): number {
  switch (state.status) {
    case 'ready':
    case 'paused':
      return state.priorThinkMs;
    case 'running':
      return Math.min(
        state.priorThinkMs + Math.max(0, nowMs - state.lastEventAtMs),
        getMaxThinkMs(state),
      );
    case 'flagged':
      return getMaxThinkMs(state);
  }
}

/** Returns the unused US delay of the current turn. */
export function getRemainingDelayMs(state: ClockState, nowMs: number): number {
  return Math.max(0, getTurnDelayMs(state) - getThinkMs(state, nowMs));
}

export function getRemainingMs(state: ClockState, side: Side, nowMs: number): number {
  if (side !== getActiveSide(state)) {
    return state.turnStartRemainingMs[side];
  }
  const deductedMs = Math.max(0, getThinkMs(state, nowMs) - getTurnDelayMs(state));
  return state.turnStartRemainingMs[side] - deductedMs;
}
