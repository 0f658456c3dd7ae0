import { useMutation } from '@tanstack/react-query';
import { useEffect, useRef } from 'react';
import { useTranslation } from 'react-i18next';

import type { GameRecord } from '../../domain/game/gameRecord';
import { saveGame } from '../../storage/games/gameRepository';
import { useShowToast } from '../../ui/screen/toastContext';
import { invalidateArchiveQueries } from '../queryClient';
import { useAppRuntime } from '../useAppRuntime';

/**
 * Saves each version of a game that the caller edits in many small steps. Archive queries refetch
 * once, when the caller unmounts, so that the screens behind it do no work between two steps.
 * A write that fails after the caller has unmounted shows a toast.
 */
export function useAutosaveGame() {
  const { t } = useTranslation();
  const { database, queryClient } = useAppRuntime();
  const showToast = useShowToast();
  const isMounted = useRef(false);

  useEffect(() => {
    isMounted.current = true;
    return () => {
      isMounted.current = false;
      // The database queue runs these reads after every write that is still pending.
      void invalidateArchiveQueries(queryClient);
    };
  }, [queryClient]);

  const { mutate, isError } = useMutation({
    mutationFn: (record: GameRecord) =>
      database.runTransaction((transaction) => saveGame(transaction, record)),
    onError: () => {
      if (!isMounted.current) showToast({ message: t('common.saveFailed') });
    },
  });
  return { saveRecord: mutate, hasSaveFailed: isError };
}
