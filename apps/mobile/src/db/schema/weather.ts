import type { WeatherResponse } from '@skipper/api';
import type { GribSummary } from '@skipper/grib';
import { integer, real, sqliteTable, text } from 'drizzle-orm/sqlite-core';

export const forecastCache = sqliteTable('forecast_cache', {
  id: text().primaryKey(),
  lat: real().notNull(),
  lon: real().notNull(),
  fetchedAtMs: integer().notNull(),
  requestedDayCount: integer().notNull(),
  payload: text({ mode: 'json' }).$type<WeatherResponse>().notNull(),
});

export const gribFiles = sqliteTable('grib_files', {
  /** Also the name of the file's copy in documents/grib. */
  id: text().primaryKey(),
  fileName: text().notNull(),
  importedAtMs: integer().notNull(),
  sizeBytes: integer().notNull(),
  summary: text({ mode: 'json' }).$type<GribSummary>().notNull(),
});

export const pressureReadings = sqliteTable('pressure_readings', {
  timestampMs: integer().primaryKey(),
  /** Excludes the calibration offset. */
  pressureHpa: real().notNull(),
  source: text({ enum: ['sensor', 'forecast'] }).notNull(),
});
