import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import type { CalendarMonth } from '../../../domain/coaching/calendar';
import {
  useCalendarMonthQuery,
  useFilteredGamesQuery,
} from '../../../state/coaching/insightsQueries';
import { GameList } from '../../../ui/games/GameList';
import { QueryContent } from '../../../ui/screen/QueryContent';
import { SCREEN_MARGIN } from '../../../ui/theme/tokens';
import { EmptyTab } from '../EmptyTab';
import { TabScrollView } from '../TabScrollView';
import { MonthCard } from './MonthCard';

interface MonthGamesProps {
  playerKey: string | null;
  month: CalendarMonth;
  onOpenMonth: (epochMs: number) => void;
}

/** The heat map above the games of the selected day, which defaults to the latest one played. */
function MonthGames({ playerKey, month, onOpenMonth }: MonthGamesProps) {
  const [chosenDayMs, setChosenDayMs] = useState<number | null>(null);
  const playedDays = month.days.filter(({ gameCount }) => gameCount > 0);
  const day = playedDays.find(({ startMs }) => startMs === chosenDayMs) ?? playedDays.at(-1);
  const { startMs, endMs } = day ?? month;
  const gamesQuery = useFilteredGamesQuery({ playerKey, startMs, endMs });
  const header = (
    <View style={styles.header}>
      <MonthCard
        month={month}
        selectedDayMs={day?.startMs ?? null}
        onSelectDay={setChosenDayMs}
        onOpenMonth={onOpenMonth}
      />
    </View>
  );
  return (
    <QueryContent query={gamesQuery}>
      {(items) => <GameList items={items} playerKey={playerKey} isPro header={header} />}
    </QueryContent>
  );
}

function hasDatedGame({ days, previousGameMs, nextGameMs }: CalendarMonth): boolean {
  return previousGameMs !== null || nextGameMs !== null || days.some((day) => day.gameCount > 0);
}

export function CalendarTab({ playerKey }: { playerKey: string | null }) {
  const [monthMs, setMonthMs] = useState<number | null>(null);
  const query = useCalendarMonthQuery(playerKey, monthMs);
  return (
    <QueryContent query={query}>
      {(month) =>
        hasDatedGame(month) ? (
          <MonthGames playerKey={playerKey} month={month} onOpenMonth={setMonthMs} />
        ) : (
          <TabScrollView>
            <EmptyTab tab="calendar" />
          </TabScrollView>
        )
      }
    </QueryContent>
  );
}

const styles = StyleSheet.create({
  header: { paddingHorizontal: SCREEN_MARGIN },
});
