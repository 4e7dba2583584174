import { formatClockTime, formatDateWithYear, formatUtcOffset } from '@skipper/geo';

/** 'Wed 9 June 2027, 19:42 UTC+1' */
export function formatDateTime(timestampMs: number, timeZone: string): string {
  const time = `${formatClockTime(timestampMs, timeZone)} ${formatUtcOffset(timestampMs, timeZone)}`;
  return `${formatDateWithYear(timestampMs, timeZone)}, ${time}`;
}
