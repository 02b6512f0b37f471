import { useQuery, type UseMutationResult, type UseQueryResult } from '@tanstack/react-query';
import { deleteBoardPreset, listBoardPresets, saveBoardPreset } from '../database/boardPresetRepository';
import type { BoardPreset } from '../domain/boardPreset';
import { useDatabase, useDatabaseMutation } from './databaseQueries';

export function useBoardPresets(): UseQueryResult<BoardPreset[]> {
  const database = useDatabase();
  return useQuery({ queryKey: ['boardPresets'], queryFn: () => listBoardPresets(database) });
}

export function useSaveBoardPreset(): UseMutationResult<void, Error, BoardPreset> {
  return useDatabaseMutation(saveBoardPreset, ['boardPresets']);
}

export function useDeleteBoardPreset(): UseMutationResult<void, Error, string> {
  return useDatabaseMutation(deleteBoardPreset, ['boardPresets']);
}
