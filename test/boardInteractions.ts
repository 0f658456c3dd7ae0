import { screen } from '@testing-library/react-native';
import { Chess } from 'chess.js';

import {
  endTouch,
  getTouchPoint,
  moveTouch,
  performAccessibilityAction,
  startTouch,
  tapPoint,
} from './touchInteractions';

const PROMOTION_LABELS = { q: /queen$/, r: /rook$/, b: /bishop$/, n: /knight$/ };

export function getSquare(square: string) {
  return screen.getByLabelText(new RegExp(`^${square}(,|$)`));
}

export function getSquarePoint(square: string) {
  return getTouchPoint(getSquare(square));
}

export function tapSquare(square: string) {
  return tapPoint(getSquarePoint(square));
}

export async function dragPiece(from: string, to: string) {
  const destination = getSquarePoint(to);
  await startTouch(getSquarePoint(from));
  await moveTouch(destination);
  await endTouch(destination);
}

/** Enters `sanMoves` by tap-tap on a board on which `previousSanMoves` have been played. */
export async function enterMoves(
  sanMoves: readonly string[],
  previousSanMoves: readonly string[] = [],
) {
  const chess = new Chess();
  previousSanMoves.forEach((san) => chess.move(san));
  for (const san of sanMoves) {
    const { from, to, promotion } = chess.move(san);
    await tapSquare(from);
    await tapSquare(to);
    if (promotion) {
      await performAccessibilityAction(PROMOTION_LABELS[promotion]);
    }
  }
}
