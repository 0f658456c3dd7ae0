import type { Backup, ReportProgress, RestoreMode } from '../../domain/backup/backup';
import type { Database, SqlExecutor } from '../../services/database';
import { deleteBudget, listBudgets, saveBudget } from '../coaching/budgetRepository';
import { deleteAllGames, listGameIds, saveGame } from '../games/gameRepository';
import { deleteTimeControl, listTimeControls, saveTimeControl } from '../timeControlRepository';
import { excludeIds } from './excludeIds';

async function clearArchive(transaction: SqlExecutor): Promise<void> {
  for (const control of await listTimeControls(transaction)) {
    await deleteTimeControl(transaction, control.id);
  }
  for (const budget of await listBudgets(transaction)) {
    await deleteBudget(transaction, budget.id);
  }
  await deleteAllGames(transaction);
}

async function addMissingItems(
  transaction: SqlExecutor,
  backup: Backup,
  reportProgress: ReportProgress,
): Promise<number> {
  for (const control of excludeIds(backup.controls, await listTimeControls(transaction))) {
    await saveTimeControl(transaction, control);
  }
  for (const budget of excludeIds(backup.budgets, await listBudgets(transaction))) {
    await saveBudget(transaction, budget);
  }
  const storedIds = new Set(await listGameIds(transaction));
  const newRecords = backup.records.filter((record) => !storedIds.has(record.game.id));
  for (const [index, record] of newRecords.entries()) {
    await saveGame(transaction, record);
    await reportProgress((index + 1) / newRecords.length);
  }
  return newRecords.length;
}

/**
 * Restores `backup` in one transaction and resolves to the number of games written. `merge` skips
 * every id that is already stored; `replace` clears the archive first.
 */
export function restoreBackup(
  database: Database,
  backup: Backup,
  mode: RestoreMode,
  reportProgress: ReportProgress,
): Promise<number> {
  return database.runTransaction(async (transaction) => {
    if (mode === 'replace') {
      await clearArchive(transaction);
    }
    return addMissingItems(transaction, backup, reportProgress);
  });
}
