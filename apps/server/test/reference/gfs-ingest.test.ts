import { existsSync, readFileSync } from 'node:fs';
import { computeAngleDifferenceDeg } from '@skipper/geo';
import { beforeAll, expect, test } from 'vitest';
import { readReferenceJson, readReferenceText, resolveReferencePath } from '../../../../test-support/reference-data';
import { findByteRange } from '../../src/weather/forecast-source';
import { createPhone } from '../support/api-client';
import { ingestFromBucket, startBucket } from '../support/forecast-bucket';
import { useTestServer } from '../support/test-server';

const KNOTS_PER_METER_PER_SECOND = 3600 / 1852;
/** The wave model masks this point, so the expected file has no waves for it, and its neighbors supply them. */
const COASTAL_POINT_NAME = 'Nice, coast';

const server = useTestServer({ startTimeMs: Date.UTC(2021, 5, 4, 12) });
let phone;

beforeAll(async () => {
  const bucket = await startBucket(({ path }) => {
    const filePath = resolveReferencePath('grib/ingest/bucket') + path;
    return existsSync(filePath) && { bytes: readFileSync(filePath), indexText: readFileSync(`${filePath}.idx`) };
  });
  await ingestFromBucket(server, bucket, { FORECAST_LAST_STEP_HOURS: '3' }).finally(bucket.stopMock);
  phone = await createPhone(server);
});

test.each(readReferenceJson('grib/ingest/expected-points.json').points)('$name matches ecCodes', async (point) => {
  const { hourly } = await phone.callApi('getWeather', { query: { lat: point.latitude, lon: point.longitude } });
  for (const step of point.steps) {
    const index = hourly.time.indexOf(step.validTime.slice(0, 16));
    const expectations = {
      wind_speed_10m: [Math.hypot(step.windU, step.windV) * KNOTS_PER_METER_PER_SECOND, 0.1],
      wind_direction_10m: [(Math.atan2(-step.windU, -step.windV) * 180) / Math.PI, 1],
      wind_gusts_10m: [step.windGust * KNOTS_PER_METER_PER_SECOND, 0.1],
      pressure_msl: [step.pressureMsl / 100, 0.1],
      wave_height: [step.waveHeight, 0.02],
      wave_period: [step.wavePeriod, 0.1],
      wave_direction: [step.waveDirection, 1],
    };
    for (const [name, [expected, tolerance]] of Object.entries(expectations)) {
      const actual = hourly[name][index];
      expect(actual === null, name).toBe(expected === null && point.name !== COASTAL_POINT_NAME);
      if (expected === null) continue;
      const error = name.includes('direction') ? computeAngleDifferenceDeg(expected, actual) : actual - expected;
      expect(Math.abs(error), name).toBeLessThanOrEqual(tolerance);
    }
  }
});

test('an anchorage off Nice, whose cell has masked corners, has waves in every hour', async () => {
  const { hourly } = await phone.callApi('getWeather', { query: { lat: 43.7, lon: 7.3 } });
  expect(hourly.wave_height.map((heightM) => heightM > 0 && heightM < 1)).toEqual([true, true, true, true]);
});

test.each([
  ['gfs.t00z.pgrb2.0p25.f021.idx', 'UGRD:10 m above ground', '428651621-429621582'],
  ['gfswave.t18z.atlocn.0p16.f001.grib2.idx', 'HTSGW:surface', '184546-213375'],
  ['gfswave.t18z.atlocn.0p16.f001.grib2.idx', 'SWDIR:3 in sequence', '657151-'],
])("NOAA's %s locates %s at %s", (fileName, indexName, expected) => {
  expect(findByteRange(readReferenceText(`grib/ingest/original/${fileName}`), indexName)).toBe(expected);
});
