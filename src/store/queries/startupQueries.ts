import { useQuery } from '@tanstack/react-query';
import { NewerDatabaseError } from '../database/database';
import type { ThemePreference } from '../domain/settings';
import { useDatabaseQueryOptions } from './databaseQueries';
import { settingsQueryOptions } from './settingsQueries';

interface StorageStartup {
  status: 'loading' | 'ready' | 'failed' | 'newerVersion';
  theme: ThemePreference;
  retryStartup: () => void;
}

/** Opens the database and reads the settings. No screen renders until both have succeeded. */
export function useStorageStartup(): StorageStartup {
  const databaseQuery = useQuery(useDatabaseQueryOptions());
  const settingsQuery = useQuery(settingsQueryOptions);
  const failedQueries = [databaseQuery, settingsQuery].filter((query) => query.isError);

  function getStatus(): StorageStartup['status'] {
    if (databaseQuery.error instanceof NewerDatabaseError) return 'newerVersion';
    if (failedQueries.length > 0) return 'failed';
    return databaseQuery.isSuccess && settingsQuery.isSuccess ? 'ready' : 'loading';
  }

  return {
    status: getStatus(),
    theme: settingsQuery.data?.theme ?? 'system',
    retryStartup: () => failedQueries.forEach((query) => void query.refetch()),
  };
}
