import { HOUR_MS } from '@skipper/geo';
import type { Knex } from 'knex';
import type { ForecastConfig } from '../config';
import { ProviderError } from '../errors';
import { decodeMessage, type QuantizedGrid } from './decode-message';
import { compressTile, computeTileCount, extractTile, STEP_HOURS, STEPS_PER_SEGMENT } from './forecast-format';
import { createRun, dropObsoleteRuns, findNewestCompleteRun, MAX_RUN_AGE_MS, type ForecastRun } from './forecast-runs';
import { downloadBytes, FileNotPublishedError, locateMessages } from './forecast-source';

export const RUN_INTERVAL_MS = 6 * HOUR_MS;
const TILES_PER_INSERT = 500;

interface IngestContext {
  readonly database: Knex;
  readonly config: ForecastConfig;
  readonly reportProgress: (message: string) => void;
}

/** stored: one of the runs is complete. waiting: none is fully published. busy: another ingest is running. */
type IngestOutcome = 'stored' | 'waiting' | 'busy';

const computeStepCount = (config: ForecastConfig): number => config.FORECAST_LAST_STEP_HOURS / STEP_HOURS + 1;
const formatRun = (runTimeMs: number): string => `Run ${new Date(runTimeMs).toISOString().slice(0, 13)}Z`;

/** Returns the start times, newest first, of the runs that are recent enough to be served at nowMs. */
export function listCurrentRunTimesMs(nowMs: number): number[] {
  const newestMs = nowMs - (nowMs % RUN_INTERVAL_MS);
  return Array.from({ length: MAX_RUN_AGE_MS / RUN_INTERVAL_MS }, (_, index) => newestMs - index * RUN_INTERVAL_MS);
}

async function downloadSegment(
  { config, reportProgress }: IngestContext,
  runTimeMs: number,
  firstStepIndex: number,
  endStepIndex: number,
): Promise<QuantizedGrid[]> {
  // Every index is read first, the last step's first, so that a partly published segment costs no download.
  const steps = [];
  for (let stepIndex = endStepIndex - 1; stepIndex >= firstStepIndex; stepIndex--) {
    steps.unshift({ stepIndex, locations: await locateMessages(config, runTimeMs, stepIndex * STEP_HOURS) });
  }
  const grids: QuantizedGrid[] = [];
  for (const { stepIndex, locations } of steps) {
    const validTimeMs = runTimeMs + stepIndex * STEP_HOURS * HOUR_MS;
    const stepGrids = locations.map(async (location) =>
      decodeMessage(await downloadBytes(location.url, location.byteRange), location, validTimeMs),
    );
    grids.push(...(await Promise.all(stepGrids)));
    reportProgress(`${formatRun(runTimeMs)}: read step ${stepIndex + 1} of ${computeStepCount(config)}`);
  }
  return grids;
}

/** Uses no long transaction, which would stop the pruning of session rows. A repeat skips the rows that exist. */
async function storeSegment(
  database: Knex,
  run: ForecastRun,
  firstStepIndex: number,
  grids: readonly QuantizedGrid[],
): Promise<void> {
  if (grids.some((grid) => grid.columnCount !== run.column_count)) {
    throw new ProviderError(`every grid of a run must have columnCount=${run.column_count}`);
  }
  const gridValues = grids.map((grid) => grid.values);
  const tileCount = computeTileCount(run.column_count);
  for (let firstTileIndex = 0; firstTileIndex < tileCount; firstTileIndex += TILES_PER_INSERT) {
    const rows = Array.from({ length: Math.min(TILES_PER_INSERT, tileCount - firstTileIndex) }, (_, index) => ({
      run_id: run.id,
      tile_index: firstTileIndex + index,
      first_step_index: firstStepIndex,
      data: compressTile(extractTile(gridValues, run.column_count, firstTileIndex + index)),
    }));
    await database('forecast_tiles').insert(rows).onConflict().ignore();
  }
}

/** Stores the run's next segment, and returns whether the run is complete. */
async function ingestNextSegment(context: IngestContext, runTimeMs: number): Promise<boolean> {
  const { database, config, reportProgress } = context;
  const runAt = new Date(runTimeMs);
  const stepCount = computeStepCount(config);
  const storedRun = await database<ForecastRun>('forecast_runs').where({ run_at: runAt }).first();
  const firstStepIndex = storedRun?.stored_step_count ?? 0;
  const endStepIndex = Math.min(firstStepIndex + STEPS_PER_SEGMENT, stepCount);
  const grids = await downloadSegment(context, runTimeMs, firstStepIndex, endStepIndex);
  const run = storedRun ?? (await createRun(database, { runAt, stepCount, columnCount: grids[0]!.columnCount }));
  await storeSegment(database, run, firstStepIndex, grids);
  await database('forecast_runs').where({ id: run.id }).update({ stored_step_count: endStepIndex });
  reportProgress(`${formatRun(runTimeMs)}: stored ${endStepIndex} of ${stepCount} steps`);
  return endStepIndex === stepCount;
}

async function ingestFirstAvailableRun(context: IngestContext, runTimesMs: readonly number[]): Promise<IngestOutcome> {
  const servedRunTimeMs = (await findNewestCompleteRun(context.database))?.run_at.getTime() ?? -Infinity;
  let outcome: IngestOutcome = 'waiting';
  let firstFailure: ProviderError | undefined;
  for (const runTimeMs of runTimesMs) {
    try {
      let isComplete = runTimeMs <= servedRunTimeMs;
      while (!isComplete) isComplete = await ingestNextSegment(context, runTimeMs);
      context.reportProgress(`${formatRun(Math.max(runTimeMs, servedRunTimeMs))} is the newest complete run`);
      outcome = 'stored';
      break;
    } catch (error) {
      if (!(error instanceof ProviderError)) throw error;
      if (error instanceof FileNotPublishedError) context.reportProgress(`${formatRun(runTimeMs)}: ${error.message}`);
      else firstFailure ??= error;
    }
  }
  if (firstFailure) throw firstFailure;
  return outcome;
}

/**
 * Completes the first of runTimesMs, which are ordered newest first, that is fully published, and drops the runs that
 * it replaces. The segments of an unfinished run are kept for the next call. A run that fails does not keep an older
 * one from being stored; its error is thrown afterwards.
 */
export function ingestForecast(context: IngestContext, runTimesMs: readonly number[]): Promise<IngestOutcome> {
  const { database, config } = context;
  const dropRuns = (): Promise<void> =>
    dropObsoleteRuns(database, new Date(Math.min(...runTimesMs)), computeStepCount(config));
  // This transaction only holds the lock, which PostgreSQL releases when the process dies.
  return database.transaction(async (lockTransaction) => {
    // A prepared statement's portal would keep its snapshot until the transaction ends, so queryRows is not used.
    const { rows }: { rows: { is_locked: boolean }[] } = await lockTransaction.raw(
      `SELECT pg_try_advisory_xact_lock(hashtext('skipper-forecast-ingest')) AS is_locked,
         set_config('idle_in_transaction_session_timeout', '0', true)`,
    );
    if (!rows[0]?.is_locked) return 'busy';
    await dropRuns();
    return ingestFirstAvailableRun(context, runTimesMs).finally(dropRuns);
  });
}
