import knex, { type Knex } from 'knex';
import { migrationSource } from '../../migrations';
import type { ServerDependencies } from '../context';
import { getErrorCode, StartupError } from '../errors';
import { QUERY_TIMEOUT_MS } from './query';

const CONNECTION_TIMEOUT_MS = 5000;

/** Node's socket errors, and the SQLSTATE classes for connection, rollback, resource and shutdown errors. */
const TRANSIENT_CODE_PATTERN = /^(ECONN\w+|EPIPE|ETIMEDOUT|E\w+UNREACH|ENOTFOUND|EAI_AGAIN|(08|40|53|55|57)\w{3})$/;
/** pg and knex report these conditions without a code. */
const TRANSIENT_MESSAGE_PATTERN =
  /Connection terminated|not queryable|timeout (expired|exceeded)|Timeout acquiring|(query|read) timeout/;
/** A concurrent request deleted the referenced row (23503) or inserted the same key (23505). */
const RACE_CODES = ['23503', '23505'];

/** Returns whether the request that caused error can succeed when it is repeated unchanged. */
export function isTransientDatabaseError(error: unknown): boolean {
  const code = getErrorCode(error);
  if (code) return TRANSIENT_CODE_PATTERN.test(code) || RACE_CODES.includes(code);
  return error instanceof Error && TRANSIENT_MESSAGE_PATTERN.test(error.message);
}

export function createConnectionError(databaseUrl: string, error: unknown): StartupError {
  const reason = (error instanceof Error && error.message) || getErrorCode(error);
  return new StartupError(
    `Cannot connect to PostgreSQL at ${new URL(databaseUrl).host} (${reason}): start it, or set DATABASE_URL.`,
  );
}

type DatabaseDependencies = Pick<ServerDependencies, 'serverConfig' | 'logger'>;

function createPool({ serverConfig, logger }: DatabaseDependencies, queryTimeoutMs?: number): Knex {
  // knex's own log text can quote a statement's values, so only the event is logged.
  const logPoolEvent = (): void => logger.warn('database operation failed');
  return knex({
    client: 'pg',
    connection: {
      connectionString: serverConfig.DATABASE_URL,
      connectionTimeoutMillis: CONNECTION_TIMEOUT_MS,
      query_timeout: queryTimeoutMs,
    },
    pool: { min: 0, max: serverConfig.DATABASE_POOL_SIZE },
    acquireConnectionTimeout: 2 * CONNECTION_TIMEOUT_MS,
    compileSqlOnError: false,
    log: { warn: logPoolEvent, error: logPoolEvent },
  });
}

async function migrateDatabase(dependencies: DatabaseDependencies): Promise<void> {
  const database = createPool(dependencies);
  try {
    await database.raw('SELECT 1').catch((error: unknown) => {
      throw createConnectionError(dependencies.serverConfig.DATABASE_URL, error);
    });
    // knex's migration lock fails instead of waiting, so processes that start together queue on an advisory lock.
    await database.transaction(async (transaction) => {
      await transaction.raw("SELECT pg_advisory_xact_lock(hashtext('skipper-migrations'))");
      await transaction.migrate.latest({ migrationSource });
    });
  } finally {
    await database.destroy();
  }
}

/** Applies the pending migrations, and returns a pool on which every statement has a timeout. */
export async function openDatabase(dependencies: DatabaseDependencies): Promise<Knex> {
  await migrateDatabase(dependencies);
  // The timeout of queryRows must expire first, because only that one discards the connection.
  return createPool(dependencies, QUERY_TIMEOUT_MS + 1000);
}
