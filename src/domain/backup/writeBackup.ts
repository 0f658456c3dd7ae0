import type { GameRecord } from '../game/gameRecord';
import { type Backup, BACKUP_SCHEMA_VERSION } from './backup';
import { serializeBackupGame } from './backupGame';

interface BackupSource extends Omit<Backup, 'records'> {
  /** No batch may be empty. */
  recordBatches: AsyncIterable<GameRecord[]> | Iterable<GameRecord[]>;
}

/** Yields the text of a backup file in chunks, with one game per line. */
export async function* writeBackup(source: BackupSource): AsyncGenerator<string> {
  yield [
    '{',
    `"schemaVersion": ${BACKUP_SCHEMA_VERSION},`,
    `"exportedAt": ${JSON.stringify(source.exportedAt)},`,
    `"controls": ${JSON.stringify(source.controls)},`,
    `"budgets": ${JSON.stringify(source.budgets)},`,
    '"games": [',
  ].join('\n');
  let separator = '\n';
  for await (const records of source.recordBatches) {
    yield separator + records.map(serializeBackupGame).join(',\n');
    separator = ',\n';
  }
  yield '\n]\n}\n';
}
