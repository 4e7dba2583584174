import { randomBytes } from 'node:crypto';
import pg from 'pg';
import { parseServerConfig, readEnvironment } from '../src/config';
import { createConnectionError } from '../src/database/database';
import { getErrorCode } from '../src/errors';

const DEFAULT_DATABASE_URL = 'postgres://postgres:postgres@127.0.0.1:5432/skipper';
const UNDEFINED_DATABASE_CODE = '3D000';

export interface TemporaryDatabase {
  readonly databaseUrl: string;
  dropDatabase(): Promise<void>;
}

/** Returns DATABASE_URL from the environment or the .env file, or else the development default. */
export function getDevelopmentDatabaseUrl(): string {
  return parseServerConfig({ DATABASE_URL: readEnvironment().DATABASE_URL ?? DEFAULT_DATABASE_URL }).DATABASE_URL;
}

function replaceDatabaseName(databaseUrl: string, databaseName: string): string {
  const url = new URL(databaseUrl);
  url.pathname = `/${databaseName}`;
  return url.href;
}

export async function executeStatement(databaseUrl: string, sql: string): Promise<void> {
  const client = new pg.Client({ connectionString: databaseUrl, connectionTimeoutMillis: 5000 });
  try {
    await client.connect();
    await client.query(sql);
  } finally {
    await client.end();
  }
}

/** Creates the database that databaseUrl names, unless it exists. */
export async function ensureDatabase(databaseUrl: string): Promise<void> {
  const identifier = pg.escapeIdentifier(decodeURIComponent(new URL(databaseUrl).pathname.slice(1)));
  try {
    await executeStatement(databaseUrl, 'SELECT 1').catch((error: unknown) => {
      if (getErrorCode(error) !== UNDEFINED_DATABASE_CODE) throw error;
      const sql = `CREATE DATABASE ${identifier} TEMPLATE template0 ENCODING 'UTF8'`;
      return executeStatement(replaceDatabaseName(databaseUrl, 'postgres'), sql);
    });
  } catch (error) {
    throw createConnectionError(databaseUrl, error);
  }
}

/** Creates an empty database with a random name on the DATABASE_URL server. */
export async function createTemporaryDatabase(): Promise<TemporaryDatabase> {
  const databaseName = `skipper_test_${randomBytes(8).toString('hex')}`;
  const databaseUrl = replaceDatabaseName(getDevelopmentDatabaseUrl(), databaseName);
  await ensureDatabase(databaseUrl);
  const dropSql = `DROP DATABASE IF EXISTS ${databaseName} WITH (FORCE)`;
  return { databaseUrl, dropDatabase: () => executeStatement(replaceDatabaseName(databaseUrl, 'postgres'), dropSql) };
}
