import { type ClockState, getDeadlineMs } from '../clock/clockState';
import { pauseClock, revokeFlag } from '../clock/clockTransitions';
import { getBoardOutcome } from '../game/boardRules';
import { replayMoves } from '../game/buildMoves';
import { type Game, getPlayerNames } from '../game/game';
import { applyGameAction } from './applyGameAction';
import type { LiveGame, UndoStep } from './liveGame';

function replaceFlagWithPause(clock: ClockState): ClockState {
  return clock.status === 'flagged' ? pauseClock(revokeFlag(clock), getDeadlineMs(clock)) : clock;
}

/** Pairs `sanMoves` with the presses of `game`, leaving out a move that ends the game. */
function replaceMoves(game: LiveGame, sanMoves: readonly string[]): LiveGame {
  const { pressCount } = game.clock;
  const pairedMoves = replayMoves(sanMoves.slice(0, pressCount));
  const moves = getBoardOutcome(pairedMoves) === null ? pairedMoves : pairedMoves.slice(0, -1);
  const undoStack = Array.from({ length: pressCount }, (_, plyIndex): UndoStep =>
    plyIndex < moves.length ? 'move' : 'press',
  );
  return { ...game, moves, undoStack };
}

/**
 * Returns `finishedGame` paused, without its flag or the move that ended it. `savedGame` is its
 * diary entry, whose names, note and moves may have been edited since.
 */
export function reopenGame(finishedGame: LiveGame, savedGame: Game, timestampMs: number): LiveGame {
  const game: LiveGame = {
    ...finishedGame,
    names: getPlayerNames(savedGame),
    note: savedGame.note,
    clock: replaceFlagWithPause(finishedGame.clock),
    isPausedByCall: false,
    outcome: null,
  };
  const hasEditedMoves = savedGame.sanMoves.join() !== game.moves.map((move) => move.san).join();
  if (hasEditedMoves) {
    return replaceMoves(game, savedGame.sanMoves);
  }
  return getBoardOutcome(game.moves) === null
    ? game
    : applyGameAction(game, { type: 'undo', timestampMs });
}
