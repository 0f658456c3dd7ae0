import * as fc from 'fast-check';

import { buildGame, OPERA_GAME_SAN_MOVES } from '../../../test/builders/buildGame';
import { buildTimeControl } from '../../../test/builders/buildTimeControl';
import { importPgnText, listSavedRecords } from '../../../test/builders/importPgnText';
import { seedGames } from '../../../test/builders/seedDatabase';
import { openTestDatabase } from '../../../test/fakes/sqlJsDatabase';
import { getPressEvents } from '../../domain/clock/clockEvent';
import { normalizePlayerName } from '../../domain/game/playerName';
import { writePgn } from '../../domain/pgn/writePgn';
import { TIMING_MODES } from '../../domain/time-control/timeControl';

const PROPERTY_OPTIONS = { seed: 7, numRuns: 60 };
const DRAW_TERMINATIONS = [
  'draw',
  'stalemate',
  'insufficientMaterial',
  'threefoldRepetition',
  'fivefoldRepetition',
  'fiftyMoves',
  'seventyFiveMoves',
];

function createSecondsArbitrary(min, max) {
  return fc.integer({ min, max }).map((seconds) => seconds * 1_000);
}

const sideControlArbitrary = fc.constantFrom(...TIMING_MODES).chain((mode) => {
  const incMs = createSecondsArbitrary(0, mode === 'none' ? 0 : 300);
  const periods = fc.array(fc.record({ addedMs: createSecondsArbitrary(0, 3_600), incMs }), {
    maxLength: 2,
  });
  return fc.record({
    mode: fc.constant(mode),
    incMs,
    baseMs: createSecondsArbitrary(60, 35_999),
    additionalPeriods: periods.map((values) =>
      values.map((period, index) => ({ ...period, afterMoveNumber: 4 * (index + 1) })),
    ),
  });
});
const controlArbitrary = fc
  .record({
    white: sideControlArbitrary,
    black: fc.option(sideControlArbitrary),
    isTournamentStart: fc.boolean(),
  })
  .map(({ white, black, isTournamentStart }) =>
    buildTimeControl({ ...white, black, isTournamentStart }),
  );
const outcomeArbitrary = fc.oneof(
  fc.record({
    result: fc.constantFrom('1-0', '0-1'),
    termination: fc.constantFrom('flag', 'checkmate', 'resign', 'unknown'),
  }),
  fc.record({
    result: fc.constant('1/2-1/2'),
    termination: fc.constantFrom('flag', 'unknown', ...DRAW_TERMINATIONS),
  }),
  fc.constant({ result: '*', termination: 'abandoned' }),
);
const nameArbitrary = fc
  .string({ unit: fc.constantFrom(...'aZ ë李م"”\\[]{};%1.'), maxLength: 20 })
  .map(normalizePlayerName);
const gameArbitrary = fc
  .record({
    whiteName: nameArbitrary,
    blackName: nameArbitrary,
    startedAt: createSecondsArbitrary(1_700_000_000, 1_900_000_000).map((epochMs) =>
      new Date(epochMs).toISOString(),
    ),
    controlSnapshot: controlArbitrary,
    outcome: outcomeArbitrary,
    isFirstMoveUntimed: fc.boolean(),
    thinkTimesMs: fc.array(fc.integer({ min: 150, max: 3_500 }), {
      minLength: 1,
      maxLength: 30,
      size: 'max',
    }),
  })
  .map(({ outcome, isFirstMoveUntimed, thinkTimesMs, ...fields }) =>
    buildGame({
      ...fields,
      ...outcome,
      sanMoves: OPERA_GAME_SAN_MOVES.slice(0, thinkTimesMs.length),
      thinkTimesMs:
        isFirstMoveUntimed && !fields.controlSnapshot.isTournamentStart
          ? thinkTimesMs.with(0, 0)
          : thinkTimesMs,
    }),
  );

function selectExportedFacts(game) {
  const { whiteName, blackName, startedAt, result, termination, sanMoves } = game;
  const { white, black, isTournamentStart } = game.controlSnapshot;
  const presses = getPressEvents(game.events);
  return {
    whiteName,
    blackName,
    startedAt,
    result,
    termination,
    sanMoves,
    white,
    black,
    isTournamentStart,
    presses,
  };
}

it('preserves a game that is exported and imported into an empty archive', async () => {
  await fc.assert(
    fc.asyncProperty(gameArbitrary, async (game) => {
      const database = await openTestDatabase();

      await importPgnText(database, writePgn(game));

      const [record] = await listSavedRecords(database);
      expect(selectExportedFacts(record.game)).toEqual(selectExportedFacts(game));
    }),
    PROPERTY_OPTIONS,
  );
});

it('skips the export of a saved game as a duplicate', async () => {
  await fc.assert(
    fc.asyncProperty(gameArbitrary, async (game) => {
      const database = await openTestDatabase();
      await seedGames(database, [game]);

      const report = await importPgnText(database, writePgn(game));

      expect(report.skippedGames).toMatchObject([{ reason: 'duplicate' }]);
    }),
    PROPERTY_OPTIONS,
  );
});
