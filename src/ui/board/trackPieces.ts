import { listPieces, type PlacedPiece } from '../../domain/game/fen';
import { getSquareCell } from '../../graphics/boardGeometry';

export interface TrackedPiece extends PlacedPiece {
  /** Constant while the piece is on the board, so that its view slides instead of remounting. */
  id: number;
  /** Whether the last change of position moved the piece. */
  hasMoved: boolean;
}

function getDistance(first: PlacedPiece, second: PlacedPiece): number {
  const firstCell = getSquareCell(first.square);
  const secondCell = getSquareCell(second.square);
  return Math.hypot(firstCell.column - secondCell.column, firstCell.row - secondCell.row);
}

function isSameKind(first: PlacedPiece, second: PlacedPiece): boolean {
  return first.color === second.color && first.type === second.type;
}

function isPromotion(pawn: PlacedPiece, piece: PlacedPiece): boolean {
  return (
    pawn.type === 'p' &&
    pawn.color === piece.color &&
    piece.square.endsWith(pawn.color === 'w' ? '8' : '1') &&
    getDistance(pawn, piece) < 2
  );
}

/** In order of priority: a piece that stayed, one that moved, and a promotion in either direction. */
const MATCH_RULES: readonly ((previous: PlacedPiece, next: PlacedPiece) => boolean)[] = [
  (previous, next) => isSameKind(previous, next) && previous.square === next.square,
  isSameKind,
  (previous, next) => isPromotion(previous, next) || isPromotion(next, previous),
];

/** Lists the pieces of `fen`, ordered by `id`, reusing the identities in `previousPieces`. */
export function trackPieces(previousPieces: readonly TrackedPiece[], fen: string): TrackedPiece[] {
  const unmatchedPreviousPieces = new Set(previousPieces);
  const unmatchedPieces = new Set(listPieces(fen));
  const pieces: TrackedPiece[] = [];
  for (const isMatch of MATCH_RULES) {
    for (const piece of unmatchedPieces) {
      const [match] = [...unmatchedPreviousPieces]
        .filter((previous) => isMatch(previous, piece))
        .sort((first, second) => getDistance(first, piece) - getDistance(second, piece));
      if (match) {
        pieces.push({ ...piece, id: match.id, hasMoved: match.square !== piece.square });
        unmatchedPreviousPieces.delete(match);
        unmatchedPieces.delete(piece);
      }
    }
  }
  const firstUnusedId = Math.max(-1, ...previousPieces.map(({ id }) => id)) + 1;
  const addedPieces = [...unmatchedPieces].map((piece, index) => ({
    ...piece,
    id: firstUnusedId + index,
    hasMoved: false,
  }));
  return [...pieces, ...addedPieces].sort((first, second) => first.id - second.id);
}
