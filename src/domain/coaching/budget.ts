import * as z from 'zod';

import type { SideControl } from '../time-control/timeControl';

export const MAX_BUDGET_MOVE = 150;
export const MAX_BUDGET_PCT = 100;
export const BUDGET_HISTORY_LENGTH = 10;

/** The rules of a valid budget, for the editor and for backup validation. */
export const budgetSchema = z.object({
  id: z.string().min(1),
  byMove: z.int().min(1).max(MAX_BUDGET_MOVE),
  maxPctOfBase: z.int().min(1).max(MAX_BUDGET_PCT),
});

/** A target: spend at most `maxPctOfBase` percent of the base time by move `byMove`. */
export type Budget = z.infer<typeof budgetSchema>;
export type BudgetLimit = Omit<Budget, 'id'>;

/** Returns the lowest clock reading that meets `limit`, before a period that opens at its move. */
export function getReserveMs(limit: BudgetLimit, control: SideControl): number {
  const periodMs = control.additionalPeriods
    .filter((period) => period.afterMoveNumber < limit.byMove)
    .reduce((totalMs, period) => totalMs + period.addedMs, 0);
  return (control.baseMs * (100 - limit.maxPctOfBase)) / 100 + periodMs;
}

export function isBudgetMet(limit: BudgetLimit, spentPct: number): boolean {
  return spentPct <= limit.maxPctOfBase;
}

/** A budget with a player's latest games that reached its move, oldest first. */
export interface BudgetHistory {
  budget: Budget;
  games: { gameId: string; isMet: boolean }[];
}

export interface BudgetOverview {
  histories: BudgetHistory[];
  /** The control in which the budgets are shown as clock times. */
  exampleControl: SideControl;
}
