import { getPressEvents } from '../clock/clockEvent';
import { type Game, getFlaggedSide } from '../game/game';
import type { TimeControl } from '../time-control/timeControl';
import { buildImportedEvents } from './clocks/buildImportedEvents';
import { cleanTimes } from './clocks/cleanTimes';
import { splitTimesBySide } from './clocks/moveTimes';
import { matchTournamentStart } from './control/matchTournamentStart';

/**
 * Gives `chosenControl` to an imported game and derives the times that depend on it. The game must
 * have no control yet: afterwards its derived times cannot be told from those of the file.
 */
export function applyControl(game: Game, chosenControl: TimeControl): Game {
  if (game.controlSnapshot !== null) {
    throw new RangeError(`game.controlSnapshot must be null, received ${game.controlSnapshot.id}`);
  }
  const presses = getPressEvents(game.events);
  const times = splitTimesBySide({
    clocksMs: presses.map((press) => press.clockMs),
    elapsedTimesMs: presses.map((press) => press.thinkMs),
  });
  const control = matchTournamentStart(chosenControl, times);
  const events = buildImportedEvents(cleanTimes(times, control), control, getFlaggedSide(game));
  return { ...game, controlSnapshot: control, events };
}
