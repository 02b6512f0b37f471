import { useQuery, type UseMutationResult, type UseQueryResult } from '@tanstack/react-query';
import { adjustPaperRates, deletePaper, listPapers, savePaper } from '../database/paperRepository';
import type { Paper, RateAdjustment } from '../domain/paper';
import { useDatabase, useDatabaseMutation } from './databaseQueries';

export function usePapers(): UseQueryResult<Paper[]> {
  const database = useDatabase();
  return useQuery({ queryKey: ['papers'], queryFn: () => listPapers(database) });
}

export function useSavePaper(): UseMutationResult<void, Error, Paper> {
  return useDatabaseMutation(savePaper, ['papers']);
}

export function useDeletePaper(): UseMutationResult<void, Error, string> {
  return useDatabaseMutation(deletePaper, ['papers']);
}

export function useAdjustPaperRates(): UseMutationResult<void, Error, RateAdjustment> {
  return useDatabaseMutation(adjustPaperRates, ['papers']);
}
