import { readFileSync } from 'node:fs';

import * as fc from 'fast-check';

import {
  dumpTables,
  exportBackupText,
  importBackupContent,
  openArchive,
  readArchive,
} from '../../../test/archiveOperations';
import { BACKUP_EXPORTED_AT, joinChunks } from '../../../test/builders/buildBackup';
import { buildGame } from '../../../test/builders/buildGame';
import { gameArbitrary } from '../../../test/generators/gameArbitrary';
import { BackupError } from '../../domain/backup/backup';
import { countGames } from '../games/gameRepository';
import { exportArchive } from './exportArchive';

const SEED = 20_270_109;
const VERSION_1_BYTES = readFileSync('test/fixtures/backup-version-1.json');

function buildGames(gameCount) {
  return Array.from({ length: gameCount }, (_, index) => buildGame({ id: `game-${index}` }));
}

it('opens the version 1 fixture whole', async () => {
  const { games, controls, budgets } = JSON.parse(VERSION_1_BYTES.toString());
  const database = await openArchive();

  await importBackupContent(database, VERSION_1_BYTES, 'replace');

  expect(await readArchive(database)).toEqual({
    games: games.map((game) => ({ ...game, board: undefined, checksum: undefined })),
    controls,
    budgets,
  });
});

it('exports only the version, the date, controls, budgets and games', async () => {
  const text = await exportBackupText(await openArchive());

  expect(JSON.parse(text)).toEqual({
    schemaVersion: 1,
    exportedAt: BACKUP_EXPORTED_AT,
    controls: [],
    budgets: [],
    games: [],
  });
});

it('exports every game of several batches', async () => {
  const games = buildGames(101);

  const text = await exportBackupText(await openArchive({ games }));

  expect(JSON.parse(text).games).toMatchObject(games);
});

it('reports export progress after each batch', async () => {
  const database = await openArchive({ games: buildGames(100) });
  const reportProgress = jest.fn(async () => {});

  await joinChunks(exportArchive(database, BACKUP_EXPORTED_AT, reportProgress));

  expect(reportProgress.mock.calls).toEqual([[0.5], [1]]);
});

it('restores every table of any archive', async () => {
  const gamesArbitrary = fc.uniqueArray(gameArbitrary, { selector: (game) => game.id });

  await fc.assert(
    fc.asyncProperty(gamesArbitrary, async (games) => {
      const source = await openArchive({ games });
      const target = await openArchive();

      await importBackupContent(target, await exportBackupText(source), 'replace');

      expect((await readArchive(target)).games).toEqual(games);
      expect(await dumpTables(target)).toEqual(await dumpTables(source));
    }),
    { seed: SEED, numRuns: 40 },
  );
});

it('imports a mutated file whole, or rejects it and changes nothing', async () => {
  const compactBytes = Buffer.from(JSON.stringify(JSON.parse(VERSION_1_BYTES.toString())));
  const byteArbitrary = fc.oneof(fc.nat(255), fc.constantFrom(...Buffer.from('{}[]",\\-.09e')));
  const mutatedBytesArbitrary = fc
    .tuple(
      fc.noBias(fc.nat(compactBytes.length)),
      fc.nat(2),
      fc.array(byteArbitrary, { maxLength: 2 }),
    )
    .map(([index, deleteCount, insertedBytes]) =>
      Buffer.concat([
        compactBytes.subarray(0, index),
        Buffer.from(insertedBytes),
        compactBytes.subarray(index + deleteCount),
      ]),
    );

  await fc.assert(
    fc.asyncProperty(mutatedBytesArbitrary, async (bytes) => {
      const database = await openArchive({ games: [buildGame()] });

      const [outcome] = await Promise.allSettled([importBackupContent(database, bytes, 'replace')]);

      if (outcome.status === 'fulfilled') {
        expect(await countGames(database)).toBe(JSON.parse(bytes.toString()).games.length);
      } else {
        expect(outcome.reason).toBeInstanceOf(BackupError);
        expect((await readArchive(database)).games).toEqual([buildGame()]);
      }
    }),
    { seed: SEED, numRuns: 300 },
  );
});
