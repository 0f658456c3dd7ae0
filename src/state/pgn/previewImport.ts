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
import type { ImportContext } from './importContext';

/** The progress at the end of each of the first two phases. */
const PARSED_PROGRESS = 0.7;
const SELECTED_PROGRESS = 0.8;

export interface ImportPreview {
  candidates: ImportCandidate[];
  skippedGames: SkippedGame[];
}

function interpolateProgress(start: number, end: number, fraction: number): number {
  return start + (end - start) * fraction;
}

async function readCandidates(context: ImportContext, text: string): Promise<ImportCandidate[]> {
  const estimatedCount = text.match(/\[Event /g)?.length ?? 1;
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
    await context.reportProgress(PARSED_PROGRESS * Math.min(1, candidates.length / estimatedCount));
  }
  return candidates;
}

async function indexArchive(
  context: ImportContext,
  candidates: readonly ImportCandidate[],
): Promise<DuplicateIndex> {
  const startedAtValues = candidates.map(({ header }) => header.startedAt);
  const archiveIndex = createDuplicateIndex();
  for (const game of await listGameIdentities(context.database, startedAtValues)) {
    archiveIndex.addGame(game, game.sanMoves);
    await context.reportProgress(PARSED_PROGRESS);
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
    await context.reportProgress(
      interpolateProgress(PARSED_PROGRESS, SELECTED_PROGRESS, gameNumber / allCandidates.length),
    );
  }
  return preview;
}

async function assignControls(
  context: ImportContext,
  candidates: readonly ImportCandidate[],
): Promise<void> {
  const { resolveFromGame, resolveFromEvent } = createControlResolver();
  for (const [index, candidate] of candidates.entries()) {
    candidate.control = resolveFromGame(candidate.pgnGame, candidate.header.importedTags.event);
    await context.reportProgress(
      interpolateProgress(SELECTED_PROGRESS, 1, index / candidates.length),
    );
  }
  for (const candidate of candidates) {
    candidate.control ??= resolveFromEvent(candidate.pgnGame, candidate.header.importedTags.event);
    await context.reportProgress(1);
  }
}

/** Decides which games of `text` are new. It writes nothing, and leaves illegal moves to the import. */
export async function previewImport(context: ImportContext, text: string): Promise<ImportPreview> {
  const preview = await selectNewGames(context, await readCandidates(context, text));
  await assignControls(context, preview.candidates);
  return preview;
}
