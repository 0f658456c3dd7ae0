import type { ClockEvent, PressEvent, StopEvent } from '../../clock/clockEvent';
import { getMoveNumber, getPlySide, type Side } from '../../game/side';
import { getDelayMs, type TimeControl } from '../../time-control/timeControl';
import { buildPressEvents } from './buildPressEvents';
import { fillReadings } from './fillReadings';
import type { GameTimes } from './moveTimes';

function buildFlagEvent(
  presses: readonly PressEvent[],
  control: TimeControl | null,
  side: Side,
): StopEvent {
  const isOnMove = getPlySide(presses.length) === side;
  const lastClockMs = isOnMove ? (presses.at(-2)?.clockMs ?? null) : null;
  const delayMs = control ? getDelayMs(control[side], getMoveNumber(presses.length)) : 0;
  const thinkMs = lastClockMs === null ? null : lastClockMs + delayMs;
  const turnStartMs = presses.at(-1)?.t ?? null;
  const t = turnStartMs === null || thinkMs === null ? null : turnStartMs + thinkMs;
  return { type: 'flag', t, side, clockMs: 0, thinkMs };
}

/** A game without any time gets no flag event, whose reading of zero would count as clock data. */
export function buildImportedEvents(
  times: GameTimes,
  control: TimeControl | null,
  flaggedSide: Side | null,
): ClockEvent[] {
  const presses = buildPressEvents(control ? fillReadings(times, control) : times, control);
  const hasTimes = presses.some(({ clockMs, thinkMs }) => clockMs !== null || thinkMs !== null);
  return flaggedSide !== null && hasTimes
    ? [...presses, buildFlagEvent(presses, control, flaggedSide)]
    : presses;
}
