import { type Square, SQUARES } from 'chess.js';

import { listPieces, type PlacedPiece } from './fen';
import { type GameResult, getWinResult } from './game';
import { getOpponent, type Side } from './side';

function isLightSquare(square: Square): boolean {
  const squareIndex = SQUARES.indexOf(square);
  return (squareIndex + Math.floor(squareIndex / 8)) % 2 === 0;
}

/** Returns whether `attackers` can checkmate by any series of legal moves. Kings are left out. */
function canCheckmate(attackers: PlacedPiece[], defenders: PlacedPiece[]): boolean {
  if (attackers.length === 0) {
    return false;
  }
  if (attackers.length === 1 && attackers[0]?.type === 'n') {
    // A defender must block an escape square, from which a queen would capture the knight.
    return defenders.some(({ type }) => type !== 'q');
  }
  if (attackers.every(({ type }) => type === 'b')) {
    // Squares of the other color must be attacked, or blocked by a piece that cannot interpose.
    const bishops = [...attackers, ...defenders].filter(({ type }) => type === 'b');
    const squareColors = new Set(bishops.map(({ square }) => isLightSquare(square)));
    return squareColors.size === 2 || defenders.some(({ type }) => type === 'n' || type === 'p');
  }
  return true;
}

/** A flag loses unless the opponent's material cannot checkmate (FIDE 6.9). */
export function getFlagResult(fen: string, flaggedSide: Side): GameResult {
  const flaggedColor = flaggedSide === 'white' ? 'w' : 'b';
  const pieces = listPieces(fen).filter(({ type }) => type !== 'k');
  const attackers = pieces.filter(({ color }) => color !== flaggedColor);
  const defenders = pieces.filter(({ color }) => color === flaggedColor);
  return canCheckmate(attackers, defenders) ? getWinResult(getOpponent(flaggedSide)) : '1/2-1/2';
}
