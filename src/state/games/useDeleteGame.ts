import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';

import type { GameRecord } from '../../domain/game/gameRecord';
import { deleteGame, getGame, saveGame } from '../../storage/games/gameRepository';
import { useShowToast } from '../../ui/screen/toastContext';
import { invalidateArchiveQueries } from '../queryClient';
import { useAppRuntime } from '../useAppRuntime';
import { removeCachedDiaryItem } from './diaryQueries';

/**
 * Returns a function that deletes a game and offers Undo in a toast, which outlives the caller.
 * It reports a failure to the user and then resolves to false.
 */
export function useDeleteGame(): (gameId: string) => Promise<boolean> {
  const { t } = useTranslation();
  const { database, queryClient, services } = useAppRuntime();
  const showToast = useShowToast();

  return useCallback(
    async (gameId) => {
      async function restoreGame(record: GameRecord) {
        try {
          await database.runTransaction((transaction) => saveGame(transaction, record));
          await invalidateArchiveQueries(queryClient);
        } catch (error) {
          services.logError(error);
          showToast({
            message: t('common.saveFailed'),
            action: { label: t('common.retry'), onPress: () => void restoreGame(record) },
          });
        }
      }

      try {
        const record = await getGame(database, gameId);
        if (record !== null) {
          await deleteGame(database, gameId);
          removeCachedDiaryItem(queryClient, gameId);
          showToast({
            message: t('diary.gameDeleted'),
            action: { label: t('common.undo'), onPress: () => void restoreGame(record) },
          });
          void invalidateArchiveQueries(queryClient);
        }
        return true;
      } catch (error) {
        services.logError(error);
        showToast({ message: t('common.saveFailed') });
        return false;
      }
    },
    [database, queryClient, services, showToast, t],
  );
}
