import { useMutation, useQuery } from '@tanstack/react-query';

import type { GameRecord } from '../../domain/game/gameRecord';
import { countGames, getGame, saveGame } from '../../storage/games/gameRepository';
import { ARCHIVE_QUERY_KEY, invalidateArchiveQueries } from '../queryClient';
import { useAppRuntime } from '../useAppRuntime';

/** The data is null when no game has `gameId`. */
export function useGameQuery(gameId: string) {
  const { database } = useAppRuntime();
  return useQuery({
    queryKey: [ARCHIVE_QUERY_KEY, 'game', gameId],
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
