import { getMoonIllumination, getMoonPosition, getMoonTimes } from 'suncalc';
import { getDayRange } from '../time/calendar';
import type { Position } from '../types';
import { DAY_MS, MINUTE_MS } from '../units';

const MOON_PHASE_NAMES = [
  'new',
  'waxing-crescent',
  'first-quarter',
  'waxing-gibbous',
  'full',
  'waning-gibbous',
  'last-quarter',
  'waning-crescent',
] as const;

/** The apparent altitude of the centre when the upper limb is on the horizon. */
const RISE_ALTITUDE_DEG = -0.35;

export type MoonPhaseName = (typeof MOON_PHASE_NAMES)[number];

export interface MoonPhase {
  /** 0 is new, 0.25 first quarter, 0.5 full and 0.75 last quarter. */
  readonly cycleFraction: number;
  readonly illuminatedFraction: number;
  readonly isWaxing: boolean;
}

/** The phase is that of the middle of the local day. A time is null when its event does not occur within the day. */
export interface MoonDay extends MoonPhase {
  readonly moonriseMs: number | null;
  readonly moonsetMs: number | null;
  readonly visibility: 'rises-or-sets' | 'always-up' | 'always-down';
  /** A principal phase is named only on the local day that contains its instant, as in an almanac. */
  readonly phaseName: MoonPhaseName;
  /** As seen from the hemisphere of the position. */
  readonly illuminatedSide: 'left' | 'right';
}

export function computeMoonPhase(timestampMs: number): MoonPhase {
  const { phase, fraction, waxing } = getMoonIllumination(new Date(timestampMs));
  return { cycleFraction: phase, illuminatedFraction: fraction, isWaxing: waxing };
}

function computeQuarterIndex(timestampMs: number): number {
  return Math.floor(computeMoonPhase(timestampMs).cycleFraction * 4);
}

export function computeMoonDay({ lat, lon }: Position, isoDate: string, timeZone: string): MoonDay {
  const { startMs, endMs } = getDayRange(isoDate, timeZone);
  const middayMs = (startMs + endMs) / 2;
  // getMoonTimes scans 24 hours from midnight at the given offset, so a 25-hour day requires two scans.
  const scans = (endMs - startMs > DAY_MS ? [startMs, endMs - DAY_MS] : [startMs]).map((scanStartMs) =>
    getMoonTimes(new Date(scanStartMs), lat, lon, -(scanStartMs % DAY_MS) / MINUTE_MS),
  );
  const findTimeMs = (eventName: 'rise' | 'set'): number | null =>
    scans.map((scan) => scan[eventName]?.getTime() ?? NaN).find((timestampMs) => timestampMs < endMs) ?? null;
  const moonriseMs = findTimeMs('rise');
  const moonsetMs = findTimeMs('set');
  const constantVisibility =
    getMoonPosition(new Date(middayMs), lat, lon).altitude > RISE_ALTITUDE_DEG ? 'always-up' : 'always-down';

  const phase = computeMoonPhase(middayMs);
  const quarterIndex = computeQuarterIndex(endMs);
  return {
    ...phase,
    moonriseMs,
    moonsetMs,
    visibility: moonriseMs === null && moonsetMs === null ? constantVisibility : 'rises-or-sets',
    phaseName: MOON_PHASE_NAMES[quarterIndex * 2 + (computeQuarterIndex(startMs) === quarterIndex ? 1 : 0)] ?? 'new',
    illuminatedSide: phase.isWaxing === lat >= 0 ? 'right' : 'left',
  };
}
