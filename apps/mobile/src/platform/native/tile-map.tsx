import type { ReactElement } from 'react';
import { SEAMARK_TILE_URL, type TileMap, type TileMapProps } from '../tile-map';

const SEAMARK_TILE_URLS = [SEAMARK_TILE_URL];

export function createNativeTileMap(
  loadMapLibre: () => typeof import('@maplibre/maplibre-react-native'),
  styleUrl: string,
  styleAttribution: string,
): TileMap {
  function TileMapView({ center, zoom, onLoad, onLoadFailure }: TileMapProps): ReactElement {
    const { Camera, Layer, Map, RasterSource } = loadMapLibre();
    return (
      <Map
        style={{ flex: 1 }}
        mapStyle={styleUrl}
        // A surface view ignores the opacity and rounded corners of its parents.
        androidView="texture"
        dragPan={false}
        touchZoom={false}
        doubleTapZoom={false}
        doubleTapHoldZoom={false}
        touchRotate={false}
        touchPitch={false}
        attribution={false}
        logo={false}
        compass={false}
        scaleBar={false}
        onDidFinishLoadingMap={() => onLoad()}
        onDidFailLoadingMap={() => onLoadFailure()}
      >
        <Camera center={[center.lon, center.lat]} zoom={zoom} duration={0} />
        <RasterSource id="seamarks" tiles={SEAMARK_TILE_URLS} tileSize={256} maxzoom={18}>
          <Layer id="seamarks" type="raster" />
        </RasterSource>
      </Map>
    );
  }

  return {
    View: TileMapView,
    attribution: `${styleAttribution} © OpenSeaMap`,
    clearCache: async () => loadMapLibre().OfflineManager.resetDatabase(),
  };
}
