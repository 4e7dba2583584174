import { FREE_FORECAST_DAYS, type EndpointRequest, type WeatherResponse } from '@skipper/api';
import { HOUR_MS } from '@skipper/geo';
import type { Caller, ServerContext } from '../context';
import { queryRows } from '../database/query';
import { ApiError } from '../errors';
import { getEntitlement } from '../premium/entitlements';
import { computeValueIndex, decompressTile, STEP_HOURS, STEPS_PER_SEGMENT, VALUES_PER_STEP } from './forecast-format';
import { findNewestCompleteRun, MAX_RUN_AGE_MS, type ForecastRun } from './forecast-runs';
import { findNeighborhood, interpolateHours, sampleStep, type WeightedPoint } from './interpolation';

const MODEL_NAME = 'NOAA GFS';

type WeatherQuery = EndpointRequest<'getWeather'>['query'];

/** Returns the run's hours from the current one, as hours since the run's start; none if the run is too old. */
function listForecastHours(run: ForecastRun, nowMs: number, dayCount: number): number[] {
  const ageMs = nowMs - run.run_at.getTime();
  if (ageMs < 0 || ageMs > MAX_RUN_AGE_MS) return [];
  const firstHour = Math.floor(ageMs / HOUR_MS);
  const hourCount = Math.min(24 * dayCount, (run.step_count - 1) * STEP_HOURS - firstHour + 1);
  return Array.from({ length: hourCount }, (_, index) => firstHour + index);
}

/** Returns null when no run is current, or when an ingest replaced the run between the two queries. */
async function readForecast({ database, clock }: ServerContext, query: WeatherQuery): Promise<WeatherResponse | null> {
  const run = await findNewestCompleteRun(database);
  const hours = run ? listForecastHours(run, clock.getTimeMs(), query.days) : [];
  if (!run || hours.length === 0) return null;
  const neighborhood = findNeighborhood(run.column_count, query);
  const tileIndices = [...new Set(neighborhood.nearbyPoints.map((point) => point.tileIndex))];
  const rows = await queryRows<{ tile_index: number; first_step_index: number; data: Buffer }>(
    database,
    'SELECT tile_index, first_step_index, data FROM forecast_tiles WHERE run_id = :runId AND tile_index = ANY(:tileIndices)',
    { runId: run.id, tileIndices },
  );
  const stepCount = run.step_count;
  if (rows.length < tileIndices.length * Math.ceil(stepCount / STEPS_PER_SEGMENT)) return null;

  // A tile is decompressed on first use, because a position at sea needs only its corners' tiles.
  const valuesByTileIndex = new Map<number, Int16Array>();
  function readValue({ tileIndex, pointIndex }: WeightedPoint, stepIndex: number, fieldIndex: number): number {
    let values = valuesByTileIndex.get(tileIndex);
    if (!values) {
      values = new Int16Array(stepCount * VALUES_PER_STEP);
      for (const row of rows) {
        if (row.tile_index === tileIndex) values.set(decompressTile(row.data), row.first_step_index * VALUES_PER_STEP);
      }
      valuesByTileIndex.set(tileIndex, values);
    }
    return values[computeValueIndex(stepIndex, fieldIndex, pointIndex)]!;
  }

  const sampleCount = Math.ceil(hours.at(-1)! / STEP_HOURS) + 1;
  const samples = Array.from({ length: sampleCount }, (_, stepIndex) => sampleStep(neighborhood, stepIndex, readValue));
  return {
    latitude: query.lat,
    longitude: query.lon,
    model: MODEL_NAME,
    runTime: run.run_at.toISOString(),
    hourly: interpolateHours(samples, run.run_at.getTime(), hours),
  };
}

export async function getPointForecast(
  context: ServerContext,
  caller: Caller,
  query: WeatherQuery,
): Promise<WeatherResponse> {
  const isAllowed = query.days <= FREE_FORECAST_DAYS || (await getEntitlement(context, caller.uid)).premium;
  const allowedQuery = { ...query, days: isAllowed ? query.days : FREE_FORECAST_DAYS };
  const forecast = (await readForecast(context, allowedQuery)) ?? (await readForecast(context, allowedQuery));
  if (!forecast) throw new ApiError('unavailable', 'no forecast run is current');
  return forecast;
}
