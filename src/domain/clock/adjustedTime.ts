import { MAX_CLOCK_MS, MIN_CLOCK_MS } from '../time-control/timeControl';
import { MINUTE_MS, SECOND_MS } from './duration';

/** One and two minutes are the usual penalties. */
export const ADJUSTMENT_STEPS_MS = [
  -10 * SECOND_MS,
  -SECOND_MS,
  SECOND_MS,
  10 * SECOND_MS,
  MINUTE_MS,
  2 * MINUTE_MS,
];

export function isValidAdjustedMs(remainingMs: number): boolean {
  return remainingMs >= MIN_CLOCK_MS && remainingMs <= MAX_CLOCK_MS;
}

/** Adds `stepMs`, stopping at the bounds. A step never moves the time in the opposite direction. */
export function applyAdjustmentStep(remainingMs: number, stepMs: number): number {
  const adjustedMs = Math.min(Math.max(remainingMs + stepMs, MIN_CLOCK_MS), MAX_CLOCK_MS);
  return Math.sign(adjustedMs - remainingMs) === Math.sign(stepMs) ? adjustedMs : remainingMs;
}
