import { applyClockAction, type ClockAction } from '../../src/domain/clock/applyClockAction';
import { createClockState } from '../../src/domain/clock/clockState';
import type { Side } from '../../src/domain/game/side';
import type { TimeControl } from '../../src/domain/time-control/timeControl';

// Each of these actions is also a `GameAction`.
export const startAt = (timestampMs: number) => ({ type: 'start', timestampMs }) as const;
export const pauseAt = (timestampMs: number) => ({ type: 'pause', timestampMs }) as const;
export const resumeAt = (timestampMs: number) => ({ type: 'resume', timestampMs }) as const;
export const undoAt = (timestampMs: number) => ({ type: 'undo', timestampMs }) as const;
export const checkFlagAt = (timestampMs: number) => ({ type: 'checkFlag', timestampMs }) as const;
export const pressAt = (timestampMs: number, side: Side) =>
  ({ type: 'press', side, timestampMs }) as const;
export const adjustAt = (timestampMs: number, side: Side, remainingMs: number) =>
  ({ type: 'adjust', side, remainingMs, timestampMs }) as const;

/** Applies `actions` to a new clock. */
export function runClock(control: TimeControl, actions: readonly ClockAction[]) {
  return actions.reduce(applyClockAction, createClockState(control));
}
