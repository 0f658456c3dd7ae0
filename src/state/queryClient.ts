import { MutationCache, QueryCache, QueryClient } from '@tanstack/react-query';

/** The first element of the key of every query whose result depends on saved games. */
export const ARCHIVE_QUERY_KEY = 'archive';

export function createQueryClient(logError: (error: unknown) => void): QueryClient {
  return new QueryClient({
    queryCache: new QueryCache({ onError: (error) => logError(error) }),
    mutationCache: new MutationCache({ onError: (error) => logError(error) }),
    // The data is local: it needs no connection and changes only through this app's writes.
    defaultOptions: {
      queries: { networkMode: 'always', staleTime: Infinity, retry: false },
      mutations: { networkMode: 'always' },
    },
  });
}

export function invalidateArchiveQueries(queryClient: QueryClient): Promise<void> {
  return queryClient.invalidateQueries({ queryKey: [ARCHIVE_QUERY_KEY] });
}
