import { useTranslation } from 'react-i18next';

import { EVERYONE_KEY, resolveInsightsPlayer } from '../../domain/coaching/insightsPlayer';
import { usePlayersQuery } from '../games/playerQueries';
import { useSetting, useUpdateSettings } from '../settings/useSettings';

/** Returns the player whom Insights and Budgets describe. A null `playerKey` is Everyone. */
export function useInsightsPlayer({ allowsEveryone }: { allowsEveryone: boolean }) {
  const { t } = useTranslation();
  const playersQuery = usePlayersQuery();
  const storedKey = useSetting('insightsPlayerKey');
  const updateSettings = useUpdateSettings();
  const player = resolveInsightsPlayer(playersQuery.data ?? [], storedKey, allowsEveryone);
  return {
    playersQuery,
    playerKey: player?.key ?? null,
    playerName: player?.name ?? t('insights.everyone'),
    selectPlayer: (playerKey: string | null) =>
      updateSettings({ insightsPlayerKey: playerKey ?? EVERYONE_KEY }),
  };
}
