import { DAY_MS, HOUR_MS, MINUTE_MS, type TimeRange } from '@skipper/geo';
import {
  assertValidRange,
  createCurveGrid,
  CURVE_STEP_MS,
  filterEvents,
  interpolateEvents,
  interpolateHalfCosine,
  type Curve,
  type CurveGrid,
} from './curve';
import { dropMinorPairs, type TideExtreme } from './extremes';
import { findRoots } from './harmonics/roots';
import { sampleHarmonicCurve } from './harmonics/sampling';
import { evaluateSeries, getYearSeries } from './harmonics/year-series';
import type { TideOffsets, TideStation } from './stations/types';
import { padRange } from './time-ranges';

/** Exceeds the largest time offset plus the length of a chain of minor pairs. */
const SCAN_PADDING_MS = 24 * HOUR_MS;

function applyOffsets(extremes: readonly TideExtreme[], offsets: TideOffsets): TideExtreme[] {
  const [highTimeMin, lowTimeMin, highHeight, lowHeight, heightType] = offsets;
  return extremes.map(({ timestampMs, heightM, type }) => {
    const heightOffset = type === 'high' ? highHeight : lowHeight;
    return {
      timestampMs: timestampMs + (type === 'high' ? highTimeMin : lowTimeMin) * MINUTE_MS,
      heightM: heightType === 'ratio' ? heightM * heightOffset : heightM + heightOffset,
      type,
    };
  });
}

function scanExtremes(station: TideStation, range: TimeRange): TideExtreme[] {
  const extremes = findRoots(station, 'turning-point', padRange(range, SCAN_PADDING_MS)).map(
    ({ timestampMs, value, isDescending }): TideExtreme => ({
      timestampMs,
      heightM: value,
      type: isDescending ? 'high' : 'low',
    }),
  );
  return dropMinorPairs(station.offsets ? applyOffsets(extremes, station.offsets) : extremes);
}

function sampleSubordinateCurve(station: TideStation, grid: CurveGrid): Curve {
  const range = { startMs: grid.startMs, endMs: grid.startMs + grid.sampleCount * CURVE_STEP_MS };
  return interpolateEvents(scanExtremes(station, padRange(range, DAY_MS)), grid, (previous, next, fraction) =>
    interpolateHalfCosine(previous.heightM, next.heightM, fraction),
  );
}

/** Returns the high and low waters in [startMs, endMs), alternating and in time order. */
export function findTideExtremes(station: TideStation, startMs: number, endMs: number): TideExtreme[] {
  const range = { startMs, endMs };
  assertValidRange(range);
  return filterEvents(scanExtremes(station, range), range);
}

/** Returns the height above the station's chart datum. */
export function predictHeightM(station: TideStation, timestampMs: number): number {
  if (!station.offsets) return evaluateSeries(getYearSeries(station, timestampMs), timestampMs);
  const heightM = sampleSubordinateCurve(station, { startMs: timestampMs, sampleCount: 1 }).values[0];
  if (typeof heightM !== 'number') {
    throw new RangeError(`station ${station.id} has no extremes around timestampMs=${timestampMs}`);
  }
  return heightM;
}

export function sampleTideCurve(station: TideStation, range: TimeRange): Curve {
  return (station.offsets ? sampleSubordinateCurve : sampleHarmonicCurve)(station, createCurveGrid(range));
}
