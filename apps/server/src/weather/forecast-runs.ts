import { DAY_MS } from '@skipper/geo';
import type { Knex } from 'knex';
import { queryRow, queryRows } from '../database/query';

/** An older run is not served. NOAA's newest complete run is normally 5 to 11 hours old. */
export const MAX_RUN_AGE_MS = DAY_MS;

/** A run is complete, and visible, when stored_step_count equals step_count. */
export interface ForecastRun {
  readonly id: number;
  readonly run_at: Date;
  readonly column_count: number;
  readonly step_count: number;
  readonly stored_step_count: number;
}

const getPartitionName = (runId: number): string => `forecast_tiles_${runId}`;

/** Reads queue behind a waiting schema change, during a backup for example, and would occupy the whole pool. */
function changePartitions<Result>(database: Knex, operation: (transaction: Knex) => Promise<Result>): Promise<Result> {
  return database.transaction(async (transaction) => {
    await transaction.raw("SET LOCAL lock_timeout = '2s'");
    return operation(transaction);
  });
}

export async function findNewestCompleteRun(database: Knex): Promise<ForecastRun | undefined> {
  const [run] = await queryRows<ForecastRun>(
    database,
    `SELECT id, run_at, column_count, step_count, stored_step_count FROM forecast_runs
     WHERE stored_step_count = step_count ORDER BY run_at DESC LIMIT 1`,
  );
  return run;
}

export function createRun(
  database: Knex,
  bindings: { runAt: Date; columnCount: number; stepCount: number },
): Promise<ForecastRun> {
  return changePartitions(database, async (transaction) => {
    const run = await queryRow<ForecastRun>(
      transaction,
      'INSERT INTO forecast_runs (run_at, column_count, step_count) VALUES (:runAt, :columnCount, :stepCount) RETURNING *',
      bindings,
    );
    await transaction.raw(`CREATE TABLE ?? PARTITION OF forecast_tiles FOR VALUES IN (${run.id})`, [
      getPartitionName(run.id),
    ]);
    return run;
  });
}

/** Drops the runs that a complete one replaces, and the incomplete ones that are too old or have another stepCount. */
export async function dropObsoleteRuns(database: Knex, oldestRunAt: Date, stepCount: number): Promise<void> {
  await changePartitions(database, async (transaction) => {
    const runs = await queryRows<{ id: number }>(
      transaction,
      `DELETE FROM forecast_runs
       WHERE run_at < (SELECT max(run_at) FROM forecast_runs WHERE stored_step_count = step_count)
         OR (stored_step_count < step_count AND (run_at < :oldestRunAt OR step_count <> :stepCount))
       RETURNING id`,
      { oldestRunAt, stepCount },
    );
    for (const run of runs) await transaction.schema.dropTable(getPartitionName(run.id));
  });
}
