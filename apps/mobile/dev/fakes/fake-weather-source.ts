import { formatForecastTime, type WeatherResponse } from '@skipper/api';
import { HOUR_MS, normalizeBearingDeg, roundNumber } from '@skipper/geo';
import { range } from 'd3-array';
import { ServerError } from '../../src/platform/server-error';
import type { WeatherSource } from '../../src/platform/weather-source';
import type { FakeContext } from './phone-host';

const RUN_INTERVAL_HOURS = 6;
const PUBLICATION_DELAY_HOURS = 5;
const FRONT_INTERVAL_HOURS = 96;
const FIRST_FRONT_HOUR = Date.parse('2027-06-10T03:00:00Z') / HOUR_MS;

/** The same everywhere: a cold front every FRONT_INTERVAL_HOURS, with 22 kn, gusts of 30 kn and a veer from SW to NW. */
function createSampleSeries(epochHours: readonly number[]): WeatherResponse['hourly'] {
  const createSeries = (computeValue: (phaseRad: number) => number): number[] =>
    epochHours.map((hour) =>
      roundNumber(computeValue((2 * Math.PI * (hour - FIRST_FRONT_HOUR)) / FRONT_INTERVAL_HOURS), 2),
    );
  const computePeak = (phaseRad: number, sharpness: number): number => Math.exp(sharpness * (Math.cos(phaseRad) - 1));
  const computeSpeedKn = (phaseRad: number): number => 11 + 13 * computePeak(phaseRad, 9) - 2 * Math.cos(4 * phaseRad);
  const computeVeerDeg = (phaseRad: number): number => 45 * Math.tanh(6 * Math.sin(phaseRad));
  return {
    time: epochHours.map((hour) => formatForecastTime(hour * HOUR_MS)),
    wind_speed_10m: createSeries(computeSpeedKn),
    wind_direction_10m: createSeries((phaseRad) => normalizeBearingDeg(270 + computeVeerDeg(phaseRad))),
    wind_gusts_10m: createSeries((phaseRad) => (computeSpeedKn(phaseRad) * 30) / 22),
    pressure_msl: createSeries((phaseRad) => 1019 - 11 * computePeak(phaseRad, 3)),
    wave_height: createSeries((phaseRad) => 0.6 + 1.2 * computePeak(phaseRad - 0.15, 5)),
    wave_direction: createSeries((phaseRad) => 260 + computeVeerDeg(phaseRad) / 3),
    wave_period: createSeries((phaseRad) => 5 + 2 * computePeak(phaseRad - 0.15, 3)),
  };
}

export function createFakeWeatherSource({ state, time }: FakeContext, serverSource: WeatherSource): WeatherSource {
  return {
    async fetchForecast(position, dayCount) {
      const { isOnline, usesServerForecast } = state.getState();
      if (usesServerForecast) return serverSource.fetchForecast(position, dayCount);
      if (!isOnline) throw new ServerError('offline', 'fetchForecast failed: isOnline=false');
      const firstHour = Math.floor(time.getTimeMs() / HOUR_MS);
      const runHour = Math.floor((firstHour - PUBLICATION_DELAY_HOURS) / RUN_INTERVAL_HOURS) * RUN_INTERVAL_HOURS;
      return {
        latitude: position.lat,
        longitude: position.lon,
        model: 'Sample data',
        runTime: new Date(runHour * HOUR_MS).toISOString(),
        hourly: createSampleSeries(range(firstHour, firstHour + 24 * dayCount)),
      };
    },
  };
}
