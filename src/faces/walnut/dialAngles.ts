import { HOUR_MS, MINUTE_MS } from '../../domain/clock/duration';
import { clampNumber } from '../shared/layout/box';

/** By convention, a mechanical chess clock is set so that the flag falls at six o'clock. */
const DEADLINE_MS = 6 * HOUR_MS;
const FLAG_LIFT_DURATION_MS = 3 * MINUTE_MS;
const MAX_FLAG_DEGREES = 75;

/** The hands are in degrees clockwise from twelve. The flag is in degrees from hanging down. */
interface DialAngles {
  hourHand: number;
  minuteHand: number;
  secondHand: number;
  flag: number;
}

function getHandDegrees(timeMs: number, periodMs: number): number {
  const positiveRemainderMs = ((timeMs % periodMs) + periodMs) % periodMs;
  return (360 * positiveRemainderMs) / periodMs;
}

export function getDialAngles(remainingMs: number): DialAngles {
  const timeMs = DEADLINE_MS - remainingMs;
  const liftFraction = clampNumber(1 - remainingMs / FLAG_LIFT_DURATION_MS, 0, 1);
  return {
    hourHand: getHandDegrees(timeMs, 12 * HOUR_MS),
    minuteHand: getHandDegrees(timeMs, HOUR_MS),
    secondHand: getHandDegrees(timeMs, MINUTE_MS),
    flag: remainingMs > 0 ? liftFraction * MAX_FLAG_DEGREES : 0,
  };
}
