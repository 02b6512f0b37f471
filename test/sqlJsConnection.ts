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

async function listSchemaObjects(connection) {
  return connection.getAllAsync('SELECT type, name, sql FROM sqlite_schema WHERE sql NOTNULL ORDER BY rowid');
}

/** Returns the statements that replace the rows of every table with those of `connection`. */
export async function dumpRows(connection) {
  const statementGroups = [];
  for (const { type, name } of await listSchemaObjects(connection)) {
    if (type !== 'table') continue;
    const columns = await connection.getAllAsync('SELECT name FROM pragma_table_info(?)', [name]);
    const literals = columns.map((column) => `quote(${column.name})`).join(` || ', ' || `);
    const rows = await connection.getAllAsync(`SELECT ${literals} AS literals FROM ${name} ORDER BY rowid`);
    statementGroups.push(
      `DELETE FROM ${name};`,
      rows.map((row) => `INSERT INTO ${name} VALUES (${row.literals});`),
    );
  }
  return statementGroups.flat();
}

/** Returns a script that recreates the schema, the rows and `user_version`. */
export async function dumpDatabase(connection) {
  const { user_version: version } = await connection.getFirstAsync('PRAGMA user_version');
  const schema = (await listSchemaObjects(connection)).map(({ sql }) => `${sql};`);
  return [...schema, ...(await dumpRows(connection)), `PRAGMA user_version = ${version};`].join('\n');
}
