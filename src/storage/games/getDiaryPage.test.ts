import { openArchive } from '../../../test/archiveOperations';
import { buildGame } from '../../../test/builders/buildGame';
import { seedGames } from '../../../test/builders/seedDatabase';
import { buildTimeControl } from '../../../test/builders/buildTimeControl';
import { EMPTY_DIARY_FILTER } from '../../domain/diary/diaryFilter';
import { listDiaryGameIds, listPlayedControls } from './diaryRepository';
import { getDiaryPage } from './getDiaryPage';

const RAPID = buildTimeControl({ baseMs: 900_000, mode: 'fischer', incMs: 10_000 });
const GRUNFELD_MOVES = ['d4', 'Nf6', 'c4', 'g6', 'Nc3', 'd5'];

function getFirstPage(database, changes = {}) {
  return getDiaryPage(database, { ...EMPTY_DIARY_FILTER, ...changes }, null);
}

async function readAllIds(database, changes = {}) {
  const ids = [];
  let cursor = null;
  do {
    const page = await getDiaryPage(database, { ...EMPTY_DIARY_FILTER, ...changes }, cursor);
    ids.push(...page.items.map((item) => item.id));
    cursor = page.nextCursor;
  } while (cursor !== null);
  return ids;
}

function buildGames(idPrefix, gameCount, overrides = {}) {
  return Array.from({ length: gameCount }, (_, index) =>
    buildGame({ id: `${idPrefix}-${index}`, ...overrides }),
  );
}

describe('order', () => {
  it('lists the newest game first and unknown dates last', async () => {
    const startTimes = ['1858-11-02', null, '2027-01-07T19:00:00.000Z', '2026-12-31'];
    const games = startTimes.map((startedAt) => buildGame({ id: `${startedAt}`, startedAt }));

    const ids = await readAllIds(await openArchive({ games }));

    expect(ids).toEqual(['2027-01-07T19:00:00.000Z', '2026-12-31', '1858-11-02', 'null']);
  });

  it('pages through games with the same start without gaps or repeats', async () => {
    const games = [...buildGames('win', 35), ...buildGames('loss', 35, { result: '0-1' })];

    const ids = await readAllIds(await openArchive({ games }));

    expect(ids).toEqual(games.map((game) => game.id).reverse());
  });

  it('lists a game once when a search matches both names', async () => {
    const database = await openArchive({ games: buildGames('game', 12) });

    expect(await readAllIds(database, { searchText: 'n' })).toHaveLength(12);
  });
});

