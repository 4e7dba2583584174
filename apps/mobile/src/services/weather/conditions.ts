import { parseForecastTimeMs, type WeatherResponse } from '@skipper/api';
import { computeAngleDifferenceDeg, normalizeBearingDeg } from '@skipper/geo';
import type { GribConditions } from '@skipper/grib';
import { bisector, bisectRight } from 'd3-array';

/** The lowest whole speed of forces 1 to 12. */
const BEAUFORT_LOWER_BOUNDS_KN = [1, 4, 7, 11, 17, 22, 28, 34, 41, 48, 56, 64];
const SCALARS = ['windSpeedKn', 'gustKn', 'pressureHpa', 'waveHeightM', 'wavePeriodS'] as const;
const DIRECTIONS = ['windFromDeg', 'waveFromDeg'] as const;

/** The weather at one position and time. Only a GRIB file has the optional quantities. */
export type Conditions = Pick<GribConditions, 'timeMs' | (typeof SCALARS | typeof DIRECTIONS)[number]> &
  Partial<Pick<GribConditions, 'rainMmPerHour' | 'currentSpeedKn' | 'currentToDeg'>>;

const timeBisector = bisector((conditions: Conditions) => conditions.timeMs);

export function computeBeaufortForce(speedKn: number): number {
  return bisectRight(BEAUFORT_LOWER_BOUNDS_KN, Math.round(speedKn));
}

export function convertToSeries({ hourly }: WeatherResponse): Conditions[] {
  return hourly.time.map((time, index) => ({
    timeMs: parseForecastTimeMs(time),
    windSpeedKn: hourly.wind_speed_10m[index] ?? null,
    windFromDeg: hourly.wind_direction_10m[index] ?? null,
    gustKn: hourly.wind_gusts_10m[index] ?? null,
    pressureHpa: hourly.pressure_msl[index] ?? null,
    waveHeightM: hourly.wave_height[index] ?? null,
    wavePeriodS: hourly.wave_period[index] ?? null,
    waveFromDeg: hourly.wave_direction[index] ?? null,
  }));
}

/** Returns null outside series, which is ordered by timeMs. Directions rotate through the smaller angle. */
export function interpolateConditions(series: readonly Conditions[], timeMs: number): Conditions | null {
  const index = timeBisector.left(series, timeMs);
  const [previous, next] = [series[index - 1], series[index]];
  if (next?.timeMs === timeMs) return next;
  if (!previous || !next) return null;
  const fraction = (timeMs - previous.timeMs) / (next.timeMs - previous.timeMs);
  const conditions = { ...next, timeMs };
  for (const name of SCALARS) {
    const [from, to] = [previous[name], next[name]];
    conditions[name] = from === null || to === null ? null : from + fraction * (to - from);
  }
  for (const name of DIRECTIONS) {
    const [from, to] = [previous[name], next[name]];
    conditions[name] =
      from === null || to === null ? null : normalizeBearingDeg(from + fraction * computeAngleDifferenceDeg(from, to));
  }
  return conditions;
}

/** Returns the conditions at nowMs and all later ones. Empty when series has ended. */
export function selectRemainingSeries(series: readonly Conditions[], nowMs: number): Conditions[] {
  const current = interpolateConditions(series, nowMs);
  return [...(current ? [current] : []), ...series.filter(({ timeMs }) => timeMs > nowMs)];
}
