import { clampNumber, type TimeRange } from '@skipper/geo';
import { extent, ticks } from 'd3-array';
import { Fragment, type ReactNode } from 'react';
import { Line, Rect } from 'react-native-svg';
import { SvgDot } from '../drawing/SvgDot';
import { estimateLabelWidthDp, SvgLabel } from '../drawing/SvgLabel';
import { useTheme } from '../theme/theme';
import { STROKE_WIDTH_DP } from '../theme/tokens';
import type { ChartPanel, ChartScales } from './chart-types';
import { SeriesPath } from './SeriesPath';

const MAXIMUM_GRID_LINE_COUNT = 4;
const MINIMUM_GRID_SPACING_DP = 24;

function findGridValues({ topDp, bottomDp, scaleValue }: ChartScales): number[] {
  const invertScale = (yDp: number): number => (yDp - scaleValue(0)) / (scaleValue(1) - scaleValue(0));
  const [minimum = 0, maximum = 0] = extent([invertScale(topDp + 7), invertScale(bottomDp - 7)]);
  const maximumCount = Math.min(MAXIMUM_GRID_LINE_COUNT, (bottomDp - topDp) / MINIMUM_GRID_SPACING_DP);
  return [4, 3, 2, 1].map((count) => ticks(minimum, maximum, count)).find(({ length }) => length <= maximumCount) ?? [];
}

interface PanelPlotProps {
  readonly panel: ChartPanel;
  readonly scales: ChartScales;
  readonly nightIntervals?: readonly TimeRange[];
  readonly hasLimitLabelsOutside?: boolean;
}

export function PanelPlot({ panel, scales, nightIntervals = [], hasLimitLabelsOutside }: PanelPlotProps): ReactNode {
  const { colors } = useTheme();
  const { leftDp, rightDp, topDp, scaleTime, scaleValue } = scales;
  const clampTime = (timestampMs: number, marginDp = 0): number =>
    clampNumber(scaleTime(timestampMs), leftDp + marginDp, rightDp - marginDp);
  const getLabelOffsetDp = (value: number): number => (scaleValue(value) - topDp < 20 ? 12 : -11);
  const getLineProps = (value: number): object => ({
    x1: leftDp,
    x2: rightDp,
    y1: scaleValue(value),
    y2: scaleValue(value),
  });
  return (
    <>
      {nightIntervals.map(({ startMs, endMs }) => (
        <Rect
          key={startMs}
          x={clampTime(startMs)}
          y={topDp}
          width={clampTime(endMs) - clampTime(startMs)}
          height={panel.heightDp}
          fill={colors.chartNight}
        />
      ))}
      {panel.formatGridValue &&
        findGridValues(scales).map((value) => (
          <Fragment key={value}>
            <Line {...getLineProps(value)} stroke={colors.divider} strokeWidth={STROKE_WIDTH_DP.grid} />
            <SvgLabel x={leftDp - 6} y={scaleValue(value)} align="right" text={panel.formatGridValue?.(value) ?? ''} />
          </Fragment>
        ))}
      {panel.renderUnderlay?.(scales)}
      {panel.series.map((series, index) => (
        <SeriesPath key={index} series={series} scales={scales} />
      ))}
      {panel.limits?.map(({ value, label, color = 'textSecondary' }) => (
        <Fragment key={label}>
          <Line
            {...getLineProps(value)}
            stroke={colors[color]}
            strokeWidth={STROKE_WIDTH_DP.threshold}
            strokeDasharray="5 5"
          />
          <SvgLabel
            x={hasLimitLabelsOutside ? rightDp + 10 : leftDp + 4}
            y={scaleValue(value) + (hasLimitLabelsOutside ? 0 : getLabelOffsetDp(value))}
            align="left"
            weight="strong"
            color={color}
            text={label}
          />
        </Fragment>
      ))}
      {panel.markers?.map(({ timestampMs, value, label, isLabelBelow, color }) => (
        <Fragment key={timestampMs}>
          <SvgDot x={scaleTime(timestampMs)} y={scaleValue(value)} color={color ?? panel.series[0]?.color} />
          <SvgLabel
            x={clampTime(timestampMs, estimateLabelWidthDp(label) / 2)}
            y={scaleValue(value) + (isLabelBelow ? 18 : -18)}
            weight="bold"
            color="text"
            text={label}
          />
        </Fragment>
      ))}
    </>
  );
}
