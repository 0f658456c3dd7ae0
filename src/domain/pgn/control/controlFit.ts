import { HOUR_MS, MINUTE_MS, SECOND_MS } from '../../clock/duration';
import { SIDES } from '../../game/side';
import {
  getInitialMs,
  getPeriodIndex,
  type SideControl,
  type TimeControl,
} from '../../time-control/timeControl';
import { cleanTimes } from '../clocks/cleanTimes';
import { fillReadings } from '../clocks/fillReadings';
import {
  findPeriodJumps,
  type GameTimes,
  getFischerIncMs,
  listClockChanges,
  type MoveTime,
} from '../clocks/moveTimes';

const OPENING_MOVE_COUNT = 3;
/** Shares of the base time. The opening readings of a wrong base time or of time odds are lower. */
const MIN_OPENING_SHARE = { fasterSide: 0.95, slowerSide: 0.88, lateArrival: 0.4 };
const OPENING_TOLERANCE_MS = 5 * SECOND_MS;
const MAX_NEGATIVE_THINK_SHARE = 0.1;
/** An arbiter adds up to two minutes. A rise beyond this is a period that the control lacks. */
const MAX_UNEXPLAINED_RISE_MS = 5 * MINUTE_MS;
const MIN_INCREMENT_SAMPLE_COUNT = 10;
const QUICK_MOVE_MS = 5 * SECOND_MS;

/** The think time that two readings imply under a control. A wrong control makes it negative. */
export interface ImpliedThink {
  thinkMs: number;
  periodIndex: number;
  periodAddedMs: number;
}

function listSideThinks(moveTimes: readonly MoveTime[], sideControl: SideControl): ImpliedThink[] {
  const periodJumps = findPeriodJumps(moveTimes, sideControl);
  return listClockChanges(moveTimes, sideControl).map(({ moveNumber, surplusMs }) => {
    const periodAddedMs = periodJumps.get(moveNumber) ?? 0;
    return {
      thinkMs: periodAddedMs - surplusMs,
      periodIndex: getPeriodIndex(sideControl, moveNumber),
      periodAddedMs,
    };
  });
}

export function listImpliedThinks(times: GameTimes, control: TimeControl): ImpliedThink[] {
  return SIDES.flatMap((side) => listSideThinks(times[side], control[side]));
}

function exceedsInitialTime(times: GameTimes, control: TimeControl): boolean {
  return SIDES.some((side) => {
    const moveIndex = times[side].findIndex(({ clockMs }) => clockMs !== null);
    const initialMs = getInitialMs({ ...control, isTournamentStart: true }, side);
    const maxClockMs = initialMs + (moveIndex + 1) * getFischerIncMs(control[side], 1);
    return (times[side][moveIndex]?.clockMs ?? 0) > maxClockMs;
  });
}

/** Returns, for each side with a reading in its first `moveCount` moves, the highest as a share of its base time. */
function listHighestShares(times: GameTimes, control: TimeControl, moveCount: number): number[] {
  return SIDES.flatMap((side) => {
    const readingsMs = times[side].slice(0, moveCount).flatMap(({ clockMs }) => clockMs ?? []);
    return readingsMs.length === 0
      ? []
      : (Math.max(...readingsMs) + OPENING_TOLERANCE_MS) / control[side].baseMs;
  });
}

function startsNearBaseTime(times: GameTimes, control: TimeControl): boolean {
  const { fasterSide, slowerSide, lateArrival } = MIN_OPENING_SHARE;
  const shares = listHighestShares(times, control, OPENING_MOVE_COUNT);
  if (shares.length < SIDES.length) {
    // A relay that started late has no opening readings.
    return listHighestShares(times, control, Infinity).every((share) => share >= lateArrival);
  }
  const minSlowerShare = control.white.baseMs >= HOUR_MS ? lateArrival : slowerSide;
  return Math.max(...shares) >= fasterSide && Math.min(...shares) >= minSlowerShare;
}

function explainsRises(thinks: readonly ImpliedThink[]): boolean {
  const negativeThinks = thinks.filter(({ thinkMs }) => thinkMs < 0);
  return (
    negativeThinks.length <= thinks.length * MAX_NEGATIVE_THINK_SHARE &&
    negativeThinks.every(({ thinkMs }) => -thinkMs <= MAX_UNEXPLAINED_RISE_MS)
  );
}

/** Every game has quick moves. An overstated increment makes them all look slow. */
function showsIncrement(thinks: readonly ImpliedThink[], incMs: number): boolean {
  const firstPeriodThinks = thinks.filter(({ periodIndex }) => periodIndex === 0);
  return (
    incMs === 0 ||
    firstPeriodThinks.length < MIN_INCREMENT_SAMPLE_COUNT ||
    firstPeriodThinks.some(({ thinkMs }) => thinkMs < Math.max(QUICK_MOVE_MS, incMs / 2))
  );
}

/** True when a side without readings has elapsed times that its clock could not have covered. */
function overrunsClock(times: GameTimes, control: TimeControl): boolean {
  return SIDES.some(
    (side) =>
      times[side].every(({ clockMs, elapsedMs }) => clockMs === null && elapsedMs !== null) &&
      fillReadings(times, control)[side].some(({ clockMs }) => clockMs === null),
  );
}

/** Returns false when `rawTimes` contradict `control`. A game without times fits every control. */
function fitsControl(rawTimes: GameTimes, control: TimeControl): boolean {
  const times = cleanTimes(rawTimes, control);
  if (exceedsInitialTime(times, control) || !startsNearBaseTime(times, control)) {
    return false;
  }
  const thinks = listImpliedThinks(times, control);
  return (
    explainsRises(thinks) &&
    showsIncrement(thinks, getFischerIncMs(control.white, 1)) &&
    !overrunsClock(times, control)
  );
}

/** Returns the only one of `controls` that fits `times`, or null. */
export function findOnlyFit(
  times: GameTimes,
  controls: readonly TimeControl[],
): TimeControl | null {
  const [control = null, ...otherControls] = controls.filter((candidate) =>
    fitsControl(times, candidate),
  );
  return otherControls.length === 0 ? control : null;
}
