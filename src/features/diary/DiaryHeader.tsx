import { useRouter } from 'expo-router';
import Plus from 'lucide-react-native/icons/plus';
import Search from 'lucide-react-native/icons/search';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { DiaryFilter } from '../../domain/diary/diaryFilter';
import { Button } from '../../ui/primitives/Button';
import { IconButton } from '../../ui/primitives/IconButton';
import { TabHeader } from '../../ui/screen/TabHeader';
import { SCREEN_MARGIN, SPACING } from '../../ui/theme/tokens';
import { useIsCompactWindow } from '../../ui/useIsCompactWindow';
import { DiaryMenu } from './DiaryMenu';
import { FilterBar } from './FilterBar';
import { SearchField } from './SearchField';

interface DiaryHeaderProps {
  filter: DiaryFilter;
  isEditing: boolean;
  onChangeFilter: (changes: Partial<DiaryFilter>) => void;
  onChangeEditing: (isEditing: boolean) => void;
}

export function DiaryHeader({
  filter,
  isEditing,
  onChangeFilter,
  onChangeEditing,
}: DiaryHeaderProps) {
  const { t } = useTranslation();
  const router = useRouter();
  const [isSearching, setIsSearching] = useState(false);
  const isCompact = useIsCompactWindow();
  const openImport = () => router.navigate('/import');

  function closeSearch() {
    setIsSearching(false);
    onChangeFilter({ searchText: '' });
  }

  function openPlayers() {
    // A rename there would leave the filter with a player who no longer exists.
    onChangeFilter({ playerKey: null });
    router.navigate('/players');
  }

  return (
    <>
      <TabHeader title={t('app.tabs.diary')}>
        {isEditing ? (
          <Button label={t('common.done')} variant="link" onPress={() => onChangeEditing(false)} />
        ) : (
          <>
            {!isSearching && (
              <IconButton
                icon={Search}
                label={t('common.search')}
                onPress={() => setIsSearching(true)}
              />
            )}
            {/* The menu has it too: a third button would not fit beside a long title. */}
            {!isCompact && (
              <IconButton icon={Plus} label={t('diary.importGames')} onPress={openImport} />
            )}
            <DiaryMenu
              filter={filter}
              onOpenPlayers={openPlayers}
              onOpenImport={openImport}
              onStartEditing={() => onChangeEditing(true)}
            />
          </>
        )}
      </TabHeader>
      {isSearching && (
        <View style={styles.search}>
          <SearchField
            value={filter.searchText}
            onChangeText={(searchText) => onChangeFilter({ searchText })}
            placeholder={t('diary.searchPlaceholder')}
            autoFocus
          />
          <Button label={t('common.cancel')} variant="link" onPress={closeSearch} />
        </View>
      )}
      <FilterBar filter={filter} onChangeFilter={onChangeFilter} />
    </>
  );
}

const styles = StyleSheet.create({
  search: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingBottom: SPACING.xs,
    paddingHorizontal: SCREEN_MARGIN,
  },
});
