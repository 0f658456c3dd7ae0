import { MINUTE_MS } from '../../clock/duration';
import { type BySide, getPlySide, mapSides } from '../../game/side';
import { getIncMs, type SideControl } from '../../time-control/timeControl';
import type { PgnGame } from '../pgnGame';

/** Relays record some readings late, which makes the next one rise by up to about this much. */
const MIN_PERIOD_JUMP_MS = 2 * MINUTE_MS;

export interface MoveTime {
  /** The reading after the move. */
  clockMs: number | null;
  elapsedMs: number | null;
}

/** Each side's times. Index 0 is move 1. */
export type GameTimes = BySide<readonly MoveTime[]>;

/** The difference between a reading and the same side's last known reading. */
interface ClockChange {
  moveNumber: number;
  /** The rise beyond the increments earned. An ordinary move has minus its think time. */
  surplusMs: number;
}

export function splitTimesBySide({
  clocksMs,
  elapsedTimesMs,
}: Pick<PgnGame, 'clocksMs' | 'elapsedTimesMs'>): GameTimes {
  const times = mapSides((): MoveTime[] => []);
  clocksMs.forEach((clockMs, plyIndex) => {
    times[getPlySide(plyIndex)].push({ clockMs, elapsedMs: elapsedTimesMs[plyIndex] ?? null });
  });
  return times;
}

export function getFischerIncMs(sideControl: SideControl, moveNumber: number): number {
  return sideControl.mode === 'fischer' ? getIncMs(sideControl, moveNumber) : 0;
}

/** Returns the think time that leaves the reading unchanged: the Bronstein or US delay. */
export function getFreeThinkMs(sideControl: SideControl, moveNumber: number): number {
  const hasDelay = sideControl.mode === 'bronstein' || sideControl.mode === 'usdelay';
  return hasDelay ? getIncMs(sideControl, moveNumber) : 0;
}

/** Returns by how much a think of `elapsedMs` lowers the reading. */
export function getDeductedMs(
  sideControl: SideControl,
  moveNumber: number,
  elapsedMs: number,
): number {
  return Math.max(0, elapsedMs - getFreeThinkMs(sideControl, moveNumber));
}

export function listClockChanges(
  moveTimes: readonly MoveTime[],
  sideControl: SideControl,
): ClockChange[] {
  const changes: ClockChange[] = [];
  let maxClockMs: number | null = null;
  moveTimes.forEach(({ clockMs }, moveIndex) => {
    const moveNumber = moveIndex + 1;
    if (maxClockMs !== null) {
      maxClockMs += getFischerIncMs(sideControl, moveNumber);
      if (clockMs !== null) changes.push({ moveNumber, surplusMs: clockMs - maxClockMs });
    }
    maxClockMs = clockMs ?? maxClockMs;
  });
  return changes;
}

/**
 * Maps each move number at which the reading jumps to the time of the period added there. Many
 * clocks add it some moves late, or only when one side reaches zero.
 */
export function findPeriodJumps(
  moveTimes: readonly MoveTime[],
  sideControl: SideControl,
): Map<number, number> {
  const jumps = new Map<number, number>();
  for (const { afterMoveNumber, addedMs } of sideControl.additionalPeriods) {
    const jump = listClockChanges(moveTimes, sideControl).find(({ moveNumber, surplusMs }) => {
      const elapsedMs = moveTimes[moveNumber - 1]?.elapsedMs ?? 0;
      const creditMs = surplusMs + getDeductedMs(sideControl, moveNumber, elapsedMs);
      const isAvailable = moveNumber >= afterMoveNumber && !jumps.has(moveNumber);
      return isAvailable && creditMs >= Math.min(addedMs, MIN_PERIOD_JUMP_MS);
    });
    if (jump && addedMs > 0) jumps.set(jump.moveNumber, addedMs);
  }
  return jumps;
}
