import { SECOND_MS } from '../../clock/duration';
import { mapSides, type Side } from '../../game/side';
import { getInitialMs, getPeriodAddedMs, type TimeControl } from '../../time-control/timeControl';
import { type GameTimes, getDeductedMs, getFischerIncMs, type MoveTime } from './moveTimes';

/** Rounded elapsed times can add up to slightly more than the clock had. */
const OVERRUN_TOLERANCE_MS = 2 * SECOND_MS;

function fillSideReadings(
  moveTimes: readonly MoveTime[],
  control: TimeControl,
  side: Side,
): MoveTime[] {
  const sideControl = control[side];

  function computeReadingMs(previousMs: number, elapsedMs: number, moveNumber: number) {
    const remainingMs = previousMs - getDeductedMs(sideControl, moveNumber, elapsedMs);
    if (remainingMs < -OVERRUN_TOLERANCE_MS) {
      return null;
    }
    const isUntimed = moveNumber === 1 && elapsedMs === 0;
    const incMs = isUntimed ? 0 : getFischerIncMs(sideControl, moveNumber);
    return Math.max(0, remainingMs) + incMs + getPeriodAddedMs(sideControl, moveNumber);
  }

  let lastClockMs: number | null = getInitialMs(control, side);
  return moveTimes.map(({ clockMs, elapsedMs }, moveIndex) => {
    lastClockMs =
      clockMs === null && lastClockMs !== null && elapsedMs !== null
        ? computeReadingMs(lastClockMs, elapsedMs, moveIndex + 1)
        : clockMs;
    return { clockMs: lastClockMs, elapsedMs };
  });
}

/** Where a DGT board misses a single reading, the elapsed time covers two plies and is no substitute. */
function lacksMostReadings(moveTimes: readonly MoveTime[]): boolean {
  return moveTimes.filter(({ clockMs }) => clockMs === null).length > moveTimes.length / 2;
}

/**
 * Computes the readings of a game that records elapsed times instead. A reading stays null where
 * the previous one is unknown, or where the elapsed time exceeds what `control` allows.
 */
export function fillReadings(times: GameTimes, control: TimeControl): GameTimes {
  return mapSides((side) =>
    lacksMostReadings(times[side]) ? fillSideReadings(times[side], control, side) : times[side],
  );
}
