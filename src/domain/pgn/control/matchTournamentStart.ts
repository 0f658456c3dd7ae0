import { SIDES } from '../../game/side';
import { getBonusMs, type TimeControl } from '../../time-control/timeControl';
import { type GameTimes, getFischerIncMs } from '../clocks/moveTimes';

/**
 * Sets `isTournamentStart` from the first readings: only a clock that started with one bonus can
 * show more than the base time plus the increment. Returns `control` itself without such readings.
 */
export function matchTournamentStart(control: TimeControl, times: GameTimes): TimeControl {
  if (SIDES.every((side) => (times[side][0]?.clockMs ?? null) === null)) {
    return control;
  }
  const isTournamentStart = SIDES.some((side) => {
    const { baseMs, mode, incMs } = control[side];
    const hasBonus = getBonusMs(mode, incMs, incMs) > 0;
    return hasBonus && (times[side][0]?.clockMs ?? 0) > baseMs + getFischerIncMs(control[side], 1);
  });
  return { ...control, isTournamentStart };
}
