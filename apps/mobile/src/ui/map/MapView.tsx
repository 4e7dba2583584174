import type { Position } from '@skipper/geo';
import LocateFixed from 'lucide-react-native/icons/locate-fixed';
import Minus from 'lucide-react-native/icons/minus';
import Plus from 'lucide-react-native/icons/plus';
import { createContext, useContext, useEffect, useState, type ReactNode } from 'react';
import { ErrorBoundary } from 'react-error-boundary';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { GestureDetector, useCompetingGestures, useTapGesture } from 'react-native-gesture-handler';
import Svg from 'react-native-svg';
import type { TileMap } from '../../platform/tile-map';
import { IconButton } from '../controls/Button';
import { Column } from '../layout/Stack';
import { useSize, type Size } from '../layout/use-size';
import { Caption } from '../text/Text';
import { FontScaleLimit } from '../theme/FontScaleLimit';
import { useTheme } from '../theme/theme';
import { CORNER_RADIUS_DP, SPACING_DP, TOUCH_TARGET_DP } from '../theme/tokens';
import { CoastlineLayer } from './CoastlineLayer';
import { MapPin, type DraggablePin } from './MapPin';
import { useCamera } from './use-camera';
import type { MapFocus, Viewport } from './viewport';

/** The bundled coastline can be kilometres out, so it is hidden at larger scales. */
const MAXIMUM_COASTLINE_ZOOM = 9;
const MINIMUM_TILE_ZOOM = 7;

/** For a map among other content. */
export const INLINE_MAP_STYLE = { height: 300, borderRadius: CORNER_RADIUS_DP.card };

export const TileMapContext = createContext<TileMap | null>(null);

interface MapViewProps {
  /** A one-sentence summary for screen readers. */
  readonly label: string;
  /** What the map shows until the user moves it. */
  readonly focus: MapFocus;
  /** SVG elements over the map. The viewport keeps its identity until the view changes, so layers can memoize. */
  readonly renderLayers: (viewport: Viewport) => ReactNode;
  /** SVG elements under the coastline. A map that has them shows no tiles. */
  readonly renderUnderlay?: (viewport: Viewport) => ReactNode;
  /** A handle around something that the layers draw. */
  readonly pin?: DraggablePin;
  readonly onPress?: (position: Position) => void;
  /** Receives the first viewport and each later one, for layers that load asynchronously. */
  readonly onViewportChange?: (viewport: Viewport) => void;
  /** More buttons, in the top left corner. */
  readonly controls?: ReactNode;
  /** Fills its parent when absent. */
  readonly style?: StyleProp<ViewStyle>;
}

function createGestureTransform(viewport: Viewport, liveViewport: Viewport): ViewStyle['transform'] {
  return [
    { translateX: (viewport.camera.x - liveViewport.camera.x) * liveViewport.worldWidthDp },
    { translateY: (viewport.camera.y - liveViewport.camera.y) * liveViewport.worldWidthDp },
    { scale: liveViewport.worldWidthDp / viewport.worldWidthDp },
  ];
}

