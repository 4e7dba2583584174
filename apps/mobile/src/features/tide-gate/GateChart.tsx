import { METERS_PER_LENGTH_UNIT, type TimeRange } from '@skipper/geo';
import { clipRange, computeLimitHeightM, type GateCondition, type GateWindow, type TideSource } from '@skipper/tides';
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
import { useTheme } from '../../ui/theme/theme';
import { useUnits } from '../../ui/units';

const BAR_HEIGHT_DP = 10;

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
          label: `${formatLimitHeight(units, condition, source.allowanceM)} ${condition.kind === 'depth' ? 'needed' : 'at most'}`,
          color: 'text' as const,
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

  const curvePanel: ChartPanel = {
    heightDp: 130,
    series: [
      { points, color: 'outline', style: 'solid' },
      { points: openPoints, color: 'ok', style: 'solid' },
    ],
    renderUnderlay: renderOpenArea,
    ...(limit ? { limits: [limit] } : createExtremeMarkers(units, source.findExtremes(range), source.timeZone)),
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
