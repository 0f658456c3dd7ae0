import { useMutation } from '@tanstack/react-query';
import { useEffect } from 'react';

import type { GameRecord } from '../../domain/game/gameRecord';
import { saveGame } from '../../storage/games/gameRepository';
import { invalidateArchiveQueries } from '../queryClient';
import { useAppRuntime } from '../useAppRuntime';

/**
 * Saves each version of a game that the caller edits in many small steps. Archive queries refetch
 * once, when the caller unmounts, so that the screens behind it do no work between two steps.
 */
export function useAutosaveGame() {
  const { database, queryClient } = useAppRuntime();
  // The database queue runs these reads after every write that is still pending.
  useEffect(() => () => void invalidateArchiveQueries(queryClient), [queryClient]);
  const { mutate, isError } = useMutation({
    mutationFn: (record: GameRecord) =>
      database.runTransaction((transaction) => saveGame(transaction, record)),
  });
  return { saveRecord: mutate, hasSaveFailed: isError };
}
