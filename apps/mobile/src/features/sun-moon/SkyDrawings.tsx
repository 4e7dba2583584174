import type { TimeRange } from '@skipper/geo';
import type { LightBand, MoonDay } from '@skipper/geo/astronomy';
import type { ReactNode } from 'react';
import Svg, { Circle, Path, Rect } from 'react-native-svg';
import { createChartScales } from '../../ui/charts/chart-scales';
import { CursorBadge, TimeLine } from '../../ui/charts/ChartCursor';
import { TimeAxis } from '../../ui/charts/TimeAxis';
import { Drawing } from '../../ui/drawing/Drawing';
import { useTheme } from '../../ui/theme/theme';

const BAND_TOP_DP = 27;
const BAND_HEIGHT_DP = 36;
const LIGHT_OPACITIES = { day: 1, civil: 0.55, nautical: 0.28, night: 0.07 } as const;
const MOON_RADIUS = 48;

/** For the dark instrument surface. */
export function DaylightBand(props: {
  day: TimeRange;
  bands: readonly LightBand[];
  nowMs: number;
  timeZone: string;
}): ReactNode {
  const { day, bands, nowMs, timeZone } = props;
  const { colors } = useTheme();
  return (
    <Drawing label="The day’s light, from night through twilight to daylight" style={{ height: 88 }}>
      {({ widthDp }) => {
        const scales = createChartScales(
          { heightDp: BAND_HEIGHT_DP, series: [] },
          { ...day, leftDp: 0, rightDp: widthDp, topDp: BAND_TOP_DP },
        );
        return (
          <>
            {bands.map(({ startMs, endMs, level }) => (
              <Rect
                key={startMs}
                x={scales.scaleTime(startMs)}
                y={BAND_TOP_DP}
                width={scales.scaleTime(endMs) - scales.scaleTime(startMs)}
                height={BAND_HEIGHT_DP}
                fill={colors.warningLine}
                fillOpacity={LIGHT_OPACITIES[level]}
              />
            ))}
            {nowMs >= day.startMs && nowMs < day.endMs && (
              <>
                <TimeLine scales={scales} timestampMs={nowMs} />
                <CursorBadge scales={scales} timestampMs={nowMs} text="Now" />
              </>
            )}
            <TimeAxis scales={scales} y={scales.bottomDp + 15} timeZone={timeZone} />
          </>
        );
      }}
    </Drawing>
  );
}

export function MoonDisc({ moon, sizeDp }: { moon: MoonDay; sizeDp: number }): ReactNode {
  const { colors } = useTheme();
  // The terminator is half an ellipse, which bulges away from the lit limb once over half the disc is lit.
  const terminatorRadius = MOON_RADIUS * (2 * moon.illuminatedFraction - 1);
  const limb = `M0 ${-MOON_RADIUS}A${MOON_RADIUS} ${MOON_RADIUS} 0 0 1 0 ${MOON_RADIUS}`;
  const terminator = `A${Math.abs(terminatorRadius).toFixed(1)} ${MOON_RADIUS} 0 0 ${terminatorRadius > 0 ? 1 : 0} 0 ${-MOON_RADIUS}`;
  return (
    <Svg width={sizeDp} height={sizeDp} viewBox="-52 -52 104 104" style={{ flexShrink: 0 }}>
      <Circle r={MOON_RADIUS + 2} fill={colors.instrument} stroke={colors.outline} />
      <Path
        d={limb + terminator}
        fill={colors.onInstrument}
        transform={`rotate(${moon.illuminatedSide === 'right' ? 0 : 180})`}
      />
    </Svg>
  );
}
