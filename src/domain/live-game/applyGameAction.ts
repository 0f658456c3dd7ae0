import { applyClockAction, applyMovePress, type ClockAction } from '../clock/applyClockAction';
import { type ClockState, getActiveSide } from '../clock/clockState';
import { getCurrentFen, type MoveInput, playMove } from '../game/boardRules';
import { getFlagResult } from '../game/flagResult';
import { type GameOutcome, getWinResult } from '../game/game';
import { type BySide, getOpponent, type Side } from '../game/side';
import { canUndo, getAvailableDrawClaim, getMissingPlyCount, type LiveGame } from './liveGame';
import { setPlayerNames } from './rematch';

export type GameCommand =
  | { type: 'start' | 'pause' | 'resume' | 'checkFlag' }
  | { type: 'press'; side: Side }
  | { type: 'adjust'; side: Side; remainingMs: number }
  | { type: 'move'; move: MoveInput }
  | { type: 'end'; outcome: GameOutcome }
  | { type: 'setNames'; names: BySide<string> }
  | { type: 'undo' | 'pauseForCall' | 'confirmFlag' | 'claimDraw' | 'swapSides' };

export type GameAction = GameCommand & { timestampMs: number };

function setClock(game: LiveGame, clock: ClockState): LiveGame {
  return clock === game.clock
    ? game
    : { ...game, clock, isPausedByCall: game.isPausedByCall && clock.status === 'paused' };
}

function applyToClock(game: LiveGame, action: ClockAction): LiveGame {
  return setClock(game, applyClockAction(game.clock, action));
}

function pressClock(game: LiveGame, side: Side, timestampMs: number): LiveGame {
  const nextGame = applyToClock(game, { type: 'press', side, timestampMs });
  return nextGame.clock.pressCount > game.clock.pressCount
    ? { ...nextGame, undoStack: [...game.undoStack, 'press'] }
    : nextGame;
}

function pauseForCall(game: LiveGame, timestampMs: number): LiveGame {
  const nextGame = applyToClock(game, { type: 'pause', timestampMs });
  const hasPaused = nextGame !== game && nextGame.clock.status === 'paused';
  return hasPaused ? { ...nextGame, isPausedByCall: true } : nextGame;
}

/** Pauses first, so that the log records the unfinished last think. An earlier flag prevails. */
function endGame(game: LiveGame, outcome: GameOutcome, timestampMs: number): LiveGame {
  const startedGame = applyToClock(game, { type: 'start', timestampMs });
  const stoppedGame = applyToClock(startedGame, { type: 'pause', timestampMs });
  return stoppedGame.clock.status === 'flagged' ? stoppedGame : { ...stoppedGame, outcome };
}

function enterMove(game: LiveGame, input: MoveInput, timestampMs: number): LiveGame {
  const board = playMove(game.moves, input);
  if (board === null) {
    return game;
  }
  const isCatchUp = getMissingPlyCount(game) > 0;
  const clock = isCatchUp
    ? applyClockAction(game.clock, { type: 'checkFlag', timestampMs })
    : applyMovePress(game.clock, timestampMs);
  const hasPress = board.moves.length <= clock.pressCount;
  if (clock.status === 'flagged' || !hasPress) {
    return setClock(game, clock);
  }
  const nextGame: LiveGame = {
    ...setClock(game, clock),
    moves: board.moves,
    undoStack: [...game.undoStack, isCatchUp ? 'catchUpMove' : 'move'],
  };
  return board.outcome === null ? nextGame : endGame(nextGame, board.outcome, timestampMs);
}

function undoLastStep(game: LiveGame, timestampMs: number): LiveGame {
  const checkedGame = applyToClock(game, { type: 'checkFlag', timestampMs });
  if (!canUndo(checkedGame)) {
    return checkedGame;
  }
  const step = game.undoStack.at(-1);
  return {
    ...(step === 'catchUpMove' ? game : applyToClock(game, { type: 'undo', timestampMs })),
    moves: step === 'press' ? game.moves : game.moves.slice(0, -1),
    undoStack: game.undoStack.slice(0, -1),
  };
}

function claimDraw(game: LiveGame, timestampMs: number): LiveGame {
  const termination = getAvailableDrawClaim(game);
  return termination === null
    ? game
    : endGame(game, { result: '1/2-1/2', termination }, timestampMs);
}

function confirmFlag(game: LiveGame): LiveGame {
  if (game.clock.status !== 'flagged') {
    return game;
  }
  const flaggedSide = getActiveSide(game.clock);
  const result =
    getMissingPlyCount(game) === 0
      ? getFlagResult(getCurrentFen(game.moves), flaggedSide)
      : getWinResult(getOpponent(flaggedSide));
  return { ...game, outcome: { result, termination: 'flag' } };
}

/** Returns the game after `action`, or the same `game` object when the action is ignored. */
export function applyGameAction(game: LiveGame, action: GameAction): LiveGame {
  if (game.outcome !== null) {
    return game;
  }
  switch (action.type) {
    case 'start':
    case 'pause':
    case 'resume':
    case 'checkFlag':
    case 'adjust':
      return applyToClock(game, action);
    case 'press':
      return pressClock(game, action.side, action.timestampMs);
    case 'move':
      return enterMove(game, action.move, action.timestampMs);
    case 'undo':
      return undoLastStep(game, action.timestampMs);
    case 'pauseForCall':
      return pauseForCall(game, action.timestampMs);
    case 'end':
      return endGame(game, action.outcome, action.timestampMs);
    case 'claimDraw':
      return claimDraw(game, action.timestampMs);
    case 'confirmFlag':
      return confirmFlag(game);
    case 'swapSides':
      return game.clock.status === 'ready'
        ? { ...game, nearSide: getOpponent(game.nearSide) }
        : game;
    case 'setNames':
      return setPlayerNames(game, action.names);
  }
}
