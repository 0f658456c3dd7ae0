import { useLocalSearchParams } from 'expo-router';
import SearchX from 'lucide-react-native/icons/search-x';
import { useTranslation } from 'react-i18next';

import { parseSideFilter, type SideFilter } from '../../domain/coaching/sideFilter';
import { useFilteredGamesQuery } from '../../state/coaching/insightsQueries';
import { useIsPro } from '../../state/entitlement/useEntitlement';
import { LockedInsights } from '../../ui/coaching/LockedInsights';
import { GameList } from '../../ui/games/GameList';
import { AppText } from '../../ui/primitives/AppText';
import { Button } from '../../ui/primitives/Button';
import { MessageView } from '../../ui/screen/MessageView';
import { QueryContent } from '../../ui/screen/QueryContent';
import { Screen } from '../../ui/screen/Screen';
import { StackHeader } from '../../ui/screen/StackHeader';
import { useGoBack } from '../../ui/screen/useGoBack';

function NoGames() {
  const { t } = useTranslation();
  const goBack = useGoBack();
  return (
    <MessageView icon={SearchX} title={t('diary.noMatchTitle')}>
      <Button label={t('common.close')} variant="secondary" onPress={goBack} />
    </MessageView>
  );
}

function FilteredGames({ filter }: { filter: SideFilter }) {
  const { t } = useTranslation();
  const query = useFilteredGamesQuery(filter);
  if (query.data?.length === 0) {
    return <NoGames />;
  }
  return (
    <QueryContent query={query}>
      {(items) => (
        <GameList
          items={items}
          playerKey={filter.playerKey ?? null}
          isPro
          header={
            <AppText variant="caption" color="textMuted" align="center">
              {t('chess.gameCount', { count: items.length })}
            </AppText>
          }
        />
      )}
    </QueryContent>
  );
}

/** Lists the games behind an opponent, an opening, a bar or a figure. */
export function InsightGamesScreen() {
  const { title, filter: filterText = '' } = useLocalSearchParams<{
    title?: string;
    filter?: string;
  }>();
  const isPro = useIsPro();
  const header = <StackHeader title={title} />;
  if (!isPro) {
    return <LockedInsights header={header} />;
  }
  const filter = parseSideFilter(filterText);
  return (
    <Screen isScrollable={false} header={header}>
      {filter === null ? <NoGames /> : <FilteredGames filter={filter} />}
    </Screen>
  );
}
