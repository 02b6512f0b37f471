import {
  queryOptions,
  useMutation,
  useQueryClient,
  useSuspenseQuery,
  type UseMutationResult,
} from '@tanstack/react-query';
import type { Settings } from '../domain/settings';
import { readSettings, writeSettings } from '../preferences/settingsStorage';

export const settingsQueryOptions = queryOptions({
  queryKey: ['settings'] as const,
  queryFn: readSettings,
  gcTime: Infinity,
});

/** Never suspends in a screen: the settings are read before any screen renders. */
export function useSettings(): Settings {
  return useSuspenseQuery(settingsQueryOptions).data;
}

export function useUpdateSettings(): UseMutationResult<void, Error, Partial<Settings>> {
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: writeSettings,
    onSuccess: (_result, changes) => {
      queryClient.setQueryData(
        settingsQueryOptions.queryKey,
        (settings) => settings && { ...settings, ...changes },
      );
    },
  });
}
