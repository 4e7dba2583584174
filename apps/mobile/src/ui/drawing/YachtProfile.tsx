import type { ReactNode } from 'react';
import { G, Path } from 'react-native-svg';
import { useTheme } from '../theme/theme';
import { formatTransform, type Point } from './geometry';

/** Distances from the middle of the waterline. */
export const YACHT_PROFILE_DP = { bow: 43, freeboard: 13, draft: 20, airDraft: 64 } as const;

/** A yacht seen from port, with the middle of her waterline at x and y. */
export function YachtProfile(point: Point): ReactNode {
  const { colors } = useTheme();
  return (
    <G transform={formatTransform(point)}>
      <Path d="M-43-13L-4-64L43-12M-4-64V-12M-4-22H28" fill="none" stroke={colors.textSecondary} strokeWidth={1.5} />
      <Path d="M-43-13L43-12L39 3L13 4L10 20H2L-1 4L-30 3Z" fill={colors.text} />
    </G>
  );
}
