import { formatClockTime, formatDate, normalizeLongitudeDeg, type Bounds } from '@skipper/geo';
import type { GribSummary } from '@skipper/grib';
import { formatDateTime } from '../../format/date-time';
import { formatCompactNumber } from '../../format/unit-formatter';

export function formatByteCount(byteCount: number): string {
  return byteCount < 1e6 ? `${Math.ceil(byteCount / 1000)} kB` : `${formatCompactNumber(byteCount / 1e6, 1)} MB`;
}

/** '45°N–52°N, 10°W–0°' */
export function formatArea({ west, south, east, north }: Bounds): string {
  const formatAngle = (angleDeg: number, hemispheres: string): string =>
    `${formatCompactNumber(Math.abs(angleDeg), 1)}°${angleDeg === 0 ? '' : hemispheres.charAt(angleDeg > 0 ? 0 : 1)}`;
  const longitudes = [west, east].map((lon) => formatAngle(normalizeLongitudeDeg(lon), 'EW')).join('–');
  return `${formatAngle(south, 'NS')}–${formatAngle(north, 'NS')}, ${east - west >= 360 ? 'all longitudes' : longitudes}`;
}

export function formatPeriod({ startTimeMs, endTimeMs }: GribSummary): string {
  const start = `${formatDate(startTimeMs, 'UTC')}, ${formatClockTime(startTimeMs, 'UTC')} to `;
  return (startTimeMs < endTimeMs ? start : '') + formatDateTime(endTimeMs, 'UTC');
}
