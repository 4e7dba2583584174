export type SqlValue = string | number | Uint8Array | null;

/** One connection to the app's SQLite database. The first statement opens it; a failed open is retried by the next. */
export interface SqlDriver {
  /** Executes one statement and returns its rows as arrays in column order. */
  executeStatement(sql: string, params: readonly SqlValue[]): Promise<SqlValue[][]>;
}
