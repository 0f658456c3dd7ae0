import { openArchive } from '../../../test/archiveOperations';
import { buildGame } from '../../../test/builders/buildGame';
import { EMPTY_DIARY_FILTER } from '../../domain/diary/diaryFilter';
import { normalizePlayerName } from '../../domain/game/playerName';
import { listDiaryGameIds } from './diaryRepository';
import { getGame } from './gameRepository';
import { listPlayers } from './playerRepository';

const TYPED_NAMES = ['😀', 'Zoe\ud83d', 'Zoe\0Li', '"Zoe"', 'Zoe\\', '__proto__', '%', '_'];

function openArchiveWithName(typedName) {
  const game = buildGame({ id: 'match', whiteName: normalizePlayerName(typedName) });
  return openArchive({ games: [game, buildGame({ id: 'other' })] });
}

it.each(TYPED_NAMES)('finds the name %j by a search', async (typedName) => {
  const database = await openArchiveWithName(typedName);

  const gameIds = await listDiaryGameIds(database, {
    ...EMPTY_DIARY_FILTER,
    searchText: typedName,
  });

  expect(gameIds).toEqual(['match']);
});

it.each(TYPED_NAMES)('lists the name %j as a player', async (typedName) => {
  const database = await openArchiveWithName(typedName);

  const players = await listPlayers(database);

  expect(players.map(({ name }) => name)).toContain(normalizePlayerName(typedName));
});

it('keeps the text after a NUL in a note', async () => {
  const database = await openArchive({ games: [buildGame({ note: 'before\0after' })] });

  const { game } = await getGame(database, 'game-1');

  expect(game.note).toBe('before\uFFFDafter');
});

it('finds a game by the names of both players', async () => {
  const database = await openArchiveWithName('Priya');

  const gameIds = await listDiaryGameIds(database, {
    ...EMPTY_DIARY_FILTER,
    searchText: 'pri ben',
  });

  expect(gameIds).toEqual(['match']);
});
