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
 * Undo shows the replaced toast of an earlier deletion again, so a series is undone in reverse order.
 * The function reports a failure to the user and then resolves to false.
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

      function offerUndo(record: GameRecord) {
        const message = t('diary.gameDeleted');
        showToast((previousToast) => {
          function undoDeletion() {
            if (previousToast?.message === message) showToast(previousToast);
            void restoreGame(record);
          }
          return { message, action: { label: t('common.undo'), onPress: undoDeletion } };
        });
      }

      try {
        const record = await getGame(database, gameId);
        if (record !== null) {
          await deleteGame(database, gameId);
          removeCachedDiaryItem(queryClient, gameId);
          offerUndo(record);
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
