import { formatForecastTime, FREE_FORECAST_DAYS, type EndpointRequest, type WeatherResponse } from '@skipper/api';
import { HOUR_MS } from '@skipper/geo';
import type { Caller, ServerContext } from '../context';
import { queryRows } from '../database/query';
import { ApiError } from '../errors';
import { getEntitlement } from '../premium/entitlements';
import { decompressTile, STEP_HOURS, STEPS_PER_SEGMENT } from './forecast-format';
import { findNewestCompleteRun, MAX_RUN_AGE_MS, type ForecastRun } from './forecast-runs';
import { findNeighborhood, interpolateForecast } from './interpolation';

const MODEL_NAME = 'NOAA GFS';

type WeatherQuery = EndpointRequest<'getWeather'>['query'];

interface ServedRun extends ForecastRun {
  /** The formatted time of each hour from the run's start to its last step. */
  readonly times: readonly string[];
}

/** An entry needs no expiry: a replaced run loses its tiles, and the read that finds none reloads the entry. */
const servedRunByContext = new WeakMap<ServerContext, ServedRun | undefined>();

async function reloadServedRun(context: ServerContext): Promise<ServedRun | undefined> {
  const run = await findNewestCompleteRun(context.database);
  const servedRun = run && {
    ...run,
    times: Array.from({ length: (run.step_count - 1) * STEP_HOURS + 1 }, (_, hour) =>
      formatForecastTime(run.run_at.getTime() + hour * HOUR_MS),
    ),
  };
  servedRunByContext.set(context, servedRun);
  return servedRun;
}

/** Returns null unless run is recent, covers the current hour and still has its tiles. */
async function readForecast(
  { database, clock }: ServerContext,
  run: ServedRun | undefined,
  query: WeatherQuery,
): Promise<WeatherResponse | null> {
  if (!run) return null;
  const ageMs = clock.getTimeMs() - run.run_at.getTime();
  const firstHour = Math.floor(ageMs / HOUR_MS);
  const time = run.times.slice(firstHour, firstHour + 24 * query.days);
  if (ageMs < 0 || ageMs > MAX_RUN_AGE_MS || time.length === 0) return null;

  const neighborhood = findNeighborhood(run.column_count, query);
  const tileIndices = [...new Set(neighborhood.nearbyPoints.map((point) => point.tileIndex))];
  const rows = await queryRows<{ tile_index: number; data: Buffer }>(
    database,
    `SELECT tile_index, data FROM forecast_tiles WHERE run_id = :runId AND tile_index = ANY(:tileIndices)
     ORDER BY tile_index, first_step_index`,
    { runId: run.id, tileIndices },
  );
  if (rows.length < tileIndices.length * Math.ceil(run.step_count / STEPS_PER_SEGMENT)) return null;

  // A tile is decompressed on first use, because a position at sea needs only its corners' tiles.
  const valuesByTileIndex = new Map<number, Int16Array>();
  function readTile(tileIndex: number): Int16Array {
    const values =
      valuesByTileIndex.get(tileIndex) ??
      decompressTile(rows.filter((row) => row.tile_index === tileIndex).map((row) => row.data));
    valuesByTileIndex.set(tileIndex, values);
    return values;
  }

  const hours = time.map((_, index) => firstHour + index);
  return {
    latitude: query.lat,
    longitude: query.lon,
    model: MODEL_NAME,
    runTime: run.run_at.toISOString(),
    hourly: { time, ...interpolateForecast(neighborhood, hours, readTile) },
  };
}

export async function getPointForecast(
  context: ServerContext,
  caller: Caller,
  query: WeatherQuery,
): Promise<WeatherResponse> {
  const isAllowed = query.days <= FREE_FORECAST_DAYS || (await getEntitlement(context, caller.uid)).premium;
  const allowedQuery = { ...query, days: isAllowed ? query.days : FREE_FORECAST_DAYS };
  const forecast =
    (await readForecast(context, servedRunByContext.get(context), allowedQuery)) ??
    (await readForecast(context, await reloadServedRun(context), allowedQuery));
  if (!forecast) throw new ApiError('unavailable', 'no forecast run is current');
  return forecast;
}
