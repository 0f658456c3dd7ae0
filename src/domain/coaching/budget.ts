import * as z from 'zod';

export const MAX_BUDGET_MOVE = 150;
export const MAX_BUDGET_PCT = 100;

/** The rules of a valid budget, for the editor and for backup validation. */
export const budgetSchema = z.object({
  id: z.string().min(1),
  byMove: z.int().min(1).max(MAX_BUDGET_MOVE),
  maxPctOfBase: z.int().min(1).max(MAX_BUDGET_PCT),
});

/** A target: spend at most `maxPctOfBase` percent of the base time by move `byMove`. */
export type Budget = z.infer<typeof budgetSchema>;
export type BudgetLimit = Omit<Budget, 'id'>;

/** Returns the part of `baseMs` that must be left after move `limit.byMove`. */
export function getReserveMs(limit: BudgetLimit, baseMs: number): number {
  return (baseMs * (100 - limit.maxPctOfBase)) / 100;
}

export function isBudgetMet(limit: BudgetLimit, spentPct: number): boolean {
  return spentPct <= limit.maxPctOfBase;
}

/** A budget with a player's latest games that reached its move, oldest first. */
export interface BudgetHistory {
  budget: Budget;
  games: { gameId: string; isMet: boolean }[];
}
