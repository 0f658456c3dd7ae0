import type { Game } from '../game/game';
import { type Side, SIDES } from '../game/side';
import { type Budget, isBudgetMet } from './budget';
import { listSidePresses } from './moveSegments';

type TimedGame = Pick<Game, 'controlSnapshot' | 'events'>;

export interface BudgetResult {
  side: Side;
  moveNumber: number;
  /** The clock reading after `moveNumber`. */
  remainingMs: number;
  spentPct: number;
  isMet: boolean;
}

/**
 * Returns the percentage of the base time that `side` had spent after each of its moves, without
 * the time of periods and adjustments. An entry is null where the clock reading is missing.
 * Values are rounded up, so comparing one with a whole percentage is exact.
 */
export function listSpentPcts(game: TimedGame, side: Side): (number | null)[] {
  const baseMs = game.controlSnapshot?.[side].baseMs ?? 0;
  if (baseMs === 0) {
    return [];
  }
  const spentPcts: (number | null)[] = [];
  let grantedMs = baseMs;
  for (const event of game.events) {
    if (event.side === side && event.type === 'adjust') {
      grantedMs += event.deltaMs;
    }
    if (event.side === side && event.type === 'press') {
      grantedMs += event.periodAddedMs;
      const spentMs = event.clockMs === null ? null : Math.max(0, grantedMs - event.clockMs);
      spentPcts.push(spentMs === null ? null : Math.ceil((spentMs * 100) / baseMs));
    }
  }
  return spentPcts;
}

/** Returns one result for each side that has a clock reading after move `budget.byMove`. */
export function getBudgetResults(game: TimedGame, budget: Budget): BudgetResult[] {
  const moveIndex = budget.byMove - 1;
  return SIDES.flatMap((side) => {
    const spentPct = listSpentPcts(game, side)[moveIndex] ?? null;
    const remainingMs = listSidePresses(game, side)[moveIndex]?.clockMs ?? null;
    if (spentPct === null || remainingMs === null) {
      return [];
    }
    const isMet = isBudgetMet(budget, spentPct);
    return [{ side, moveNumber: budget.byMove, remainingMs, spentPct, isMet }];
  });
}

/** Returns the points of the two clock curves at which a budget was checked. */
export function getBudgetMarkers(game: TimedGame, budgets: readonly Budget[]): BudgetResult[] {
  return budgets.flatMap((budget) => getBudgetResults(game, budget));
}
