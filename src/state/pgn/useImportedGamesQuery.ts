import { useQuery } from '@tanstack/react-query';

import { getGameListItems } from '../../storage/games/gameRepository';
import { ARCHIVE_QUERY_KEY } from '../queryClient';
import { useAppRuntime } from '../useAppRuntime';

export function useImportedGamesQuery(gameIds: readonly string[]) {
  const { database } = useAppRuntime();
  return useQuery({
    queryKey: [ARCHIVE_QUERY_KEY, 'importedGames', gameIds],
    queryFn: () => getGameListItems(database, gameIds),
  });
}
