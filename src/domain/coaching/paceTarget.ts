import { getPressEvents } from '../clock/clockEvent';
import type { ClockState } from '../clock/clockState';
import type { Side } from '../game/side';
import { type Budget, getReserveMs } from './budget';

export interface PaceTarget {
  byMove: number;
  /** The clock reading that meets the budget. */
  remainingMs: number;
}

/** Returns the strictest budget of the next budgeted move of `side`, or null after the last one. */
export function getPaceTarget(
  { control, events }: Pick<ClockState, 'control' | 'events'>,
  side: Side,
  budgets: readonly Budget[],
): PaceTarget | null {
  const sideEvents = events.filter((event) => event.side === side);
  const playedMoveCount = getPressEvents(sideEvents).length;
  const [budget] = budgets
    .filter(({ byMove }) => byMove > playedMoveCount)
    .sort((left, right) => left.byMove - right.byMove || left.maxPctOfBase - right.maxPctOfBase);
  if (budget === undefined) {
    return null;
  }
  const adjustmentMs = sideEvents
    .filter((event) => event.type === 'adjust')
    .reduce((totalMs, event) => totalMs + event.deltaMs, 0);
  return {
    byMove: budget.byMove,
    remainingMs: Math.max(0, getReserveMs(budget, control[side]) + adjustmentMs),
  };
}
