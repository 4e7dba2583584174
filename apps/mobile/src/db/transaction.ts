import type { SqlDriver } from '../platform/sql-driver';

export async function runTransaction<Result>(driver: SqlDriver, operation: () => PromiseLike<Result>): Promise<Result> {
  await driver.executeStatement('BEGIN IMMEDIATE', []);
  try {
    const result = await operation();
    await driver.executeStatement('COMMIT', []);
    return result;
  } catch (error) {
    // After SQLITE_FULL or SQLITE_IOERR SQLite may have rolled back already, and ROLLBACK then fails.
    await driver.executeStatement('ROLLBACK', []).catch(() => undefined);
    throw error;
  }
}
