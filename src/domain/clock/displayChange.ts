import { getMsUntilDisplayChange } from './clockDisplay';
import { type ClockState, getActiveSide, getRemainingDelayMs, getRemainingMs } from './clockState';
import { SECOND_MS } from './duration';

/**
 * Returns the first timestamp after `nowMs` at which the digits or the US delay countdown change,
 * or null when they stay as they are until the next event.
 */
export function getNextDisplayChangeAtMs(clock: ClockState, nowMs: number): number | null {
  if (clock.status !== 'running') {
    return null;
  }
  const delayMs = getRemainingDelayMs(clock, nowMs);
  if (delayMs > 0) {
    return nowMs + (delayMs % SECOND_MS || SECOND_MS);
  }
  const remainingMs = getRemainingMs(clock, getActiveSide(clock), nowMs);
  return remainingMs > 0 ? nowMs + getMsUntilDisplayChange(remainingMs) : null;
}
