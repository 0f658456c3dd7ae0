import * as fc from 'fast-check';

import { buildGame } from '../../../test/builders/buildGame';
import { buildPgnText } from '../../../test/builders/buildPgn';
import { importPgnText, listSavedRecords } from '../../../test/builders/importPgnText';
import { openTestDatabase } from '../../../test/fakes/sqlJsDatabase';
import { createRandom } from '../../../test/generators/random';
import { createGameRecord } from '../../domain/game/gameRecord';
import { gameSchema } from '../../domain/game/gameSchema';
import { writePgn } from '../../domain/pgn/writePgn';

const PROPERTY_OPTIONS = { seed: 7, numRuns: 150 };
const VALID_TEXT = [
  writePgn(buildGame({ sanMoves: ['e4', 'e5', 'Nf3', 'Nc6'] })),
  buildPgnText('1. d4 {[%clk 1:30:50]} d5 $1 (1... Nf6 {Indian}) 2. c4 {[%clk 1:29:00]} ½-½', {
    TimeControl: '40/90;SD/30+30',
  }),
  buildPgnText('1. f3 {[%emt 0.0]} e5 {[%emt 1.5]} 2. g4 {[%emt 9]} 1-0', {
    TimeControl: '180+2',
    Termination: 'Time forfeit',
  }),
].join('');

const insertionArbitrary = fc.oneof(
  fc.constantFrom('', ...'{}()[]"\\;%*-:./\n09', '--', '1-0', '1.', '99999999999999999999'),
  fc.string({ unit: 'binary', maxLength: 5 }),
);
const editArbitrary = fc.record({
  index: fc.noBias(fc.nat(VALID_TEXT.length)),
  deleteCount: fc.nat(12),
  insertion: insertionArbitrary,
});

function applyEdit(text, { index, deleteCount, insertion }) {
  return text.slice(0, index) + insertion + text.slice(index + deleteCount);
}

const mutatedTextArbitrary = fc
  .array(editArbitrary, { minLength: 1 })
  .map((edits) => edits.reduce(applyEdit, VALID_TEXT));

it('saves exactly as many games of a mutated file as it reports', async () => {
  await fc.assert(
    fc.asyncProperty(mutatedTextArbitrary, async (text) => {
      const database = await openTestDatabase();

      const report = await importPgnText(database, text);

      expect(await listSavedRecords(database)).toHaveLength(report.importedCount);
    }),
    PROPERTY_OPTIONS,
  );
});

it('saves only games with legal moves that a backup accepts', async () => {
  await fc.assert(
    fc.asyncProperty(mutatedTextArbitrary, async (text) => {
      const database = await openTestDatabase();

      await importPgnText(database, text);

      const records = await listSavedRecords(database);
      expect(records.map(({ game }) => createGameRecord(gameSchema.parse(game)))).toEqual(records);
    }),
    PROPERTY_OPTIONS,
  );
});

it('finds no game in a megabyte of random bytes', async () => {
  const random = createRandom(PROPERTY_OPTIONS.seed);
  const bytes = Buffer.from(Array.from({ length: 1_000_000 }, () => random.getInteger(0, 255)));

  const report = await importPgnText(await openTestDatabase(), bytes.toString('latin1'));

  expect(report).toMatchObject({ importedCount: 0, skippedGames: [] });
});

// At this size, quadratic work exceeds the test timeout.
const HOSTILE_TEXT_LENGTH = 1_000_000;

it.each([
  ['', '{'],
  ['', '('],
  ['', '['],
  ['[', ' '],
  ['[a', '\n'],
  ['\n', ' '],
  ['', '1'],
  ['1. e4', '!'],
  ['', '[a "x]'],
  ['[White "', '\\'],
  ['[White "a"', ' '],
  ['1. e4 {', '[%clk '],
  ['1. e4 {', '] White resigns'],
])('imports the game that follows %j and a long run of %j', async (prefix, unit) => {
  const database = await openTestDatabase();

  await importPgnText(
    database,
    `${prefix.padEnd(HOSTILE_TEXT_LENGTH, unit)}x}\n*\n\n${buildPgnText()}`,
  );

  const { game } = (await listSavedRecords(database)).at(-1);
  expect(game).toMatchObject({ whiteName: 'Ana', sanMoves: ['e4', 'e5', 'Nf3', 'Nc6'] });
});

it.each(['White', 'Date', 'TimeControl', 'Termination', 'Result'])(
  'imports a game with a very long %s tag',
  async (tagName) => {
    const text = buildPgnText('1. e4', { [tagName]: '1'.repeat(HOSTILE_TEXT_LENGTH) });

    expect((await importPgnText(await openTestDatabase(), text)).importedCount).toBe(1);
  },
);
