import { HOUR_MS, MINUTE_MS, roundNumber } from '@skipper/geo';
import { least, pairs, sum } from 'd3-array';
import type { pressureReadings } from '../../db/schema/weather';

export const TENDENCY_PERIOD_MS = 3 * HOUR_MS;
const BASELINE_TOLERANCE_MS = 30 * MINUTE_MS;
const MINIMUM_MEASURED_DURATION_MS = 1.5 * HOUR_MS;
/** An interval is abrupt when its change exceeds NOISE_HPA plus ABRUPT_RATE_HPA_PER_HOUR over its duration. */
const NOISE_HPA = 0.3;
const ABRUPT_RATE_HPA_PER_HOUR = 3;
/** Two logging intervals with scheduling delay. A longer abrupt change is a storm. */
const MAXIMUM_STEP_DURATION_MS = 40 * MINUTE_MS;

export type PressureReading = typeof pressureReadings.$inferSelect;
export type PressureTrend = 'steady' | `${'falling' | 'rising'}${' slowly' | '' | ' fast'}`;

export interface Tendency {
  readonly trend: PressureTrend;
  /** The change in TENDENCY_PERIOD_MS, rounded to 0.1 hPa. */
  readonly changeHpa: number;
  readonly hasExcludedStep: boolean;
}

interface Segment {
  changeHpa: number;
  durationMs: number;
  /** The sign of an abrupt change, otherwise 0. */
  readonly abruptSign: number;
}

export function classifyTrend(changeHpa: number): PressureTrend {
  // Round before comparing: in binary floating point, 1025.1 - 1022.1 < 3.
  const magnitudeHpa = roundNumber(Math.abs(changeHpa), 1);
  const direction = changeHpa < 0 ? 'falling' : 'rising';
  if (magnitudeHpa >= 3) return `${direction} fast`;
  if (magnitudeHpa >= 1.5) return direction;
  return magnitudeHpa >= 0.5 ? `${direction} slowly` : 'steady';
}

/** Merges consecutive intervals that have the same abruptSign. */
function splitIntoSegments(readings: readonly PressureReading[]): Segment[] {
  const segments: Segment[] = [];
  for (const [previous, next] of pairs(readings)) {
    const changeHpa = next.pressureHpa - previous.pressureHpa;
    const durationMs = next.timestampMs - previous.timestampMs;
    const isAbrupt = Math.abs(changeHpa) > NOISE_HPA + (ABRUPT_RATE_HPA_PER_HOUR * durationMs) / HOUR_MS;
    const abruptSign = isAbrupt ? Math.sign(changeHpa) : 0;
    const segment = segments.at(-1);
    if (segment?.abruptSign === abruptSign) {
      segment.changeHpa += changeHpa;
      segment.durationMs += durationMs;
    } else {
      segments.push({ changeHpa, durationMs, abruptSign });
    }
  }
  return segments;
}

/**
 * Returns the tendency at the last of readings, which are in time order, from the readings of the same source. Short
 * abrupt changes are changes of height and are excluded. Returns null without a reading from about 3 h earlier.
 */
export function computeTendency(readings: readonly PressureReading[]): Tendency | null {
  const latest = readings.at(-1);
  if (!latest) return null;
  const sourceReadings = readings.filter(({ source }) => source === latest.source);
  const getDeviationMs = ({ timestampMs }: PressureReading): number =>
    Math.abs(latest.timestampMs - TENDENCY_PERIOD_MS - timestampMs);
  const baseline = least(sourceReadings, getDeviationMs);
  if (!baseline || getDeviationMs(baseline) > BASELINE_TOLERANCE_MS) return null;

  const segments = splitIntoSegments(sourceReadings.slice(sourceReadings.indexOf(baseline)));
  const measured = segments.filter(
    ({ abruptSign, durationMs }) => !abruptSign || durationMs > MAXIMUM_STEP_DURATION_MS,
  );
  const measuredDurationMs = sum(measured, (segment) => segment.durationMs);
  if (measuredDurationMs < MINIMUM_MEASURED_DURATION_MS) return null;
  const measuredChangeHpa = sum(measured, (segment) => segment.changeHpa);
  const changeHpa = roundNumber((measuredChangeHpa * TENDENCY_PERIOD_MS) / measuredDurationMs, 1);
  return { changeHpa, trend: classifyTrend(changeHpa), hasExcludedStep: measured.length < segments.length };
}
