import { type Game, type GameResult, getPlayerNames, getScore } from '../game/game';
import { getPlayerKey } from '../game/playerName';
import { type BySide, getOpponent, mapSides, SIDES } from '../game/side';
import { createLiveGame, type GameOrigin, type LiveGame, normalizeNames } from './liveGame';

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

/** A player without a name in `previousNames` matches any name. */
function hasSamePlayers(previousNames: BySide<string>, names: BySide<string>): boolean {
  return SIDES.every(
    (side) =>
      previousNames[side] === '' || getPlayerKey(previousNames[side]) === getPlayerKey(names[side]),
  );
}

function getPriorPoints(game: LiveGame, names: BySide<string>): BySide<number> {
  if (hasSamePlayers(game.names, names)) return game.priorPoints;
  if (hasSamePlayers(swapSides(game.names), names)) return swapSides(game.priorPoints);
  return { white: 0, black: 0 };
}

/** The match points follow their players. A different player starts a new match. */
export function setPlayerNames(game: LiveGame, names: BySide<string>): LiveGame {
  return { ...game, names: normalizeNames(names), priorPoints: getPriorPoints(game, names) };
}
