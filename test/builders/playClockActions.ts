import { applyClockAction, type ClockAction } from '../../src/domain/clock/applyClockAction';
import { createClockState } from '../../src/domain/clock/clockState';
import type { Game } from '../../src/domain/game/game';
import type { TimeControl } from '../../src/domain/time-control/timeControl';
import { buildGame } from './buildGame';

/** Builds the game without moves that the clock records for `actions`. */
export function playClockActions(control: TimeControl, actions: readonly ClockAction[]): Game {
  const { events } = actions.reduce(applyClockAction, createClockState(control));
  return buildGame({ controlSnapshot: control, events });
}
