import type { Position } from '@skipper/geo';
import type { ExternalFile } from '../../platform/file-store';

export type WeatherRoutes = {
  /** Without position, follows the boat. */
  Weather: { readonly position?: Position } | undefined;
  WeatherPosition: { readonly position?: Position };
  Barometer: undefined;
  GribFiles: undefined;
  GribImport: { readonly file: ExternalFile };
  GribViewer: { readonly fileId: string };
  GribMeteogram: { readonly fileId: string; readonly position: Position; readonly timeMs: number };
  GribRequest: undefined;
};
