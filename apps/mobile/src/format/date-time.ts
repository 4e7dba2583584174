import { formatClockTime, formatDate, formatDateWithYear, formatUtcOffset, type TimeRange } from '@skipper/geo';

/** 'Wed 9 June 2027, 19:42 UTC+1' */
export function formatDateTime(timestampMs: number, timeZone: string): string {
  const time = `${formatClockTime(timestampMs, timeZone)} ${formatUtcOffset(timestampMs, timeZone)}`;
  return `${formatDateWithYear(timestampMs, timeZone)}, ${time}`;
}

/** 'UTC+1', or 'UTC+1, then UTC' when the clocks change in range. */
export function formatRangeOffset({ startMs, endMs }: TimeRange, timeZone: string): string {
  return [
    ...new Set([startMs, Math.max(startMs, endMs - 1)].map((timestampMs) => formatUtcOffset(timestampMs, timeZone))),
  ].join(', then ');
}

/** '9 June' */
export function formatDayAndMonth(timestampMs: number, timeZone: string): string {
  return formatDate(timestampMs, timeZone).replace(/^\S+ /, '');
}
