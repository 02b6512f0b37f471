import { Mutex } from 'async-mutex';
import noop from 'lodash/noop';
import type { SqlConnection } from './connection';
import { MIGRATIONS } from './migrations';

type Operation<TResult> = (connection: SqlConnection) => Promise<TResult>;

/**
 * A search scans two indexes: 16 KiB pages quarter its reads, and an 8 MiB cache holds both at 20,000 records.
 * `page_size` takes effect only on a database that has no table yet.
 */
const CONNECTION_PRAGMAS = 'PRAGMA foreign_keys = ON; PRAGMA page_size = 16384; PRAGMA cache_size = -8192';

/** Operations run one at a time, because overlapping transactions on one connection are not atomic. Do not nest them. */
export interface Database {
  read<TResult>(operation: Operation<TResult>): Promise<TResult>;
  /** Runs `operation` in one transaction. */
  write<TResult>(operation: Operation<TResult>): Promise<TResult>;
}

export class NewerDatabaseError extends Error {
  constructor(storedVersion: number, supportedVersion: number) {
    super(`Database user_version ${storedVersion} is newer than the supported version ${supportedVersion}`);
    this.name = 'NewerDatabaseError';
  }
}

async function runTransaction<TResult>(
  connection: SqlConnection,
  operation: Operation<TResult>,
): Promise<TResult> {
  try {
    await connection.execAsync('BEGIN IMMEDIATE');
    const result = await operation(connection);
    await connection.execAsync('COMMIT');
    return result;
  } catch (error) {
    // After SQLITE_FULL or SQLITE_IOERR the transaction is already rolled back, and ROLLBACK itself fails.
    await connection.execAsync('ROLLBACK').catch(noop);
    throw error;
  }
}

/** Applies the pending `migrations`, each in one transaction. It never deletes or recreates the database. */
export async function openDatabase(connection: SqlConnection, migrations = MIGRATIONS): Promise<Database> {
  const versionRow = await connection.getFirstAsync<{ user_version: number }>('PRAGMA user_version', []);
  const storedVersion = versionRow?.user_version ?? 0;
  if (storedVersion > migrations.length) throw new NewerDatabaseError(storedVersion, migrations.length);

  await connection.execAsync(CONNECTION_PRAGMAS);
  for (const [index, sql] of migrations.entries()) {
    if (index < storedVersion) continue;
    await runTransaction(connection, () =>
      connection.execAsync(`${sql}; PRAGMA user_version = ${index + 1}`),
    );
  }

  const mutex = new Mutex();
  return {
    read: (operation) => mutex.runExclusive(() => operation(connection)),
    write: (operation) => mutex.runExclusive(() => runTransaction(connection, operation)),
  };
}
