import type { TimeRange } from '@skipper/geo';
import { roundToMillimeters } from './clearance';
import type { TideHeight } from './extremes';
import { findHeightBounds, type TideSource } from './tide-source';

/** Beyond this distance a station's prediction may not apply at the boat. */
export const DISTANT_STATION_NM = 15;

export interface TideChange {
  readonly referenceHeightM: number;
  readonly highest: TideHeight;
  readonly lowest: TideHeight;
  /** Includes the source's allowance. Negative when the tide stays below referenceHeightM. */
  readonly riseM: number;
  /** Includes the source's allowance. Negative when the tide stays above referenceHeightM. */
  readonly fallM: number;
}

/** Returns the rise and fall in range, relative to the tide at referenceMs, or null unless source covers both. */
export function findTideChange(source: TideSource, referenceMs: number, range: TimeRange): TideChange | null {
  const referenceHeightM = source.predictHeightM(referenceMs);
  const bounds = findHeightBounds(source, range);
  if (referenceHeightM === null || !bounds) return null;
  return {
    ...bounds,
    referenceHeightM,
    riseM: roundToMillimeters(bounds.highest.heightM - referenceHeightM + source.allowanceM),
    fallM: roundToMillimeters(referenceHeightM - bounds.lowest.heightM + source.allowanceM),
  };
}
