import { useFocusEffect, useRouter } from 'expo-router';
import { useCallback } from 'react';

import type { Game } from '../../domain/game/game';
import type { GameRecord } from '../../domain/game/gameRecord';
import { useGameQuery } from '../../state/games/gameQueries';
import {
  useHasSaveFailed,
  useLiveGameActions,
  useUnsavedRecord,
} from '../../state/live-game/useLiveGame';

export type SaveStatus = 'saving' | 'saved' | 'failed';

export function useResult(gameId: string) {
  const router = useRouter();
  const actions = useLiveGameActions();
  const savedQuery = useGameQuery(gameId);
  const unsavedRecord = useUnsavedRecord(gameId);
  const unsavedStatus = useHasSaveFailed() ? 'failed' : 'saving';
  const saveStatus: SaveStatus = unsavedRecord ? unsavedStatus : 'saved';
  const isDeleted = saveStatus === 'saved' && savedQuery.data === null;

  useFocusEffect(
    useCallback(() => {
      if (isDeleted) router.dismissTo('/');
    }, [isDeleted, router]),
  );

  return {
    // After the save, the diary is the source, because other screens can edit or delete the game.
    recordQuery: unsavedRecord
      ? { data: unsavedRecord, isError: false, refetch: savedQuery.refetch }
      : savedQuery,
    saveStatus,
    retrySave: actions.retrySave,
    editGame: (record: GameRecord, changes: Partial<Game>) =>
      actions.saveRecord({ ...record, game: { ...record.game, ...changes } }),
    startRematch: (game: Game) => {
      actions.startRematch(game);
      router.replace('/play');
    },
    takeBackEnding: (game: Game) => {
      actions.takeBackEnding(game);
      router.replace('/play');
    },
    openGameDetail: () => router.navigate(`/games/${gameId}`),
    openAddMoves: () => router.navigate(`/games/${gameId}/add-moves`),
  };
}
