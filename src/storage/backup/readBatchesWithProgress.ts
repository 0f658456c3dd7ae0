import type { ReportProgress } from '../../domain/backup/backup';
import type { GameRecord } from '../../domain/game/gameRecord';
import type { SqlExecutor } from '../../services/database';
import { countGames, readGameBatches } from '../games/gameRepository';

export async function* readBatchesWithProgress(
  executor: SqlExecutor,
  reportProgress: ReportProgress,
): AsyncGenerator<GameRecord[]> {
  const gameCount = await countGames(executor);
  let readCount = 0;
  for await (const records of readGameBatches(executor)) {
    yield records;
    readCount += records.length;
    await reportProgress(Math.min(1, readCount / gameCount));
  }
}
