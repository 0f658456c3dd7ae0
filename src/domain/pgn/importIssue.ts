import { DEFAULT_POSITION } from 'chess.js';

import { getPositionKey } from '../game/fen';
import { formatNumberedMove } from '../game/moveNotation';
import { getMoveNumber, getPlySide } from '../game/side';
import { MAX_PLY_COUNT } from './importLimits';
import type { PgnGame } from './pgnGame';
import type { GameHeader } from './tags/readGameHeader';

const STANDARD_VARIANT = /^(?:standard|chess|normal|classical|from position|\?|)$/i;
const COMMON_TAG_NAMES = ['Event', 'Site', 'Date', 'Round', 'White', 'Black', 'FEN', 'Variant'];
const POSSIBLE_FIRST_MOVE = /^N?(?:[a-h][12]-?)?[a-h][34]$/;

export type SkipReason =
  | 'variant'
  | 'customPosition'
  | 'noMoves'
  | 'tooLong'
  | 'illegalFirstMove'
  | 'duplicate'
  | 'archiveFull';

/** Identifies a game of the file to the user. */
export interface GameReference {
  /** One-based, in file order. */
  gameNumber: number;
  header: GameHeader;
}

export interface SkippedGame extends GameReference {
  reason: SkipReason;
}

interface Truncation {
  reason: 'illegalMove' | 'unclosedBracket';
  /** The illegal move, or the last move before the bracket, such as `41… Ke5`. */
  move: string;
}

export type TruncatedGame = GameReference & Truncation;

/** Text between games, and a file of another format, can contain words that resemble moves. */
export function isChessGame({ tags, sanMoves }: PgnGame): boolean {
  const hasTagSection = COMMON_TAG_NAMES.some((name) => name in tags);
  return hasTagSection || POSSIBLE_FIRST_MOVE.test(sanMoves[0] ?? '');
}

/** Returns a reason that is evident without a replay, or null. */
export function findSkipReason({ tags, sanMoves }: PgnGame): SkipReason | null {
  const startFen = tags.FEN?.trim() || DEFAULT_POSITION;
  if (!STANDARD_VARIANT.test(tags.Variant?.trim() ?? '')) return 'variant';
  if (getPositionKey(startFen) !== getPositionKey(DEFAULT_POSITION)) return 'customPosition';
  if (sanMoves.length === 0) return 'noMoves';
  return sanMoves.length > MAX_PLY_COUNT ? 'tooLong' : null;
}

function formatPly(sanMoves: readonly string[], plyIndex: number): string {
  return formatNumberedMove(
    getPlySide(plyIndex),
    getMoveNumber(plyIndex),
    sanMoves[plyIndex] ?? '',
  );
}

export function findTruncation(
  { sanMoves, hasUnclosedBracket }: PgnGame,
  legalPlyCount: number,
): Truncation | null {
  if (legalPlyCount < sanMoves.length) {
    return { reason: 'illegalMove', move: formatPly(sanMoves, legalPlyCount) };
  }
  return hasUnclosedBracket
    ? { reason: 'unclosedBracket', move: formatPly(sanMoves, legalPlyCount - 1) }
    : null;
}
