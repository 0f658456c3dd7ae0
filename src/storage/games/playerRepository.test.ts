import { Chess } from 'chess.js';

import { dumpTables, openArchive } from '../../../test/archiveOperations';
import { buildGame, OPERA_GAME_SAN_MOVES } from '../../../test/builders/buildGame';
import { listPlayers, renamePlayer } from './playerRepository';

function buildGames(...pairings) {
  return pairings.map(([whiteName, blackName], index) =>
    buildGame({ id: `game-${index}`, startedAt: `2027-01-0${index + 1}`, whiteName, blackName }),
  );
}

function runRename(database, playerKey, newName) {
  return database.runTransaction((transaction) =>
    renamePlayer(transaction, { playerKey, newName }, async () => {}),
  );
}

afterEach(() => jest.restoreAllMocks());

it('lists named players, most frequent first', async () => {
  const database = await openArchive({ games: buildGames(['Ana', 'Ben'], ['Ben', ''], ['', '']) });

  expect(await listPlayers(database)).toEqual([
    { key: 'ben', name: 'Ben', gameCount: 2 },
    { key: 'ana', name: 'Ana', gameCount: 1 },
  ]);
});

it('uses the spelling of the newest game for names that differ in case', async () => {
  const games = buildGames(['ANA', ''], ['', 'Ana']).reverse();

  expect(await listPlayers(await openArchive({ games }))).toEqual([
    { key: 'ana', name: 'Ana', gameCount: 2 },
  ]);
});

it('merges two players when one takes the name of the other', async () => {
  const games = buildGames(['Ben', ''], ['', 'Benn'], ['Ben', 'Benn']);
  const database = await openArchive({ games });

  await runRename(database, 'benn', 'Ben');

  expect(await listPlayers(database)).toEqual([{ key: 'ben', name: 'Ben', gameCount: 3 }]);
});

it('leaves every summary as if the games had been saved with the new name', async () => {
  const database = await openArchive({ games: buildGames(['Ana', 'Ben'], ['BEN', 'Zoë']) });
  const expected = await openArchive({ games: buildGames(['Ana', 'Omar'], ['Omar', 'Zoë']) });

  await runRename(database, 'ben', 'Omar');

  expect(new Set((await dumpTables(database)).flat())).toEqual(
    new Set((await dumpTables(expected)).flat()),
  );
});

it('replays no move during a rename', async () => {
  const database = await openArchive({ games: [buildGame({ sanMoves: OPERA_GAME_SAN_MOVES })] });
  const playMove = jest.spyOn(Chess.prototype, 'move');

  await runRename(database, 'ben', 'Omar');

  expect(playMove).not.toHaveBeenCalled();
});
