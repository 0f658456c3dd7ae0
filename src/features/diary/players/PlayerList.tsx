import { FlashList } from '@shopify/flash-list';
import Pencil from 'lucide-react-native/icons/pencil';
import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { Player } from '../../../domain/diary/player';
import { getSearchWords, matchesSearch } from '../../../domain/diary/searchText';
import { CardCell } from '../../../ui/games/CardCell';
import { AppText } from '../../../ui/primitives/AppText';
import { Icon } from '../../../ui/primitives/Icon';
import { ListRow } from '../../../ui/primitives/ListRow';
import { SCREEN_MARGIN, SPACING } from '../../../ui/theme/tokens';
import { SearchField } from '../SearchField';

interface PlayerListProps {
  players: readonly Player[];
  onSelect: (player: Player) => void;
}

export function PlayerList({ players, onSelect }: PlayerListProps) {
  const { t } = useTranslation();
  const [searchText, setSearchText] = useState('');
  const matches = useMemo(() => {
    const searchWords = getSearchWords(searchText);
    return players.filter((player) => matchesSearch(player.name, searchWords));
  }, [players, searchText]);
  return (
    <>
      <View style={styles.search}>
        <SearchField
          value={searchText}
          onChangeText={setSearchText}
          placeholder={t('common.search')}
        />
      </View>
      <FlashList
        data={matches}
        keyExtractor={(player) => player.key}
        renderItem={({ item: player, index }) => (
          <CardCell isFirst={index === 0} isLast={index === matches.length - 1}>
            <ListRow
              title={player.name}
              titleVariant="bodyMedium"
              subtitle={t('chess.gameCount', { count: player.gameCount })}
              accessory={<Icon icon={Pencil} size={18} color="textMuted" />}
              onPress={() => onSelect(player)}
              style={styles.row}
            />
          </CardCell>
        )}
        ListFooterComponent={
          <AppText variant="caption" color="textMuted" align="center" style={styles.footer}>
            {matches.length === 0 ? t('common.noMatches') : t('players.renameMessage')}
          </AppText>
        }
        maintainVisibleContentPosition={{ disabled: true }}
        keyboardDismissMode="on-drag"
        keyboardShouldPersistTaps="handled"
      />
    </>
  );
}

const styles = StyleSheet.create({
  search: { flexDirection: 'row', paddingBottom: SPACING.md, paddingHorizontal: SCREEN_MARGIN },
  row: { paddingHorizontal: SPACING.lg },
  footer: { paddingVertical: SPACING.lg, paddingHorizontal: SPACING.xxl },
});
