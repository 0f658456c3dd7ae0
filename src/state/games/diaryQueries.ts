import {
  type InfiniteData,
  keepPreviousData,
  type QueryClient,
  useInfiniteQuery,
  useQuery,
} from '@tanstack/react-query';

import type { DiaryFilter } from '../../domain/diary/diaryFilter';
import { listDiaryGameIds, listPlayedControls } from '../../storage/games/diaryRepository';
import { type DiaryCursor, type DiaryPage, getDiaryPage } from '../../storage/games/getDiaryPage';
import { ARCHIVE_QUERY_KEY } from '../queryClient';
import { useAppRuntime } from '../useAppRuntime';

const DIARY_QUERY_KEY = [ARCHIVE_QUERY_KEY, 'diary'];

/** While a new `filter` loads, the data is that of the previous one, which `data.filter` names. */
export function useDiaryQuery(filter: DiaryFilter) {
  const { database } = useAppRuntime();
  return useInfiniteQuery({
    queryKey: [...DIARY_QUERY_KEY, filter],
    queryFn: async ({ pageParam: cursor }) => ({
      ...(await getDiaryPage(database, filter, cursor)),
      filter,
    }),
    initialPageParam: null as DiaryCursor | null,
    getNextPageParam: (page) => page.nextCursor,
    placeholderData: keepPreviousData,
    // A cached filter would show deleted games until all of its pages were loaded again.
    gcTime: 0,
    select: ({ pages }) => ({
      filter: pages[0]?.filter ?? filter,
      items: pages.flatMap((page) => page.items),
      lastDayTotals: pages.at(-1)?.lastDayTotals,
    }),
  });
}

/** Removes a deleted game from the loaded pages at once, ahead of their refetch. */
export function removeCachedDiaryItem(queryClient: QueryClient, gameId: string): void {
  function removeItem(page: DiaryPage): DiaryPage {
    return { ...page, items: page.items.filter((item) => item.id !== gameId) };
  }
  queryClient.setQueriesData<InfiniteData<DiaryPage>>(
    { queryKey: DIARY_QUERY_KEY },
    (data) => data && { ...data, pages: data.pages.map(removeItem) },
  );
}

export function usePlayedControlsQuery() {
  const { database } = useAppRuntime();
  return useQuery({
    queryKey: [ARCHIVE_QUERY_KEY, 'playedControls'],
    queryFn: () => listPlayedControls(database),
  });
}

/** Returns a function that loads the ids of all games that match `filter`. */
export function useListGameIds(): (filter: DiaryFilter) => Promise<string[]> {
  const { database } = useAppRuntime();
  return (filter) => listDiaryGameIds(database, filter);
}
