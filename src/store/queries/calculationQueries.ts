import {
  keepPreviousData,
  useInfiniteQuery,
  useQuery,
  type UseInfiniteQueryResult,
  type UseMutationResult,
  type UseQueryResult,
} from '@tanstack/react-query';
import { useId } from 'react';
import {
  deleteCalculation,
  getCalculation,
  getLatestCalculation,
  listPricedCalculations,
  listRecentCalculations,
  saveCalculation,
  type CalculationCursor,
} from '../database/calculationRepository';
import { listPapers } from '../database/paperRepository';
import type { CalculationContent, CalculationListItem, Tool } from '../domain/calculation';
import type { CalculatorSources } from '../domain/calculators/openCalculator';
import { readDraft, writeDraft } from '../preferences/draftStorage';
import { useDatabase, useDatabaseMutation } from './databaseQueries';

const PAGE_SIZE = 50;

/** Reads storage once per mounted screen, so that a later write never replaces a form that is being edited. */
export function useCalculatorSources(
  tool: Tool,
  recordId: string | undefined,
): UseQueryResult<CalculatorSources | 'missing' | 'unreadable'> {
  const database = useDatabase();
  const screenId = useId();
  return useQuery({
    queryKey: ['calculatorSources', tool, recordId, screenId],
    gcTime: 0,
    queryFn: async () => {
      const record = recordId ? await getCalculation(database, recordId) : null;
      if (typeof record === 'string') return record;
      if (record && record.tool !== tool) return 'missing';
      const [papers, lastSaved, draftInputs] = await Promise.all([
        listPapers(database),
        getLatestCalculation(database, tool),
        readDraft(tool),
      ]);
      return { record, papers, lastSavedInputs: lastSaved?.inputs, draftInputs };
    },
  });
}

export function useRecentCalculations(tool: Tool, limit: number): UseQueryResult<CalculationListItem[]> {
  const database = useDatabase();
  return useQuery({
    queryKey: ['calculations', 'recent', tool, limit],
    queryFn: () => listRecentCalculations(database, tool, limit),
  });
}

export function usePricedCalculations(
  currency: string,
  searchText: string,
): UseInfiniteQueryResult<CalculationListItem[]> {
  const database = useDatabase();
  return useInfiniteQuery({
    queryKey: ['calculations', 'priced', currency, searchText],
    initialPageParam: null as CalculationCursor | null,
    queryFn: ({ pageParam }) =>
      listPricedCalculations(database, { currency, searchText, pageSize: PAGE_SIZE, cursor: pageParam }),
    getNextPageParam: (page) => page.nextCursor,
    select: ({ pages }) => pages.flatMap((page) => page.records),
    placeholderData: keepPreviousData,
    gcTime: 0,
  });
}

export function useSaveCalculation(): UseMutationResult<void, Error, CalculationContent> {
  return useDatabaseMutation(saveCalculation, ['calculations', 'history']);
}

export function useDeleteCalculation(): UseMutationResult<void, Error, string> {
  return useDatabaseMutation(deleteCalculation, ['calculations', 'history']);
}

/** A plain function, because a draft is written while typing and no query caches it. Null `inputs` clear the draft. */
export const saveDraft: (tool: Tool, inputs: unknown) => Promise<void> = writeDraft;
