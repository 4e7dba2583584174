import * as v from 'valibot';
import { createRangeSchema, latitudeSchema, longitudeSchema } from './fields';

export const FREE_FORECAST_DAYS = 3;
export const PREMIUM_FORECAST_DAYS = 7;

const numericTextSchema = v.pipe(
  v.string(),
  v.maxLength(32, 'must be a decimal number'),
  v.regex(/^[+-]?(\d+\.?\d*|\.\d+)([eE][+-]?\d+)?$/, 'must be a decimal number'),
  v.transform(Number),
);

export const weatherQuerySchema = v.object({
  lat: v.pipe(numericTextSchema, latitudeSchema),
  lon: v.pipe(numericTextSchema, longitudeSchema),
  /** Reduced to FREE_FORECAST_DAYS for an account without Premium. */
  days: v.optional(
    v.pipe(numericTextSchema, createRangeSchema(1, PREMIUM_FORECAST_DAYS), v.integer('must be an integer')),
    String(PREMIUM_FORECAST_DAYS),
  ),
});

const seriesSchema = v.array(v.number());
const waveSeriesSchema = v.array(v.nullable(v.number()));

export const weatherResponseSchema = v.object({
  latitude: v.number(),
  longitude: v.number(),
  model: v.string(),
  /** The start of the model run: ISO 8601, with its zone. */
  runTime: v.string(),
  hourly: v.pipe(
    v.object({
      /** Whole hours in UTC with no zone suffix (2026-06-01T00:00), from the current hour. See parseForecastTimeMs. */
      time: v.array(v.string()),
      /** Knots. */
      wind_speed_10m: seriesSchema,
      /** Degrees true that the wind comes from. */
      wind_direction_10m: seriesSchema,
      /** Knots. */
      wind_gusts_10m: seriesSchema,
      /** Hectopascals. */
      pressure_msl: seriesSchema,
      /** Significant height in meters; null inland. */
      wave_height: waveSeriesSchema,
      /** Degrees true that the waves come from. */
      wave_direction: waveSeriesSchema,
      /** Seconds. */
      wave_period: waveSeriesSchema,
    }),
    v.check(
      (hourly) => Object.values(hourly).every((series) => series.length === hourly.time.length),
      'every series must have the length of time',
    ),
  ),
});

export type WeatherResponse = v.InferOutput<typeof weatherResponseSchema>;

/** Converts an item of hourly.time to epoch milliseconds. Date.parse alone would read it as local time. */
export function parseForecastTimeMs(time: string): number {
  return Date.parse(`${time}:00Z`);
}

export function formatForecastTime(timestampMs: number): string {
  return new Date(timestampMs).toISOString().slice(0, 16);
}
