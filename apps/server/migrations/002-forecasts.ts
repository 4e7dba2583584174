import type { Knex } from 'knex';

export async function createForecastTables(database: Knex): Promise<void> {
  await database.raw(`
    CREATE TABLE forecast_runs (
      id serial PRIMARY KEY,
      run_at timestamptz NOT NULL UNIQUE,
      column_count integer NOT NULL,
      step_count integer NOT NULL,
      stored_step_count integer NOT NULL DEFAULT 0
    );

    -- One partition for each run, so that an old run is removed with DROP TABLE.
    CREATE TABLE forecast_tiles (
      run_id integer NOT NULL,
      tile_index integer NOT NULL,
      first_step_index integer NOT NULL,
      data bytea NOT NULL,
      PRIMARY KEY (run_id, tile_index, first_step_index)
    ) PARTITION BY LIST (run_id);
    -- data is already compressed, and always fits in a page.
    ALTER TABLE forecast_tiles ALTER COLUMN data SET STORAGE PLAIN;
  `);
}
