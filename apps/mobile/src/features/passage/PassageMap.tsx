import { computeBounds } from '@skipper/geo';
import { memo, useMemo, type ReactNode } from 'react';
import type { Waypoint } from '../../db/schema/passages';
import { useCurrentFix } from '../../hooks/use-current-fix';
import { BoatMarker } from '../../ui/map/BoatMarker';
import { INLINE_MAP_STYLE, MapView } from '../../ui/map/MapView';
import { RouteLayer } from '../../ui/map/RouteLayer';

export const PassageMap = memo(function PassageMap({ waypoints }: { waypoints: readonly Waypoint[] }): ReactNode {
  const fix = useCurrentFix();
  return (
    <MapView
      label="Map of the passage"
      style={[INLINE_MAP_STYLE, { height: 220 }]}
      focus={useMemo(() => ({ bounds: computeBounds(waypoints) }), [waypoints])}
      renderLayers={(viewport) => (
        <>
          <RouteLayer positions={waypoints} viewport={viewport} />
          {fix && <BoatMarker point={viewport.projectPosition(fix)} headingDeg={fix.cogDeg} />}
        </>
      )}
    />
  );
});
