import { MutationCache, QueryCache, QueryClient } from '@tanstack/react-query';

/** The first element of every query key; a write invalidates by it. */
export type QueryScope =
  | 'database'
  | 'settings'
  | 'companyProfile'
  | 'calculatorSources'
  | 'calculations'
  | 'quotations'
  | 'history'
  | 'papers'
  | 'boardPresets';

declare module '@tanstack/react-query' {
  interface Register {
    queryKey: readonly [QueryScope, ...unknown[]];
  }
}

/** Storage is local and has one writer: nothing pauses offline, and only a write makes data stale. */
export function createQueryClient(onError: (error: Error) => void): QueryClient {
  return new QueryClient({
    queryCache: new QueryCache({ onError }),
    mutationCache: new MutationCache({ onError }),
    defaultOptions: {
      queries: { networkMode: 'always', retry: false, staleTime: Infinity },
      mutations: { networkMode: 'always' },
    },
  });
}
