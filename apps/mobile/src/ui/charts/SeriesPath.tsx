import { area, curveMonotoneX } from 'd3-shape';
import { useId, type ReactNode } from 'react';
import { Defs, LinearGradient, Path, Stop } from 'react-native-svg';
import { useTheme } from '../theme/theme';
import { STROKE_WIDTH_DP } from '../theme/tokens';
import type { ChartPoint, ChartScales, ChartSeries } from './chart-types';

export function SeriesPath({ series, scales }: { series: ChartSeries; scales: ChartScales }): ReactNode {
  const { points, color = 'chartLine', style = 'filled' } = series;
  const stroke = useTheme().colors[color];
  const gradientId = useId();
  const generateArea = area<ChartPoint>(
    (point) => scales.scaleTime(point.timestampMs),
    scales.bottomDp,
    (point) => scales.scaleValue(point.value ?? 0),
  )
    .defined((point) => point.value !== null)
    .curve(curveMonotoneX)
    .digits(1);
  return (
    <>
      {style === 'filled' && (
        <>
          <Defs>
            <LinearGradient id={gradientId} x1="0" y1="0" x2="0" y2="1">
              <Stop offset="0" stopColor={stroke} stopOpacity={0.35} />
              <Stop offset="1" stopColor={stroke} stopOpacity={0.02} />
            </LinearGradient>
          </Defs>
          <Path d={generateArea(points) ?? ''} fill={`url(#${gradientId})`} />
        </>
      )}
      <Path
        d={generateArea.lineY1().digits(1)(points) ?? ''}
        fill="none"
        stroke={stroke}
        strokeWidth={STROKE_WIDTH_DP[style === 'dotted' ? 'icon' : 'series']}
        strokeDasharray={style === 'dotted' ? '1 5' : undefined}
        strokeLinecap="round"
        strokeLinejoin="round"
      />
    </>
  );
}
