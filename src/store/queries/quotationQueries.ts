import {
  useInfiniteQuery,
  useQuery,
  useQueryClient,
  type InfiniteData,
  type QueryClient,
  type UseInfiniteQueryResult,
  type UseMutationResult,
  type UseQueryResult,
} from '@tanstack/react-query';
import type { Database } from '../database/database';
import {
  deleteQuotation,
  getNextSequence,
  listQuotations,
  saveQuotation,
  setQuotationStatus,
  type QuotationPage,
  type QuotationWrite,
} from '../database/quotationRepository';
import type { Quotation, QuotationListItem } from '../domain/quotation';
import { readCompanyProfile } from '../preferences/companyProfileStorage';
import { useDatabase, useDatabaseMutation } from './databaseQueries';

type QuotationRecords = QuotationPage['records'];

const PAGE_SIZE = 50;
const LIST_QUERY_KEY = ['quotations', 'list'] as const;

/**
 * Lists every quotation, or the drafts in `draftCurrency`, newest first. The query is static, so that a write
 * does not refetch every loaded page; each write patches its own row into the cache instead.
 */
export function useQuotationList(draftCurrency?: string): UseInfiniteQueryResult<QuotationRecords> {
  const database = useDatabase();
  const isFullList = draftCurrency === undefined;
  return useInfiniteQuery({
    queryKey: isFullList ? LIST_QUERY_KEY : ['quotations', 'drafts', draftCurrency],
    staleTime: 'static',
    gcTime: 0,
    initialPageParam: undefined as number | undefined,
    queryFn: ({ pageParam }) =>
      listQuotations(database, { pageSize: PAGE_SIZE, beforeSequence: pageParam, draftCurrency }),
    getNextPageParam: (page) => page.nextCursor,
    select: flattenPages,
  });
}

function flattenPages({ pages }: InfiniteData<QuotationPage>): QuotationRecords {
  return pages.flatMap((page) => page.records);
}

export function useNextSequence(): UseQueryResult<number> {
  const database = useDatabase();
  return useQuery({ queryKey: ['quotations', 'nextSequence'], queryFn: () => getNextSequence(database) });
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

type SaveRequest = Omit<QuotationWrite, 'numberPrefix'> & { isNew: boolean };

async function saveWithCompanyPrefix(database: Database, request: SaveRequest): Promise<QuotationListItem> {
  return saveQuotation(database, { ...request, numberPrefix: (await readCompanyProfile()).quotePrefix });
}

export function useSaveQuotation(): UseMutationResult<QuotationListItem, Error, SaveRequest> {
  return useQuotationMutation(saveWithCompanyPrefix, (item, { isNew }) =>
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
