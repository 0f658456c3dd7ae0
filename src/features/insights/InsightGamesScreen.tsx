import { useLocalSearchParams } from 'expo-router';
import SearchX from 'lucide-react-native/icons/search-x';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { parseSideFilter, type SideFilter } from '../../domain/coaching/sideFilter';
import { useFormatters } from '../../i18n/useFormatters';
import { useFilteredGamesQuery } from '../../state/coaching/insightsQueries';
import { useIsPro } from '../../state/entitlement/useEntitlement';
import { usePlayersQuery } from '../../state/games/playerQueries';
import { LockedInsights } from '../../ui/coaching/LockedInsights';
import { GameList } from '../../ui/games/GameList';
import { AppText } from '../../ui/primitives/AppText';
import { Button } from '../../ui/primitives/Button';
import { MessageView } from '../../ui/screen/MessageView';
import { QueryContent } from '../../ui/screen/QueryContent';
import { Screen } from '../../ui/screen/Screen';
import { StackHeader } from '../../ui/screen/StackHeader';
import { useGoBack } from '../../ui/screen/useGoBack';
import { SCREEN_MARGIN } from '../../ui/theme/tokens';

function NoGames() {
  const { t } = useTranslation();
  const goBack = useGoBack();
  return (
    <MessageView icon={SearchX} title={t('diary.noMatchTitle')}>
      <Button label={t('common.close')} variant="secondary" onPress={goBack} />
    </MessageView>
  );
}

/** Shows `Ana · As White · Blitz · 12 games`: the list has that player's points and verdicts. */
function FilterSummary({ filter, gameCount }: { filter: SideFilter; gameCount: number }) {
  const { t } = useTranslation();
  const { joinDetails } = useFormatters();
  const { data: players } = usePlayersQuery();
  const { playerKey, side, category } = filter;
  return (
    <AppText variant="caption" color="textMuted" align="center" style={styles.summary}>
      {joinDetails([
        players?.find(({ key }) => key === playerKey)?.name,
        side && t(`insights.asSide.${side}`),
        category && t(`chess.category.${category}`),
        t('chess.gameCount', { count: gameCount }),
      ])}
    </AppText>
  );
}

function FilteredGames({ filter }: { filter: SideFilter }) {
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
          header={<FilterSummary filter={filter} gameCount={items.length} />}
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

const styles = StyleSheet.create({
  summary: { paddingHorizontal: SCREEN_MARGIN },
});
