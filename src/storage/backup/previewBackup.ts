import { areJsonValuesEqual } from '../../domain/backup/areJsonValuesEqual';
import {
  type Backup,
  type BackupComparison,
  BackupError,
  type BackupPreview,
  MAX_BACKUP_SIZE_BYTES,
  type ReportProgress,
} from '../../domain/backup/backup';
import { parseBackup } from '../../domain/backup/parseBackup';
import type { SqlExecutor } from '../../services/database';
import type { PickedFile } from '../../services/files';
import { listBudgets } from '../coaching/budgetRepository';
import { listTimeControls } from '../timeControlRepository';
import { excludeIds } from './excludeIds';
import { readBatchesWithProgress } from './readBatchesWithProgress';

/** The share of the work that parsing takes. The comparison takes the rest. */
const PARSE_PROGRESS = 0.85;

async function compareWithArchive(
  executor: SqlExecutor,
  backup: Backup,
  reportProgress: ReportProgress,
): Promise<BackupComparison> {
  const backupGames = new Map(backup.records.map(({ game }) => [game.id, game]));
  const comparison = {
    newGameCount: backupGames.size,
    removedGameCount: 0,
    overwrittenGameCount: 0,
    removedControlCount: excludeIds(await listTimeControls(executor), backup.controls).length,
    removedBudgetCount: excludeIds(await listBudgets(executor), backup.budgets).length,
  };
  for await (const records of readBatchesWithProgress(executor, reportProgress)) {
    for (const { game } of records) {
      const backupGame = backupGames.get(game.id);
      if (backupGame === undefined) {
        comparison.removedGameCount += 1;
      } else {
        comparison.newGameCount -= 1;
        comparison.overwrittenGameCount += areJsonValuesEqual(game, backupGame) ? 0 : 1;
      }
    }
  }
  return comparison;
}

/** Validates `file` and compares it with the archive. It writes nothing. */
export async function previewBackup(
  executor: SqlExecutor,
  file: PickedFile,
  reportProgress: ReportProgress,
): Promise<BackupPreview> {
  if (file.sizeBytes > MAX_BACKUP_SIZE_BYTES) {
    throw new BackupError('oversized');
  }
  const backup = await parseBackup(await file.readBytes(), (progress) =>
    reportProgress(progress * PARSE_PROGRESS),
  );
  const comparison = await compareWithArchive(executor, backup, (progress) =>
    reportProgress(PARSE_PROGRESS + progress * (1 - PARSE_PROGRESS)),
  );
  return { backup, comparison };
}
