import { formatDuration, formatWeekday, HOUR_MS, METERS_PER_LENGTH_UNIT, roundToMinuteMs } from '@skipper/geo';
import {
  createQuantity,
  formatCompactNumber,
  type FormattedQuantity,
  type UnitFormatter,
} from '../../format/unit-formatter';
import type { WindSample } from '../../services/weather/wind-outlook';
import { formatPredictedTime } from '../tides/tide-text';

/** Runs are 6 h apart and published about 5 h later, so an older run has been superseded. */
const MAXIMUM_RUN_AGE_MS = 18 * HOUR_MS;
const UNAMBIGUOUS_INTERVAL_MS = 18 * HOUR_MS;

/** Rounds up. */
export function formatRode(units: UnitFormatter, lengthM: number | null | undefined): FormattedQuantity {
  const unit = units.preferences.length;
  if (typeof lengthM !== 'number') return createQuantity(null);
  return createQuantity(formatCompactNumber(lengthM / METERS_PER_LENGTH_UNIT[unit], 1, 'up'), unit);
}

/** '04:34', or 'Fri 04:34' when timestampMs is far from referenceMs. */
export function formatNearbyTime(timestampMs: number, referenceMs: number, timeZone: string): string {
  const timeText = formatPredictedTime(timestampMs, timeZone);
  if (Math.abs(timestampMs - referenceMs) < UNAMBIGUOUS_INTERVAL_MS) return timeText;
  return `${formatWeekday(roundToMinuteMs(timestampMs), timeZone)} ${timeText}`;
}

/** Returns null unless the model run is older than MAXIMUM_RUN_AGE_MS. */
export function describeStaleWind({ kind, runTimeMs }: WindSample['source'], nowMs: number): string | null {
  const ageMs = nowMs - runTimeMs;
  if (ageMs <= MAXIMUM_RUN_AGE_MS) return null;
  return `${kind === 'grib' ? 'GRIB file' : 'Forecast'} is ${formatDuration(Math.floor(ageMs / HOUR_MS) * HOUR_MS)} old`;
}
