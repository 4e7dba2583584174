import {
  computeAlongTrackDistanceNm,
  computeCrossTrackDistanceNm,
  computeDistanceNm,
  type Position,
} from '@skipper/geo';
import { min, pairs } from 'd3-array';
import * as v from 'valibot';
import type { Waypoint } from '../../db/schema/passages';

/** A boat this near a waypoint is at it. Where legs lie this near each other, as on a round trip, the earlier counts. */
const POSITION_TOLERANCE_NM = 0.25;
const ARRIVAL_RADIUS_NM = 0.02;

export const progressSchema = v.object({
  targetId: v.string(),
  /** Where the leg to the first waypoint starts. */
  origin: v.object({ lat: v.number(), lon: v.number() }),
  /** The boat has been short of the target. Without this, stepping back to a passed waypoint would advance again. */
  isApproaching: v.boolean(),
});

export type PassageProgress = v.InferOutput<typeof progressSchema>;

export interface ActiveLeg {
  readonly index: number;
  readonly from: Position;
  readonly to: Waypoint;
}

export function getActiveLeg(waypoints: readonly Waypoint[], progress: PassageProgress): ActiveLeg | null {
  const index = waypoints.findIndex(({ id }) => id === progress.targetId);
  const to = waypoints[index];
  return to ? { index, to, from: waypoints[index - 1] ?? progress.origin } : null;
}

function hasPassed(from: Position, to: Position, boat: Position): boolean {
  const lengthNm = computeDistanceNm(from, to);
  return (
    lengthNm === 0 ||
    computeDistanceNm(boat, to) <= ARRIVAL_RADIUS_NM ||
    computeAlongTrackDistanceNm(from, to, boat) >= lengthNm
  );
}

function computeDistanceToLegNm(from: Position, to: Position, boat: Position): number {
  if (hasPassed(from, to, boat)) return computeDistanceNm(boat, to);
  if (computeAlongTrackDistanceNm(from, to, boat) <= 0) return computeDistanceNm(boat, from);
  return Math.abs(computeCrossTrackDistanceNm(from, to, boat));
}

function findNearestTargetIndex(waypoints: readonly Position[], boat: Position): number {
  const distancesNm = pairs(waypoints, (from, to) => computeDistanceToLegNm(from, to, boat));
  const nearestNm = min(distancesNm) ?? Infinity;
  const startDistanceNm = waypoints[0] ? computeDistanceNm(boat, waypoints[0]) : 0;
  if (startDistanceNm > POSITION_TOLERANCE_NM && startDistanceNm <= nearestNm) return 0;
  return distancesNm.findIndex((distanceNm) => distanceNm <= nearestNm + POSITION_TOLERANCE_NM) + 1;
}

/** Moves the target past each waypoint that is abeam or astern. With no valid target, starts on the nearest leg. */
export function advanceProgress(
  waypoints: readonly Waypoint[],
  progress: PassageProgress | null,
  boat: Position,
): PassageProgress | null {
  const leg = progress && getActiveLeg(waypoints, progress);
  if (!progress || !leg) {
    const target = waypoints[findNearestTargetIndex(waypoints, boat)];
    return target ? { targetId: target.id, origin: { lat: boat.lat, lon: boat.lon }, isApproaching: true } : null;
  }
  let { from, to } = leg;
  if (!progress.isApproaching) return hasPassed(from, to, boat) ? progress : { ...progress, isApproaching: true };
  for (const next of waypoints.slice(leg.index + 1)) {
    if (!hasPassed(from, to, boat)) break;
    [from, to] = [to, next];
  }
  return to === leg.to ? progress : { ...progress, targetId: to.id };
}

/**
 * After a turn of over 90°, a waypoint that was rounded between two fixes is no longer astern. Activates the nearest
 * of the legs that the boat can have reached by sailing at most rangeNm along the route between `from` and `to`.
 */
export function skipUnobservedLegs(
  waypoints: readonly Waypoint[],
  progress: PassageProgress,
  { from, to, rangeNm }: { from: Position; to: Position; rangeNm: number },
): PassageProgress {
  const leg = getActiveLeg(waypoints, progress);
  if (!leg || !progress.isApproaching) return progress;
  const candidates: Waypoint[] = [];
  let sailedNm = 0;
  for (const waypoint of waypoints.slice(leg.index)) {
    sailedNm += computeDistanceNm(candidates.at(-1) ?? from, waypoint);
    candidates.push(waypoint);
    if (sailedNm + computeDistanceNm(waypoint, to) > rangeNm) break;
  }
  const target = candidates[findNearestTargetIndex([leg.from, ...candidates], to) - 1] ?? leg.to;
  return target === leg.to ? progress : { ...progress, targetId: target.id };
}
