import type { ReportProgress } from '../../domain/backup/backup';
import { writeBackup } from '../../domain/backup/writeBackup';
import type { SqlExecutor } from '../../services/database';
import { listBudgets } from '../coaching/budgetRepository';
import { listTimeControls } from '../timeControlRepository';
import { readBatchesWithProgress } from './readBatchesWithProgress';

/** Yields the text of a backup of the whole archive, holding one batch of games at a time. */
export async function* exportArchive(
  executor: SqlExecutor,
  exportedAt: string,
  reportProgress: ReportProgress,
): AsyncGenerator<string> {
  yield* writeBackup({
    exportedAt,
    controls: await listTimeControls(executor),
    budgets: await listBudgets(executor),
    recordBatches: readBatchesWithProgress(executor, reportProgress),
  });
}
