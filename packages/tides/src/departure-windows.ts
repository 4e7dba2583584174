import { MINUTE_MS, type TimeRange } from '@skipper/geo';
import { clipRange, mergeRanges, padRange, subtractRanges } from './time-ranges';

/** Each range includes both ends. Any other time is excluded. */
export interface Availability {
  readonly windows: readonly TimeRange[];
  readonly unknownRanges: readonly TimeRange[];
}

export interface DepartureConstraint {
  /** The time from departure until the constraint applies. */
  readonly offsetMs: number;
  findSchedule(range: TimeRange): Availability;
}

/** All ranges hold departure times, in whole minutes. */
export interface DepartureWindows<Constraint> extends Availability {
  /** The departure times that each constraint allows by itself. */
  readonly rows: readonly (Availability & { readonly constraint: Constraint })[];
  /** A minimal set that excludes every departure. Empty when a window or an unknown range exists. */
  readonly blockingConstraints: readonly Constraint[];
}

const isNonEmpty = ({ startMs, endMs }: TimeRange): boolean => startMs < endMs;

/** Returns half-open ranges of the whole minutes that fall in ranges after offsetMs is added. */
function convertToHalfOpen(ranges: readonly TimeRange[], offsetMs: number): TimeRange[] {
  return ranges
    .map(({ startMs, endMs }) => ({
      startMs: Math.ceil((startMs - offsetMs) / MINUTE_MS) * MINUTE_MS,
      endMs: (Math.floor((endMs - offsetMs) / MINUTE_MS) + 1) * MINUTE_MS,
    }))
    .filter(isNonEmpty);
}

function convertToInclusive(ranges: readonly TimeRange[]): TimeRange[] {
  return ranges.filter(isNonEmpty).map(({ startMs, endMs }) => ({ startMs, endMs: endMs - MINUTE_MS }));
}

/** A departure is in a window when it meets every constraint, and unknown when only missing data prevents that. */
export function findDepartureWindows<Constraint extends DepartureConstraint>(
  constraints: readonly Constraint[],
  range: TimeRange,
): DepartureWindows<Constraint> {
  const [bounds] = convertToHalfOpen([range], 0);
  if (!bounds) throw new RangeError(`range must hold a whole minute, received ${range.startMs} to ${range.endMs}`);
  const invertRanges = (ranges: readonly TimeRange[]): TimeRange[] => subtractRanges(bounds, ranges);
  const createAvailability = (openRanges: TimeRange[], closedRanges: TimeRange[]): Availability => ({
    windows: convertToInclusive(mergeRanges(openRanges).map((openRange) => clipRange(openRange, bounds))),
    unknownRanges: convertToInclusive(invertRanges([...openRanges, ...closedRanges])),
  });

  const entries = constraints.map((constraint) => {
    const { offsetMs } = constraint;
    const arrivalRange = { startMs: range.startMs + offsetMs, endMs: range.endMs + offsetMs };
    const { windows, unknownRanges } = constraint.findSchedule(padRange(arrivalRange, MINUTE_MS));
    const openRanges = convertToHalfOpen(windows, offsetMs);
    const closedRanges = invertRanges([...openRanges, ...convertToHalfOpen(unknownRanges, offsetMs)]);
    return { constraint, openRanges, closedRanges };
  });

  const listClosedRanges = (subset: typeof entries): TimeRange[] => subset.flatMap(({ closedRanges }) => closedRanges);
  const isBlocking = (subset: typeof entries): boolean => invertRanges(listClosedRanges(subset)).length === 0;
  function findBlockingEntries(): typeof entries {
    if (!isBlocking(entries)) return [];
    const closedEntry = entries.find((entry) => isBlocking([entry]));
    if (closedEntry) return [closedEntry];
    return entries.reduce((subset, entry) => {
      const remainder = subset.filter((other) => other !== entry);
      return isBlocking(remainder) ? remainder : subset;
    }, entries);
  }

  const commonOpenRanges = invertRanges(entries.flatMap(({ openRanges }) => invertRanges(openRanges)));
  return {
    ...createAvailability(commonOpenRanges, listClosedRanges(entries)),
    rows: entries.map(({ constraint, openRanges, closedRanges }) => ({
      constraint,
      ...createAvailability(openRanges, closedRanges),
    })),
    blockingConstraints: findBlockingEntries().map(({ constraint }) => constraint),
  };
}
