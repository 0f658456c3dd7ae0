import { Chess } from 'chess.js';

import { getCurrentFen } from './boardRules';
import { type BoardMove, replayStrictPrefix } from './buildMoves';

const STANDARD_SAN = /^(?:[NBRQK]?[a-h]?[1-8]?x?[a-h][1-8](?:=[NBRQ])?|O-O|O-O-O)[+#]?$/;

function getCheckSuffix(fen: string): string {
  const position = new Chess(fen, { skipValidation: true });
  if (!position.isCheck()) return '';
  return position.isCheckmate() ? '#' : '+';
}

/** The fast path. Files omit or misstate check suffixes, so these are computed. */
function playStandardPrefix(sanMoves: readonly string[]): BoardMove[] {
  const endIndex = sanMoves.findIndex((san) => !STANDARD_SAN.test(san));
  const standardMoves = endIndex === -1 ? sanMoves : sanMoves.slice(0, endIndex);
  return replayStrictPrefix(standardMoves).map((move) => ({
    ...move,
    san: move.san.replace(/[+#]$/, '') + getCheckSuffix(move.fenAfter),
  }));
}

function tryMove(chess: Chess, sanMove: string): BoardMove | null {
  try {
    const { san, lan, after, from, to } = chess.move(sanMove);
    const isNullMove = from === to;
    return isNullMove ? null : { san, uci: lan, fenAfter: after };
  } catch {
    // chess.js reports an illegal move only by throwing.
    return null;
  }
}

/**
 * Plays the unvalidated `sanMoves` up to the first illegal or null move. The result has the
 * spelling of chess.js.
 */
export function playLegalMoves(sanMoves: readonly string[]): BoardMove[] {
  const moves = playStandardPrefix(sanMoves);
  const chess = new Chess(getCurrentFen(moves));
  for (const sanMove of sanMoves.slice(moves.length)) {
    const move = tryMove(chess, sanMove);
    if (move === null) break;
    moves.push(move);
  }
  return moves;
}
