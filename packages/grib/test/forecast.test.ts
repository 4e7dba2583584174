import { describe, expect, test } from 'vitest';
import { createGribForecast, readGribFile } from '../src';
import { DEFAULT_REFERENCE_TIME_MS, encodeGrib2Message, findSection } from './support/encode-grib2';
import { computeSyntheticWeather, encodeForecastFile } from './support/forecast-file';

const POSITION = { lat: 50, lon: -5 };
const KNOT_MPS = 1852 / 3600;
const getTimeMs = (hour) => DEFAULT_REFERENCE_TIME_MS + hour * 3_600_000;
const openForecast = async (...parts) => createGribForecast(await readGribFile(Buffer.concat(parts)));
const encodeUniformSteps = (weatherByHour) =>
  encodeForecastFile({
    forecastHours: Object.keys(weatherByHour).map(Number),
    computeWeather: (_position, hour) => weatherByHour[hour],
  });

test('converts units, and names wind and waves by origin and the current by destination', async () => {
  const forecast = await openForecast(
    encodeUniformSteps({ 0: { windU: 20 * KNOT_MPS, windV: 0, windGust: 30 * KNOT_MPS, pressureMsl: 101_250 } }),
    encodeUniformSteps({
      0: { currentU: 2 * KNOT_MPS, currentV: 0, waveHeight: 2, wavePeriod: 8, waveDirection: 250 },
    }),
  );
  expect(await forecast.sampleConditions(POSITION, getTimeMs(0))).toEqual({
    timeMs: getTimeMs(0),
    windSpeedKn: expect.closeTo(20),
    windFromDeg: 270,
    gustKn: expect.closeTo(30, 1),
    pressureHpa: 1012.5,
    waveHeightM: 2,
    wavePeriodS: 8,
    waveFromDeg: expect.closeTo(250),
    swellHeightM: null,
    windWaveHeightM: null,
    rainMmPerHour: null,
    currentSpeedKn: expect.closeTo(2),
    currentToDeg: 90,
  });
});

test.each([0, undefined])('a zero gust at +0 h with intervalStartHour=%s is missing', async (intervalStartHour) => {
  const forecast = await openForecast(
    encodeGrib2Message({ parameter: 'windGust', computeValue: () => 0, packing: 'simple', intervalStartHour }),
    encodeGrib2Message({ parameter: 'windGust', computeValue: () => 30 * KNOT_MPS, forecastHour: 1 }),
  );
  const series = await forecast.sampleSeries(POSITION, [0, 0.5, 1].map(getTimeMs));
  expect(series.map(({ gustKn }) => gustKn)).toEqual([null, null, expect.closeTo(30, 1)]);
  expect(forecast.getLayerTimesMs('gust')).toEqual([getTimeMs(1)]);
});

test('interpolates vectors in time, and does not extrapolate', async () => {
  const forecast = await openForecast(
    encodeUniformSteps({
      0: { windU: 1, windV: -10, waveDirection: 340 },
      6: { windU: -1, windV: -10, waveDirection: 30 },
    }),
  );
  const [before, middle, after] = await forecast.sampleSeries(POSITION, [-0.01, 3, 6.01].map(getTimeMs));
  expect(middle).toMatchObject({ windFromDeg: 0, waveFromDeg: expect.closeTo(5) });
  expect([before.windSpeedKn, after.windSpeedKn]).toEqual([null, null]);
});

test('derives wind from speed and direction, and wave height from its partitions', async () => {
  const forecast = await openForecast(
    encodeUniformSteps({ 0: { windSpeed: 20 * KNOT_MPS, windDirection: 200, windWaveHeight: 3, swellHeight: 4 } }),
  );
  expect(await forecast.sampleConditions(POSITION, getTimeMs(0))).toMatchObject({
    windSpeedKn: expect.closeTo(20),
    windFromDeg: expect.closeTo(200),
    waveHeightM: 5,
  });
});

test('U without V gives no wind', async () => {
  const file = await readGribFile(encodeUniformSteps({ 0: { windU: 5, pressureMsl: 100_000 } }));
  expect(file.summary.layers).toEqual(['pressure']);
  expect((await createGribForecast(file).sampleConditions(POSITION, getTimeMs(0))).windSpeedKn).toBeNull();
});

