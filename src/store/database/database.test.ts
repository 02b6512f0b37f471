import { saveSampleRecords } from '../../../dev/sampleRecords';
import { createFailingConnection, failEachStatement, FAILURE_MODES } from '../../../test/injectFailure';
import { createSqlJsConnection, dumpDatabase } from '../../../test/sqlJsConnection';
import { NewerDatabaseError, openDatabase } from './database';
import { MIGRATIONS } from './migrations';

const FUTURE_MIGRATIONS = [
  ...MIGRATIONS,
  `ALTER TABLE calculations ADD COLUMN note TEXT; UPDATE calculations SET note = customer; DROP TABLE papers`,
];

async function createPopulatedConnection() {
  const connection = createFailingConnection(await createSqlJsConnection());
  await saveSampleRecords(await openDatabase(connection), 4);
  return connection;
}

async function failEachMigrationStatement(connection, mode, migrations) {
  const initialDump = await dumpDatabase(connection);
  const messages = await failEachStatement(
    connection,
    mode,
    () => openDatabase(connection, migrations),
    async () => expect(await dumpDatabase(connection)).toBe(initialDump),
  );
  expect(messages.length).toBeGreaterThan(migrations.at(-1).split(';').length);
  expect(await connection.getFirstAsync('PRAGMA user_version')).toEqual({ user_version: migrations.length });
}

describe.each(FAILURE_MODES)(
  'a failure (%s) at each statement changes nothing, and a retry succeeds',
  (mode) => {
    test.each(MIGRATIONS.map((_sql, index) => index + 1))('migration %i', async (version) => {
      const connection = createFailingConnection(await createSqlJsConnection());
      await openDatabase(connection, MIGRATIONS.slice(0, version - 1));
      await failEachMigrationStatement(connection, mode, MIGRATIONS.slice(0, version));
    });

    test('a migration that rewrites stored records', async () => {
      await failEachMigrationStatement(await createPopulatedConnection(), mode, FUTURE_MIGRATIONS);
    });
  },
);

test('opening a current database changes nothing', async () => {
  const connection = await createPopulatedConnection();
  const initialDump = await dumpDatabase(connection);
  await openDatabase(connection);
  expect(await dumpDatabase(connection)).toBe(initialDump);
});

test('a database from a newer version is refused and unchanged', async () => {
  const connection = await createPopulatedConnection();
  await openDatabase(connection, FUTURE_MIGRATIONS);
  const initialDump = await dumpDatabase(connection);
  await expect(openDatabase(connection)).rejects.toBeInstanceOf(NewerDatabaseError);
  expect(await dumpDatabase(connection)).toBe(initialDump);
});

test('a read never sees the uncommitted part of a write', async () => {
  const database = await openDatabase(await createPopulatedConnection());
  const [, readResult] = await Promise.allSettled([
    database.write((connection) =>
      connection.execAsync('DELETE FROM calculations; DELETE FROM absent_table'),
    ),
    database.read((connection) => connection.getAllAsync('SELECT id FROM calculations')),
  ]);
  expect(readResult.value).toHaveLength(2);
});

test('a write that could not be rolled back is never committed by the next write', async () => {
  const connection = await createPopulatedConnection();
  const database = await openDatabase(connection);
  const initialDump = await dumpDatabase(connection);
  const failedWrite = database.write(async () => {
    await connection.execAsync('DELETE FROM calculations');
    connection.scheduleFailure(0, 'beforeStatement');
    throw new Error('Operation failed');
  });
  await expect(failedWrite).rejects.toThrow('Operation failed');
  await expect(database.write(async () => {})).rejects.toThrow('within a transaction');
  await database.write(async () => {});
  expect(await dumpDatabase(connection)).toBe(initialDump);
});
