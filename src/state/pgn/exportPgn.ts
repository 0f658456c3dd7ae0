import type { ReportProgress } from '../../domain/backup/backup';
import type { Game } from '../../domain/game/game';
import { getLocalDate } from '../../domain/pgn/tags/dateTags';
import { writePgn } from '../../domain/pgn/writePgn';
import type { SqlExecutor } from '../../services/database';
import { getGame } from '../../storage/games/gameRepository';
import type { AppRuntime } from '../appRuntime';

const DEFAULT_BASE_NAME = 'chess-games';

async function* readGamesWithMoves(
  executor: SqlExecutor,
  gameIds: readonly string[],
  reportProgress: ReportProgress,
): AsyncGenerator<Game, undefined> {
  for (const [index, gameId] of gameIds.entries()) {
    const record = await getGame(executor, gameId);
    if (record && record.game.sanMoves.length > 0) {
      yield record.game;
    }
    await reportProgress((index + 1) / gameIds.length);
  }
}

function getGameBaseName({ whiteName, blackName, startedAt }: Game): string {
  const parts = [whiteName, blackName, startedAt === null ? '' : getLocalDate(startedAt)];
  return parts.filter((part) => part !== '').join('-') || DEFAULT_BASE_NAME;
}

/** Shares the games of `gameIds` that have moves as one file, if any has. Resolves to their count. */
export async function exportPgn(
  { database, services }: Pick<AppRuntime, 'database' | 'services'>,
  gameIds: readonly string[],
  reportProgress: ReportProgress,
): Promise<number> {
  const games = readGamesWithMoves(database, gameIds, reportProgress);
  const { value: firstGame } = await games.next();
  if (firstGame === undefined) {
    return 0;
  }
  let exportedCount = 1;

  async function* writeChunks(firstChunk: string) {
    yield firstChunk;
    for await (const game of games) {
      yield writePgn(game);
      exportedCount += 1;
    }
  }

  await services.files.shareFile({
    baseName: gameIds.length === 1 ? getGameBaseName(firstGame) : DEFAULT_BASE_NAME,
    format: 'pgn',
    chunks: writeChunks(writePgn(firstGame)),
  });
  return exportedCount;
}
