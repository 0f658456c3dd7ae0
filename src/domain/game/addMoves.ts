import { getPressEvents } from '../clock/clockEvent';
import { type MoveInput, playMove } from './boardRules';
import type { BoardMove } from './buildMoves';
import { type Game, type GameOutcome, getWinner } from './game';
import { type GameRecord, summarizeBoard } from './gameRecord';
import { getPlySide } from './side';

export function endsInCheckmate(sanMoves: readonly string[]): boolean {
  return sanMoves.at(-1)?.endsWith('#') ?? false;
}

/** Returns the number of presses that have no recorded move. */
export function countMissingMoves(game: Pick<Game, 'events' | 'sanMoves'>): number {
  return Math.max(0, getPressEvents(game.events).length - game.sanMoves.length);
}

/** Returns true when a press, or the checkmate that ended the game, has no recorded move. */
export function canAddMoves(game: Game): boolean {
  if (game.importedTags !== null || endsInCheckmate(game.sanMoves)) {
    return false;
  }
  const isMatingMoveNext =
    game.termination === 'checkmate' && getWinner(game.result) === getPlySide(game.sanMoves.length);
  return isMatingMoveNext || countMissingMoves(game) > 0;
}

/**
 * Appends `input` to `moves`, which pair with the presses of `game` by ply. Returns null for an
 * illegal move, and for a move without a press unless it ends the game.
 */
export function addMove(
  game: Pick<Game, 'events'>,
  moves: readonly BoardMove[],
  input: MoveInput,
): BoardMove[] | null {
  const played = playMove(moves, input);
  const hasPress = moves.length < getPressEvents(game.events).length;
  return played !== null && (hasPress || played.outcome !== null) ? played.moves : null;
}

/** Replaces the moves of `game` without replaying them. Its events and outcome are unchanged. */
export function replaceMoves(game: Game, moves: readonly BoardMove[]): GameRecord {
  return {
    game: { ...game, sanMoves: moves.map((move) => move.san) },
    board: summarizeBoard(moves),
  };
}

export type RecordingStatus = 'movesMissing' | 'mateMissing' | 'outcomeDiffers' | 'complete';

/** `boardOutcome` is the outcome that the last move of `game` forces, if any. */
export function getRecordingStatus(game: Game, boardOutcome: GameOutcome | null): RecordingStatus {
  if (boardOutcome !== null) {
    const { result, termination } = boardOutcome;
    return result === game.result && termination === game.termination
      ? 'complete'
      : 'outcomeDiffers';
  }
  if (countMissingMoves(game) > 0) {
    return 'movesMissing';
  }
  return canAddMoves(game) ? 'mateMissing' : 'complete';
}
