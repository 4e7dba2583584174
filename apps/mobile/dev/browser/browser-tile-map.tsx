import { Map as LibreMap, setWorkerUrl } from 'maplibre-gl';
import workerUrl from 'maplibre-gl/dist/maplibre-gl-worker.mjs?worker&url';
import { useEffect, useEffectEvent, useRef, type ReactNode } from 'react';
import type { TileMap, TileMapProps } from '../../src/platform/tile-map';

/** Shows the style at styleUrl alone, so that the page requests nothing that MAP_STYLE_URL does not name. */
export function createBrowserTileMap(styleUrl: string): TileMap {
  setWorkerUrl(workerUrl);

  function TileView({ center: { lat, lon }, zoom, onLoad, onLoadFailure }: TileMapProps): ReactNode {
    const containerRef = useRef<HTMLDivElement>(null);
    const mapRef = useRef<LibreMap>(null);
    const reportResult = useEffectEvent((isLoaded: boolean) => (isLoaded ? onLoad() : onLoadFailure()));
    useEffect(() => {
      const container = containerRef.current;
      if (!container) return undefined;
      const map = new LibreMap({ container, style: styleUrl, interactive: false, attributionControl: false });
      const errorSubscription = map.on('error', () => reportResult(false));
      map.on('style.load', () => {
        errorSubscription.unsubscribe();
        reportResult(true);
      });
      mapRef.current = map;
      return () => map.remove();
    }, []);
    useEffect(() => void mapRef.current?.jumpTo({ center: [lon, lat], zoom }), [lat, lon, zoom]);
    return <div ref={containerRef} style={{ position: 'absolute', inset: 0 }} />;
  }

  return { View: TileView, attribution: '© OpenStreetMap contributors', clearCache: async () => undefined };
}
