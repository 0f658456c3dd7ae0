import type { Verdict } from '../coaching/verdict';
import type { Category } from '../time-control/category';
import type { GameResult } from './game';
import { getPlayerKey } from './playerName';
import { type BySide, type Side, SIDES } from './side';

export interface ControlSummary {
  category: Category;
  /** Such as `3+2`. */
  notation: string;
}

/** What a list shows of a game. It is stored on every write, so lists read no moves or events. */
export interface GameListItem {
  id: string;
  /** Null when the date is unknown. */
  startEpochMs: number | null;
  hasTimeOfDay: boolean;
  names: BySide<string>;
  result: GameResult;
  control: ControlSummary | null;
  verdicts: BySide<Verdict | null>;
  /** The final position, or a sample of both clocks for a game without moves. */
  thumbnail: { fen: string; lastMoveUci: string } | { clockCurves: BySide<number[]> };
}

/** Returns the side that `playerKey` played. One name on both sides counts as White. */
export function findPlayerSide(names: BySide<string>, playerKey: string | null): Side | null {
  return SIDES.find((side) => getPlayerKey(names[side]) === playerKey) ?? null;
}
