import { type QueryClient, useMutation, useQuery } from '@tanstack/react-query';

import type { GameRecord } from '../../domain/game/gameRecord';
import { countGames, getGame, saveGame } from '../../storage/games/gameRepository';
import { ARCHIVE_QUERY_KEY, invalidateArchiveQueries } from '../queryClient';
import { useAppRuntime } from '../useAppRuntime';

function getGameQueryKey(gameId: string) {
  return [ARCHIVE_QUERY_KEY, 'game', gameId];
}

/** Makes a just-saved `record` available to `useGameQuery` without a loading state. */
export function cacheGameRecord(queryClient: QueryClient, record: GameRecord): void {
  queryClient.setQueryData(getGameQueryKey(record.game.id), record);
}

/** The data is null when no game has `gameId`. */
export function useGameQuery(gameId: string) {
  const { database } = useAppRuntime();
  return useQuery({
    queryKey: getGameQueryKey(gameId),
    queryFn: () => getGame(database, gameId),
  });
}

export function useGameCountQuery() {
  const { database } = useAppRuntime();
  return useQuery({
    queryKey: [ARCHIVE_QUERY_KEY, 'gameCount'],
    queryFn: () => countGames(database),
  });
}

export function useSaveGameMutation() {
  const { database, queryClient } = useAppRuntime();
  return useMutation({
    mutationFn: (record: GameRecord) =>
      database.runTransaction((transaction) => saveGame(transaction, record)),
    onSuccess: () => invalidateArchiveQueries(queryClient),
  });
}
