import { DAY_MS, HOUR_MS } from '@skipper/geo';
import { expect, test } from 'vitest';
import { encodeForecastFile } from '../../../../packages/grib/test/support/forecast-file';
import { importGribFile } from '../grib/import-file';
import { startTestPhone } from '../support/test-phone';

const position = { lat: 50.15, lon: -5.02 };
const FORECAST_RUN_MS = Date.parse('2027-06-09T12:00:00Z');
const timeMs = Date.parse('2027-06-10T03:00:00Z');

const startPhone = () => startTestPhone({ state: { scenario: null } });
const encodeNortherly = (referenceTimeMs, grid) =>
  encodeForecastFile({ referenceTimeMs, grid, computeWeather: () => ({ windU: 0, windV: -10 }) });

test('a stored forecast covers 15 nm and its own period, offline', async () => {
  const phone = await startPhone();
  expect(await phone.services.windOutlook.sampleWinds([{ position, timeMs }])).toEqual([null]);
  await phone.services.forecasts.refreshForecast(position);
  await phone.simulator.setNetworkOnline(false);
  await phone.restartApp();
  const source = { kind: 'forecast', name: 'Sample data', runTimeMs: FORECAST_RUN_MS };
  const samples = await phone.services.windOutlook.sampleWinds([
    { position: { ...position, lat: 49.95 }, timeMs },
    { position: { ...position, lat: 49.85 }, timeMs },
    { position, timeMs: timeMs + 3 * DAY_MS },
  ]);
  expect(samples).toEqual([{ windSpeedKn: 22, windFromDeg: 270, gustKn: 30, source }, null, null]);
});

test('each query uses the newest run that covers it', async () => {
  const phone = await startPhone();
  const query = phone.services.windOutlook.createLiveQuery([
    { position, timeMs },
    { position, timeMs: timeMs + DAY_MS },
    { position: { lat: 46, lon: -8 }, timeMs: FORECAST_RUN_MS },
  ]);
  let changeCount = 0;
  query.subscribeToChanges(() => changeCount++);
  await importGribFile(phone, encodeNortherly(FORECAST_RUN_MS + 6 * HOUR_MS));
  await importGribFile(phone, encodeNortherly(FORECAST_RUN_MS - 6 * HOUR_MS));
  await phone.services.forecasts.refreshForecast(position);
  const samples = await query.loadResult();
  expect(changeCount).toBe(3);
  expect(samples.map(({ source }) => (source.runTimeMs - FORECAST_RUN_MS) / HOUR_MS)).toEqual([6, 0, -6]);
  expect(samples[0]).toMatchObject({ windSpeedKn: expect.closeTo(19.44), windFromDeg: 0, gustKn: null });
});

test.each([
  { grid: { west: 175, east: 185, south: -20, north: -15, stepDeg: 1 }, lon: -178 },
  { grid: { west: 0, east: 355, south: -90, north: 90, stepDeg: 5 }, lon: -2 },
])('a GRIB file from $grid.west° to $grid.east° covers lon=$lon', async ({ grid, lon }) => {
  const phone = await startPhone();
  await importGribFile(phone, encodeNortherly(FORECAST_RUN_MS, grid));
  const [sample] = await phone.services.windOutlook.sampleWinds([{ position: { lat: -17, lon }, timeMs }]);
  expect(sample.windSpeedKn).toBeCloseTo(19.44);
});

test('an unreadable GRIB file is skipped', async () => {
  const phone = await startPhone();
  await phone.services.forecasts.refreshForecast(position);
  await importGribFile(phone, encodeNortherly(FORECAST_RUN_MS + 6 * HOUR_MS));
  await phone.services.platform.fileStore.deletePath('documents/grib');
  await phone.restartApp();
  const [sample] = await phone.services.windOutlook.sampleWinds([{ position, timeMs }]);
  expect(sample.source.kind).toBe('forecast');
});
