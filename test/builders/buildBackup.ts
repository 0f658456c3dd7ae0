import { writeBackup } from '../../src/domain/backup/writeBackup';
import type { Budget } from '../../src/domain/coaching/budget';
import type { Game } from '../../src/domain/game/game';
import { createGameRecord } from '../../src/domain/game/gameRecord';
import type { TimeControl } from '../../src/domain/time-control/timeControl';

export const BACKUP_EXPORTED_AT = '2027-01-08T18:00:00.000Z';

export interface ArchiveContent {
  games?: readonly Game[];
  controls?: TimeControl[];
  budgets?: Budget[];
}

export async function ignoreProgress() {}

export async function joinChunks(chunks: AsyncIterable<string>): Promise<string> {
  let text = '';
  for await (const chunk of chunks) {
    text += chunk;
  }
  return text;
}

export function buildBackupText({ games = [], controls = [], budgets = [] }: ArchiveContent) {
  const recordBatches = games.map((game) => [createGameRecord(game)]);
  return joinChunks(
    writeBackup({ exportedAt: BACKUP_EXPORTED_AT, controls, budgets, recordBatches }),
  );
}
