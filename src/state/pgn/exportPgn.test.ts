import { buildGame } from '../../../test/builders/buildGame';
import { seedGames } from '../../../test/builders/seedDatabase';
import { createFakeServices } from '../../../test/fakes/createFakeServices';
import { openTestDatabase } from '../../../test/fakes/sqlJsDatabase';
import { parsePgn } from '../../domain/pgn/parsePgn';
import { exportPgn } from './exportPgn';

async function exportSeededGames(gameIds) {
  const database = await openTestDatabase();
  await seedGames(database, [
    buildGame({ id: 'king-pawn', sanMoves: ['e4'] }),
    buildGame({ id: 'queen-pawn', sanMoves: ['d4'] }),
    buildGame({ id: 'clock-only' }),
  ]);
  const services = createFakeServices({ database, storedItems: new Map() });
  const reportProgress = jest.fn();
  const exportedCount = await exportPgn({ database, services }, gameIds, reportProgress);
  return { exportedCount, reportProgress, sharedFiles: services.files.sharedFiles };
}

it('writes the games to one file in the given order', async () => {
  const { sharedFiles } = await exportSeededGames(['queen-pawn', 'clock-only', 'king-pawn']);

  expect([...parsePgn(sharedFiles[0].text)].map((game) => game.sanMoves)).toEqual([['d4'], ['e4']]);
});

it('does not count a game without moves', async () => {
  expect((await exportSeededGames(['queen-pawn', 'clock-only', 'king-pawn'])).exportedCount).toBe(
    2,
  );
});

it('shares no file when no game has moves', async () => {
  expect((await exportSeededGames(['clock-only'])).sharedFiles).toEqual([]);
});

it('names the file of one game after its players and date', async () => {
  const { sharedFiles } = await exportSeededGames(['king-pawn']);

  expect(sharedFiles).toMatchObject([{ baseName: 'Ana-Ben-2027-01-07', format: 'pgn' }]);
});

it('reports progress after each game, with or without moves', async () => {
  const { reportProgress } = await exportSeededGames(['king-pawn', 'clock-only']);

  expect(reportProgress.mock.calls).toEqual([[0.5], [1]]);
});
