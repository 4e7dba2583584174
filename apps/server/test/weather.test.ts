import { HOUR_MS } from '@skipper/geo';
import fc from 'fast-check';
import { beforeAll, expect, test } from 'vitest';
import { compressTile, decompressTile, STEPS_PER_SEGMENT, VALUES_PER_STEP } from '../src/weather/forecast-format';
import { createPhone, createPremiumPhone } from './support/api-client';
import { computeDefaultValue, ingestFromBucket, startForecastBucket } from './support/forecast-bucket';
import { useTestServer } from './support/test-server';

const RUN_TIME_MS = Date.UTC(2026, 5, 1);
const server = useTestServer({ startTimeMs: RUN_TIME_MS + 6.5 * HOUR_MS });
let phone;

/** Piecewise linear with its breaks on grid lines, so interpolation reproduces it. */
const computePressurePa = ({ lat, lon, stepHours }) =>
  100_000 + 20 * lat + 10 * Math.abs(lon > 180 ? lon - 360 : lon) + 5 * stepHours;

function computeValue(input) {
  const { parameter, lat, lon, stepHours } = input;
  if (parameter === 'pressureMsl') return computePressurePa(input);
  // Directions lie either side of north: at 50°S they alternate by column, and at 60°S by step.
  const side = { [-50]: lon % 20 ? 1 : -1, [-60]: stepHours % 6 ? 2 : -1 }[lat];
  const overrides = side ? { windU: -2 * side, windV: -10, waveDirection: (360 + 10 * side) % 360 } : {};
  return overrides[parameter] ?? (parameter === 'waveHeight' && lat === 40 ? 3 : computeDefaultValue(input));
}

const getHourly = async (lat, lon, days = 7) =>
  (await phone.callApi('getWeather', { query: { lat, lon, days } })).hourly;
const selectHour = (hourly, index) =>
  Object.fromEntries(Object.entries(hourly).map(([name, series]) => [name, series[index]]));

beforeAll(async () => {
  phone = await createPremiumPhone(server);
  expect((await phone.sendRequest('getWeather', { query: { lat: 0, lon: 0 } })).status).toBe(503);
  const bucket = await startForecastBucket({ runTimesMs: [RUN_TIME_MS], spacingDeg: 10, computeValue });
  await ingestFromBucket(server, bucket).finally(bucket.stopMock);
});

test('a tile survives compression whatever its values are', () => {
  const length = STEPS_PER_SEGMENT * VALUES_PER_STEP;
  const property = fc.property(fc.int16Array({ minLength: length, maxLength: length }), (values) => {
    expect(decompressTile([compressTile(values)]).join()).toBe(values.join());
  });
  fc.assert(property, { numRuns: 20 });
});

test('the response starts at the current hour, in knots, hectopascals and directions of origin', async () => {
  const { hourly, ...header } = await phone.callApi('getWeather', { query: { lat: -20.5, lon: 7.5 } });
  expect(header).toEqual({ latitude: -20.5, longitude: 7.5, model: 'NOAA GFS', runTime: '2026-06-01T00:00:00.000Z' });
  expect(selectHour(hourly, 1)).toEqual({
    time: '2026-06-01T07:00',
    wind_speed_10m: 19.4,
    wind_direction_10m: 217,
    wind_gusts_10m: 29.2,
    pressure_msl: 997,
    wave_height: 1.5,
    wave_direction: 250,
    wave_period: 8,
  });
  expect(hourly.time.at(-1)).toBe('2026-06-08T05:00');
});

test('a linear field is reproduced at every position and hour', async () => {
  const createArbitrary = (limit) => fc.integer({ min: -1000 * limit, max: 1000 * limit }).map((value) => value / 1000);
  const property = fc.asyncProperty(createArbitrary(90), createArbitrary(180), async (lat, lon) => {
    const errorsPa = (await getHourly(lat, lon)).pressure_msl.map((pressureHpa, index) =>
      Math.abs(100 * pressureHpa - computePressurePa({ lat, lon, stepHours: 6 + index })),
    );
    expect(Math.max(...errorsPa)).toBeLessThan(5.01);
  });
  await fc.assert(property, {
    examples: [
      [90, 180],
      [-90, -180],
      [0, -1e-300],
      [89.999, -0.001],
      [-89.999, 179.999],
    ],
  });
});

test.each([
  { dimension: 'space', lat: -50, lon: 5, hourIndex: 0 },
  { dimension: 'time', lat: -60, lon: 0, hourIndex: 1 },
])('directions either side of north average to north in $dimension', async ({ lat, lon, hourIndex }) => {
  const hour = selectHour(await getHourly(lat, lon), hourIndex);
  expect(hour).toMatchObject({ wind_direction_10m: 0, wind_speed_10m: 19.4, wave_direction: 0 });
});

test.each([
  { location: 'in a cell with masked corners', lat: 31, expected: 3 },
  { location: 'on a masked point beside the sea', lat: 30, expected: 3 },
  { location: 'in a masked cell near the sea', lat: 26, expected: 3 },
  { location: 'inland', lat: 20, expected: null },
])('waves $location are $expected', async ({ lat, expected }) => {
  const hour = selectHour(await getHourly(lat, 20), 1);
  expect(hour).toMatchObject({ wave_height: expected, wave_period: expected && 8, wave_direction: expected && 250 });
  expect(hour.wind_speed_10m).toBe(19.4);
});

test('a free account gets at most 3 days', async () => {
  const freePhone = await createPhone(server);
  const { hourly } = await freePhone.callApi('getWeather', { query: { lat: 0, lon: 0, days: 7 } });
  expect(hourly.time).toHaveLength(72);
  expect((await getHourly(0, 0, 4)).time).toHaveLength(96);
  expect((await phone.sendRequest('getWeather', { query: { lat: 0, lon: 0, days: 8 } })).body.field).toBe('days');
});

test('an aging run ends at its last step, and is not served after 24 hours', async () => {
  await server.advanceTime(17 * HOUR_MS);
  const { time } = await getHourly(0, 0);
  expect([time[0], time.at(-1)]).toEqual(['2026-06-01T23:00', '2026-06-08T12:00']);
  await server.advanceTime(HOUR_MS);
  expect((await phone.sendRequest('getWeather', { query: { lat: 0, lon: 0 } })).errorCode).toBe('unavailable');
});
