import type { TimeRange } from '@skipper/geo';
import { bisector, extent } from 'd3-array';
import type { ChartPanel, ChartPoint, ChartScales } from './chart-types';

const DOT_CLEARANCE_DP = 8;
const LABEL_CLEARANCE_DP = 28;
const pointBisector = bisector((point: ChartPoint) => point.timestampMs);

export function createChartScales(
  panel: ChartPanel,
  frame: TimeRange & Pick<ChartScales, 'leftDp' | 'rightDp' | 'topDp'>,
): ChartScales {
  const { startMs, endMs, leftDp, rightDp, topDp } = frame;
  const { series, limits = [], markers = [], includedValues = [], minimumSpan = 0 } = panel;
  const values = [...series.flatMap(({ points }) => points), ...limits].map(({ value }) => value ?? NaN);
  const [minimum = 0, maximum = 0] = extent([...values, ...includedValues]);
  const span = Math.max(maximum - minimum, minimumSpan) || 1;
  const lowestValue = includedValues.includes(minimum) ? minimum : (minimum + maximum - span) / 2;
  const bottomDp = topDp + panel.heightDp;
  const highestDp = topDp + (markers.some((marker) => !marker.isLabelBelow) ? LABEL_CLEARANCE_DP : DOT_CLEARANCE_DP);
  const lowestDp = bottomDp - (markers.some((marker) => marker.isLabelBelow) ? LABEL_CLEARANCE_DP : DOT_CLEARANCE_DP);
  return {
    ...frame,
    bottomDp,
    scaleTime: (timestampMs) => leftDp + ((timestampMs - startMs) / (endMs - startMs || 1)) * (rightDp - leftDp),
    scaleValue: (value) => lowestDp + ((value - lowestValue) / span) * (highestDp - lowestDp),
  };
}

/** Returns null outside the series and in a gap. */
export function interpolateSeries(points: readonly ChartPoint[], timestampMs: number): number | null {
  const index = pointBisector.left(points, timestampMs);
  const [before, after] = [points[index - 1], points[index]];
  if (after?.timestampMs === timestampMs) return after.value;
  if (!before || !after || before.value === null || after.value === null) return null;
  const fraction = (timestampMs - before.timestampMs) / (after.timestampMs - before.timestampMs);
  return before.value + fraction * (after.value - before.value);
}

/** Inserts a gap wherever consecutive points are more than maximumIntervalMs apart. */
export function insertGaps(points: readonly ChartPoint[], maximumIntervalMs: number): ChartPoint[] {
  return points.flatMap((point, index) => {
    const intervalMs = point.timestampMs - (points[index - 1]?.timestampMs ?? point.timestampMs);
    return intervalMs > maximumIntervalMs ? [{ timestampMs: point.timestampMs - 1, value: null }, point] : [point];
  });
}
