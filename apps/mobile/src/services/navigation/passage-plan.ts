import { computeBearingDeg, computeDistanceNm, HOUR_MS, type Position } from '@skipper/geo';
import type { Waypoint } from '../../db/schema/passages';

export const MINIMUM_ETA_SPEED_KN = 0.5;

export interface Leg {
  readonly from: Position;
  readonly bearingDeg: number | null;
  readonly distanceNm: number;
  /** null, like arrivalMs, when the speed is unknown or below MINIMUM_ETA_SPEED_KN. */
  readonly durationMs: number | null;
  readonly arrivalMs: number | null;
}

export interface PassagePlan extends Omit<Leg, 'from' | 'bearingDeg'> {
  /** The leg that ends at each waypoint; null for a waypoint before firstIndex. */
  readonly legs: readonly (Leg | null)[];
}

interface PlanStart {
  readonly position: Position;
  /** The index of the first waypoint to sail to. */
  readonly firstIndex: number;
  readonly timeMs: number;
  readonly speedKn: number | null;
}

export function computePassagePlan(waypoints: readonly Waypoint[], start: PlanStart): PassagePlan {
  const speedKn = (start.speedKn ?? 0) >= MINIMUM_ETA_SPEED_KN ? start.speedKn : null;
  const computeDurationMs = (distanceNm: number): number | null => speedKn && (distanceNm / speedKn) * HOUR_MS;
  const computeArrivalMs = (distanceNm: number): number | null =>
    speedKn && start.timeMs + (distanceNm / speedKn) * HOUR_MS;
  let position = start.position;
  let totalNm = 0;
  const legs = waypoints.map((waypoint, index) => {
    if (index < start.firstIndex) return null;
    const distanceNm = computeDistanceNm(position, waypoint);
    const bearingDeg = computeBearingDeg(position, waypoint);
    const from = position;
    position = waypoint;
    totalNm += distanceNm;
    return {
      from,
      bearingDeg,
      distanceNm,
      durationMs: computeDurationMs(distanceNm),
      arrivalMs: computeArrivalMs(totalNm),
    };
  });
  return { legs, distanceNm: totalNm, durationMs: computeDurationMs(totalNm), arrivalMs: computeArrivalMs(totalNm) };
}
