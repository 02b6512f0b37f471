import {
  keepPreviousData,
  useInfiniteQuery,
  type InfiniteData,
  type UseInfiniteQueryResult,
} from '@tanstack/react-query';
import { listHistoryPage, type HistoryKey, type HistoryPage } from '../database/historyRepository';
import {
  groupRecordsByDay,
  isFilterActive,
  type HistoryFilter,
  type HistoryListItem,
} from '../domain/history';
import { useDatabase } from './databaseQueries';

export interface HistoryResult {
  items: HistoryListItem[];
  /** Describes the filter that produced `items`, which stay on screen while the next filter is being read. */
  isFiltered: boolean;
}

function flattenPages({ pages }: InfiniteData<HistoryPage & { isFiltered: boolean }>): HistoryResult {
  return {
    items: groupRecordsByDay(pages.flatMap((page) => page.records)),
    isFiltered: pages.some((page) => page.isFiltered),
  };
}

/** While the list is not `isVisible`, a write only marks it stale, so a save never pays for the loaded pages. */
export function useHistory(filter: HistoryFilter, isVisible: boolean): UseInfiniteQueryResult<HistoryResult> {
  const database = useDatabase();
  return useInfiniteQuery({
    queryKey: ['history', filter],
    queryFn: async ({ pageParam }) => ({
      ...(await listHistoryPage(database, filter, pageParam)),
      isFiltered: isFilterActive(filter),
    }),
    initialPageParam: null as HistoryKey | null,
    getNextPageParam: (page) => page.nextCursor,
    select: flattenPages,
    placeholderData: keepPreviousData,
    enabled: isVisible,
    gcTime: 0,
  });
}
