import type { Square } from 'chess.js';

export const SQUARES_PER_SIDE = 8;

/** Returns the zero-based position of `square` from the top-left corner of the board. */
export function getSquareCell(square: Square, isFlipped = false): { column: number; row: number } {
  const column = square.charCodeAt(0) - 'a'.charCodeAt(0);
  const row = SQUARES_PER_SIDE - Number(square[1]);
  const lastIndex = SQUARES_PER_SIDE - 1;
  return isFlipped ? { column: lastIndex - column, row: lastIndex - row } : { column, row };
}

export function isLightSquare(square: Square): boolean {
  const { column, row } = getSquareCell(square);
  return (column + row) % 2 === 0;
}
