import { normalizeBearingDeg, type Bounds, type Position } from '@skipper/geo';

export function isWithinArea({ west, south, east, north }: Bounds, { lat, lon }: Position): boolean {
  return lat >= south && lat <= north && normalizeBearingDeg(lon - west) <= east - west;
}
