import { getPressEvents, type PressEvent } from '../clock/clockEvent';
import type { Game } from '../game/game';
import type { Side } from '../game/side';

const MOVES_PER_SEGMENT = 10;
const SEGMENT_COUNT = 6;
const MOVE_40_INDEX = 39;

/** The averages of one run of ten moves over the games that completed it. */
export interface SegmentAverage {
  segmentIndex: number;
  gameCount: number;
  thinkMs: number;
  /** The percentage of the base time spent by the segment's last move. Null without readings. */
  spentPct: number | null;
}

export function getSegmentMoves(segmentIndex: number): { firstMove: number; lastMove: number } {
  return {
    firstMove: segmentIndex * MOVES_PER_SEGMENT + 1,
    lastMove: (segmentIndex + 1) * MOVES_PER_SEGMENT,
  };
}

export function listSidePresses(game: Pick<Game, 'events'>, side: Side): PressEvent[] {
  return getPressEvents(game.events).filter((press) => press.side === side);
}

/** Returns the think time of moves 1-10 up to 51-60. A segment with a missing time is null. */
export function listSegmentThinkTimesMs(presses: readonly PressEvent[]): (number | null)[] {
  return Array.from({ length: SEGMENT_COUNT }, (_, segmentIndex) => {
    const { firstMove, lastMove } = getSegmentMoves(segmentIndex);
    const thinkTimesMs = presses
      .slice(firstMove - 1, lastMove)
      .map((press) => press.thinkMs)
      .filter((thinkMs) => thinkMs !== null);
    return thinkTimesMs.length === MOVES_PER_SEGMENT
      ? thinkTimesMs.reduce((totalMs, thinkMs) => totalMs + thinkMs, 0)
      : null;
  });
}

/** Returns the clock after move 40 without the period that it opens, or null without a reading. */
export function getMove40RemainingMs(presses: readonly PressEvent[]): number | null {
  const press = presses[MOVE_40_INDEX];
  if (press === undefined || press.clockMs === null) {
    return null;
  }
  return Math.max(0, press.clockMs - press.periodAddedMs);
}
