import { Chess, DEFAULT_POSITION, type PieceSymbol, type Square } from 'chess.js';

import type { BoardMove } from './buildMoves';
import { getPositionKey } from './fen';
import { type GameOutcome, getWinResult, type Termination } from './game';
import { getPlySide } from './side';

export interface MoveInput {
  from: Square;
  to: Square;
  promotion?: PieceSymbol;
}

export interface LegalTarget {
  square: Square;
  isCapture: boolean;
  isPromotion: boolean;
}

export type DrawClaim = Extract<Termination, 'threefoldRepetition' | 'fiftyMoves'>;

const FIFTY_MOVES_PLY_COUNT = 100;
const SEVENTY_FIVE_MOVES_PLY_COUNT = 150;

export function getCurrentFen(moves: readonly BoardMove[]): string {
  return moves.at(-1)?.fenAfter ?? DEFAULT_POSITION;
}

/** Returns the number of plies since the last capture or pawn move. */
function getHalfmoveClock(moves: readonly BoardMove[]): number {
  return Number(getCurrentFen(moves).split(' ')[4]);
}

/** Counts the occurrences of the current position. chess.js miscounts after a pinned en passant. */
function countRepetitions(moves: readonly BoardMove[]): number {
  const fenPrefix = `${getPositionKey(getCurrentFen(moves))} `;
  // No position before the last capture or pawn move can recur.
  const recentFens = moves.slice(-getHalfmoveClock(moves) - 1).map((move) => move.fenAfter);
  return [DEFAULT_POSITION, ...recentFens].filter((fen) => fen.startsWith(fenPrefix)).length;
}

function getAutomaticDraw(moves: readonly BoardMove[], position: Chess): Termination | null {
  if (position.isStalemate()) return 'stalemate';
  if (position.isInsufficientMaterial()) return 'insufficientMaterial';
  if (countRepetitions(moves) >= 5) return 'fivefoldRepetition';
  if (getHalfmoveClock(moves) >= SEVENTY_FIVE_MOVES_PLY_COUNT) return 'seventyFiveMoves';
  return null;
}

/** `position` is the position after `moves`. */
function judgePosition(moves: readonly BoardMove[], position: Chess): GameOutcome | null {
  if (position.isCheckmate()) {
    return { result: getWinResult(getPlySide(moves.length - 1)), termination: 'checkmate' };
  }
  const termination = getAutomaticDraw(moves, position);
  return termination === null ? null : { result: '1/2-1/2', termination };
}

/** Returns the outcome when the last of `moves` ends the game without a claim. */
export function getBoardOutcome(moves: readonly BoardMove[]): GameOutcome | null {
  return judgePosition(moves, new Chess(getCurrentFen(moves)));
}

/** Returns the draw that a player may claim after `moves` (FIDE 9.2, 9.3). */
export function getDrawClaim(moves: readonly BoardMove[]): DrawClaim | null {
  if (countRepetitions(moves) >= 3) return 'threefoldRepetition';
  if (getHalfmoveClock(moves) >= FIFTY_MOVES_PLY_COUNT) return 'fiftyMoves';
  return null;
}

/** Appends `input` to `moves` and judges the new position. Returns null for an illegal move. */
export function playMove(
  moves: readonly BoardMove[],
  input: MoveInput,
): { moves: BoardMove[]; outcome: GameOutcome | null } | null {
  const position = new Chess(getCurrentFen(moves), { skipValidation: true });
  let move;
  try {
    move = position.move(input);
  } catch {
    // chess.js reports an illegal move only by throwing.
    return null;
  }
  const nextMoves = [...moves, { san: move.san, uci: move.lan, fenAfter: move.after }];
  return { moves: nextMoves, outcome: judgePosition(nextMoves, position) };
}

/** Lists each square to which the piece on `square` can move, once. */
export function getLegalTargets(fen: string, square: Square): LegalTarget[] {
  return new Chess(fen, { skipValidation: true })
    .moves({ square, verbose: true })
    .filter((move) => !move.isPromotion() || move.promotion === 'q')
    .map((move) => ({
      square: move.to,
      isCapture: move.captured !== undefined,
      isPromotion: move.isPromotion(),
    }));
}
