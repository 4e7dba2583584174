import { formatClockTime, formatDateWithYear, getDayRange, parseDate, parseLocalTimeMs } from '@skipper/geo';
import type { FieldFormat } from './use-field';

/** An ISO date, typed as people spell dates. */
export function createDateFormat(todayIsoDate: string): FieldFormat<string> {
  return {
    parseInput: ({ text }) => parseDate(text, todayIsoDate),
    // The weekday is left out, because it would contradict an edited day number.
    formatValue: (isoDate) => ({
      text: formatDateWithYear(getDayRange(isoDate, 'UTC').startMs, 'UTC').replace(/^\S+ /, ''),
    }),
  };
}

/** A timestamp, typed as a clock time on isoDate in timeZone. */
export function createClockTimeFormat(isoDate: string, timeZone: string): FieldFormat<number> {
  return {
    parseInput: ({ text }) => parseLocalTimeMs(text, isoDate, timeZone),
    formatValue: (timestampMs) => ({ text: formatClockTime(timestampMs, timeZone) }),
  };
}
