import { type Game, getFlaggedSide, type Termination } from '../../game/game';
import type { PgnTags } from '../pgnGame';

const FLAG_DETAILS = { white: 'White ran out of time', black: 'Black ran out of time' };
const NORMAL_DETAILS: Record<Exclude<Termination, 'flag' | 'abandoned' | 'unknown'>, string> = {
  checkmate: 'checkmate',
  resign: 'resignation',
  draw: 'agreement',
  stalemate: 'stalemate',
  insufficientMaterial: 'insufficient material',
  threefoldRepetition: 'threefold repetition',
  fivefoldRepetition: 'fivefold repetition',
  fiftyMoves: '50-move rule',
  seventyFiveMoves: '75-move rule',
};

/** The standard calls most endings `normal`, so `TerminationDetails` names the cause. */
export function buildTerminationTags(game: Game): PgnTags {
  switch (game.termination) {
    case 'flag': {
      const flaggedSide = getFlaggedSide(game);
      return {
        Termination: 'time forfeit',
        ...(flaggedSide && { TerminationDetails: FLAG_DETAILS[flaggedSide] }),
      };
    }
    case 'abandoned':
      return { Termination: 'abandoned' };
    case 'unknown':
      return { Termination: game.result === '*' ? 'unterminated' : 'normal' };
    default:
      return { Termination: 'normal', TerminationDetails: NORMAL_DETAILS[game.termination] };
  }
}
