import type { SQLiteDatabase } from 'expo-sqlite';
import type { SqlDriver, SqlValue } from '../sql-driver';

const DATABASE_NAME = 'skipper.db';

export function createNativeSqlDriver(sqlite: typeof import('expo-sqlite')): SqlDriver {
  let database: SQLiteDatabase | null = null;
  return {
    async executeStatement(sql, params) {
      database ??= sqlite.openDatabaseSync(DATABASE_NAME);
      const statement = await database.prepareAsync(sql);
      try {
        const result = await statement.executeForRawResultAsync<Record<string, SqlValue>>([...params]);
        return await result.getAllAsync();
      } finally {
        await statement.finalizeAsync();
      }
    },
  };
}
