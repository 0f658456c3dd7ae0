import { getPressEvents } from '../clock/clockEvent';
import type { Side } from './side';
import {
  buildTimeline,
  findUnfinishedTurn,
  getFinalClockMs,
  hasThinkTime,
  type TimedEntry,
  type TimedGame,
  type TimelineEntry,
} from './timeline';

/** A time is null when the game has no reading from which to compute it. */
export interface PlayerStats {
  moves: number;
  /** The mean of the timed moves. */
  avgMoveMs: number | null;
  /** The longest think that ended in a move. */
  longestMs: number | null;
  /** All think time, including the unfinished last think. */
  usedMs: number | null;
  remainingMs: number | null;
}

export function sumThinkMs(entries: readonly TimedEntry[]): number {
  return entries.reduce((totalMs, entry) => totalMs + entry.thinkMs, 0);
}

/** Returns the timed entries, longest think first. Equal thinks stay in ply order. */
export function sortByThinkTime(entries: readonly TimelineEntry[]): TimedEntry[] {
  return entries
    .filter(hasThinkTime)
    .sort((left, right) => right.thinkMs - left.thinkMs || left.ply - right.ply);
}

export function getPlayerStats(game: TimedGame, side: Side): PlayerStats {
  const entries = buildTimeline(game).filter((entry) => entry.side === side);
  const timedEntries = sortByThinkTime(entries);
  const hasTimedMove = timedEntries.length > 0;
  const finishedMs = sumThinkMs(timedEntries);
  const unfinishedTurn = findUnfinishedTurn(game.events);
  const unfinishedMs = unfinishedTurn?.side === side ? unfinishedTurn.thinkMs : null;
  const lacksThinkTimes =
    !hasTimedMove && getPressEvents(game.events).some((press) => press.thinkMs === null);
  return {
    moves: entries.length,
    avgMoveMs: hasTimedMove ? Math.round(finishedMs / timedEntries.length) : null,
    longestMs: timedEntries[0]?.thinkMs ?? null,
    usedMs: lacksThinkTimes ? null : finishedMs + (unfinishedMs ?? 0),
    remainingMs: getFinalClockMs(game, side),
  };
}
