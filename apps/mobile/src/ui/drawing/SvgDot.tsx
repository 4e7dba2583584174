import type { ReactNode } from 'react';
import { Circle } from 'react-native-svg';
import { useTheme, type ColorName } from '../theme/theme';
import type { Point } from './geometry';

export function SvgDot({ x, y, color = 'chartLine' }: Point & { color?: ColorName }): ReactNode {
  const { colors } = useTheme();
  return <Circle cx={x} cy={y} r={6} fill={colors[color]} stroke={colors.background} strokeWidth={2} />;
}
