import { memo, useEffect, useMemo, useState, type ReactNode } from 'react';
import { Path } from 'react-native-svg';
import { useTheme } from '../theme/theme';
import { formatCoastlinePath, loadCoastline, type CoastlineRing } from './coastline';
import type { Viewport } from './viewport';

const MINIMUM_DETAILED_ZOOM = 2.5;
const MINIMUM_MARGIN_DP = 40;
/** Longer than nearly every segment, as a share of the world's width, so that clipping bends none inside the view. */
const MARGIN_WORLD_SHARE = 0.002;

interface CoastlineLayerProps {
  readonly viewport: Viewport;
  readonly fillOpacity: number;
}

export const CoastlineLayer = memo(function CoastlineLayer({ viewport, fillOpacity }: CoastlineLayerProps): ReactNode {
  const { colors } = useTheme();
  const [rings, setRings] = useState<readonly CoastlineRing[]>([]);
  const detail = viewport.camera.zoom < MINIMUM_DETAILED_ZOOM ? 'coarseRings' : 'detailedRings';
  useEffect(() => void loadCoastline(detail).then(setRings), [detail]);
  const path = useMemo(
    () => formatCoastlinePath(rings, viewport, MINIMUM_MARGIN_DP + viewport.worldWidthDp * MARGIN_WORLD_SHARE),
    [rings, viewport],
  );
  return (
    <Path
      d={path}
      fill={colors.mapLand}
      fillOpacity={fillOpacity}
      fillRule="evenodd"
      stroke={colors.mapCoast}
      strokeLinejoin="round"
    />
  );
});
