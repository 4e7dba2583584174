import { METERS_PER_LENGTH_UNIT, type TimeRange } from '@skipper/geo';
import { CURVE_STEP_MS, type Curve, type TideExtreme, type TideSource } from '@skipper/tides';
import { useMemo } from 'react';
import type { UnitFormatter } from '../../format/unit-formatter';
import type { ChartPanel, ChartPoint } from '../../ui/charts/chart-types';
import { useUnits } from '../../ui/units';
import { formatPredictedTime } from './tide-text';

/** storedUnitsPerUnit converts metres or knots to the displayed unit. */
export function convertCurveToPoints({ startMs, values }: Curve, storedUnitsPerUnit: number): ChartPoint[] {
  return values.map((value, index) => ({
    timestampMs: startMs + index * CURVE_STEP_MS,
    value: value === null ? null : value / storedUnitsPerUnit,
  }));
}

/** Returns the tide in the user's length unit. The caller memoizes range. */
export function useTidePoints(source: TideSource, range: TimeRange): ChartPoint[] {
  const metersPerUnit = METERS_PER_LENGTH_UNIT[useUnits().preferences.length];
  return useMemo(() => convertCurveToPoints(source.sampleCurve(range), metersPerUnit), [source, range, metersPerUnit]);
}

/** includedValues keeps an almanac entry that has no curve beside it inside the panel. */
export function createExtremeMarkers(
  units: UnitFormatter,
  extremes: readonly TideExtreme[],
  timeZone: string,
): Pick<ChartPanel, 'markers' | 'includedValues'> {
  const markers = extremes.map(({ timestampMs, heightM, type }) => ({
    timestampMs,
    value: heightM / METERS_PER_LENGTH_UNIT[units.preferences.length],
    label: formatPredictedTime(timestampMs, timeZone),
    isLabelBelow: type === 'low',
  }));
  return { markers, includedValues: markers.map(({ value }) => value) };
}
