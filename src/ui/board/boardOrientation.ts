import type { Color } from 'chess.js';

export interface BoardOrientation {
  /** Draws Black at the bottom. */
  isFlipped?: boolean;
  /** Rotates the pieces of the side at the top by 180°, toward the player who sits there. */
  isFaceToFace?: boolean;
}

export function isColorRotated(color: Color, orientation: BoardOrientation): boolean {
  return orientation.isFaceToFace === true && color === (orientation.isFlipped ? 'w' : 'b');
}
