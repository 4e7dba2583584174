import { METERS_PER_NM, type Position } from '@skipper/geo';
import { findNearestStation } from '@skipper/tides';
import { memo, useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { useContentStyle } from '../../../components/screen/ScreenBody';
import type { Point } from '../../../ui/drawing/geometry';
import { SvgDot } from '../../../ui/drawing/SvgDot';
import { estimateLabelWidthDp, SvgBadge, SvgLabel } from '../../../ui/drawing/SvgLabel';
import { BoatMarker } from '../../../ui/map/BoatMarker';
import { MapView } from '../../../ui/map/MapView';
import { WORLD_FOCUS, type Viewport } from '../../../ui/map/viewport';
import { Text } from '../../../ui/text/Text';
import { FontScaleLimit } from '../../../ui/theme/FontScaleLimit';
import { SPACING_DP } from '../../../ui/theme/tokens';
import { StationRow, type ListedStation } from './StationRow';

const FOCUS_RADIUS_M = 40 * METERS_PER_NM;
const CELL_SIZE_DP = 20;
const MAXIMUM_LABELLED_COUNT = 40;
const LABEL_HEIGHT_DP = 20;

interface StationMapProps {
  readonly stations: readonly ListedStation[];
  readonly initialStation: ListedStation | null;
  readonly boatPosition: Position | null;
  readonly onSelect: (station: ListedStation) => void;
}

/** Draws at most one station in each cell of a grid, which bounds the number of SVG elements at any zoom. */
const StationLayer = memo(function StationLayer({
  stations,
  viewport,
}: {
  stations: readonly ListedStation[];
  viewport: Viewport;
}): ReactNode {
  const markersByCell = new Map<string, Point & { name: string }>();
  for (const station of stations) {
    const { x, y } = viewport.projectPosition(station);
    if (x < 0 || y < 0 || x > viewport.widthDp || y > viewport.heightDp) continue;
    const cellKey = `${Math.floor(x / CELL_SIZE_DP)} ${Math.floor(y / CELL_SIZE_DP)}`;
    if (!markersByCell.has(cellKey)) markersByCell.set(cellKey, { x, y, name: station.name });
  }
  const markers = [...markersByCell.values()];
  const labelledMarkers: typeof markers = [];
  for (const marker of markers.length <= MAXIMUM_LABELLED_COUNT ? markers : []) {
    const isOverlapping = labelledMarkers.some(
      ({ x, y, name }) =>
        Math.abs(y - marker.y) < LABEL_HEIGHT_DP &&
        Math.abs(x - marker.x) < estimateLabelWidthDp(`${name}  ${marker.name}`) / 2,
    );
    if (!isOverlapping) labelledMarkers.push(marker);
  }
  return (
    <>
      {markers.map(({ x, y }, index) => (
        <SvgDot key={index} x={x} y={y} />
      ))}
      {labelledMarkers.map(({ x, y, name }, index) => (
        <SvgLabel key={index} x={x} y={y - LABEL_HEIGHT_DP} weight="strong" color="text" text={name} />
      ))}
    </>
  );
});

/** A tap marks the nearest station, and the row under the map picks it. */
export function StationMap({ stations, initialStation, boatPosition, onSelect }: StationMapProps): ReactNode {
  const contentStyle = useContentStyle();
  const [markedStation, setMarkedStation] = useState(initialStation);

  function renderLayers(viewport: Viewport): ReactNode {
    const marker = markedStation && { ...viewport.projectPosition(markedStation), text: markedStation.name };
    return (
      <>
        <StationLayer stations={stations} viewport={viewport} />
        {boatPosition && (
          <BoatMarker point={viewport.projectPosition(boatPosition)} headingDeg={null} accuracyDp={14} />
        )}
        {marker && <SvgDot x={marker.x} y={marker.y} color="accent" />}
        {marker && <SvgBadge {...marker} y={marker.y - LABEL_HEIGHT_DP} color="accent" />}
      </>
    );
  }

  return (
    <>
      <MapView
        label="Map of stations"
        focus={initialStation ? { center: initialStation, radiusM: FOCUS_RADIUS_M } : WORLD_FOCUS}
        renderLayers={renderLayers}
        onPress={(position) => setMarkedStation(findNearestStation(stations, position)?.station ?? null)}
      />
      <View style={[contentStyle, { paddingBottom: SPACING_DP.sm }]}>
        <FontScaleLimit maximum={1.3}>
          {markedStation ? (
            <StationRow station={markedStation} boatPosition={boatPosition} onSelect={onSelect} />
          ) : (
            <Text align="center">Tap a station on the map.</Text>
          )}
        </FontScaleLimit>
      </View>
    </>
  );
}
