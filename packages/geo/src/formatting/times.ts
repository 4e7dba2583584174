import { getWallClock, MONTH_NAMES, WEEKDAY_NAMES } from '../time/calendar';
import { getUtcOffsetMin } from '../time/utc-offset';
import { MINUS_SIGN, padNumber } from './numbers';

/** '19:42'. Seconds are truncated, as on a clock; pass a predicted time through roundToMinuteMs first. */
export function formatClockTime(timestampMs: number, timeZone: string): string {
  const wallClock = getWallClock(timestampMs, timeZone);
  return `${padNumber(wallClock.getUTCHours(), 2)}:${padNumber(wallClock.getUTCMinutes(), 2)}`;
}

/** '19:42:07' */
export function formatClockTimeWithSeconds(timestampMs: number, timeZone: string): string {
  const seconds = getWallClock(timestampMs, timeZone).getUTCSeconds();
  return `${formatClockTime(timestampMs, timeZone)}:${padNumber(seconds, 2)}`;
}

/** 'Wed' */
export function formatWeekday(timestampMs: number, timeZone: string): string {
  return WEEKDAY_NAMES[getWallClock(timestampMs, timeZone).getUTCDay()]?.slice(0, 3) ?? '—';
}

/** 'Wed 9 June' */
export function formatDate(timestampMs: number, timeZone: string): string {
  const wallClock = getWallClock(timestampMs, timeZone);
  return `${formatWeekday(timestampMs, timeZone)} ${wallClock.getUTCDate()} ${MONTH_NAMES[wallClock.getUTCMonth()]}`;
}

/** 'Wed 9 June 2027' */
export function formatDateWithYear(timestampMs: number, timeZone: string): string {
  return `${formatDate(timestampMs, timeZone)} ${getWallClock(timestampMs, timeZone).getUTCFullYear()}`;
}

/** 'UTC', 'UTC+1', 'UTC−3:30' */
export function formatUtcOffset(timestampMs: number, timeZone: string): string {
  const offsetMin = Math.round(getUtcOffsetMin(timestampMs, timeZone));
  if (offsetMin === 0) return 'UTC';
  const minutes = Math.abs(offsetMin);
  const hoursText = `UTC${offsetMin < 0 ? MINUS_SIGN : '+'}${Math.floor(minutes / 60)}`;
  return minutes % 60 === 0 ? hoursText : `${hoursText}:${padNumber(minutes % 60, 2)}`;
}
