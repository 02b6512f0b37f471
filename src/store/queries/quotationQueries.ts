import {
  useInfiniteQuery,
  useQueryClient,
  type InfiniteData,
  type QueryClient,
  type UseInfiniteQueryResult,
  type UseMutationResult,
} from '@tanstack/react-query';
import type { Database } from '../database/database';
import {
  deleteQuotation,
  listQuotations,
  saveQuotation,
  setQuotationStatus,
  type QuotationPage,
  type QuotationWrite,
} from '../database/quotationRepository';
import type { Quotation, QuotationListItem } from '../domain/quotation';
import { useDatabase, useDatabaseMutation } from './databaseQueries';

type QuotationRecords = QuotationPage['records'];

const PAGE_SIZE = 50;
const LIST_QUERY_KEY = ['quotations', 'list'] as const;

/**
 * Every quotation, newest first. The query is static, so that a write does not refetch every loaded page;
 * each write patches its own row into the cache instead.
 */
export function useQuotationList(): UseInfiniteQueryResult<QuotationRecords> {
  const database = useDatabase();
  return useInfiniteQuery({
    queryKey: LIST_QUERY_KEY,
    staleTime: 'static',
    initialPageParam: undefined as number | undefined,
    queryFn: ({ pageParam }) => listQuotations(database, { pageSize: PAGE_SIZE, beforeSequence: pageParam }),
    getNextPageParam: (page) => page.nextCursor,
    select: ({ pages }) => pages.flatMap((page) => page.records),
  });
}

function patchList(
  queryClient: QueryClient,
  patchRecords: (records: QuotationRecords, pageIndex: number) => QuotationRecords,
): void {
  queryClient.setQueryData<InfiniteData<QuotationPage>>(
    LIST_QUERY_KEY,
    (data) =>
      data && {
        ...data,
        pages: data.pages.map((page, index) => ({ ...page, records: patchRecords(page.records, index) })),
      },
  );
}

function useQuotationMutation<TVariables, TResult>(
  write: (database: Database, variables: TVariables) => Promise<TResult>,
  createPatch: (result: TResult, variables: TVariables) => Parameters<typeof patchList>[1],
): UseMutationResult<TResult, Error, TVariables> {
  const queryClient = useQueryClient();
  return useDatabaseMutation(
    async (database, variables) => {
      const result = await write(database, variables);
      patchList(queryClient, createPatch(result, variables));
      return result;
    },
    ['quotations', 'history'],
  );
}

function createReplacePatch(item: QuotationListItem): (records: QuotationRecords) => QuotationRecords {
  return (records) => records.map((record) => (record.id === item.id ? item : record));
}

export function useSaveQuotation(): UseMutationResult<
  QuotationListItem,
  Error,
  QuotationWrite & { isNew: boolean }
> {
  return useQuotationMutation<QuotationWrite & { isNew: boolean }, QuotationListItem>(
    saveQuotation,
    (item, { isNew }) =>
      isNew
        ? (records, pageIndex) => (pageIndex === 0 ? [item, ...records] : records)
        : createReplacePatch(item),
  );
}

export function useSetQuotationStatus(): UseMutationResult<
  QuotationListItem,
  Error,
  Pick<Quotation, 'id' | 'status'>
> {
  return useQuotationMutation(setQuotationStatus, createReplacePatch);
}

export function useDeleteQuotation(): UseMutationResult<void, Error, string> {
  return useQuotationMutation(
    deleteQuotation,
    (_result, id) => (records) => records.filter((record) => record.id !== id),
  );
}
