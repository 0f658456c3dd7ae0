import { FlashList } from '@shopify/flash-list';
import { useRouter } from 'expo-router';
import { type ComponentProps, type ReactElement, useCallback, useMemo } from 'react';
import { StyleSheet, View } from 'react-native';

import { type DayTotals, getDayTotals, groupByDay } from '../../domain/diary/groupByDay';
import type { GameListItem } from '../../domain/game/gameListItem';
import { Divider } from '../primitives/Card';
import { useTheme } from '../theme/theme';
import { RADIUS, SCREEN_MARGIN, SPACING } from '../theme/tokens';
import { DayHeader } from './DayHeader';
import { GameRow } from './GameRow';

type ListEntry =
  | { type: 'day'; dayStartMs: number | null; totals: DayTotals }
  | { type: 'game'; item: GameListItem; isFirst: boolean; isLast: boolean };

interface GameListProps {
  /** Newest first. */
  items: readonly GameListItem[];
  /** The player whose points and verdicts the list shows, if any. */
  playerKey: string | null;
  isPro: boolean;
  /** The totals of the oldest day in `items`, when more games of that day are not loaded yet. */
  lastDayTotals?: DayTotals | null;
  /** Scrolls with the list, and has no horizontal margin. */
  header?: ReactElement;
  /** Replaces the plain `GameRow`. */
  renderRow?: (rowProps: ComponentProps<typeof GameRow>) => ReactElement;
  onEndReached?: () => void;
}

function buildListEntries(
  items: readonly GameListItem[],
  playerKey: string | null,
  lastDayTotals: DayTotals | null,
): ListEntry[] {
  return groupByDay(items).flatMap((day, dayIndex, days): ListEntry[] => [
    {
      type: 'day',
      dayStartMs: day.dayStartMs,
      totals:
        lastDayTotals && dayIndex === days.length - 1
          ? lastDayTotals
          : getDayTotals(day.items, playerKey),
    },
    ...day.items.map((item, index) => ({
      type: 'game' as const,
      item,
      isFirst: index === 0,
      isLast: index === day.items.length - 1,
    })),
  ]);
}

function getEntryKey(entry: ListEntry): string {
  return entry.type === 'day' ? `day:${String(entry.dayStartMs)}` : `game:${entry.item.id}`;
}

/** A virtualized list of games with one card per day. A row opens Game Detail. */
export function GameList({
  items,
  playerKey,
  isPro,
  lastDayTotals = null,
  header,
  renderRow = (rowProps) => <GameRow {...rowProps} />,
  onEndReached,
}: GameListProps) {
  const { colors } = useTheme();
  const router = useRouter();
  const entries = useMemo(
    () => buildListEntries(items, playerKey, lastDayTotals),
    [items, playerKey, lastDayTotals],
  );
  const openGame = useCallback(
    (gameId: string) => router.navigate({ pathname: '/games/[gameId]', params: { gameId } }),
    [router],
  );

  function renderEntry({ item: entry }: { item: ListEntry }) {
    if (entry.type === 'day') {
      const { dayStartMs, totals } = entry;
      return <DayHeader dayStartMs={dayStartMs} totals={totals} showsPoints={playerKey !== null} />;
    }
    return (
      <View
        style={[
          styles.cell,
          entry.isFirst && styles.firstCell,
          entry.isLast && styles.lastCell,
          { backgroundColor: colors.surface },
        ]}
      >
        <View style={styles.divider}>{!entry.isFirst && <Divider />}</View>
        {renderRow({ item: entry.item, playerKey, isPro, onOpenGame: openGame })}
      </View>
    );
  }

  return (
    <FlashList
      testID="game-list"
      data={entries}
      renderItem={renderEntry}
      keyExtractor={getEntryKey}
      getItemType={(entry) => entry.type}
      ListHeaderComponent={header}
      onEndReached={onEndReached}
      onEndReachedThreshold={2}
      // Otherwise a newly saved game is inserted above the visible area.
      maintainVisibleContentPosition={{ disabled: true }}
      keyboardDismissMode="on-drag"
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={styles.content}
    />
  );
}

const styles = StyleSheet.create({
  content: { paddingBottom: SPACING.lg },
  cell: { marginHorizontal: SCREEN_MARGIN, overflow: 'hidden' },
  firstCell: { borderTopLeftRadius: RADIUS.card, borderTopRightRadius: RADIUS.card },
  lastCell: { borderBottomLeftRadius: RADIUS.card, borderBottomRightRadius: RADIUS.card },
  divider: { paddingHorizontal: SPACING.lg },
});
