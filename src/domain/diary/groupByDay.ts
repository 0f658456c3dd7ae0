import { startOfDay } from 'date-fns/startOfDay';

import { getScore } from '../game/game';
import { findPlayerSide, type GameListItem } from '../game/gameListItem';

export interface DayTotals {
  gameCount: number;
  /** The points of the list's player, or White's without a player. */
  points: number;
}

export interface DayGroup {
  /** The start of the local day. Null for the games without a date. */
  dayStartMs: number | null;
  items: GameListItem[];
}

/** Groups `items`, which are in date order, by local day. */
export function groupByDay(items: readonly GameListItem[]): DayGroup[] {
  const groups: DayGroup[] = [];
  for (const item of items) {
    const dayStartMs = item.startEpochMs === null ? null : startOfDay(item.startEpochMs).getTime();
    const lastGroup = groups.at(-1);
    if (lastGroup?.dayStartMs === dayStartMs) {
      lastGroup.items.push(item);
    } else {
      groups.push({ dayStartMs, items: [item] });
    }
  }
  return groups;
}

export function getDayTotals(items: readonly GameListItem[], playerKey: string | null): DayTotals {
  const scores = items.map(
    (item) => getScore(item.result, findPlayerSide(item.names, playerKey) ?? 'white') ?? 0,
  );
  return { gameCount: items.length, points: scores.reduce((total, score) => total + score, 0) };
}
