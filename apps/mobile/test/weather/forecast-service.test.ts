import { computeDestination, DAY_MS, HOUR_MS, MINUTE_MS } from '@skipper/geo';
import { expect, test } from 'vitest';
import {
  computeBeaufortForce,
  interpolateConditions,
  selectRemainingSeries,
} from '../../src/services/weather/conditions';
import { findNearestForecast } from '../../src/services/weather/forecast-service';
import { startTestPhone } from '../support/test-phone';

const FALMOUTH = { lat: 50.15, lon: -5.02 };

async function startPhone() {
  const phone = await startTestPhone({ state: { scenario: null } });
  const requestedDayCounts = [];
  phone.subscribeToPlatformCalls((name, args) => name.endsWith('fetchForecast') && requestedDayCounts.push(args[1]));
  return {
    phone,
    requestedDayCounts,
    refreshForecast: (position = FALMOUTH) => phone.services.forecasts.refreshForecast(position),
    getForecasts: () => phone.services.forecasts.store.getState(),
  };
}

test('the cache serves a swinging boat for one hour', async () => {
  const { phone, requestedDayCounts, refreshForecast, getForecasts } = await startPhone();
  await Promise.all([refreshForecast(), refreshForecast()]);
  await phone.simulator.advanceTime(59 * MINUTE_MS);
  await refreshForecast(computeDestination(FALMOUTH, 90, 80));
  expect(requestedDayCounts).toEqual([3]);
  await phone.simulator.advanceTime(MINUTE_MS);
  await refreshForecast();
  expect(requestedDayCounts).toEqual([3, 3]);
  expect(getForecasts()).toHaveLength(1);
});

test('a purchase and a clock that is set back both invalidate the cache', async () => {
  const { phone, requestedDayCounts, refreshForecast, getForecasts } = await startPhone();
  await refreshForecast();
  await phone.services.account.purchasePremium();
  await refreshForecast();
  expect(getForecasts()[0].getSeries()).toHaveLength(168);
  await phone.simulator.setPhoneState({ wallClockOffsetMs: -DAY_MS });
  await refreshForecast();
  expect(requestedDayCounts).toEqual([3, 7, 7]);
});

test('a stored forecast survives a restart and a failed request, and ends with its last hour', async () => {
  const { phone, refreshForecast, getForecasts } = await startPhone();
  await refreshForecast();
  await phone.simulator.setNetworkOnline(false);
  await phone.restartApp();
  await expect(refreshForecast({ lat: 47, lon: -12 })).rejects.toMatchObject({ code: 'offline' });
  const forecast = findNearestForecast(getForecasts(), { lat: 47, lon: -12 }, phone.time.getTimeMs());
  expect(forecast).toMatchObject({ position: FALMOUTH, modelName: 'Sample data' });
  const nowMs = forecast.fetchedAtMs + 2 * DAY_MS;
  expect(selectRemainingSeries(forecast.getSeries(), nowMs)[0].timeMs).toBe(nowMs);
  expect(selectRemainingSeries(forecast.getSeries(), nowMs + DAY_MS)).toEqual([]);
});

test('a current forecast is preferred to a nearer one that has ended', () => {
  const ended = { position: FALMOUTH, endTimeMs: 0 };
  const current = { position: { lat: 50, lon: -5 }, endTimeMs: DAY_MS };
  expect(findNearestForecast([current, ended], FALMOUTH, HOUR_MS)).toBe(current);
  expect(findNearestForecast([current, ended], FALMOUTH, 2 * DAY_MS)).toBe(ended);
});

test('the cache holds 12 positions, and a moving boat occupies one', async () => {
  const { phone, refreshForecast, getForecasts } = await startPhone();
  for (let index = 0; index < 15; index++) await refreshForecast(computeDestination(FALMOUTH, 180, index * 5000));
  expect(getForecasts()).toHaveLength(1);
  for (let lat = 0; lat < 15; lat++) await refreshForecast({ lat, lon: 0 });
  await phone.restartApp();
  expect(getForecasts()).toHaveLength(12);
});

test('a fetched forecast is available when the disk is full', async () => {
  const { phone, refreshForecast, getForecasts } = await startPhone();
  await phone.simulator.setFreeDiskSpace(0);
  await refreshForecast();
  expect(getForecasts()).toHaveLength(1);
});

test('interpolateConditions rotates through north and keeps missing values missing', () => {
  const series = [
    { timeMs: 0, windSpeedKn: 10, windFromDeg: 350, waveHeightM: null },
    { timeMs: HOUR_MS, windSpeedKn: 20, windFromDeg: 20, waveHeightM: 1 },
  ];
  expect(interpolateConditions(series, HOUR_MS / 2)).toMatchObject({
    windSpeedKn: 15,
    windFromDeg: 5,
    waveHeightM: null,
  });
  expect([-1, HOUR_MS + 1].map((timeMs) => interpolateConditions(series, timeMs))).toEqual([null, null]);
});

test('computeBeaufortForce follows the displayed whole knots', () => {
  const speedsKn = [0.4, 1, 3.4, 3.5, 16.4, 17, 33.4, 34, 63, 64, 120];
  expect(speedsKn.map(computeBeaufortForce)).toEqual([0, 1, 1, 2, 4, 5, 7, 8, 11, 12, 12]);
});