describe('rain is 1, 2 and 0 mm/h in three 3-hour intervals', () => {
  const NO_INTERVALS = [undefined, undefined, undefined];
  test.each([
    ['amounts per interval', 'precipitation', [0, 3, 6], [3, 6, 0]],
    ['totals since the run', 'precipitation', [0, 0, 0], [3, 9, 9]],
    ['totals that restart every 6 hours', 'precipitation', [0, 0, 6], [3, 9, 0]],
    ['totals without an interval', 'precipitation', NO_INTERVALS, [3, 9, 9]],
    ['means that restart every 6 hours', 'precipitationRate', [0, 0, 6], [1 / 3600, 1.5 / 3600, 0]],
  ])('from %s', async (_name, parameter, startHours, values) => {
    const messages = values.map((value, index) =>
      encodeGrib2Message({
        parameter,
        forecastHour: 3 * (index + 1),
        intervalStartHour: startHours[index],
        computeValue: () => value,
      }),
    );
    const series = await (await openForecast(...messages)).sampleSeries(POSITION, [0, 3, 4, 6, 9].map(getTimeMs));
    expect(series.map(({ rainMmPerHour }) => rainMmPerHour)).toEqual(
      [1, 1, 2, 2, 0].map((rate) => expect.closeTo(rate)),
    );
  });
});

test('a decreasing amount without an interval is not a running total', async () => {
  const forecast = await openForecast(encodeUniformSteps({ 0: { precipitation: 9 }, 3: { precipitation: 6 } }));
  expect((await forecast.sampleConditions(POSITION, getTimeMs(3))).rainMmPerHour).toBeCloseTo(2);
});

test('follows a smooth wind field between grid points and steps', async () => {
  const position = { lat: 49.2, lon: -6.3 };
  const { windU, windV } = computeSyntheticWeather(position, 8);
  const { windSpeedKn } = await (await openForecast(encodeForecastFile())).sampleConditions(position, getTimeMs(8));
  expect(windSpeedKn).toBeCloseTo(Math.hypot(windU, windV) / KNOT_MPS, 0);
});

test('a layer equals the conditions at each lattice position', async () => {
  const forecast = await openForecast(encodeForecastFile());
  const lattice = { lats: [53, 51.3, 46.1], lons: [-9.2, -0.4] };
  const { values, directionsDeg } = await forecast.sampleLayer('wind', lattice, getTimeMs(7));
  const positions = lattice.lats.flatMap((lat) => lattice.lons.map((lon) => ({ lat, lon })));
  const expected = await Promise.all(positions.map((position) => forecast.sampleConditions(position, getTimeMs(7))));
  expect([...values].map(Number.isNaN)).toEqual([true, true, false, false, false, false]);
  expect([...values]).toEqual(expected.map(({ windSpeedKn }) => windSpeedKn ?? NaN));
  expect([...directionsDeg]).toEqual(expected.map(({ windFromDeg }) => windFromDeg ?? NaN));
  expect(forecast.getLayerTimesMs('wind')).toEqual([0, 6, 12, 18, 24].map(getTimeMs));
});

test('the cache stays within its bound without changing results', async () => {
  const file = await readGribFile(encodeForecastFile());
  const boundedForecast = createGribForecast(file, 5000);
  const series = await boundedForecast.sampleSeries(POSITION, file.summary.stepTimesMs);
  expect(series).toEqual(await createGribForecast(file).sampleSeries(POSITION, file.summary.stepTimesMs));
  expect(boundedForecast.getCachedByteCount()).toBe(3 * 21 * 15 * 4);
});

test('a step that fails to decode is missing and reported, and the other steps remain', async () => {
  const messages = [0, 6, 12].map((forecastHour) =>
    encodeGrib2Message({ parameter: 'waveHeight', forecastHour, computeValue: () => 2 }),
  );
  findSection(messages[1], 5)[47] = 9;
  const forecast = await openForecast(...messages);
  const series = await forecast.sampleSeries(POSITION, [0, 3, 6, 12].map(getTimeMs));
  expect(series.map(({ waveHeightM }) => waveHeightM)).toEqual([2, null, null, 2]);
  expect(forecast.getProblems()).toMatchObject([{ code: 'corrupt-message', count: 1 }]);
});

test('a cancelled decode leaves the step usable', async () => {
  const grid = { west: -60, east: 20, south: 0, north: 80, stepDeg: 0.25 };
  const forecast = await openForecast(encodeGrib2Message({ parameter: 'waveHeight', grid, computeValue: () => 2 }));
  const controller = new AbortController();
  const options = { signal: controller.signal, yieldControl: async () => controller.abort() };
  await expect(forecast.sampleConditions(POSITION, getTimeMs(0), options)).rejects.toMatchObject({ code: 'cancelled' });
  expect((await forecast.sampleConditions(POSITION, getTimeMs(0))).waveHeightM).toBe(2);
  expect(forecast.getProblems()).toEqual([]);
});
