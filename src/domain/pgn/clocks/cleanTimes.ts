import { HOUR_MS, MINUTE_MS, SECOND_MS } from '../../clock/duration';
import { mapSides } from '../../game/side';
import {
  MAX_CLOCK_MS,
  MAX_INC_MS,
  type SideControl,
  type TimeControl,
} from '../../time-control/timeControl';
import { findPeriodJumps, type GameTimes, getFischerIncMs, type MoveTime } from './moveTimes';

/** A final reading of zero is a rounded fraction of a second only after a reading below this. */
const MAX_CLOCK_BEFORE_ZERO_MS = 30 * SECOND_MS;
const OUTLIER_TOLERANCE_MS = MINUTE_MS;
const EARLIEST_USUAL_PERIOD_MOVE_NUMBER = 30;

type Readings = readonly (number | null)[];

function removeOutOfRangeReadings(readings: Readings): Readings {
  const lastPositiveIndex = readings.findLastIndex((clockMs) => clockMs !== null && clockMs > 0);
  const canReachZero = (readings[lastPositiveIndex] ?? Infinity) <= MAX_CLOCK_BEFORE_ZERO_MS;
  return readings.map((clockMs, moveIndex) => {
    if (clockMs === 0) return canReachZero && moveIndex > lastPositiveIndex ? 0 : null;
    return clockMs !== null && clockMs <= MAX_CLOCK_MS ? clockMs : null;
  });
}

/** In fast games and with a delay, consecutive moves really end on the same reading. */
function canRepeatReadings({ baseMs, mode }: SideControl): boolean {
  return baseMs < HOUR_MS || mode === 'bronstein' || mode === 'usdelay';
}

/** A relay that was disconnected gives all the moves that it missed one reading. */
function removeRepeatedReadings(readings: Readings): Readings {
  function isMiddleOfRun(index: number): boolean {
    return readings[index - 1] === readings[index] && readings[index] === readings[index + 1];
  }
  return readings.map((clockMs, index) =>
    isMiddleOfRun(index - 1) || isMiddleOfRun(index) || isMiddleOfRun(index + 1) ? null : clockMs,
  );
}

/** Removes each reading that conflicts with a neighbor while its two neighbors agree. */
function removeOutliers(
  readings: Readings,
  getMaxGainMs: (moveNumber: number) => number,
): Readings {
  return readings.map((clockMs, moveIndex) => {
    const previousMs = readings[moveIndex - 1] ?? Infinity;
    const nextMs = readings[moveIndex + 1] ?? null;
    if (clockMs === null || nextMs === null) {
      return clockMs;
    }
    const maxClockMs = previousMs + getMaxGainMs(moveIndex + 1) + OUTLIER_TOLERANCE_MS;
    const nextGainMs = getMaxGainMs(moveIndex + 2);
    const hasConflict =
      clockMs > maxClockMs || nextMs > clockMs + nextGainMs + OUTLIER_TOLERANCE_MS;
    return hasConflict && nextMs <= maxClockMs + nextGainMs ? null : clockMs;
  });
}

function cleanReadings(rawReadings: Readings, sideControl: SideControl | null): Readings {
  const readingsInRange = removeOutOfRangeReadings(rawReadings);
  if (sideControl === null) {
    return removeOutliers(readingsInRange, (moveNumber) =>
      moveNumber < EARLIEST_USUAL_PERIOD_MOVE_NUMBER ? MAX_INC_MS : Infinity,
    );
  }
  const readings = canRepeatReadings(sideControl)
    ? readingsInRange
    : removeRepeatedReadings(readingsInRange);
  const periodJumps = findPeriodJumps(
    readings.map((clockMs) => ({ clockMs, elapsedMs: null })),
    sideControl,
  );
  return removeOutliers(
    readings,
    (moveNumber) => getFischerIncMs(sideControl, moveNumber) + (periodJumps.get(moveNumber) ?? 0),
  );
}

function cleanSideTimes(
  moveTimes: readonly MoveTime[],
  sideControl: SideControl | null,
): MoveTime[] {
  const readings = cleanReadings(
    moveTimes.map(({ clockMs }) => clockMs),
    sideControl,
  );
  return moveTimes.map(({ elapsedMs }, moveIndex) => ({
    clockMs: readings[moveIndex] ?? null,
    elapsedMs: elapsedMs !== null && elapsedMs <= MAX_CLOCK_MS ? elapsedMs : null,
  }));
}

/** Replaces each impossible time with null. A known `control` rules out more of them. */
export function cleanTimes(times: GameTimes, control: TimeControl | null): GameTimes {
  return mapSides((side) => cleanSideTimes(times[side], control?.[side] ?? null));
}
