import { type GameResult, getWinner } from '../game/game';
import type { Side } from '../game/side';

export const SIDE_RESULTS = ['win', 'draw', 'loss', 'unfinished'] as const;
export type SideResult = (typeof SIDE_RESULTS)[number];

/** A game must match every field. Null and the empty `searchText` match all games. */
export interface DiaryFilter {
  playerKey: string | null;
  /** From the side of `playerKey`, or from White's without a player. */
  sideResult: SideResult | null;
  /** A value of `formatControlNotation`, such as `3+2`. */
  controlNotation: string | null;
  searchText: string;
}

export const EMPTY_DIARY_FILTER: DiaryFilter = {
  playerKey: null,
  sideResult: null,
  controlNotation: null,
  searchText: '',
};

export function getSideResult(result: GameResult, side: Side): SideResult {
  if (result === '*') return 'unfinished';
  if (result === '1/2-1/2') return 'draw';
  return getWinner(result) === side ? 'win' : 'loss';
}

export function isFilterEmpty(filter: DiaryFilter): boolean {
  return Object.values(filter).every((value) => value === null || value === '');
}
