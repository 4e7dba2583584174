import { normalizeBearingDeg, normalizeLongitudeDeg } from '../angles';
import type { Position } from '../types';
import { padNumber, roundNumber } from './numbers';

export type PositionFormat = 'ddm' | 'dms' | 'dd';

export const COMPASS_POINTS: readonly string[] = 'N NNE NE ENE E ESE SE SSE S SSW SW WSW W WNW NW NNW'.split(' ');

const LAST_COMPONENTS: Record<PositionFormat, { countPerDegree: number; fractionDigits: number }> = {
  dd: { countPerDegree: 1, fractionDigits: 4 },
  ddm: { countPerDegree: 60, fractionDigits: 2 },
  dms: { countPerDegree: 3600, fractionDigits: 0 },
};

function formatAngle(angleDeg: number, hemispheres: 'NS' | 'EW', format: PositionFormat, extraDigits: number): string {
  const { countPerDegree } = LAST_COMPONENTS[format];
  const fractionDigits = LAST_COMPONENTS[format].fractionDigits + extraDigits;
  const degreeDigits = hemispheres === 'NS' ? 2 : 3;
  // Rounding precedes the split into components, so 59.999 minutes carry into the degrees.
  const count = roundNumber(Math.abs(angleDeg) * countPerDegree, fractionDigits);
  const hemisphere = hemispheres.charAt(angleDeg < 0 && count > 0 ? 1 : 0);
  if (format === 'dd') return `${padNumber(count, degreeDigits, fractionDigits)}°${hemisphere}`;
  const degreesText = padNumber(Math.floor(count / countPerDegree), degreeDigits);
  const lastText = padNumber(count % 60, 2, fractionDigits);
  if (format === 'ddm') return `${degreesText}°${lastText}′${hemisphere}`;
  return `${degreesText}°${padNumber(Math.floor(count / 60) % 60, 2)}′${lastText}″${hemisphere}`;
}

export function formatLatitude(lat: number, format: PositionFormat, extraDigits = 0): string {
  return formatAngle(lat, 'NS', format, extraDigits);
}

export function formatLongitude(lon: number, format: PositionFormat, extraDigits = 0): string {
  return formatAngle(lon === 180 ? lon : normalizeLongitudeDeg(lon), 'EW', format, extraDigits);
}

/** The only space in the result separates latitude from longitude: '50°09.21′N 005°01.04′W'. */
export function formatPosition({ lat, lon }: Position, format: PositionFormat, extraDigits = 0): string {
  return `${formatLatitude(lat, format, extraDigits)} ${formatLongitude(lon, format, extraDigits)}`;
}

/** Returns '000' to '359'. */
export function formatBearingDigits(bearingDeg: number): string {
  return padNumber(Math.round(normalizeBearingDeg(bearingDeg)) % 360, 3);
}

export function formatCompassPoint(bearingDeg: number, pointCount: 8 | 16 = 16): string {
  const sectorIndex = Math.round((normalizeBearingDeg(bearingDeg) / 360) * pointCount) % pointCount;
  return COMPASS_POINTS[(sectorIndex * COMPASS_POINTS.length) / pointCount] ?? '—';
}
