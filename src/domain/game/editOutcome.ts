import { countMissingMoves, endsInCheckmate } from './addMoves';
import { type Game, type GameOutcome, type GameResult, getWinner, type Termination } from './game';
import { getPlySide, type Side } from './side';

const DRAW_TERMINATIONS: readonly Termination[] = [
  'draw',
  'stalemate',
  'threefoldRepetition',
  'insufficientMaterial',
  'fiftyMoves',
];

/** The mating move is the last recorded one, or one that is not recorded. */
function canWinByCheckmate(game: Game, winner: Side): boolean {
  const isWinnerToMove = getPlySide(game.sanMoves.length) === winner;
  return endsInCheckmate(game.sanMoves)
    ? !isWinnerToMove
    : isWinnerToMove || countMissingMoves(game) > 0;
}

/** This clock records every flag fall, whereas a PGN file may omit one. */
function canEndByFlag(game: Game, winner: Side | null): boolean {
  const flagEvent = game.events.findLast((event) => event.type === 'flag');
  return flagEvent ? flagEvent.side !== winner : game.importedTags !== null && winner !== null;
}

function listPossibleTerminations(game: Game, result: GameResult): Termination[] {
  if (result === '*') {
    return ['abandoned'];
  }
  const winner = getWinner(result);
  const terminations: Termination[] = winner === null ? [...DRAW_TERMINATIONS] : ['resign'];
  if (winner !== null && canWinByCheckmate(game, winner)) terminations.push('checkmate');
  if (canEndByFlag(game, winner)) terminations.push('flag');
  return [...terminations, 'unknown'];
}

/** Lists the terminations that agree with `result` and with the moves and events of `game`. */
export function listTerminations(game: Game, result: GameResult): Termination[] {
  const terminations = listPossibleTerminations(game, result);
  const lacksSavedTermination = result === game.result && !terminations.includes(game.termination);
  return lacksSavedTermination ? [game.termination, ...terminations] : terminations;
}

/** Returns the outcome for `result`. The saved termination stays where it still applies. */
export function changeResult(game: Game, result: GameResult): GameOutcome {
  const terminations = listTerminations(game, result);
  const termination = terminations.includes(game.termination) ? game.termination : terminations[0];
  return { result, termination: termination ?? 'unknown' };
}
