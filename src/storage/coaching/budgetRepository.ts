import type { Budget } from '../../domain/coaching/budget';
import type { SqlExecutor } from '../../services/database';
import { upsertRow } from '../upsertRow';

export function listBudgets(executor: SqlExecutor): Promise<Budget[]> {
  return executor.queryRows<Budget>(
    `SELECT id, by_move AS byMove, max_pct_of_base AS maxPctOfBase
     FROM budgets ORDER BY by_move, max_pct_of_base, id`,
  );
}

export function saveBudget(executor: SqlExecutor, budget: Budget): Promise<void> {
  return upsertRow(executor, 'budgets', {
    id: budget.id,
    by_move: budget.byMove,
    max_pct_of_base: budget.maxPctOfBase,
  });
}

export function deleteBudget(executor: SqlExecutor, budgetId: string): Promise<void> {
  return executor.runStatement('DELETE FROM budgets WHERE id = ?', [budgetId]);
}
