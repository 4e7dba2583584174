import { formatClockTime, roundToMinuteMs } from '@skipper/geo';
import type { MoonDay, SunDay } from '@skipper/geo/astronomy';
import { createQuantity, type FormattedQuantity } from '../../format/unit-formatter';

export function formatEventTime(timestampMs: number | null, timeZone: string): FormattedQuantity {
  return createQuantity(timestampMs === null ? null : formatClockTime(roundToMinuteMs(timestampMs), timeZone));
}

/** Returns null for an ordinary day, with both daylight and full darkness. */
export function describeUnusualDay({ brightestLevel, darkestLevel }: SunDay): string | null {
  if (darkestLevel === 'day') return 'Sun up all day';
  if (brightestLevel === 'night') return 'Sun down all day, with no twilight';
  if (brightestLevel !== 'day') return `Sun down all day, with ${brightestLevel} twilight around midday`;
  return darkestLevel === 'night'
    ? null
    : `${darkestLevel === 'civil' ? 'Civil' : 'Nautical'} twilight lasts all night`;
}

export function describeMoon({ phaseName, illuminatedFraction }: MoonDay): string {
  const name = phaseName.includes('-') ? phaseName.replace('-', ' ') : `${phaseName} moon`;
  return `${name.charAt(0).toUpperCase()}${name.slice(1)}, ${Math.round(illuminatedFraction * 100)}% lit`;
}
