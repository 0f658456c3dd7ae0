import { readFileSync } from 'node:fs';

import { listSavedRecords } from '../../../test/builders/importPgnText';
import { seedGames } from '../../../test/builders/seedDatabase';
import { openEmptyDatabase, openTestDatabase } from '../../../test/fakes/sqlJsDatabase';
import { getRemainingMs } from '../../domain/clock/clockState';
import { EMPTY_DIARY_FILTER } from '../../domain/diary/diaryFilter';
import { gameSchema } from '../../domain/game/gameSchema';
import { mapSides } from '../../domain/game/side';
import { restoreGame } from '../../domain/live-game/draft';
import { listBudgets, saveBudget } from '../coaching/budgetRepository';
import { getInsightsSnapshot } from '../coaching/getInsightsSnapshot';
import { readDraft } from '../draftRepository';
import { getGame } from '../games/gameRepository';
import { getDiaryPage } from '../games/getDiaryPage';
import { listTimeControls } from '../timeControlRepository';
import { migrateDatabase, MIGRATIONS } from './migrateDatabase';

const FIXTURE_SQL = readFileSync('test/fixtures/database-version-1.sql', 'utf8');
const FIXTURE_BUDGET = { id: 'budget-1', byMove: 2, maxPctOfBase: 20 };
const NOW_MS = Date.parse('2027-01-10T12:00:00Z');

async function loadFixture() {
  const database = await openEmptyDatabase();
  // Git may check the fixture out with CRLF line endings.
  await database.executeScript(FIXTURE_SQL.replaceAll('\r\n', '\n'));
  return database;
}

function readSchema(database) {
  return database.queryRows('SELECT name, sql FROM sqlite_schema ORDER BY name');
}

it('keeps the version 1 migration unchanged', async () => {
  const database = await openEmptyDatabase();

  await migrateDatabase(database, MIGRATIONS.slice(0, 1));

  expect(await readSchema(database)).toEqual(await readSchema(await loadFixture()));
});

describe('a migrated version 1 database', () => {
  let database;
  let games;
  /** The same games and budget, written by the current version. */
  let currentDatabase;

  beforeAll(async () => {
    database = await loadFixture();
    await migrateDatabase(database);
    games = (await listSavedRecords(database)).map((record) => record.game);
    currentDatabase = await openTestDatabase();
    await seedGames(currentDatabase, games);
    await saveBudget(currentDatabase, FIXTURE_BUDGET);
  });

  it.each([
    {
      id: 'played-game',
      startedAt: '2027-01-09T12:00:00.000Z',
      whiteName: 'Ana',
      blackName: 'Ben',
      result: '0-1',
      termination: 'checkmate',
      note: "Don't weaken the king.",
      sanMoves: ['f3', 'e5', 'g4', 'Qh4#'],
      events: [0, 3_000, 4_000, 5_000, 0].map((thinkMs) => ({ thinkMs })),
    },
    {
      id: 'clock-only-game',
      blackName: '',
      result: '1-0',
      termination: 'flag',
      controlSnapshot: { name: 'Club odds' },
      sanMoves: [],
      events: ['press', 'press', 'pause', 'adjust', 'resume', 'press', 'flag'].map((type) => ({
        type,
      })),
    },
    {
      id: 'imported-game',
      startedAt: '2026-03-14',
      whiteName: 'Zoë',
      result: '1/2-1/2',
      importedTags: { event: 'Club', round: '1' },
      sanMoves: ['d4', 'd5', 'c4', 'e6'],
      events: [900_000, 900_000, 890_000, 870_000].map((clockMs) => ({ clockMs })),
    },
    {
      id: 'undated-game',
      startedAt: null,
      controlSnapshot: null,
      result: '*',
      sanMoves: ['e4', 'c5'],
    },
  ])('contains $id', async (expectedGame) => {
    expect(await getGame(database, expectedGame.id)).toMatchObject({ game: expectedGame });
  });

  it('has every field of a current game', () => {
    expect(games.map((game) => gameSchema.parse(game))).toEqual(games);
  });

  it('contains the custom control', async () => {
    const additionalPeriods = [{ afterMoveNumber: 40, addedMs: 300_000, incMs: 5_000 }];

    expect(await listTimeControls(database)).toMatchObject([
      {
        name: 'Club odds',
        white: { baseMs: 600_000, mode: 'usdelay', incMs: 5_000, additionalPeriods },
        black: { baseMs: 120_000 },
      },
    ]);
  });

  it('contains the budget', async () => {
    expect(await listBudgets(database)).toEqual([FIXTURE_BUDGET]);
  });

  it('restores the draft', async () => {
    const { snapshot } = await readDraft(database);

    const { names, moves, clock } = restoreGame(snapshot, 0, NOW_MS);

    expect({
      names,
      moves,
      remainingMs: mapSides((side) => getRemainingMs(clock, side, 0)),
    }).toMatchObject({
      names: { white: 'Ben', black: 'Ana' },
      moves: [{ san: 'e4' }],
      // In 3+2, White has thought for 4 s. Black thought for 6 s and earned 2 s.
      remainingMs: { white: 176_000, black: 176_000 },
    });
  });

  it.each([{}, { searchText: 'sicilian' }, { playerKey: 'ana' }, { controlNotation: '3+2' }])(
    'lists the same diary as the current version for the filter %j',
    async (filterFields) => {
      const filter = { ...EMPTY_DIARY_FILTER, ...filterFields };

      const page = await getDiaryPage(database, filter, null);

      expect(page.items).not.toEqual([]);
      expect(page).toEqual(await getDiaryPage(currentDatabase, filter, null));
    },
  );

  it('gives the same insights as the current version', async () => {
    const options = { playerKey: 'ana', interval: 'week', firstWeekday: 1, nowMs: NOW_MS };

    const snapshot = await getInsightsSnapshot(database, options);

    expect(snapshot).toEqual(await getInsightsSnapshot(currentDatabase, options));
  });
});
