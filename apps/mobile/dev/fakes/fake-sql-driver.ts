import type { Database } from '@sqlite.org/sqlite-wasm';
import type { SqlDriver, SqlValue } from '../../src/platform/sql-driver';
import type { FakeContext } from './phone-host';

export function createWasmSqlDriver(database: Promise<Database>): SqlDriver {
  return {
    executeStatement: async (sql, params) =>
      (await database).exec(sql, { bind: [...params], rowMode: 'array', returnValue: 'resultRows' }) as SqlValue[][],
  };
}

/** Adds the simulated storage faults to the host's real SQLite database. */
export function createFakeSqlDriver({ host, state }: FakeContext): SqlDriver {
  return {
    async executeStatement(sql, params) {
      const { freeBytes, isDatabaseFailing } = state.getState();
      if (isDatabaseFailing && sql !== 'ROLLBACK') throw new Error('SQLITE_IOERR: disk I/O error');
      if (freeBytes <= 0 && /^\s*(insert|update|create)/i.test(sql)) throw new Error('SQLITE_FULL: disk is full');
      return host.sqlDriver.executeStatement(sql, params);
    },
  };
}
