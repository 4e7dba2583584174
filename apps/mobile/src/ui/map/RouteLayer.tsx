import { computeDistanceNm, interpolateGreatCircle, type Position } from '@skipper/geo';
import { pairs, range } from 'd3-array';
import { memo, type ReactNode } from 'react';
import { Path } from 'react-native-svg';
import { formatPolyline, type Point } from '../drawing/geometry';
import { SvgBadge } from '../drawing/SvgLabel';
import { useTheme } from '../theme/theme';
import { STROKE_WIDTH_DP } from '../theme/tokens';
import type { Viewport } from './viewport';

/** A longer leg is drawn in parts, so that it curves like the great circle that is measured. */
const MAXIMUM_SEGMENT_NM = 120;
const MINIMUM_LABEL_SPACING_DP = 34;

function interpolateLeg(from: Position, to: Position): Position[] {
  const segmentCount = Math.ceil(computeDistanceNm(from, to) / MAXIMUM_SEGMENT_NM);
  return [...range(1, segmentCount).map((index) => interpolateGreatCircle(from, to, index / segmentCount)), to];
}

interface RouteLayerProps {
  readonly positions: readonly Position[];
  readonly viewport: Viewport;
}

/** Great-circle legs, with the number of each point that has room for one. */
export const RouteLayer = memo(function RouteLayer({ positions, viewport }: RouteLayerProps): ReactNode {
  const { colors } = useTheme();
  const line = viewport.projectLine([...positions.slice(0, 1), ...pairs(positions, interpolateLeg).flat()]);
  const labels: (Point & { text: string })[] = [];
  for (const [index, { x, y }] of viewport.projectLine(positions).entries()) {
    const isVisible = x >= 0 && y >= 0 && x <= viewport.widthDp && y <= viewport.heightDp;
    const isFree = (label: Point): boolean => Math.hypot(label.x - x, label.y - y) >= MINIMUM_LABEL_SPACING_DP;
    if (isVisible && labels.every(isFree)) labels.unshift({ x, y, text: String(index + 1) });
  }
  return (
    <>
      <Path
        d={formatPolyline(line)}
        fill="none"
        stroke={colors.chartLine}
        strokeWidth={STROKE_WIDTH_DP.series}
        strokeLinejoin="round"
      />
      {labels.map((label) => (
        <SvgBadge key={label.text} {...label} color="accent" />
      ))}
    </>
  );
});
