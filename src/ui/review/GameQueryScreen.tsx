import { Stack } from 'expo-router';
import SearchX from 'lucide-react-native/icons/search-x';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { GameRecord } from '../../domain/game/gameRecord';
import { OpenDiaryButton } from '../games/OpenDiaryButton';
import { MessageView } from '../screen/MessageView';
import { QueryContent } from '../screen/QueryContent';
import { Screen } from '../screen/Screen';
import { StackHeader } from '../screen/StackHeader';

/** iOS 26 swipes back from anywhere, which would take over a drag on a chart or a board. */
const SCREEN_OPTIONS = { fullScreenGestureEnabled: false };

interface GameQueryScreenProps {
  query: { data: GameRecord | null | undefined; isError: boolean; refetch: () => unknown };
  /** Renders the whole screen of a loaded game. */
  children: (record: GameRecord) => ReactNode;
}

function GameNotFound() {
  const { t } = useTranslation();
  return (
    <MessageView
      icon={SearchX}
      title={t('gameDetail.notFoundTitle')}
      message={t('gameDetail.notFoundMessage')}
    >
      <OpenDiaryButton />
    </MessageView>
  );
}

/** The frame of a screen about one saved game, with its loading, failure and not-found states. */
export function GameQueryScreen({ query, children }: GameQueryScreenProps) {
  return (
    <>
      <Stack.Screen options={SCREEN_OPTIONS} />
      {query.data ? (
        children(query.data)
      ) : (
        <Screen header={<StackHeader />}>
          <QueryContent query={query}>{() => <GameNotFound />}</QueryContent>
        </Screen>
      )}
    </>
  );
}
