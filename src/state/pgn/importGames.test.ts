import { buildGame } from '../../../test/builders/buildGame';
import { buildPgnRounds, buildPgnText } from '../../../test/builders/buildPgn';
import { buildTimeControl } from '../../../test/builders/buildTimeControl';
import {
  createImportContext,
  importPgnText,
  listSavedRecords,
} from '../../../test/builders/importPgnText';
import { seedGames } from '../../../test/builders/seedDatabase';
import { openTestDatabase } from '../../../test/fakes/sqlJsDatabase';
import { getVerdict } from '../../domain/coaching/verdict';
import { countGames } from '../../storage/games/gameRepository';
import { importGames } from './importGames';
import { previewImport } from './previewImport';

let database;
beforeEach(async () => {
  database = await openTestDatabase();
});

async function importOneGame(text, fallbackControl) {
  await importPgnText(database, text, fallbackControl);
  const [{ game }] = await listSavedRecords(database);
  return game;
}

describe('skipped games', () => {
  it.each([
    ['variant', buildPgnText(undefined, { Variant: 'Atomic' })],
    ['customPosition', buildPgnText('1. Kb2 *', { FEN: '7k/8/8/8/8/8/P7/K7 w - - 0 1' })],
    ['noMoves', buildPgnText('1-0')],
    ['tooLong', buildPgnText('Nf3 Nf6 Ng1 Ng8 '.repeat(301))],
    ['illegalFirstMove', buildPgnText('1. e5 *')],
  ])('reports the reason %s', async (reason, text) => {
    expect(await importPgnText(database, text)).toMatchObject({
      importedCount: 0,
      skippedGames: [{ gameNumber: 1, reason }],
    });
  });

  it('imports a game whose FEN tag is the initial position', async () => {
    const text = buildPgnText(undefined, {
      FEN: 'rnbqkbnr/pppppppp/8/8/8/8/PPPPPPPP/RNBQKBNR w KQkq - 0 1',
    });

    expect((await importPgnText(database, text)).importedCount).toBe(1);
  });

  it('does not count a title above the first game as a game', async () => {
    const report = await importPgnText(database, `Games of the U12 (group B2\n\n${buildPgnText()}`);

    expect(report).toMatchObject({ importedCount: 1, skippedGames: [] });
  });
});

describe('truncated games', () => {
  it.each(['Ke3', '--', 'Z0'])('keeps the moves before %s', async (move) => {
    const game = await importOneGame(buildPgnText(`1. e4 e5 2. ${move} Nc6 1-0`));

    expect(game).toMatchObject({ sanMoves: ['e4', 'e5'], events: { length: 2 }, result: '1-0' });
  });

  it.each([
    ['1. e4 e5 2. Ke3 1-0', { reason: 'illegalMove', move: '2. Ke3' }],
    ['1. e4 e5 { 2. Nf3 1-0', { reason: 'unclosedBracket', move: '1… e5' }],
  ])('reports where %s ends', async (movetext, truncation) => {
    expect((await importPgnText(database, buildPgnText(movetext))).truncatedGames).toMatchObject([
      truncation,
    ]);
  });
});

describe('duplicates', () => {
  const DUPLICATE_TEXTS = [
    ['the same text', buildPgnText()],
    ['names in another case', buildPgnText(undefined, { White: 'ANA' })],
    ['a time of day', buildPgnText(undefined, { UTCDate: '2026.03.14', UTCTime: '10:00:00' })],
    ['another spelling of the moves', buildPgnText('1. e2-e4 e7-e5 2. Ngf3 Nc6 1-0')],
    ['an illegal move at the end', buildPgnText('1. e4 e5 2. Nf3 Nc6 3. Ke4 1-0')],
  ];

  it.each(DUPLICATE_TEXTS)('previews a saved game with %s as a duplicate', async (_, text) => {
    await importPgnText(database, buildPgnText());

    const preview = await previewImport(createImportContext(database), text);

    expect(preview.skippedGames).toMatchObject([{ reason: 'duplicate' }]);
  });

  it.each(DUPLICATE_TEXTS)('skips a game repeated in the file with %s', async (_, text) => {
    const report = await importPgnText(database, buildPgnText() + text);

    expect(report.skippedGames).toMatchObject([{ gameNumber: 2, reason: 'duplicate' }]);
  });

  it.each([
    ['player', buildPgnText(undefined, { Black: 'Cleo' })],
    ['date', buildPgnText(undefined, { Date: '2026.03.15' })],
    ['round', buildPgnText(undefined, { Round: '2' })],
    ['move', buildPgnText('1. e4 e5 2. Nf3 Nf6 1-0')],
  ])('imports a game with another %s', async (_, text) => {
    await importPgnText(database, buildPgnText());

    expect((await importPgnText(database, text)).importedCount).toBe(1);
  });

  it('finds the duplicate of a game without tags', async () => {
    await importPgnText(database, '1. d4 d5');

    expect((await importPgnText(database, '1. d4 d5')).importedCount).toBe(0);
  });
});

describe('a game whose control is unknown', () => {
  const text = buildPgnText('1. e4 {[%clk 0:04:58]} e5 {[%clk 0:04:57]} 1-0');

  it('has no verdict', async () => {
    expect(getVerdict(await importOneGame(text), 'white')).toBeNull();
  });

  it('gets the chosen control when its readings agree', async () => {
    const control = buildTimeControl({ baseMs: 300_000 });

    expect((await importOneGame(text, control)).controlSnapshot).toEqual(control);
  });

  it('does not get a chosen control that its readings contradict', async () => {
    const control = buildTimeControl({ baseMs: 5_400_000 });

    expect((await importOneGame(text, control)).controlSnapshot).toBeNull();
  });
});

it('stops at an archive of 15,000 games', async () => {
  await seedGames(database, [buildGame()]);

  const preview = await previewImport(
    createImportContext(database),
    buildPgnRounds(15_000, '1. e4 *'),
  );

  expect(preview.skippedGames).toMatchObject([{ gameNumber: 15_000, reason: 'archiveFull' }]);
});

it('saves no game when the import is canceled at its last game', async () => {
  const context = createImportContext(database);
  const preview = await previewImport(context, buildPgnRounds(3));
  const reportProgress = (progress) =>
    progress < 1 ? Promise.resolve() : Promise.reject(new Error('canceled'));

  await expect(importGames({ ...context, reportProgress }, preview, null)).rejects.toThrow(
    'canceled',
  );

  expect(await countGames(database)).toBe(0);
});

it('saves no game when the write of the last game fails', async () => {
  let gameCount = 0;
  database.injectFailure((sql) => sql.startsWith('INSERT INTO games ') && ++gameCount === 3);

  await expect(importPgnText(database, buildPgnRounds(3))).rejects.toThrow('Injected failure');

  expect(await countGames(database)).toBe(0);
});
