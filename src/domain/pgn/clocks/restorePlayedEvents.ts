import type { ClockEvent, StopEvent } from '../../clock/clockEvent';
import { getMoveNumber } from '../../game/side';
import { getPeriodAddedMs, type TimeControl } from '../../time-control/timeControl';
import { buildPressEvents } from './buildPressEvents';
import type { GameTimes } from './moveTimes';

/**
 * Builds the events of an exported game that was played on this app's clock. That clock credits
 * time exactly as `control` says, so no credit is inferred from readings, which adjustments distort.
 */
export function restorePlayedEvents(
  times: GameTimes,
  control: TimeControl,
  finalTurn: StopEvent,
): ClockEvent[] {
  const presses = buildPressEvents(times, control).map((press, plyIndex) => {
    const isUntimed = plyIndex === 0 && press.thinkMs === 0;
    return {
      ...press,
      bonusMs: isUntimed ? 0 : press.bonusMs,
      periodAddedMs: getPeriodAddedMs(control[press.side], getMoveNumber(plyIndex)),
    };
  });
  const lacksFinalPress = presses.at(-1)?.clockMs === null;
  return [...(lacksFinalPress ? presses.slice(0, -1) : presses), finalTurn];
}
