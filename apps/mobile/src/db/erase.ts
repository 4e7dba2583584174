import type { SqlDriver } from '../platform/sql-driver';
import { runTransaction } from './transaction';

/** Drops every table that the file holds, whatever the schema lists, and rewrites the file with no free pages. */
export async function eraseDatabase(driver: SqlDriver): Promise<void> {
  await driver.executeStatement('PRAGMA foreign_keys = OFF', []);
  await runTransaction(driver, async () => {
    // A virtual table has no root page. It goes first, and takes its shadow tables with it.
    const rows = await driver.executeStatement(
      "SELECT name FROM sqlite_master WHERE type = 'table' AND name NOT LIKE 'sqlite_%' ORDER BY rootpage",
      [],
    );
    for (const [name] of rows) await driver.executeStatement(`DROP TABLE IF EXISTS "${String(name)}"`, []);
    await driver.executeStatement('PRAGMA user_version = 0', []);
  });
  await driver.executeStatement('VACUUM', []);
}
