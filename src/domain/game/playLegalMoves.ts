import { Chess } from 'chess.js';

import { type BoardMove, replayMoves } from './buildMoves';

const STANDARD_SAN = /^(?:[NBRQK]?[a-h]?[1-8]?x?[a-h][1-8](?:=[NBRQ])?|O-O|O-O-O)[+#]?$/;

function getCheckSuffix(fen: string): string {
  const position = new Chess(fen, { skipValidation: true });
  if (!position.isCheck()) return '';
  return position.isCheckmate() ? '#' : '+';
}

/** The fast path. Returns null unless every move is legal and, check suffixes aside, standard. */
function playStandardMoves(sanMoves: readonly string[]): BoardMove[] | null {
  if (!sanMoves.every((san) => STANDARD_SAN.test(san))) {
    return null;
  }
  try {
    return replayMoves(sanMoves).map((move) => ({
      ...move,
      san: move.san.replace(/[+#]$/, '') + getCheckSuffix(move.fenAfter),
    }));
  } catch {
    // chess.js reports an illegal move only by throwing.
    return null;
  }
}

function tryMove(chess: Chess, sanMove: string): BoardMove | null {
  try {
    const { san, lan, after, from, to } = chess.move(sanMove);
    const isNullMove = from === to;
    return isNullMove ? null : { san, uci: lan, fenAfter: after };
  } catch {
    return null;
  }
}

function playEachMove(sanMoves: readonly string[]): BoardMove[] {
  const chess = new Chess();
  const moves: BoardMove[] = [];
  for (const sanMove of sanMoves) {
    const move = tryMove(chess, sanMove);
    if (move === null) break;
    moves.push(move);
  }
  return moves;
}

/**
 * Plays the unvalidated `sanMoves` up to the first illegal or null move. The result has the
 * spelling of chess.js.
 */
export function playLegalMoves(sanMoves: readonly string[]): BoardMove[] {
  return playStandardMoves(sanMoves) ?? playEachMove(sanMoves);
}
