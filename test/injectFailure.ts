import mapValues from 'lodash/mapValues';

/** The states in which SQLite can leave a failed statement. */
export const FAILURE_MODES = ['beforeStatement', 'afterStatement', 'automaticRollback'];

/**
 * Wraps `connection`. After `scheduleFailure(statementIndex, mode)`, the statement with that index fails once.
 * A script is split at its semicolons, so each statement of a migration counts.
 */
export function createFailingConnection(connection) {
  let failure = null;

  async function runStatement(method, sql, parameters) {
    if (!failure || failure.remainingCount-- > 0) return connection[method](sql, parameters);
    const { mode } = failure;
    failure = null;
    // A COMMIT that has taken effect does not report a failure.
    if (mode === 'afterStatement' && sql !== 'COMMIT') await connection[method](sql, parameters);
    // This ROLLBACK fails when no transaction is open.
    if (mode === 'automaticRollback') await connection.execAsync('ROLLBACK').catch(() => {});
    throw new Error(`Injected failure at: ${sql.trim()}`);
  }

  return {
    ...mapValues(connection, (_value, method) => (sql, parameters) => runStatement(method, sql, parameters)),
    async execAsync(script) {
      for (const sql of script.split(';')) await runStatement('execAsync', sql);
    },
    scheduleFailure(statementIndex, mode) {
      failure = { remainingCount: statementIndex, mode };
    },
    /** Returns whether the scheduled failure had not occurred yet. */
    cancelFailure() {
      const wasPending = failure !== null;
      failure = null;
      return wasPending;
    },
  };
}

/**
 * Fails `runOperation` at its first statement, then at its second, and so on until it completes. Each failure must
 * reject the operation; `checkState` then runs. Returns the error messages.
 */
export async function failEachStatement(failingConnection, mode, runOperation, checkState) {
  const messages = [];
  for (;;) {
    failingConnection.scheduleFailure(messages.length, mode);
    const [{ reason }] = await Promise.allSettled([runOperation()]);
    if (failingConnection.cancelFailure()) {
      expect(reason).toBeUndefined();
      return messages;
    }
    expect(reason?.message).toMatch(/^Injected failure/);
    messages.push(reason.message);
    await checkState();
  }
}
