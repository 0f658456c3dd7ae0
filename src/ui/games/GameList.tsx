import { FlashList, type FlashListRef } from '@shopify/flash-list';
import { useScrollToTop } from 'expo-router';
import { type ComponentProps, type ReactElement, useEffect, useMemo, useRef } from 'react';
import { StyleSheet } from 'react-native';

import { type DayTotals, getDayTotals, groupByDay } from '../../domain/diary/groupByDay';
import type { GameListItem } from '../../domain/game/gameListItem';
import { SPACING } from '../theme/tokens';
import { CardCell } from './CardCell';
import { DayHeader } from './DayHeader';
import { GameRow } from './GameRow';
import { useOpenGame } from './useOpenGame';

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
  /** The list scrolls to its top whenever this value changes. */
  scrollResetKey?: unknown;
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
  scrollResetKey,
  renderRow = (rowProps) => <GameRow {...rowProps} />,
  onEndReached,
}: GameListProps) {
  const openGame = useOpenGame();
  const listRef = useRef<FlashListRef<ListEntry>>(null);
  useScrollToTop(listRef);
  useEffect(() => {
    listRef.current?.scrollToOffset({ offset: 0, animated: false });
  }, [scrollResetKey]);
  const entries = useMemo(
    () => buildListEntries(items, playerKey, lastDayTotals),
    [items, playerKey, lastDayTotals],
  );

  function renderEntry({ item: entry }: { item: ListEntry }) {
    if (entry.type === 'day') {
      const { dayStartMs, totals } = entry;
      return <DayHeader dayStartMs={dayStartMs} totals={totals} showsPoints={playerKey !== null} />;
    }
    return (
      <CardCell isFirst={entry.isFirst} isLast={entry.isLast}>
        {renderRow({ item: entry.item, playerKey, isPro, onOpenGame: openGame })}
      </CardCell>
    );
  }

  return (
    <FlashList
      ref={listRef}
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
});
