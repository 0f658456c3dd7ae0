import { useMutation, useQuery } from '@tanstack/react-query';
import { useMemo } from 'react';

import { applyRename, type PlayerRename } from '../../domain/diary/player';
import { getPlayerKey } from '../../domain/game/playerName';
import { mapSides } from '../../domain/game/side';
import { listPlayers, renamePlayer } from '../../storage/games/playerRepository';
import { createYieldPoint } from '../createYieldPoint';
import { ARCHIVE_QUERY_KEY, invalidateArchiveQueries } from '../queryClient';
import { useUpdateSettings } from '../settings/useSettings';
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

/** Renames a player in every game, and in the settings that remember that player. */
export function useRenamePlayerMutation() {
  const { database, queryClient, services, settingsStore } = useAppRuntime();
  const updateSettings = useUpdateSettings();
  return useMutation({
    mutationFn: (rename: PlayerRename) =>
      database.runTransaction((transaction) =>
        renamePlayer(transaction, rename, createYieldPoint(services.timeSource)),
      ),
    onSuccess(_result, rename) {
      const { playerNames, insightsPlayerKey } = settingsStore.getState().settings;
      updateSettings({
        playerNames: mapSides((side) => applyRename(playerNames[side], rename)),
        insightsPlayerKey:
          insightsPlayerKey === rename.playerKey ? getPlayerKey(rename.newName) : insightsPlayerKey,
      });
      return invalidateArchiveQueries(queryClient);
    },
  });
}
