import { Chess } from 'chess.js';

import type { BoardMove } from '../../src/domain/game/buildMoves';
import type { Random } from './random';

/** Generates exactly `plyCount` legal moves, none of which ends the game or allows a draw claim. */
export function generateMoves(random: Random, plyCount: number): BoardMove[] {
  const chess = new Chess();
  const moves: BoardMove[] = [];
  while (moves.length < plyCount) {
    const { san, lan, after } = chess.move(random.pickItem(chess.moves()));
    if (chess.isGameOver()) {
      return generateMoves(random, plyCount);
    }
    moves.push({ san, uci: lan, fenAfter: after });
  }
  return moves;
}
