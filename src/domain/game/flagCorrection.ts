import { DEFAULT_POSITION } from 'chess.js';

import { countMissingMoves } from './addMoves';
import { getFlagResult } from './flagResult';
import { type GameResult, getFlaggedSide, getWinResult } from './game';
import type { GameRecord } from './gameRecord';
import { getOpponent, type Side } from './side';

export interface FlagCorrection {
  result: GameResult;
  /** The side whose flag did not fall. Its material decides the result. */
  opponent: Side;
}

/**
 * Returns the other result that a game ended by a flag can have. With moves missing, only the
 * players know the final position; otherwise the recorded position decides.
 */
export function getFlagCorrection({ game, board }: GameRecord): FlagCorrection | null {
  const flaggedSide = getFlaggedSide(game);
  if (game.termination !== 'flag' || flaggedSide === null) {
    return null;
  }
  const opponent = getOpponent(flaggedSide);
  const result = game.result === '1/2-1/2' ? getWinResult(opponent) : '1/2-1/2';
  const isPossible =
    countMissingMoves(game) > 0 ||
    getFlagResult(board?.finalFen ?? DEFAULT_POSITION, flaggedSide) === result;
  return isPossible ? { result, opponent } : null;
}
