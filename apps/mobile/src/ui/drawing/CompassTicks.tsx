import { range } from 'd3-array';
import { memo, type ReactNode } from 'react';
import { Path } from 'react-native-svg';
import { useTheme, type ColorName } from '../theme/theme';
import { computePolarPoint, formatPolyline } from './geometry';

interface CompassTicksProps {
  /** The ticks run outward from this distance from the origin. */
  readonly radiusDp: number;
  readonly color?: ColorName;
}

export const CompassTicks = memo(function CompassTicks({ radiusDp, color = 'outline' }: CompassTicksProps): ReactNode {
  const stroke = useTheme().colors[color];
  const formatTicks = (intervalDeg: number, lengthDp: number): string =>
    range(0, 360, intervalDeg)
      .map((deg) => formatPolyline([computePolarPoint(deg, radiusDp), computePolarPoint(deg, radiusDp + lengthDp)]))
      .join('');
  return (
    <>
      <Path d={formatTicks(radiusDp < 70 ? 10 : 5, 4)} stroke={stroke} strokeWidth={1} />
      <Path d={formatTicks(30, radiusDp < 70 ? 7 : 10)} stroke={stroke} strokeWidth={2} />
    </>
  );
});
