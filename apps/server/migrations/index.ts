import type { Knex } from 'knex';
import { createAccountAndSessionTables } from './001-accounts-and-sessions';
import { createForecastTables } from './002-forecasts';
import { createRemovedReceiverTable } from './003-removed-receivers';

interface Migration {
  readonly name: string;
  readonly up: (database: Knex) => Promise<void>;
}

/** Append only: the database records each name, and never runs that migration again. */
const MIGRATIONS: Migration[] = [
  { name: '001-accounts-and-sessions', up: createAccountAndSessionTables },
  { name: '002-forecasts', up: createForecastTables },
  { name: '003-removed-receivers', up: createRemovedReceiverTable },
];

export const migrationSource: Knex.MigrationSource<Migration> = {
  getMigrations: async () => MIGRATIONS,
  getMigrationName: ({ name }) => name,
  getMigration: async ({ name, up }) => ({
    up,
    down: () => Promise.reject(new Error(`migration ${name} is irreversible`)),
  }),
};
