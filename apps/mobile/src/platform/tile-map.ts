import type { Position } from '@skipper/geo';
import type { ComponentType } from 'react';

export const SEAMARK_TILE_URL = 'https://tiles.openseamap.org/seamark/{z}/{x}/{y}.png';

export interface TileMapProps {
  readonly center: Position;
  /** MapLibre zoom: the world is 512 × 2^zoom dp wide. */
  readonly zoom: number;
  readonly onLoad: () => void;
  readonly onLoadFailure: () => void;
}

export interface TileMap {
  /**
   * North-up map tiles with seamarks that fill the parent and follow the props with no animation. It has no gestures
   * or ornaments: the app owns the camera and draws every overlay and the attribution.
   */
  readonly View: ComponentType<TileMapProps>;
  readonly attribution: string;
  clearCache(): Promise<void>;
}
