import initializeSqlite from '@sqlite.org/sqlite-wasm';
import type { SqlValue } from '../../src/platform/sql-driver';
import { createWasmSqlDriver } from '../fakes/fake-sql-driver';

// The lock is held until the worker ends. After a reload it waits for the previous worker to release the files.
const lockAcquired = new Promise((resolve) => {
  void navigator.locks.request(self.name, (lock) => new Promise(() => resolve(lock)));
});

const driver = createWasmSqlDriver(
  Promise.all([initializeSqlite(), lockAcquired]).then(async ([sqlite]) => {
    const pool = await sqlite.installOpfsSAHPoolVfs({ name: self.name });
    return new pool.OpfsSAHPoolDb('/skipper.db');
  }),
);

self.onmessage = ({ data, ports: [port] }: MessageEvent<{ sql: string; params: SqlValue[] }>) => {
  driver.executeStatement(data.sql, data.params).then(
    (rows) => port?.postMessage({ rows }),
    (error: unknown) => port?.postMessage({ errorMessage: String(error) }),
  );
};
