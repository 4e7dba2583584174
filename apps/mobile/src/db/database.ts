import { Mutex } from 'async-mutex';
import { getTableName, type Table } from 'drizzle-orm';
import { drizzle, type SqliteRemoteDatabase } from 'drizzle-orm/sqlite-proxy';
import { createNanoEvents } from 'nanoevents';
import type { SqlDriver, SqlValue } from '../platform/sql-driver';
import type { Unsubscribe } from '../platform/subscription';
import { migrateDatabase } from './migrate';
import migrations from './migrations.generated.json';
import { runTransaction } from './transaction';

const WRITTEN_TABLE_PATTERN = /^\s*(?:insert(?: or \w+)? into|update|delete from) "(\w+)"/i;

export type Orm = Omit<SqliteRemoteDatabase, 'transaction'>;

/** Runs with exclusive use of the connection: calling Database from inside an operation deadlocks. */
export type DatabaseOperation<Result = unknown> = (orm: Orm) => PromiseLike<Result>;

export interface LiveQuery<Result> {
  loadResult(): Promise<Result>;
  subscribeToChanges(listener: () => void): Unsubscribe;
}

export interface Database {
  runQuery<Result>(operation: DatabaseOperation<Result>): Promise<Result>;
  /** Commits or rolls back operation as a whole, then notifies the subscribers of the tables that it wrote. */
  runTransaction<Result>(operation: DatabaseOperation<Result>): Promise<Result>;
  /** A cascading delete notifies the parent table only. */
  subscribeToTables(tables: readonly Table[], listener: () => void): Unsubscribe;
  createLiveQuery<Result>(tables: readonly Table[], operation: DatabaseOperation<Result>): LiveQuery<Result>;
  /** Waits for the running operation. Queued and later operations reject. */
  closeDatabase(): Promise<void>;
}

export function createDatabase(driver: SqlDriver): Database {
  const mutex = new Mutex();
  const events = createNanoEvents<{ commit: (tableNames: ReadonlySet<string>) => void }>();
  let writtenTableNames = new Set<string>();
  let isMigrated = false;
  let isClosed = false;

  const orm = drizzle(
    async (sql, params: SqlValue[], method) => {
      const rows = await driver.executeStatement(sql, params);
      const tableName = WRITTEN_TABLE_PATTERN.exec(sql)?.[1];
      if (tableName) writtenTableNames.add(tableName);
      return { rows: method === 'get' ? (rows[0] as SqlValue[]) : rows };
    },
    // sqlite-proxy reads `casing` from its third argument only.
    undefined,
    { casing: 'snake_case' },
  );

  const database: Database = {
    runQuery: (operation) =>
      mutex.runExclusive(async () => {
        if (isClosed) throw new Error('database is closed');
        if (!isMigrated) await migrateDatabase(driver, migrations);
        isMigrated = true;
        return operation(orm);
      }),
    async runTransaction(operation) {
      const tableNames = new Set<string>();
      const result = await database.runQuery(() => {
        writtenTableNames = tableNames;
        return runTransaction(driver, () => operation(orm));
      });
      events.emit('commit', tableNames);
      return result;
    },
    subscribeToTables: (tables, listener) =>
      events.on('commit', (tableNames) => {
        if (tables.some((table) => tableNames.has(getTableName(table)))) listener();
      }),
    createLiveQuery: (tables, operation) => ({
      loadResult: () => database.runQuery(operation),
      subscribeToChanges: (listener) => database.subscribeToTables(tables, listener),
    }),
    closeDatabase() {
      isClosed = true;
      return mutex.waitForUnlock();
    },
  };
  return database;
}
