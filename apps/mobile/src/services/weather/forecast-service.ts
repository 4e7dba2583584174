import { FREE_FORECAST_DAYS, parseForecastTimeMs, PREMIUM_FORECAST_DAYS } from '@skipper/api';
import { computeDistanceNm, HOUR_MS, type Position } from '@skipper/geo';
import { Mutex } from 'async-mutex';
import { least } from 'd3-array';
import { inArray } from 'drizzle-orm';
import { createStore } from 'zustand/vanilla';
import { forecastCache } from '../../db/schema/weather';
import type { BaseServices } from '../create-base-services';
import type { ReadonlyStore } from '../runtime/store';
import { convertToSeries, type Conditions } from './conditions';

const CACHE_LIFETIME_MS = HOUR_MS;
/** Positions within this distance share a forecast. The model's grid spacing is 15 nm. */
export const SAME_POSITION_RADIUS_NM = 2;
/** Exceeds SAME_POSITION_RADIUS_NM, so that a moving boat occupies one cache entry. */
const REPLACEMENT_RADIUS_NM = 5;
const MAXIMUM_FORECAST_COUNT = 12;

export interface StoredForecast {
  readonly id: string;
  readonly position: Position;
  readonly fetchedAtMs: number;
  readonly requestedDayCount: number;
  readonly modelName: string;
  readonly runTimeMs: number;
  readonly endTimeMs: number;
  /** Hourly conditions, converted on the first call. */
  getSeries(): readonly Conditions[];
}

export interface ForecastService {
  /** The most recently fetched forecast is first. */
  readonly store: ReadonlyStore<readonly StoredForecast[]>;
  /** The forecast for position, if its age is below CACHE_LIFETIME_MS. */
  getValidForecast(position: Position): StoredForecast | undefined;
  /** Fetches if isForced or if no valid forecast covers the account's day count. Rejects with ServerError. */
  refreshForecast(position: Position, options?: { readonly isForced: boolean }): Promise<void>;
}

function convertRow({ lat, lon, payload, ...columns }: typeof forecastCache.$inferSelect): StoredForecast {
  let series: readonly Conditions[] | undefined;
  return {
    ...columns,
    position: { lat, lon },
    modelName: payload.model,
    runTimeMs: Date.parse(payload.runTime),
    endTimeMs: parseForecastTimeMs(payload.hourly.time.at(-1) ?? ''),
    getSeries: () => (series ??= convertToSeries(payload)),
  };
}

/** Returns the forecast nearest to position, or the newest when position is null; an ended one only if all have ended. */
export function findNearestForecast(
  forecasts: readonly StoredForecast[],
  position: Position | null,
  nowMs: number,
): StoredForecast | undefined {
  const current = forecasts.filter(({ endTimeMs }) => endTimeMs >= nowMs);
  const candidates = current.length > 0 ? current : forecasts;
  return position ? least(candidates, (forecast) => computeDistanceNm(forecast.position, position)) : candidates[0];
}

export function createForecastService(
  dependencies: Pick<BaseServices, 'account' | 'persistence' | 'platform' | 'ready'>,
): ForecastService {
  const { account, persistence, ready } = dependencies;
  const { clock, device, weatherSource } = dependencies.platform;
  const store = createStore<readonly StoredForecast[]>(() => []);
  const mutex = new Mutex();

  persistence.loadState(
    'forecasts',
    (orm) => orm.select().from(forecastCache).orderBy(forecastCache.fetchedAtMs),
    (rows) => store.setState([...store.getState(), ...rows.reverse().map(convertRow)], true),
  );

  function getValidForecast(position: Position): StoredForecast | undefined {
    return store.getState().find((forecast) => {
      const ageMs = clock.getTimeMs() - forecast.fetchedAtMs;
      const distanceNm = computeDistanceNm(forecast.position, position);
      return ageMs >= 0 && ageMs < CACHE_LIFETIME_MS && distanceNm <= SAME_POSITION_RADIUS_NM;
    });
  }

  function storeForecast(row: typeof forecastCache.$inferSelect): void {
    const retained = store
      .getState()
      .filter(({ position }) => computeDistanceNm(position, row) > REPLACEMENT_RADIUS_NM)
      .slice(0, MAXIMUM_FORECAST_COUNT - 1);
    const evictedIds = store.getState().flatMap((forecast) => (retained.includes(forecast) ? [] : forecast.id));
    store.setState([convertRow(row), ...retained], true);
    persistence.saveState(`forecast:${row.id}`, 'forecast', async (orm) => {
      await orm.delete(forecastCache).where(inArray(forecastCache.id, evictedIds));
      await orm.insert(forecastCache).values(row);
    });
  }

  return {
    store,
    getValidForecast,
    refreshForecast: ({ lat, lon }, options) =>
      mutex.runExclusive(async () => {
        await ready;
        const requestedDayCount = account.store.getState().isPremium ? PREMIUM_FORECAST_DAYS : FREE_FORECAST_DAYS;
        if (!options?.isForced && (getValidForecast({ lat, lon })?.requestedDayCount ?? 0) >= requestedDayCount) return;
        const payload = await weatherSource.fetchForecast({ lat, lon }, requestedDayCount);
        storeForecast({
          id: device.createUuid(),
          lat,
          lon,
          fetchedAtMs: clock.getTimeMs(),
          requestedDayCount,
          payload,
        });
      }),
  };
}
