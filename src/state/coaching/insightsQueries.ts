import { keepPreviousData, useQuery } from '@tanstack/react-query';

import type { TrendInterval } from '../../domain/coaching/dateRanges';
import type { SideFilter } from '../../domain/coaching/sideFilter';
import type { Category } from '../../domain/time-control/category';
import { getCalendarMonth } from '../../storage/coaching/calendarRepository';
import { findAnchorMs, listFilteredGames } from '../../storage/coaching/filteredGames';
import { getOpeningRecords, listOpponentRecords } from '../../storage/coaching/scoreRepository';
import { getTimeCoach, listCategoryCounts } from '../../storage/coaching/timeCoachRepository';
import { ARCHIVE_QUERY_KEY } from '../queryClient';
import { useAppRuntime } from '../useAppRuntime';

export interface TimeCoachChoice {
  /** Null, or a category without games, selects the most played one. */
  category: Category | null;
  interval: TrendInterval;
}

/** The data is null when `playerKey` has no game with a verdict. */
export function useTimeCoachQuery(playerKey: string | null, choice: TimeCoachChoice) {
  const { database, services } = useAppRuntime();
  const firstWeekday = services.locale.getFirstWeekday();
  return useQuery({
    queryKey: [ARCHIVE_QUERY_KEY, 'timeCoach', playerKey, choice, firstWeekday],
    placeholderData: keepPreviousData,
    queryFn: async () => {
      const categoryCounts = await listCategoryCounts(database, playerKey);
      const selected =
        categoryCounts.find(({ category }) => category === choice.category) ?? categoryCounts[0];
      if (selected === undefined) {
        return null;
      }
      const coach = await getTimeCoach(database, {
        playerKey,
        category: selected.category,
        interval: choice.interval,
        firstWeekday,
        nowMs: services.timeSource.getEpochMs(),
      });
      return { categoryCounts, coach };
    },
  });
}

export function useOpponentsQuery(playerKey: string) {
  const { database } = useAppRuntime();
  return useQuery({
    queryKey: [ARCHIVE_QUERY_KEY, 'opponents', playerKey],
    queryFn: () => listOpponentRecords(database, playerKey),
  });
}

export function useOpeningsQuery(playerKey: string, category: Category | null) {
  const { database } = useAppRuntime();
  return useQuery({
    queryKey: [ARCHIVE_QUERY_KEY, 'openings', playerKey, category],
    placeholderData: keepPreviousData,
    queryFn: () => getOpeningRecords(database, { playerKey, category }),
  });
}

/** Loads the month that contains `epochMs`. Null selects the month of the latest game. */
export function useCalendarMonthQuery(playerKey: string | null, epochMs: number | null) {
  const { database, services } = useAppRuntime();
  return useQuery({
    queryKey: [ARCHIVE_QUERY_KEY, 'calendarMonth', playerKey, epochMs],
    placeholderData: keepPreviousData,
    queryFn: async () => {
      const monthMs =
        epochMs ?? (await findAnchorMs(database, { playerKey }, services.timeSource.getEpochMs()));
      return getCalendarMonth(database, playerKey, monthMs);
    },
  });
}

export function useFilteredGamesQuery(filter: SideFilter) {
  const { database } = useAppRuntime();
  return useQuery({
    queryKey: [ARCHIVE_QUERY_KEY, 'filteredGames', filter],
    placeholderData: keepPreviousData,
    queryFn: () => listFilteredGames(database, filter),
  });
}
