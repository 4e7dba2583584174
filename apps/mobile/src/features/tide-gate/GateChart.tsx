import { clampNumber, METERS_PER_LENGTH_UNIT, type TimeRange } from '@skipper/geo';
import {
  clipRange,
  computeLimitHeightM,
  CURVE_STEP_MS,
  type GateCondition,
  type GateWindow,
  type TideSource,
} from '@skipper/tides';
import { extent, greatest } from 'd3-array';
import { area } from 'd3-shape';
import type { ReactNode } from 'react';
import { Path, Rect } from 'react-native-svg';
import { createExtremeMarkers, useTidePoints } from '../../components/tides/curve-points';
import { formatLimitHeight } from '../../components/tides/gate-text';
import type { SelectedDay } from '../../components/tides/use-selected-day';
import { formatCount } from '../../format/plural';
import { useNightIntervals } from '../../hooks/use-night-intervals';
import type { ChartPanel, ChartPoint, ChartScales } from '../../ui/charts/chart-types';
import { TimeChart } from '../../ui/charts/TimeChart';
import { SvgLabel } from '../../ui/drawing/SvgLabel';
import { useTheme } from '../../ui/theme/theme';
import { useUnits } from '../../ui/units';

const BAR_HEIGHT_DP = 10;
/** Keeps the limit's label 2.5 hours from the chart's edges and from the line that marks the present time. */
const LABEL_MARGIN_SAMPLE_COUNT = 30;
const LINE_HEIGHT_DP = 16;

interface GateChartProps {
  readonly source: TideSource;
  readonly condition: GateCondition | null;
  readonly windows: readonly GateWindow[];
  readonly day: SelectedDay;
}

export function GateChart({ source, condition, windows, day: { range, nowMs } }: GateChartProps): ReactNode {
  const units = useUnits();
  const { colors } = useTheme();
  const points = useTidePoints(source, range);
  const nightIntervals = useNightIntervals(source.station, range);
  const isInWindow = ({ timestampMs }: ChartPoint, { startMs, endMs }: TimeRange): boolean =>
    startMs <= timestampMs && timestampMs <= endMs;
  const openPoints = points.map((point) =>
    windows.some((window) => isInWindow(point, window)) ? point : { ...point, value: null },
  );
  const limit =
    condition && condition.kind !== 'rule'
      ? {
          value: computeLimitHeightM(condition, source.allowanceM) / METERS_PER_LENGTH_UNIT[units.preferences.length],
          labelLines: [
            formatLimitHeight(units, condition, source.allowanceM),
            condition.kind === 'depth' ? 'needed' : 'at most',
          ],
        }
      : null;

  function renderOpenArea({ scaleTime, scaleValue, bottomDp }: ChartScales): ReactNode {
    const generateArea = area<ChartPoint>(
      (point) => scaleTime(point.timestampMs),
      limit ? scaleValue(limit.value) : bottomDp,
      (point) => scaleValue(point.value ?? 0),
    ).defined((point) => point.value !== null);
    return <Path d={generateArea.digits(1)(openPoints) ?? ''} fill={colors.instrumentOk} fillOpacity={0.35} />;
  }

  /** Labels the limit on the side away from the curve, at the time when the curve is furthest from it. */
  function renderLimitLabel({ scaleTime, scaleValue, topDp, bottomDp }: ChartScales): ReactNode {
    if (!limit) return null;
    const getOffset = ({ value }: ChartPoint): number => (value ?? limit.value) - limit.value;
    const anchor = greatest(points.slice(LABEL_MARGIN_SAMPLE_COUNT, -LABEL_MARGIN_SAMPLE_COUNT), (point: ChartPoint) =>
      Math.abs(point.timestampMs - nowMs) < LABEL_MARGIN_SAMPLE_COUNT * CURVE_STEP_MS ? -1 : Math.abs(getOffset(point)),
    );
    if (!anchor) return null;
    const sideOffsetDp = getOffset(anchor) > 0 ? 12 : -12 - LINE_HEIGHT_DP;
    const firstLineDp = clampNumber(scaleValue(limit.value) + sideOffsetDp, topDp, bottomDp - 1.5 * LINE_HEIGHT_DP);
    return limit.labelLines.map((text, index) => (
      <SvgLabel
        key={text}
        x={scaleTime(anchor.timestampMs)}
        y={firstLineDp + index * LINE_HEIGHT_DP}
        weight={index === 0 ? 'bold' : 'regular'}
        color="text"
        text={text}
      />
    ));
  }

  function renderWindowBar({ scaleTime, bottomDp }: ChartScales): ReactNode {
    return [range, ...windows].map((barRange, index) => {
      const { startMs, endMs } = clipRange(barRange, range);
      return (
        <Rect
          key={index}
          x={scaleTime(startMs)}
          y={bottomDp - BAR_HEIGHT_DP}
          width={Math.max(2, scaleTime(endMs) - scaleTime(startMs))}
          height={BAR_HEIGHT_DP}
          rx={BAR_HEIGHT_DP / 2}
          fill={index === 0 ? colors.divider : colors.ok}
        />
      );
    });
  }

  const [lowestValue = 0, highestValue = 0] = extent([...points, limit], (item) => item?.value);
  const curvePanel: ChartPanel = {
    heightDp: 140,
    series: [
      { points, color: 'outline', style: 'solid' },
      { points: openPoints, color: 'ok', style: 'solid' },
    ],
    renderUnderlay: (scales) => (
      <>
        {renderOpenArea(scales)}
        {renderLimitLabel(scales)}
      </>
    ),
    ...(limit
      ? { limits: [{ value: limit.value, label: '' }], minimumSpan: 1.25 * (highestValue - lowestValue) }
      : createExtremeMarkers(units, source.findExtremes(range), source.timeZone)),
  };
  return (
    <TimeChart
      label={`Tide curve for ${source.name}, with ${formatCount(windows.length, 'passable window')}`}
      {...range}
      timeZone={source.timeZone}
      nowMs={nowMs}
      nightIntervals={nightIntervals}
      panels={[curvePanel, { heightDp: BAR_HEIGHT_DP + 4, series: [], renderUnderlay: renderWindowBar }]}
    />
  );
}
