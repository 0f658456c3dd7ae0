import { useQuery } from '@tanstack/react-query';
import { useMemo } from 'react';

import { listPlayers } from '../../storage/games/playerRepository';
import { ARCHIVE_QUERY_KEY } from '../queryClient';
import { useAppRuntime } from '../useAppRuntime';

/** The named players, most frequent first. */
export function usePlayersQuery() {
  const { database } = useAppRuntime();
  return useQuery({
    queryKey: [ARCHIVE_QUERY_KEY, 'players'],
    queryFn: () => listPlayers(database),
  });
}

/** Returns the names of past players, most frequent first. It is empty until they are loaded. */
export function usePlayerSuggestions(): string[] {
  const { data: players } = usePlayersQuery();
  return useMemo(() => players?.map((player) => player.name) ?? [], [players]);
}
