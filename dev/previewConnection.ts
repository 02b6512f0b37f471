import type { SqlConnection } from '../src/store/database/connection';
import { openSqliteConnection } from '../src/store/services/sqliteConnection';

const LOCK_TIMEOUT_MS = 2000;

let hasDatabaseLock = false;

/**
 * Only one tab can open the database, and expo-sqlite's worker does not recover from a failed attempt. A second tab
 * fails on this lock instead, so Retry succeeds once the first tab has closed. The lock is held until the page unloads.
 */
function acquireDatabaseLock(): Promise<void> {
  return new Promise((resolve, reject) => {
    navigator.locks
      .request('flutewise.db', { signal: AbortSignal.timeout(LOCK_TIMEOUT_MS) }, () => {
        hasDatabaseLock = true;
        resolve();
        return new Promise(() => {});
      })
      .catch(reject);
  });
}

/**
 * Opens the real expo-sqlite database and publishes it as `window.previewConnection`, through which browser tests and
 * benchmarks seed records and install failing triggers.
 */
export async function openPreviewConnection(): Promise<SqlConnection> {
  if (!hasDatabaseLock) await acquireDatabaseLock();
  const connection = await openSqliteConnection();
  Object.assign(window, { previewConnection: connection });
  return connection;
}
