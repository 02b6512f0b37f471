import { openDatabaseAsync } from 'expo-sqlite';
import type { SqlConnection } from '../database/connection';

export function openSqliteConnection(): Promise<SqlConnection> {
  return openDatabaseAsync('flutewise.db');
}