describe('filters', () => {
  const games = [
    buildGame({ id: 'e', whiteName: '', blackName: '100%_', result: '*', controlSnapshot: null }),
    buildGame({ id: 'd', whiteName: 'Zoë', result: '1/2-1/2', sanMoves: GRUNFELD_MOVES }),
    buildGame({ id: 'c', blackName: 'Иван Петров', controlSnapshot: RAPID }),
    buildGame({ id: 'b', whiteName: 'Ben', blackName: 'ANA', result: '0-1' }),
    buildGame({ id: 'a', result: '0-1', sanMoves: ['e4', 'e5', 'f4'] }),
  ];

  it.each([
    [{ playerKey: 'ana' }, ['a', 'b', 'c']],
    [{ sideResult: 'win' }, ['c']],
    [{ sideResult: 'loss' }, ['a', 'b']],
    [{ sideResult: 'draw' }, ['d']],
    [{ sideResult: 'unfinished' }, ['e']],
    [{ controlNotation: '3+2' }, ['a', 'b', 'd']],
    [{ playerKey: 'ana', sideResult: 'win' }, ['b', 'c']],
    [{ playerKey: 'ana', sideResult: 'win', controlNotation: '15+10' }, ['c']],
    [{ playerKey: 'ana', sideResult: 'win', searchText: 'ben' }, ['b']],
    [{ playerKey: 'zoë', sideResult: 'win' }, []],
    [{ searchText: 'ZOE' }, ['d']],
    [{ searchText: 'петров, иван' }, ['c']],
    [{ searchText: 'grunfeld' }, ['d']],
    [{ searchText: 'king’s gambit' }, ['a']],
    [{ searchText: 'C30' }, ['a']],
    [{ searchText: '%' }, ['e']],
    [{ searchText: '_' }, ['e']],
    [{ searchText: '") OR 1=1 --' }, []],
    [{ searchText: '  ' }, ['a', 'b', 'c', 'd', 'e']],
  ])('selects by %j', async (changes, expectedIds) => {
    expect(await readAllIds(await openArchive({ games }), changes)).toEqual(expectedIds);
  });

  it('lists the ids of a filter in the order of the diary', async () => {
    const filter = { ...EMPTY_DIARY_FILTER, playerKey: 'ben' };

    expect(await listDiaryGameIds(await openArchive({ games }), filter)).toEqual(['a', 'b', 'd']);
  });

  it('offers the played controls, most frequent first', async () => {
    expect(await listPlayedControls(await openArchive({ games }))).toEqual([
      { category: 'blitz', notation: '3+2', gameCount: 3 },
      { category: 'rapid', notation: '15+10', gameCount: 1 },
    ]);
  });

  it('no longer matches the previous result of an edited game', async () => {
    const database = await openArchive({ games: [buildGame({ result: '1-0' })] });

    await seedGames(database, [buildGame({ result: '0-1' })]);

    expect(await readAllIds(database, { sideResult: 'win' })).toEqual([]);
  });
});

describe('totals of the last day', () => {
  it('include the games of later pages, with the points of the player', async () => {
    const games = [
      ...buildGames('win', 8, { result: '0-1' }),
      ...buildGames('draw', 3, { result: '1/2-1/2' }),
      ...buildGames('loss', 2, { result: '1-0' }),
      ...buildGames('unfinished', 1, { result: '*' }),
    ];

    const page = await getFirstPage(await openArchive({ games }), { playerKey: 'ben' });

    expect(page.lastDayTotals).toEqual({ gameCount: 14, points: 9.5 });
  });

  it('cover exactly the 25 hours of the day on which daylight saving time ends', async () => {
    const games = [
      ...buildGames('day-after', 1, { startedAt: '2026-10-26T00:00:00+01:00' }),
      ...buildGames('last-second', 9, { startedAt: '2026-10-25T23:59:59+01:00' }),
      ...buildGames('first-second', 3, { startedAt: '2026-10-25T00:00:00+02:00' }),
      ...buildGames('day-before', 1, { startedAt: '2026-10-24T23:59:59+02:00' }),
    ];

    const page = await getFirstPage(await openArchive({ games }));

    expect(page.lastDayTotals.gameCount).toBe(12);
  });

  it('count all games without a date as one day', async () => {
    const games = buildGames('game', 15, { startedAt: null });

    const page = await getFirstPage(await openArchive({ games }), { searchText: 'n' });

    expect(page.lastDayTotals.gameCount).toBe(15);
  });
});

it.each([
  {},
  { playerKey: 'ana', sideResult: 'draw' },
  { controlNotation: '3+2', searchText: 'e' },
])('reads diary_entries only as date ranges for %j', async (changes) => {
  const database = await openArchive();
  const queryRows = jest.fn(database.queryRows);
  await getFirstPage({ queryRows }, changes);
  const [sql, parameters] = queryRows.mock.calls[0];

  const plan = await database.queryRows(`EXPLAIN QUERY PLAN ${sql}`, parameters);

  const rangeSearch = expect.stringMatching(/^SEARCH .* side_result=\? AND \(?sort_ms/);
  const steps = plan.map((row) => row.detail).filter((step) => step.includes('diary_entries'));
  expect(steps).toEqual([rangeSearch, rangeSearch]);
});
