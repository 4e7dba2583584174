import type { ReactNode } from 'react';
import Svg, { Path } from 'react-native-svg';
import { CompassTicks } from '../../ui/drawing/CompassTicks';
import { formatTransform, type Point } from '../../ui/drawing/geometry';
import { useTheme, type ColorName } from '../../ui/theme/theme';

/** One unit long, pointing south. */
const ARROW_PATH = 'M0 .55L-.34-.45L0-.22L.34-.45Z';

interface WindArrowProps {
  readonly windFromDeg: number | null;
  readonly sizeDp: number;
  readonly color?: ColorName;
}

/** An SVG element that points downwind. */
export function WindArrow({ x, y, windFromDeg, sizeDp, color = 'text' }: WindArrowProps & Point): ReactNode {
  const { colors } = useTheme();
  if (windFromDeg === null) return null;
  return (
    <Path
      d={ARROW_PATH}
      fill={colors[color]}
      transform={`${formatTransform({ x, y }, windFromDeg)} scale(${sizeDp})`}
    />
  );
}

export function WindIcon({ sizeDp, hasCompass, ...props }: WindArrowProps & { hasCompass?: boolean }): ReactNode {
  return (
    <Svg
      width={sizeDp}
      height={sizeDp}
      viewBox={`${-sizeDp / 2} ${-sizeDp / 2} ${sizeDp} ${sizeDp}`}
      style={{ flexShrink: 0 }}
    >
      {hasCompass && <CompassTicks radiusDp={sizeDp / 2 - 8} />}
      <WindArrow x={0} y={0} sizeDp={sizeDp * (hasCompass ? 0.48 : 0.85)} {...props} />
    </Svg>
  );
}
