import type { SqlDriver } from '../platform/sql-driver';
import { runTransaction } from './transaction';

/** Applies the migrations after PRAGMA user_version, each in one transaction. A failure leaves the data as it was. */
export async function migrateDatabase(driver: SqlDriver, migrations: readonly (readonly string[])[]): Promise<void> {
  const executeSql = (sql: string): ReturnType<SqlDriver['executeStatement']> => driver.executeStatement(sql, []);
  const version = Number((await executeSql('PRAGMA user_version'))[0]?.[0]);
  if (version > migrations.length) {
    throw new RangeError(`user_version must be at most ${migrations.length}, received ${version}`);
  }
  // With foreign keys on, rebuilding a table deletes its child rows. The pragma has no effect inside a transaction.
  await executeSql('PRAGMA foreign_keys = OFF');
  for (const [offset, statements] of migrations.slice(version).entries()) {
    const nextVersion = version + offset + 1;
    await runTransaction(driver, async () => {
      for (const statement of statements) await executeSql(statement);
      const violationCount = (await executeSql('PRAGMA foreign_key_check')).length;
      if (violationCount > 0) throw new Error(`migration ${nextVersion} violates ${violationCount} foreign keys`);
      await executeSql(`PRAGMA user_version = ${nextVersion}`);
    });
  }
  await executeSql('PRAGMA foreign_keys = ON');
}
