import { getPlayerStats, sortByThinkTime, sumThinkMs } from './playerStats';
import { type Side, SIDES } from './side';
import { buildTimeline, type TimedEntry, type TimedGame } from './timeline';

export const LONGEST_THINK_COUNT = 3;

export interface LongestThinks {
  side: Side;
  /** Longest first. */
  entries: TimedEntry[];
  /** Their share of the time that `side` used, from 0 to 1. */
  timeShare: number;
}

/** Returns one item for each side that spent time on a move. */
export function listLongestThinks(game: TimedGame): LongestThinks[] {
  const sortedEntries = sortByThinkTime(buildTimeline(game));
  return SIDES.flatMap((side) => {
    const entries = sortedEntries
      .filter((entry) => entry.side === side && entry.thinkMs > 0)
      .slice(0, LONGEST_THINK_COUNT);
    const { usedMs } = getPlayerStats(game, side);
    return entries.length === 0 || usedMs === null
      ? []
      : [{ side, entries, timeShare: sumThinkMs(entries) / usedMs }];
  });
}
