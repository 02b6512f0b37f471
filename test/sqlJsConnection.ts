import initSqlJs from 'sql.js/dist/sql-wasm-inline.js';
import { openDatabase } from '../src/store/database/database';

/** Opens an in-memory SQLite database behind the `SqlConnection` interface. */
export async function createSqlJsConnection() {
  const { Database } = await initSqlJs();
  const database = new Database();

  async function getAllAsync(sql, parameters = []) {
    const [{ columns = [], values = [] } = {}] = database.exec(sql, parameters);
    return values.map((row) => Object.fromEntries(row.map((value, index) => [columns[index], value])));
  }

  return {
    getAllAsync,
    getFirstAsync: async (sql, parameters) => (await getAllAsync(sql, parameters))[0] ?? null,
    execAsync: async (sql) => void database.exec(sql),
    runAsync: async (sql, parameters) => ({ changes: database.run(sql, parameters).getRowsModified() }),
  };
}

export async function createTestDatabase() {
  return openDatabase(await createSqlJsConnection());
}
