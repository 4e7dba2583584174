import type { Knex } from 'knex';

/** A connection that a failover leaves open but silent is discarded after this time. */
export const QUERY_TIMEOUT_MS = 10_000;

const statementNameBySql = new Map<string, string>();

/**
 * Executes sql with :name bindings as a prepared statement, which each connection parses once.
 * sql must be a constant, because its statement is never deallocated.
 */
export async function queryRows<Row>(database: Knex, sql: string, bindings: Knex.ValueDict = {}): Promise<Row[]> {
  const name = statementNameBySql.get(sql) ?? `skipper_${statementNameBySql.size}`;
  statementNameBySql.set(sql, name);
  const result: { rows: Row[] } = await database.raw(sql, bindings).options({ name }).timeout(QUERY_TIMEOUT_MS);
  return result.rows;
}

/** Executes a statement that always returns a row. */
export async function queryRow<Row>(database: Knex, sql: string, bindings: Knex.ValueDict = {}): Promise<Row> {
  const [row] = await queryRows<Row>(database, sql, bindings);
  if (row === undefined) throw new Error('queryRow expected 1 row, received 0');
  return row;
}
