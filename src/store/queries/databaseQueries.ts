import {
  queryOptions,
  useMutation,
  useQueryClient,
  useSuspenseQuery,
  type UseMutationResult,
  type UseSuspenseQueryOptions,
} from '@tanstack/react-query';
import { openDatabase, type Database } from '../database/database';
import { useServices } from '../services/services';
import type { QueryScope } from './queryClient';

export function useDatabaseQueryOptions(): UseSuspenseQueryOptions<
  Database,
  Error,
  Database,
  readonly ['database']
> {
  const { openConnection } = useServices();
  return queryOptions({
    queryKey: ['database'] as const,
    queryFn: async () => openDatabase(await openConnection()),
    gcTime: Infinity,
  });
}

/** Never suspends in a screen: the database is open before any screen renders. */
export function useDatabase(): Database {
  return useSuspenseQuery(useDatabaseQueryOptions()).data;
}

/** Runs `write`, then marks the queries of `scopes` stale. It resolves without waiting for their refetch. */
export function useDatabaseMutation<TVariables, TResult>(
  write: (database: Database, variables: TVariables) => Promise<TResult>,
  scopes: readonly QueryScope[],
): UseMutationResult<TResult, Error, TVariables> {
  const database = useDatabase();
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: (variables: TVariables) => write(database, variables),
    onSuccess: () => scopes.forEach((scope) => void queryClient.invalidateQueries({ queryKey: [scope] })),
  });
}
