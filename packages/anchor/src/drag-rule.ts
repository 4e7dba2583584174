import { computeDistanceM, type Fix, type Position } from '@skipper/geo';

export const MINIMUM_RADIUS_M = 10;
export const MAXIMUM_RADIUS_M = 500;
const MAXIMUM_ACCURACY_M = 50;
const MAXIMUM_ACCURACY_ALLOWANCE_M = 30;
/** Consecutive fixes beyond the alarm distance that raise the alarm. */
export const ALARM_FIX_COUNT = 3;

export interface AlarmCircle {
  readonly anchor: Position;
  readonly radiusM: number;
}

export function isFixAccurate(fix: Pick<Fix, 'accuracyM'>): boolean {
  return fix.accuracyM <= MAXIMUM_ACCURACY_M;
}

/** Returns the distance from the anchor beyond which a fix with accuracyM counts as outside. */
export function computeAlarmDistanceM(radiusM: number, accuracyM: number): number {
  return radiusM + Math.min(accuracyM, MAXIMUM_ACCURACY_ALLOWANCE_M);
}

export function isFixOutside(circle: AlarmCircle, fix: Fix): boolean {
  return computeDistanceM(circle.anchor, fix) > computeAlarmDistanceM(circle.radiusM, fix.accuracyM);
}

/** Returns the count of consecutive outside fixes after fix, capped at ALARM_FIX_COUNT. Ignores an inaccurate fix. */
export function countOutsideFixes(previousCount: number, circle: AlarmCircle, fix: Fix): number {
  if (!isFixAccurate(fix)) return previousCount;
  return isFixOutside(circle, fix) ? Math.min(previousCount + 1, ALARM_FIX_COUNT) : 0;
}
