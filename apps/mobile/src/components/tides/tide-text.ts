import { formatClockTime, MINUTE_MS, roundToMinuteMs, type TimeRange } from '@skipper/geo';
import type { FormattedQuantity, UnitFormatter } from '../../format/unit-formatter';

/** A Clearance is rounded to 1 mm, so 0.3 ft is held as 0.091 m, which alone would round down to 0.2 ft. */
const HALF_MILLIMETER_M = 0.0005;

export const EXTREME_NAMES = { high: 'High', low: 'Low' } as const;

export function formatPredictedTime(timestampMs: number, timeZone: string): string {
  return formatClockTime(roundToMinuteMs(timestampMs), timeZone);
}

/** Returns the times that formatPredictedTime rounds into range, so that 23:59:45 is listed as 00:00 of the next day. */
export function getEventRange({ startMs, endMs }: TimeRange): TimeRange {
  return { startMs: startMs - MINUTE_MS / 2, endMs: endMs - MINUTE_MS / 2 };
}

/** Rounds down. */
export function formatClearance(units: UnitFormatter, clearanceM: number | undefined): FormattedQuantity {
  return units.formatLength((clearanceM ?? NaN) + HALF_MILLIMETER_M, { rounding: 'down' });
}

/** Rounds up, and is never zero. */
export function formatShortfall(units: UnitFormatter, shortfallM: number): string {
  return units.formatLength(Math.max(shortfallM - HALF_MILLIMETER_M, HALF_MILLIMETER_M), { rounding: 'up' }).text;
}

export function formatStationDistance(units: UnitFormatter, distanceNm: number | null): string | null {
  return distanceNm === null
    ? null
    : `${units.formatDistance(distanceNm, { fractionDigits: distanceNm < 10 ? 1 : 0 }).text} away`;
}
