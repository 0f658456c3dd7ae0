import Users from 'lucide-react-native/icons/users';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { Player } from '../../../domain/diary/player';
import { usePlayersQuery } from '../../../state/games/playerQueries';
import { MessageView } from '../../../ui/screen/MessageView';
import { QueryContent } from '../../../ui/screen/QueryContent';
import { Screen } from '../../../ui/screen/Screen';
import { StackHeader } from '../../../ui/screen/StackHeader';
import { PlayerList } from './PlayerList';
import { RenamePlayerSheet } from './RenamePlayerSheet';

export function PlayersScreen() {
  const { t } = useTranslation();
  const query = usePlayersQuery();
  const [selectedPlayer, setSelectedPlayer] = useState<Player | null>(null);
  return (
    <Screen
      header={<StackHeader title={t('players.title')} />}
      isScrollable={query.data?.length === 0 || query.isError}
    >
      <QueryContent query={query}>
        {(players) =>
          players.length === 0 ? (
            <MessageView
              icon={Users}
              title={t('players.emptyTitle')}
              message={t('players.emptyMessage')}
            />
          ) : (
            <PlayerList players={players} onSelect={setSelectedPlayer} />
          )
        }
      </QueryContent>
      {selectedPlayer && query.data && (
        <RenamePlayerSheet
          player={selectedPlayer}
          players={query.data}
          onClose={() => setSelectedPlayer(null)}
        />
      )}
    </Screen>
  );
}
