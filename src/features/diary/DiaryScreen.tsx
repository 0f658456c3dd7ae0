import SearchX from 'lucide-react-native/icons/search-x';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { EMPTY_DIARY_FILTER, isFilterEmpty } from '../../domain/diary/diaryFilter';
import { useIsPro } from '../../state/entitlement/useEntitlement';
import { useDiaryQuery } from '../../state/games/diaryQueries';
import { GameList } from '../../ui/games/GameList';
import { Button } from '../../ui/primitives/Button';
import { MessageView } from '../../ui/screen/MessageView';
import { QueryContent } from '../../ui/screen/QueryContent';
import { Screen } from '../../ui/screen/Screen';
import { TabHeader } from '../../ui/screen/TabHeader';
import { DeletableGameRow } from './DeletableGameRow';
import { DiaryHeader } from './DiaryHeader';
import { DiarySkeleton } from './DiarySkeleton';
import { EmptyDiary } from './EmptyDiary';

function NoMatchView({ onClearFilter }: { onClearFilter: () => void }) {
  const { t } = useTranslation();
  return (
    <MessageView icon={SearchX} title={t('diary.noMatchTitle')} message={t('diary.noMatchMessage')}>
      <Button label={t('diary.clearFilters')} variant="secondary" onPress={onClearFilter} />
    </MessageView>
  );
}

export function DiaryScreen() {
  const { t } = useTranslation();
  const isPro = useIsPro();
  const [filter, setFilter] = useState(EMPTY_DIARY_FILTER);
  const [isEditing, setIsEditing] = useState(false);
  const query = useDiaryQuery(filter);
  const hasNoRows = query.data?.items.length === 0;
  const isArchiveEmpty = query.data !== undefined && hasNoRows && isFilterEmpty(query.data.filter);
  if (isArchiveEmpty && isEditing) {
    setIsEditing(false);
  }

  function loadNextPage() {
    if (query.hasNextPage) {
      // A refetch after a write must complete, or the loaded pages would stay outdated.
      void query.fetchNextPage({ cancelRefetch: false });
    }
  }

  const header = isArchiveEmpty ? (
    <TabHeader title={t('app.tabs.diary')} />
  ) : (
    <DiaryHeader
      filter={filter}
      isEditing={isEditing}
      onChangeFilter={(changes) => setFilter({ ...filter, ...changes })}
      onChangeEditing={setIsEditing}
    />
  );
  return (
    <Screen hasTabBar header={header} isScrollable={hasNoRows || query.isError}>
      <QueryContent query={query} loadingView={<DiarySkeleton />}>
        {(diary) => {
          if (isArchiveEmpty) return <EmptyDiary />;
          if (hasNoRows) return <NoMatchView onClearFilter={() => setFilter(EMPTY_DIARY_FILTER)} />;
          return (
            <GameList
              items={diary.items}
              playerKey={diary.filter.playerKey}
              isPro={isPro}
              lastDayTotals={diary.lastDayTotals}
              scrollResetKey={diary.filter}
              renderRow={(rowProps) => <DeletableGameRow {...rowProps} isEditing={isEditing} />}
              onEndReached={loadNextPage}
            />
          );
        }}
      </QueryContent>
    </Screen>
  );
}
