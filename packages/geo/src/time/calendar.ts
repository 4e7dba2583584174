import type { TimeRange } from '../types';
import { DAY_MS, MINUTE_MS } from '../units';
import { getUtcOffsetMin } from './utc-offset';

export const MONTH_NAMES: readonly string[] =
  'January February March April May June July August September October November December'.split(' ');
export const WEEKDAY_NAMES: readonly string[] = 'Sunday Monday Tuesday Wednesday Thursday Friday Saturday'.split(' ');

/** Returns a Date whose UTC fields are the wall clock of timeZone at timestampMs. */
export function getWallClock(timestampMs: number, timeZone: string): Date {
  return new Date(timestampMs + getUtcOffsetMin(timestampMs, timeZone) * MINUTE_MS);
}

export function getUtcMidnightMs(isoDate: string): number {
  const midnightMs = Date.parse(`${isoDate}T00:00:00Z`);
  if (Number.isNaN(midnightMs)) throw new RangeError(`isoDate must have the form YYYY-MM-DD, received ${isoDate}`);
  return midnightMs;
}

export function getIsoDate(timestampMs: number, timeZone: string): string {
  return getWallClock(timestampMs, timeZone).toISOString().slice(0, 10);
}

export function addDays(isoDate: string, dayCount: number): string {
  return getIsoDate(getUtcMidnightMs(isoDate) + dayCount * DAY_MS, 'UTC');
}

/** Returns the instants of a wall clock time, ascending: none if a clock change skips it, two if one repeats it. */
export function findLocalTimestampsMs(isoDate: string, minuteOfDay: number, timeZone: string): number[] {
  const wallClockMs = getUtcMidnightMs(isoDate) + minuteOfDay * MINUTE_MS;
  const offsetsMin = new Set([-DAY_MS, DAY_MS].map((deltaMs) => getUtcOffsetMin(wallClockMs + deltaMs, timeZone)));
  return [...offsetsMin]
    .map((offsetMin) => wallClockMs - offsetMin * MINUTE_MS)
    .filter((timestampMs) => getWallClock(timestampMs, timeZone).getTime() === wallClockMs);
}

function getDayStartMs(isoDate: string, timeZone: string): number {
  const [startMs] = findLocalTimestampsMs(isoDate, 0, timeZone);
  if (startMs !== undefined) return startMs;
  // A clock change skips midnight, so the day starts when the previous offset reaches 24:00.
  const wallClockMs = getUtcMidnightMs(isoDate);
  return wallClockMs - getUtcOffsetMin(wallClockMs - DAY_MS, timeZone) * MINUTE_MS;
}

/** The range lasts 23 or 25 hours on the day of a clock change. */
export function getDayRange(isoDate: string, timeZone: string): TimeRange {
  return { startMs: getDayStartMs(isoDate, timeZone), endMs: getDayStartMs(addDays(isoDate, 1), timeZone) };
}

export function roundToMinuteMs(timestampMs: number): number {
  return Math.round(timestampMs / MINUTE_MS) * MINUTE_MS;
}
