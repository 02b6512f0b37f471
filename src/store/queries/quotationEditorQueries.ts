import { useMutation, useQuery, type UseMutationResult, type UseQueryResult } from '@tanstack/react-query';
import { useId } from 'react';
import { getCalculation } from '../database/calculationRepository';
import { getLatestTerms, getQuotation, listQuotations } from '../database/quotationRepository';
import type { QuotationSources } from '../domain/openQuotation';
import { useDatabase } from './databaseQueries';

/** Reads storage once per mounted editor, so that a later write never replaces a form that is being edited. */
export function useQuotationSources(
  quotationId: string | undefined,
  calculationId: string | undefined,
): UseQueryResult<QuotationSources | 'missing' | 'unreadable'> {
  const database = useDatabase();
  const screenId = useId();
  return useQuery({
    queryKey: ['quotations', 'sources', quotationId, calculationId, screenId],
    staleTime: 'static',
    gcTime: 0,
    queryFn: async () => {
      const quotation = quotationId ? await getQuotation(database, quotationId) : null;
      if (typeof quotation === 'string') return quotation;
      return {
        quotation,
        latestTerms: quotation ? null : await getLatestTerms(database),
        calculation: calculationId ? await getCalculation(database, calculationId) : null,
      };
    },
  });
}

/** Resolves a calculation id to that calculation's currency if a draft in it exists, and otherwise to null. */
export function useFindDraftCurrency(): UseMutationResult<string | null, Error, string> {
  const database = useDatabase();
  return useMutation({
    mutationFn: async (calculationId: string) => {
      const calculation = await getCalculation(database, calculationId);
      if (typeof calculation === 'string') return null;
      const { records } = await listQuotations(database, {
        pageSize: 1,
        draftCurrency: calculation.currency,
      });
      return records.length > 0 ? calculation.currency : null;
    },
  });
}
