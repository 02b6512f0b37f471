import chunk from 'lodash/chunk';
import { openDatabase } from '../../src/store/database/database';
import { createSqlJsConnection, dumpRows } from '../../test/sqlJsConnection';

const STATEMENTS_PER_BATCH = 500;

/** Runs `writeRecords` on an in-memory database and returns the statements that reproduce its rows. */
export async function createSeedStatements(writeRecords) {
  const connection = await createSqlJsConnection();
  await writeRecords(await openDatabase(connection));
  return dumpRows(connection);
}

/** Replaces the preview's records with those that `writeRecords` saves. The next `openRoute` shows them. */
export async function seedDatabase(app, writeRecords) {
  const statements = await createSeedStatements(writeRecords);
  await app.openRoute('/settings');
  for (const batch of chunk(statements, STATEMENTS_PER_BATCH))
    await app.executeSql(`BEGIN; ${batch.join('\n')} COMMIT`);
}
