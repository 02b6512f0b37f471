import chunk from 'lodash/chunk';
import { openDatabase } from '../../src/store/database/database';
import { createSqlJsConnection, dumpRows } from '../../test/sqlJsConnection';

const STATEMENTS_PER_BATCH = 500;

/** Replaces the preview's records with those that `writeRecords` saves. The next `openRoute` shows them. */
export async function seedDatabase(app, writeRecords) {
  const connection = await createSqlJsConnection();
  await writeRecords(await openDatabase(connection));
  await app.openRoute('/settings');
  for (const batch of chunk(await dumpRows(connection), STATEMENTS_PER_BATCH))
    await app.executeSql(`BEGIN; ${batch.join('\n')} COMMIT`);
}
