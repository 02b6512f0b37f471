export type SqlParameters = (string | number | null)[];

/** The part of expo-sqlite's `SQLiteDatabase` that the repositories use. */
export interface SqlConnection {
  execAsync(sql: string): Promise<void>;
  runAsync(sql: string, parameters: SqlParameters): Promise<{ changes: number }>;
  getAllAsync<TRow>(sql: string, parameters: SqlParameters): Promise<TRow[]>;
  getFirstAsync<TRow>(sql: string, parameters: SqlParameters): Promise<TRow | null>;
}
