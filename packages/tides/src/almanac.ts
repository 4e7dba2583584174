import {
  formatClockTime,
  formatDate,
  getUtcOffsetMin,
  HOUR_MS,
  InputError,
  MINUTE_MS,
  roundToMinuteMs,
  type TimeRange,
} from '@skipper/geo';
import { interpolateEvents, interpolateHalfCosine, sortEvents, type Curve, type CurveGrid } from './curve';
import type { ExtremeType, TideExtreme } from './extremes';
import { mergeRanges } from './time-ranges';

const TABLE_PERIOD_MIN = 12 * 60;
const MINIMUM_INTERVAL_MS = HOUR_MS;
/** Above the rise or fall of a diurnal tide, and below the interval that an omitted high and low water leave. */
const MAXIMUM_INTERVAL_MS = 15 * HOUR_MS;
/** Two high waters, or two low waters, are further apart than this, except in a double tide. */
export const MINIMUM_CYCLE_MS = 7 * HOUR_MS;

/** One half of a secondary port's table: the columns for high water, or those for low water. */
export interface PortDifferences {
  /** Minutes after midnight at the standard port, without summer time. Each column also applies 12 hours later. */
  readonly firstTimeMin: number;
  readonly firstDifferenceMin: number;
  readonly secondTimeMin: number;
  readonly secondDifferenceMin: number;
  /** MHWS or MLWS at the standard port. */
  readonly springHeightM: number;
  readonly springDifferenceM: number;
  /** MHWN or MLWN at the standard port. */
  readonly neapHeightM: number;
  readonly neapDifferenceM: number;
}

export type SecondaryPort = Readonly<Record<ExtremeType, PortDifferences>>;

export interface Almanac {
  readonly name: string;
  /** The zone in which results are shown. */
  readonly timeZone: string;
  /** The zone in which the times were typed. */
  readonly tableTimeZone: string;
  /** At the standard port, in any order. */
  readonly extremes: readonly TideExtreme[];
  readonly secondaryPort: SecondaryPort | null;
}

const wrapTableTimeMin = (timeMin: number): number =>
  ((timeMin % TABLE_PERIOD_MIN) + TABLE_PERIOD_MIN) % TABLE_PERIOD_MIN;

function getStandardOffsetMin(timestampMs: number, timeZone: string): number {
  const year = new Date(timestampMs).getUTCFullYear();
  return Math.min(getUtcOffsetMin(Date.UTC(year, 0), timeZone), getUtcOffsetMin(Date.UTC(year, 6), timeZone));
}

function applyDifferences(
  { timestampMs, heightM, type }: TideExtreme,
  table: PortDifferences,
  tableTimeZone: string,
): TideExtreme {
  const clockTimeMin = timestampMs / MINUTE_MS + getStandardOffsetMin(timestampMs, tableTimeZone);
  const elapsedMin = wrapTableTimeMin(clockTimeMin - table.firstTimeMin);
  const spanMin = wrapTableTimeMin(table.secondTimeMin - table.firstTimeMin);
  const timeFraction =
    elapsedMin <= spanMin ? elapsedMin / spanMin : (TABLE_PERIOD_MIN - elapsedMin) / (TABLE_PERIOD_MIN - spanMin);
  const differenceMin =
    table.firstDifferenceMin + (table.secondDifferenceMin - table.firstDifferenceMin) * timeFraction;
  const springFraction = (heightM - table.neapHeightM) / (table.springHeightM - table.neapHeightM);
  return {
    timestampMs: roundToMinuteMs(timestampMs + differenceMin * MINUTE_MS),
    heightM: heightM + table.neapDifferenceM + (table.springDifferenceM - table.neapDifferenceM) * springFraction,
    type,
  };
}

/** Returns the extremes at the skipper's port. almanac must have passed validateAlmanac. */
export function computeAlmanacExtremes({ extremes, secondaryPort, tableTimeZone }: Almanac): TideExtreme[] {
  return sortEvents(extremes).map((extreme) =>
    secondaryPort ? applyDifferences(extreme, secondaryPort[extreme.type], tableTimeZone) : extreme,
  );
}

function describePairFault(previous: TideExtreme, next: TideExtreme): string | null {
  const intervalMs = next.timestampMs - previous.timestampMs;
  if (previous.type === next.type) return intervalMs < MINIMUM_CYCLE_MS ? 'are too close together' : null;
  if (intervalMs < MINIMUM_INTERVAL_MS) return 'are less than an hour apart';
  const rangeM = (next.heightM - previous.heightM) * (next.type === 'high' ? 1 : -1);
  return rangeM > 0 ? null : 'don’t fit: the high water must be the higher one';
}

function validateSequence(extremes: readonly TideExtreme[], timeZone: string, messagePrefix: string): void {
  const describeExtreme = ({ type, timestampMs }: TideExtreme): string =>
    `${type} water at ${formatClockTime(timestampMs, timeZone)} on ${formatDate(timestampMs, timeZone)}`;
  extremes.forEach((next, index) => {
    const previous = extremes[index - 1];
    const fault = previous && describePairFault(previous, next);
    if (fault)
      throw new InputError(`${messagePrefix} ${describeExtreme(previous)} and the ${describeExtreme(next)} ${fault}.`);
  });
}

/** Throws InputError, which names the entries that cannot be right. */
export function validateAlmanac(almanac: Almanac): void {
  const { extremes, secondaryPort, tableTimeZone } = almanac;
  if (extremes.length === 0) throw new InputError('Enter at least one high or low water.');
  validateSequence(sortEvents(extremes), tableTimeZone, 'The');
  if (!secondaryPort) return;
  for (const [type, { firstTimeMin, secondTimeMin }] of Object.entries(secondaryPort)) {
    if (wrapTableTimeMin(secondTimeMin - firstTimeMin) === 0) {
      throw new InputError(`Take the two ${type} water times from different columns, such as 0000 and 0600.`);
    }
  }
  if (secondaryPort.high.springHeightM <= secondaryPort.high.neapHeightM)
    throw new InputError('MHWS must be higher than MHWN.');
  if (secondaryPort.low.springHeightM >= secondaryPort.low.neapHeightM)
    throw new InputError('MLWS must be lower than MLWN.');
  validateSequence(computeAlmanacExtremes(almanac), tableTimeZone, 'With these differences, the');
}

function areConsecutive(previous: TideExtreme, next: TideExtreme): boolean {
  return previous.type !== next.type && next.timestampMs - previous.timestampMs <= MAXIMUM_INTERVAL_MS;
}

/** Returns the ranges between consecutive extremes, both ends included. */
export function findAlmanacCoverage(extremes: readonly TideExtreme[]): TimeRange[] {
  return mergeRanges(
    extremes.flatMap((next, index) => {
      const previous = extremes[index - 1];
      return previous && areConsecutive(previous, next)
        ? { startMs: previous.timestampMs, endMs: next.timestampMs }
        : [];
    }),
  );
}

export function sampleAlmanacCurve(extremes: readonly TideExtreme[], grid: CurveGrid): Curve {
  return interpolateEvents(extremes, grid, (previous, next, fraction) =>
    areConsecutive(previous, next) || fraction === 0 || fraction === 1
      ? interpolateHalfCosine(previous.heightM, next.heightM, fraction)
      : null,
  );
}
