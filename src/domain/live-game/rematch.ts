import { type Game, type GameResult, getPlayerNames, getScore } from '../game/game';
import { type BySide, getOpponent, mapSides } from '../game/side';
import { createLiveGame, type GameOrigin, type LiveGame } from './liveGame';

function swapSides<Value>({ white, black }: BySide<Value>): BySide<Value> {
  return { white: black, black: white };
}

/** Returns each side's points in the match after `game` has ended with `result`. */
export function getMatchPoints(game: LiveGame, result: GameResult): BySide<number> {
  return mapSides((side) => game.priorPoints[side] + (getScore(result, side) ?? 0));
}

/**
 * Swaps the colors. Each player keeps the seat, the time odds and the points. The names and the
 * result come from `savedGame`, the diary entry of `finishedGame`, which may have been edited.
 */
export function createRematch(
  finishedGame: LiveGame,
  savedGame: Game,
  origin: GameOrigin,
): LiveGame {
  const { control } = finishedGame.clock;
  const setup = {
    control: { ...control, ...swapSides(control) },
    names: swapSides(getPlayerNames(savedGame)),
  };
  return {
    ...createLiveGame(setup, origin),
    nearSide: getOpponent(finishedGame.nearSide),
    priorPoints: swapSides(getMatchPoints(finishedGame, savedGame.result)),
  };
}
