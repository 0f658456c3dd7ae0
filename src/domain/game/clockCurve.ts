import { getPressEvents } from '../clock/clockEvent';
import type { Side } from './side';
import { findUnfinishedTurn, getStartClockMs, type TimedGame } from './timeline';

/**
 * Returns the remaining time of `side` indexed by move number: the start, each press, then the end
 * of an unfinished last think. A missing reading is null.
 */
export function buildClockCurve(game: TimedGame, side: Side): (number | null)[] {
  const presses = getPressEvents(game.events).filter((press) => press.side === side);
  const curve = [getStartClockMs(game, side), ...presses.map((press) => press.clockMs)];
  const unfinishedTurn = findUnfinishedTurn(game.events);
  const hasUnfinishedThink = unfinishedTurn?.side === side && unfinishedTurn.thinkMs !== 0;
  return hasUnfinishedThink ? [...curve, unfinishedTurn.clockMs] : curve;
}

/** Returns false for a game that was imported without clock readings or ended before any press. */
export function hasClockReadings(game: TimedGame): boolean {
  return game.events.some((event) => event.type === 'press' && event.clockMs !== null);
}

/** Returns true when an imported game lacks the reading of at least one press. */
export function hasMissingReadings(game: TimedGame): boolean {
  return game.events.some((event) => event.clockMs === null);
}
