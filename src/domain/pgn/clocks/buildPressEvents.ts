import type { PressEvent } from '../../clock/clockEvent';
import { SECOND_MS } from '../../clock/duration';
import { mapSides, type Side } from '../../game/side';
import {
  getBonusMs,
  getIncMs,
  getInitialMs,
  type SideControl,
  type TimeControl,
} from '../../time-control/timeControl';
import {
  findPeriodJumps,
  type GameTimes,
  getFischerIncMs,
  getFreeThinkMs,
  type MoveTime,
} from './moveTimes';

/** A relay samples the clock about once a second, so an instant move can appear to gain time. */
const SAMPLING_TOLERANCE_MS = 2 * SECOND_MS;

/** Returns the think time that lowers the reading by `decreaseMs`, or null if there is no single one. */
function deriveThinkMs(
  sideControl: SideControl,
  moveNumber: number,
  decreaseMs: number,
): number | null {
  const freeThinkMs = getFreeThinkMs(sideControl, moveNumber);
  if (freeThinkMs > 0) {
    return decreaseMs > 0 ? decreaseMs + freeThinkMs : null;
  }
  const thinkMs = decreaseMs + getFischerIncMs(sideControl, moveNumber);
  return thinkMs >= -SAMPLING_TOLERANCE_MS ? Math.max(0, thinkMs) : null;
}

function buildSidePresses(
  moveTimes: readonly MoveTime[],
  control: TimeControl,
  side: Side,
): PressEvent[] {
  const sideControl = control[side];
  const periodJumps = findPeriodJumps(moveTimes, sideControl);
  return moveTimes.map(({ clockMs, elapsedMs }, moveIndex) => {
    const moveNumber = moveIndex + 1;
    const periodAddedMs = periodJumps.get(moveNumber) ?? 0;
    const previousMs =
      moveIndex === 0 ? getInitialMs(control, side) : (moveTimes[moveIndex - 1]?.clockMs ?? null);
    const decreaseMs =
      previousMs === null || clockMs === null ? null : previousMs + periodAddedMs - clockMs;
    const isUntimed = moveNumber === 1 && decreaseMs === 0 && !control.isTournamentStart;
    const derivedMs =
      decreaseMs === null ? null : deriveThinkMs(sideControl, moveNumber, decreaseMs);
    const thinkMs = elapsedMs ?? (isUntimed ? 0 : derivedMs);
    const bonusMs =
      isUntimed && thinkMs === 0
        ? 0
        : getBonusMs(sideControl.mode, getIncMs(sideControl, moveNumber), thinkMs ?? 0);
    return { type: 'press', t: null, side, clockMs, thinkMs, bonusMs, periodAddedMs };
  });
}

/** Without a control the bonus is unknown, so readings do not determine think times. */
function buildPressWithoutControl({ clockMs, elapsedMs }: MoveTime, side: Side): PressEvent {
  return {
    type: 'press',
    t: null,
    side,
    clockMs,
    thinkMs: elapsedMs,
    bonusMs: 0,
    periodAddedMs: 0,
  };
}

/** Returns one press per ply. `t` is null from the first unknown think time on. */
export function buildPressEvents(times: GameTimes, control: TimeControl | null): PressEvent[] {
  const { white, black } = mapSides((side) =>
    control === null
      ? times[side].map((moveTime) => buildPressWithoutControl(moveTime, side))
      : buildSidePresses(times[side], control, side),
  );
  const presses = white.flatMap((press, moveIndex) => [
    press,
    ...black.slice(moveIndex, moveIndex + 1),
  ]);
  let totalMs: number | null = 0;
  for (const press of presses) {
    totalMs = totalMs === null || press.thinkMs === null ? null : totalMs + press.thinkMs;
    press.t = totalMs;
  }
  return presses;
}
