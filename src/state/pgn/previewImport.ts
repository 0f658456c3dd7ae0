import type { ImportCandidate } from '../../domain/pgn/buildImportedGame';
import { createControlResolver } from '../../domain/pgn/control/createControlResolver';
import { createDuplicateIndex, type DuplicateIndex } from '../../domain/pgn/duplicateIndex';
import {
  findSkipReason,
  isChessGame,
  type SkippedGame,
  type SkipReason,
} from '../../domain/pgn/importIssue';
import { MAX_ARCHIVE_GAME_COUNT } from '../../domain/pgn/importLimits';
import { parsePgn } from '../../domain/pgn/parsePgn';
import { replayLegalPrefix } from '../../domain/pgn/replayLegalPrefix';
import { readGameHeader } from '../../domain/pgn/tags/readGameHeader';
import { countGames } from '../../storage/games/gameRepository';
import { listGameIdentities } from '../../storage/pgn/listGameIdentities';
import { createAbortableYieldPoint, type ImportContext } from './importContext';

export interface ImportPreview {
  candidates: ImportCandidate[];
  skippedGames: SkippedGame[];
}

async function readCandidates(context: ImportContext, text: string): Promise<ImportCandidate[]> {
  const yieldPoint = createAbortableYieldPoint(context);
  const candidates: ImportCandidate[] = [];
  for (const pgnGame of parsePgn(text)) {
    if (isChessGame(pgnGame)) {
      const header = readGameHeader(pgnGame.tags);
      candidates.push({
        gameNumber: candidates.length + 1,
        header,
        pgnGame,
        control: null,
        legalPrefix: null,
      });
    }
    await yieldPoint();
  }
  return candidates;
}

async function indexArchive(
  context: ImportContext,
  candidates: readonly ImportCandidate[],
): Promise<DuplicateIndex> {
  const yieldPoint = createAbortableYieldPoint(context);
  const startedAtValues = candidates.map(({ header }) => header.startedAt);
  const archiveIndex = createDuplicateIndex();
  for (const game of await listGameIdentities(context.database, startedAtValues)) {
    archiveIndex.addGame(game, game.sanMoves);
    await yieldPoint();
  }
  return archiveIndex;
}

/** Replays only a game that may be saved with another spelling or without its illegal moves. */
function isInArchive(archiveIndex: DuplicateIndex, candidate: ImportCandidate): boolean {
  const { header, pgnGame } = candidate;
  if (!archiveIndex.hasHeader(header)) return false;
  if (archiveIndex.hasGame(header, pgnGame.sanMoves)) return true;
  candidate.legalPrefix = replayLegalPrefix(pgnGame.sanMoves);
  return archiveIndex.hasGame(header, candidate.legalPrefix.sanMoves);
}

async function selectNewGames(
  context: ImportContext,
  allCandidates: readonly ImportCandidate[],
): Promise<ImportPreview> {
  const yieldPoint = createAbortableYieldPoint(context);
  const archiveIndex = await indexArchive(context, allCandidates);
  const capacity = MAX_ARCHIVE_GAME_COUNT - (await countGames(context.database));
  const fileIndex = createDuplicateIndex();
  const preview: ImportPreview = { candidates: [], skippedGames: [] };

  function findConflict(candidate: ImportCandidate): SkipReason | null {
    if (fileIndex.hasGame(candidate.header, candidate.pgnGame.sanMoves)) return 'duplicate';
    if (isInArchive(archiveIndex, candidate)) return 'duplicate';
    return preview.candidates.length < capacity ? null : 'archiveFull';
  }

  for (const candidate of allCandidates) {
    const { gameNumber, header, pgnGame } = candidate;
    const reason = findSkipReason(pgnGame) ?? findConflict(candidate);
    if (reason === null) {
      preview.candidates.push(candidate);
      fileIndex.addGame(header, pgnGame.sanMoves);
    } else {
      preview.skippedGames.push({ gameNumber, header, reason });
    }
    await yieldPoint();
  }
  return preview;
}

async function assignControls(
  context: ImportContext,
  candidates: readonly ImportCandidate[],
): Promise<void> {
  const yieldPoint = createAbortableYieldPoint(context);
  const { resolveFromGame, resolveFromEvent } = createControlResolver();
  for (const resolveControl of [resolveFromGame, resolveFromEvent]) {
    for (const candidate of candidates) {
      candidate.control ??= resolveControl(candidate.pgnGame, candidate.header.importedTags.event);
      await yieldPoint();
    }
  }
}

/** Decides which games of `text` are new. It writes nothing, and leaves illegal moves to the import. */
export async function previewImport(context: ImportContext, text: string): Promise<ImportPreview> {
  const preview = await selectNewGames(context, await readCandidates(context, text));
  await assignControls(context, preview.candidates);
  return preview;
}
