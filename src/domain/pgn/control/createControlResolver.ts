import type { TimeControl } from '../../time-control/timeControl';
import { splitTimesBySide } from '../clocks/moveTimes';
import type { PgnGame } from '../pgnGame';
import { findOnlyFit } from './controlFit';
import { readExportedControl, readTaggedControl } from './readTaggedControl';
import { recognizeControl } from './recognizeControl';

interface ControlResolver {
  /** Returns the control that the game's own tags or readings establish. */
  resolveFromGame: (pgnGame: PgnGame, event: string) => TimeControl | null;
  /**
   * Returns a control that the readings of another game of `event` have proved. A short game needs
   * this, because it shows no later period. Call it after `resolveFromGame` has seen every game.
   */
  resolveFromEvent: (pgnGame: PgnGame, event: string) => TimeControl | null;
}

/** Determines the controls of one file. A wrong control is worse than none, so doubt gives null. */
export function createControlResolver(): ControlResolver {
  const controlsByEvent = new Map<string, Set<TimeControl>>();
  return {
    resolveFromGame(pgnGame, event) {
      const times = splitTimesBySide(pgnGame);
      const statedControl =
        readExportedControl(pgnGame.tags) ?? readTaggedControl(pgnGame.tags, times);
      if (statedControl) {
        return statedControl;
      }
      const control = recognizeControl(times);
      if (control && event !== '') {
        controlsByEvent.set(event, new Set(controlsByEvent.get(event)).add(control));
      }
      return control;
    },
    resolveFromEvent(pgnGame, event) {
      const controls = controlsByEvent.get(event);
      const hasReadings = pgnGame.clocksMs.some((clockMs) => clockMs !== null);
      return controls && hasReadings ? findOnlyFit(splitTimesBySide(pgnGame), [...controls]) : null;
    },
  };
}