function MapContent({ size, ...props }: MapViewProps & { size: Size }): ReactNode {
  const { label, focus, renderLayers, renderUnderlay, pin, onPress, onViewportChange, controls } = props;
  const theme = useTheme();
  const tileMap = useContext(TileMapContext);
  const [tileStatus, setTileStatus] = useState<'loading' | 'loaded' | 'failed'>('loading');
  const { viewport, liveViewport, gesture: cameraGesture, scaleView, resetView } = useCamera(focus, size);
  const gesture = useCompetingGestures(
    cameraGesture,
    useTapGesture({ runOnJS: true, maxDistance: 10, onActivate: (point) => onPress?.(viewport.unprojectPoint(point)) }),
  );
  useEffect(() => onViewportChange?.(viewport), [onViewportChange, viewport]);
  const { zoom } = viewport.camera;
  const canShowTiles = !theme.isNight && !renderUnderlay && tileStatus !== 'failed' && zoom > MINIMUM_TILE_ZOOM;
  const isShowingTiles = canShowTiles && tileStatus === 'loaded';
  const isShowingCoastline = !isShowingTiles && zoom <= MAXIMUM_COASTLINE_ZOOM;
  const missingMapNote = tileStatus === 'failed' ? 'Map unavailable' : 'No map at this scale';
  const handleTileFailure = (): void => setTileStatus('failed');
  const tileOpacity = theme.name === 'dark' ? 0.35 : 1;
  const buttonRowCount = Math.floor((size.heightDp - SPACING_DP.md) / (TOUCH_TARGET_DP.minimum + SPACING_DP.xs));
  const isShort = buttonRowCount < 3;
  const isSingleRow = buttonRowCount < 2;
  const centerButton = <IconButton variant="outlined" icon={LocateFixed} label="Centre map" onPress={resetView} />;

  return (
    <>
      <GestureDetector gesture={gesture}>
        <View accessible role="img" aria-label={label} collapsable={false} style={StyleSheet.absoluteFill}>
          {tileMap && canShowTiles && (
            <View style={[styles.layer, { opacity: isShowingTiles ? tileOpacity : 0 }]}>
              <ErrorBoundary fallback={null} onError={handleTileFailure}>
                <tileMap.View
                  center={liveViewport.center}
                  zoom={liveViewport.camera.zoom}
                  onLoad={() => setTileStatus('loaded')}
                  onLoadFailure={handleTileFailure}
                />
              </ErrorBoundary>
            </View>
          )}
          <View style={[styles.layer, { transform: createGestureTransform(viewport, liveViewport) }]}>
            <Svg width={size.widthDp} height={size.heightDp}>
              {renderUnderlay?.(viewport)}
              {isShowingCoastline && <CoastlineLayer viewport={viewport} fillOpacity={renderUnderlay ? 0.45 : 1} />}
              {renderLayers(viewport)}
            </Svg>
          </View>
        </View>
      </GestureDetector>
      {pin && <MapPin pin={pin} viewport={liveViewport} />}
      {!isShowingCoastline && (
        <FontScaleLimit maximum={1}>
          <Caption style={[styles.note, { backgroundColor: theme.colors.background }]}>
            {isShowingTiles ? tileMap?.attribution : missingMapNote}
          </Caption>
        </FontScaleLimit>
      )}
      <Column gap="xs" style={[styles.corner, { top: 0, left: 0 }, isShort && { flexDirection: 'row' }]}>
        {controls}
        {isShort && centerButton}
      </Column>
      <View style={[styles.corner, { top: 0, right: 0 }]}>{!isShort && centerButton}</View>
      <Column gap="xs" style={[styles.corner, { bottom: 0, right: 0 }, isSingleRow && { flexDirection: 'row' }]}>
        <IconButton variant="outlined" icon={Plus} label="Zoom in" onPress={() => scaleView(2)} />
        <IconButton variant="outlined" icon={Minus} label="Zoom out" onPress={() => scaleView(0.5)} />
      </Column>
    </>
  );
}

/** A north-up map. The app owns the camera and draws the layers, so they work when the tiles do not. */
export function MapView({ style = { flex: 1 }, ...props }: MapViewProps): ReactNode {
  const { colors } = useTheme();
  const [size, handleLayout] = useSize();
  return (
    <View style={[{ overflow: 'hidden', backgroundColor: colors.mapWater }, style]} onLayout={handleLayout}>
      {size && <MapContent {...props} size={size} />}
    </View>
  );
}

const styles = StyleSheet.create({
  layer: { position: 'absolute', top: 0, right: 0, bottom: 0, left: 0, pointerEvents: 'none' },
  corner: { position: 'absolute', margin: SPACING_DP.sm, pointerEvents: 'box-none' },
  note: {
    position: 'absolute',
    left: SPACING_DP.sm,
    bottom: SPACING_DP.xs,
    maxWidth: '75%',
    paddingHorizontal: SPACING_DP.sm,
    borderRadius: SPACING_DP.sm,
    overflow: 'hidden',
  },
});
