import type { SqlConnection } from '../src/store/database/connection';
import { openSqliteConnection } from '../src/store/services/sqliteConnection';

/**
 * Opens the real expo-sqlite database and publishes it as `window.previewConnection`, through which browser tests and
 * benchmarks seed records and install failing triggers. A second connection cannot open the same database.
 */
export async function openPreviewConnection(): Promise<SqlConnection> {
  const connection = await openSqliteConnection();
  Object.assign(window, { previewConnection: connection });
  return connection;
}
