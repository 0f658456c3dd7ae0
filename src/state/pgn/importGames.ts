import { buildImportedGame, type ImportCandidate } from '../../domain/pgn/buildImportedGame';
import { createDuplicateIndex } from '../../domain/pgn/duplicateIndex';
import { findTruncation, type SkippedGame, type TruncatedGame } from '../../domain/pgn/importIssue';
import { replayLegalPrefix } from '../../domain/pgn/replayLegalPrefix';
import type { TimeControl } from '../../domain/time-control/timeControl';
import type { SqlExecutor } from '../../services/database';
import { saveGame } from '../../storage/games/gameRepository';
import type { ImportContext } from './importContext';
import type { ImportPreview } from './previewImport';

const SAMPLE_GAME_COUNT = 3;

export interface ImportReport {
  /** Includes `truncatedGames`. */
  importedCount: number;
  /** The ids of the first few imported games. */
  sampleGameIds: string[];
  unknownControlCount: number;
  truncatedGames: TruncatedGame[];
  skippedGames: SkippedGame[];
}

export function createEmptyReport({ skippedGames }: ImportPreview): ImportReport {
  return {
    importedCount: 0,
    sampleGameIds: [],
    unknownControlCount: 0,
    truncatedGames: [],
    skippedGames: [...skippedGames],
  };
}

/** Saves the new games of `preview` in one transaction, so a failure or a cancellation saves none. */
export async function importGames(
  context: ImportContext,
  preview: ImportPreview,
  fallbackControl: TimeControl | null,
): Promise<ImportReport> {
  const report = createEmptyReport(preview);
  // Two games of the file that are spelled differently turn out to be equal only after the replay.
  const importedIndex = createDuplicateIndex();

  async function importCandidate(transaction: SqlExecutor, candidate: ImportCandidate) {
    const { gameNumber, header, pgnGame } = candidate;
    const legalPrefix = candidate.legalPrefix ?? replayLegalPrefix(pgnGame.sanMoves);
    const { sanMoves, board } = legalPrefix;
    if (board === null || importedIndex.hasGame(header, sanMoves)) {
      report.skippedGames.push({
        gameNumber,
        header,
        reason: board === null ? 'illegalFirstMove' : 'duplicate',
      });
      return;
    }
    const game = buildImportedGame(candidate, {
      id: context.createId(),
      legalPrefix,
      fallbackControl,
    });
    await saveGame(transaction, { game, board });
    importedIndex.addGame(header, sanMoves);
    report.importedCount += 1;
    if (report.importedCount <= SAMPLE_GAME_COUNT) report.sampleGameIds.push(game.id);
    if (game.controlSnapshot === null) report.unknownControlCount += 1;
    const truncation = findTruncation(pgnGame, sanMoves.length);
    if (truncation) report.truncatedGames.push({ gameNumber, header, ...truncation });
  }

  await context.database.runTransaction(async (transaction) => {
    for (const [candidateIndex, candidate] of preview.candidates.entries()) {
      await importCandidate(transaction, candidate);
      await context.reportProgress((candidateIndex + 1) / preview.candidates.length);
    }
  });
  return report;
}
