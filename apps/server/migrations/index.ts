import type { Knex } from 'knex';
import { createAccountAndSessionTables } from './001-accounts-and-sessions';
import { createForecastTables } from './002-forecasts';

interface Migration {
  readonly name: string;
  readonly up: (database: Knex) => Promise<void>;
}

/** Append only: the database records each name, and never runs that migration again. */
const MIGRATIONS: Migration[] = [
  { name: '001-accounts-and-sessions', up: createAccountAndSessionTables },
  { name: '002-forecasts', up: createForecastTables },
];

export const migrationSource: Knex.MigrationSource<Migration> = {
  getMigrations: async () => MIGRATIONS,
  getMigrationName: ({ name }) => name,
  getMigration: async ({ name, up }) => ({
    up,
    down: () => Promise.reject(new Error(`migration ${name} is irreversible`)),
  }),
};
