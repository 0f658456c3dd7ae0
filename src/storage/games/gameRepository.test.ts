import { buildGame, OPERA_GAME_SAN_MOVES } from '../../../test/builders/buildGame';
import { seedGames, seedRecords } from '../../../test/builders/seedDatabase';
import { openTestDatabase } from '../../../test/fakes/sqlJsDatabase';
import { generateArchive } from '../../../test/generators/generateArchive';
import { countGames, getGame } from './gameRepository';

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
