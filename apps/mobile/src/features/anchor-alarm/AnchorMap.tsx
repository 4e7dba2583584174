import type { Position } from '@skipper/geo';
import Anchor from 'lucide-react-native/icons/anchor';
import type { ReactNode } from 'react';
import { useCurrentFix } from '../../hooks/use-current-fix';
import { AnchorLayer, computePlotRangeM, type AnchorPlotData } from '../../ui/map/AnchorPlot';
import { BoatMarker } from '../../ui/map/BoatMarker';
import { MapView } from '../../ui/map/MapView';
import { WORLD_FOCUS, type Viewport } from '../../ui/map/viewport';

const BOAT_RANGE_M = 50;

interface AnchorMapProps {
  /** null shows the boat alone. */
  readonly data: AnchorPlotData | null;
  /** Makes the anchor draggable. */
  readonly onAnchorMove?: (anchor: Position) => void;
}

export function AnchorMap({ data, onAnchorMove }: AnchorMapProps): ReactNode {
  const fix = useCurrentFix();
  const boatFocus = fix ? { center: fix, radiusM: BOAT_RANGE_M } : WORLD_FOCUS;

  function renderLayers({ projectPosition, metersPerDp }: Viewport): ReactNode {
    if (data) return <AnchorLayer data={data} center={projectPosition(data.anchor)} metersPerDp={metersPerDp} />;
    return (
      fix && <BoatMarker point={projectPosition(fix)} headingDeg={null} accuracyDp={fix.accuracyM / metersPerDp} />
    );
  }

  return (
    <MapView
      label={data ? 'Map of the anchor, the alarm circle and the boat’s track' : 'Map of the boat’s position'}
      focus={data ? { center: data.anchor, radiusM: computePlotRangeM(data) } : boatFocus}
      renderLayers={renderLayers}
      pin={
        data && onAnchorMove
          ? { label: 'Anchor pin', icon: Anchor, position: data.anchor, onMove: onAnchorMove }
          : undefined
      }
    />
  );
}
