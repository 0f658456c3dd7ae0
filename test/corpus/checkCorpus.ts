// Usage: npm run test:corpus -- <directory>
// Imports each PGN file of <directory> into an empty archive and compares it with expected.json.
import { readFileSync } from 'node:fs';
import path from 'node:path';

import { openFileDatabase } from '../../bench/support/fileDatabase';
import { getPressEvents } from '../../src/domain/clock/clockEvent';
import type { Game } from '../../src/domain/game/game';
import { decodePgn } from '../../src/domain/pgn/decodePgn';
import { formatControlNotation } from '../../src/domain/time-control/notation';
import type { Database } from '../../src/services/database';
import { deleteAllGames } from '../../src/storage/games/gameRepository';
import { importPgnText, listSavedRecords } from '../builders/importPgnText';
import { checkGame, type ExpectedGame, type ImportOutcome } from './checkGame';

/** Returns the outcome of each game in file order. */
async function importFile(database: Database, filePath: string): Promise<ImportOutcome[]> {
  await database.runTransaction(deleteAllGames);
  const report = await importPgnText(database, decodePgn(readFileSync(filePath)));
  const records = await listSavedRecords(database);
  return Array.from({ length: records.length + report.skippedGames.length }, (_, gameIndex) => {
    const isCurrentGame = ({ gameNumber }) => gameNumber === gameIndex + 1;
    const skippedGame = report.skippedGames.find(isCurrentGame);
    return skippedGame
      ? { skipReason: skippedGame.reason }
      : { record: records.shift(), isTruncated: report.truncatedGames.some(isCurrentGame) };
  });
}

function hasClockData(game: Game): boolean {
  return getPressEvents(game.events).some(
    ({ clockMs, thinkMs }) => clockMs !== null || thinkMs !== null,
  );
}

function describeOutcome(outcome: ImportOutcome): string {
  if ('skipReason' in outcome) return `skipped (${outcome.skipReason})`;
  const { game } = outcome.record;
  if (!hasClockData(game)) return 'no clocks';
  return game.controlSnapshot ? formatControlNotation(game.controlSnapshot) : 'unknown control';
}

function summarizeOutcomes(outcomes: readonly ImportOutcome[]): string {
  return [...Map.groupBy(outcomes, describeOutcome)]
    .map(([description, group]) => `${group.length} × ${description}`)
    .join('; ');
}

/** Prints each failure and returns the number of games that passed. */
function checkFile(
  outcomes: readonly ImportOutcome[],
  expectedGames: readonly ExpectedGame[],
): number {
  let passedCount = 0;
  for (const [gameIndex, expected] of expectedGames.entries()) {
    try {
      checkGame(outcomes[gameIndex], expected, expectedGames.slice(0, gameIndex));
      passedCount += 1;
    } catch (error) {
      console.log(`FAIL game ${gameIndex + 1}: ${error.message}`);
    }
  }
  if (outcomes.length > expectedGames.length) {
    console.log(`FAIL expected ${expectedGames.length} games, found ${outcomes.length}`);
  }
  return passedCount;
}

async function checkCorpus(directory: string | undefined): Promise<void> {
  if (directory === undefined) {
    throw new Error('Usage: npm run test:corpus -- <directory>');
  }
  const expectedByFile: Record<string, ExpectedGame[]> = JSON.parse(
    readFileSync(path.join(directory, 'expected.json'), 'utf8'),
  );
  const database = await openFileDatabase();
  const savedGames: Game[] = [];
  let gameCount = 0;
  let passedCount = 0;
  for (const [fileName, expectedGames] of Object.entries(expectedByFile)) {
    const outcomes = await importFile(database, path.join(directory, fileName));
    console.log(`${fileName}: ${summarizeOutcomes(outcomes)}`);
    passedCount += checkFile(outcomes, expectedGames);
    gameCount += Math.max(outcomes.length, expectedGames.length);
    savedGames.push(
      ...outcomes.flatMap((outcome) => ('record' in outcome ? outcome.record.game : [])),
    );
  }
  const gamesWithClocks = savedGames.filter(hasClockData);
  const controlCount = gamesWithClocks.filter((game) => game.controlSnapshot !== null).length;
  console.log(
    `\n${controlCount} of ${gamesWithClocks.length} games with clocks have a time control`,
  );
  console.log(`${passedCount} passed, ${gameCount - passedCount} failed`);
  process.exitCode = passedCount === gameCount ? 0 : 1;
}

checkCorpus(process.argv[2]).catch((error: unknown) => {
  console.error(error);
  process.exitCode = 1;
});
