import { FlashList } from '@shopify/flash-list';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Headline } from '../../../reports/insights/insightContent';
import { Divider } from '../../../ui/primitives/Card';
import { useTheme } from '../../../ui/theme/theme';
import { RADIUS, SCREEN_MARGIN, SPACING } from '../../../ui/theme/tokens';
import { HeadlineText } from '../HeadlineText';

interface ScoreListProps<Item> {
  headline: Headline;
  items: readonly Item[];
  getKey: (item: Item) => string;
  renderRow: (item: Item) => ReactElement;
  /** Shown above the card; it scrolls with the list. */
  controls?: ReactElement;
}

/** A virtualized list drawn as one card that starts with `headline`. */
export function ScoreList<Item>({
  headline,
  items,
  getKey,
  renderRow,
  controls,
}: ScoreListProps<Item>) {
  const { colors } = useTheme();
  const cellStyle = [styles.cell, { backgroundColor: colors.surface }];
  return (
    <FlashList
      data={items}
      keyExtractor={getKey}
      maintainVisibleContentPosition={{ disabled: true }}
      contentContainerStyle={styles.content}
      ListHeaderComponent={
        <View style={styles.header}>
          {controls}
          <View style={[cellStyle, styles.firstCell]}>
            <HeadlineText headline={headline} />
          </View>
        </View>
      }
      renderItem={({ item, index }) => (
        <View style={[cellStyle, styles.rowCell, index === items.length - 1 && styles.lastCell]}>
          <Divider />
          {renderRow(item)}
        </View>
      )}
    />
  );
}

const styles = StyleSheet.create({
  content: { paddingBottom: SPACING.lg },
  header: { gap: SPACING.md, marginHorizontal: SCREEN_MARGIN },
  cell: { paddingHorizontal: SPACING.lg },
  rowCell: { marginHorizontal: SCREEN_MARGIN },
  firstCell: {
    paddingVertical: SPACING.lg,
    borderTopLeftRadius: RADIUS.card,
    borderTopRightRadius: RADIUS.card,
  },
  lastCell: { borderBottomLeftRadius: RADIUS.card, borderBottomRightRadius: RADIUS.card },
});
