import { type Square, SQUARES } from 'chess.js';

import { getSquareCell, SQUARES_PER_SIDE } from '../../graphics/boardGeometry';

/** A position in squares from the top-left corner of the board as it is drawn. */
export interface BoardPoint {
  x: number;
  y: number;
}

export const PROMOTION_PIECES = ['q', 'r', 'b', 'n'] as const;
export type PromotionPiece = (typeof PROMOTION_PIECES)[number];

/** The side length of one option of the promotion picker, in squares. */
export const PROMOTION_OPTION_SIZE = 1.7;

export function getSquareCenter(square: Square, isFlipped: boolean): BoardPoint {
  const { column, row } = getSquareCell(square, isFlipped);
  return { x: column + 0.5, y: row + 0.5 };
}

/** Returns the square that contains `point`, or null outside the board. */
export function findSquare(point: BoardPoint, isFlipped: boolean): Square | null {
  const square = SQUARES.find((candidate) => {
    const { column, row } = getSquareCell(candidate, isFlipped);
    return column === Math.floor(point.x) && row === Math.floor(point.y);
  });
  return square ?? null;
}

/** Returns the option at `point` of the picker, a centered row that may be rotated by 180°. */
export function findPromotionPiece(point: BoardPoint, isRotated: boolean): PromotionPiece | null {
  const center = SQUARES_PER_SIDE / 2;
  if (Math.abs(point.y - center) > PROMOTION_OPTION_SIZE / 2) {
    return null;
  }
  const offset = isRotated ? center - point.x : point.x - center;
  const index = Math.floor(offset / PROMOTION_OPTION_SIZE + PROMOTION_PIECES.length / 2);
  return PROMOTION_PIECES[index] ?? null;
}
