import { clampNumber } from '@skipper/geo';
import type { ReactNode } from 'react';
import { Circle, G, Path } from 'react-native-svg';
import { formatTransform, type Point } from '../drawing/geometry';
import { SvgDot } from '../drawing/SvgDot';
import { useTheme, type ColorName } from '../theme/theme';

const HULL_PATH = 'M0-14C5-8 6.5 0 5 14H-5C-6.5 0-5-8 0-14Z';
const HULL_LENGTH_DP = 28;

interface BoatMarkerProps {
  readonly point: Point;
  /** A dot is drawn when the heading is unknown. */
  readonly headingDeg: number | null;
  readonly lengthDp?: number;
  readonly accuracyDp?: number;
  readonly color?: ColorName;
}

export function BoatMarker(props: BoatMarkerProps): ReactNode {
  const { point, headingDeg, lengthDp = HULL_LENGTH_DP, accuracyDp = 0, color = 'text' } = props;
  const { colors } = useTheme();
  const scale = clampNumber(lengthDp / HULL_LENGTH_DP, 0.8, 8);
  return (
    <G transform={formatTransform(point, headingDeg ?? 0)}>
      <Circle r={accuracyDp} fill={colors[color]} fillOpacity={0.15} />
      {headingDeg === null ? (
        <SvgDot x={0} y={0} color={color} />
      ) : (
        <Path
          d={HULL_PATH}
          transform={`scale(${scale.toFixed(2)})`}
          fill={colors[color]}
          stroke={colors.background}
          strokeWidth={1.5 / scale}
        />
      )}
    </G>
  );
}
