import { dumpTables, openArchive } from '../../../test/archiveOperations';
import { buildGame, OPERA_GAME_SAN_MOVES } from '../../../test/builders/buildGame';
import { seedGames, seedRecords } from '../../../test/builders/seedDatabase';
import { openTestDatabase } from '../../../test/fakes/sqlJsDatabase';
import { generateArchive } from '../../../test/generators/generateArchive';
import { countGames, deleteGame, getGame, getGameListItems } from './gameRepository';

it('reads back a saved game unchanged', async () => {
  const database = await openTestDatabase();
  const [record] = generateArchive(1, 1);

  await seedRecords(database, [record]);

  expect(await getGame(database, record.game.id)).toEqual(record);
});

it('stores the opening with the game', async () => {
  const database = await openTestDatabase();

  await seedGames(database, [buildGame({ sanMoves: OPERA_GAME_SAN_MOVES })]);

  const { board } = await getGame(database, 'game-1');
  expect(board.opening.family).toBe('Philidor Defense');
});

it('replaces a game that is saved again with the same id', async () => {
  const database = await openTestDatabase();

  await seedGames(database, [buildGame(), buildGame({ result: '0-1' })]);

  expect(await countGames(database)).toBe(1);
});

it('leaves no row of a deleted game in any table', async () => {
  const database = await openArchive({ games: [buildGame({ sanMoves: OPERA_GAME_SAN_MOVES })] });

  await deleteGame(database, 'game-1');

  expect((await dumpTables(database)).flat()).toEqual([]);
});

it('loads the list items of the given ids, newest first', async () => {
  const games = ['2027-01-01', '2027-01-03', '2027-01-02'].map((startedAt) =>
    buildGame({ id: startedAt, startedAt }),
  );
  const database = await openArchive({ games });

  const items = await getGameListItems(database, ['2027-01-01', 'deleted', '2027-01-03']);

  expect(items.map((item) => item.id)).toEqual(['2027-01-03', '2027-01-01']);
});

it('uses the final position as the thumbnail of a game with moves', async () => {
  const database = await openArchive({ games: [buildGame({ sanMoves: ['e4'] })] });

  const [item] = await getGameListItems(database, ['game-1']);

  expect(item.thumbnail).toEqual({
    fen: 'rnbqkbnr/pppppppp/8/8/4P3/8/PPPP1PPP/RNBQKBNR b KQkq - 0 1',
    lastMoveUci: 'e2e4',
  });
});

it('uses the clock curves as the thumbnail of a game without moves', async () => {
  const database = await openArchive({ games: [buildGame()] });

  const [item] = await getGameListItems(database, ['game-1']);

  expect(Object.keys(item.thumbnail)).toEqual(['clockCurves']);
});
