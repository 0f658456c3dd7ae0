import { Chess, type Color, DEFAULT_POSITION } from 'chess.js';

import { getPressEvents } from '../clock/clockEvent';
import { listPieces, type PlacedPiece } from './fen';
import type { Game } from './game';
import { getPlySide } from './side';

export interface BoardMove {
  san: string;
  /** Origin, destination and promotion piece, such as `e7e8q`. */
  uci: string;
  fenAfter: string;
}

export interface Move extends BoardMove {
  /** One-based. */
  ply: number;
  /** Null for a move without a press or without a clock reading. */
  thinkMs: number | null;
  clockAfterMs: number | null;
}

/**
 * Returns the position after each move, up to the first that is illegal or not in strict SAN.
 * `loadPgn` generates only the moves of the named piece, which makes it about three times faster
 * than `move`. It reports the position at each comment, so every move gets an empty one.
 */
function listFensAfter(sanMoves: readonly string[]): string[] {
  const chess = new Chess();
  try {
    chess.loadPgn(sanMoves.map((san) => `${san} {}`).join(' '), { strict: true });
  } catch {
    // chess.js rejects a move only by throwing. The caller sees it in the length of the result.
  }
  return chess.getComments().map(({ fen }) => fen);
}

/** Returns the one of `pieces` whose square is not in `otherPieces`. For castling, the king. */
function findMovedPiece(pieces: PlacedPiece[], otherPieces: PlacedPiece[]): PlacedPiece {
  const otherSquares = new Set(otherPieces.map(({ square }) => square));
  const movedPieces = pieces.filter(({ square }) => !otherSquares.has(square));
  const piece = movedPieces.find(({ type }) => type === 'k') ?? movedPieces[0];
  if (piece === undefined) {
    throw new RangeError('pieces must have a square that is not in otherPieces');
  }
  return piece;
}

function deriveUci(fenBefore: string, fenAfter: string, color: Color): string {
  const piecesBefore = listPieces(fenBefore).filter((piece) => piece.color === color);
  const piecesAfter = listPieces(fenAfter).filter((piece) => piece.color === color);
  const origin = findMovedPiece(piecesBefore, piecesAfter);
  const target = findMovedPiece(piecesAfter, piecesBefore);
  return `${origin.square}${target.square}${target.type === origin.type ? '' : target.type}`;
}

/** Plays `sanMoves` up to the first move that is illegal or not in strict SAN. */
export function replayStrictPrefix(sanMoves: readonly string[]): BoardMove[] {
  const fens = listFensAfter(sanMoves);
  return sanMoves.flatMap((san, plyIndex) => {
    const fenBefore = fens[plyIndex - 1] ?? DEFAULT_POSITION;
    const fenAfter = fens[plyIndex];
    const color = getPlySide(plyIndex) === 'white' ? 'w' : 'b';
    return fenAfter ? { san, uci: deriveUci(fenBefore, fenAfter, color), fenAfter } : [];
  });
}

/** Plays stored moves, and throws on an illegal one. A file's moves go through `playLegalMoves`. */
export function replayMoves(sanMoves: readonly string[]): BoardMove[] {
  const moves = replayStrictPrefix(sanMoves);
  const rejectedSan = sanMoves[moves.length];
  if (rejectedSan !== undefined) {
    throw new RangeError(`sanMoves[${moves.length}] must be legal SAN, received "${rejectedSan}"`);
  }
  return moves;
}

/** Pairs each recorded move with the press of the same ply. */
export function buildMoves(game: Pick<Game, 'sanMoves' | 'events'>): Move[] {
  const presses = getPressEvents(game.events);
  return replayMoves(game.sanMoves).map((move, plyIndex) => ({
    ...move,
    ply: plyIndex + 1,
    thinkMs: presses[plyIndex]?.thinkMs ?? null,
    clockAfterMs: presses[plyIndex]?.clockMs ?? null,
  }));
}
