import { DAY_MS, type TimeRange } from '@skipper/geo';
import { findNightIntervals } from '@skipper/geo/astronomy';
import {
  findDepartureWindows,
  findGateSchedule,
  subtractRanges,
  type DepartureConstraint,
  type DepartureWindows,
} from '@skipper/tides';
import type { GateReference, Waypoint } from '../../db/schema/passages';
import { computePassagePlan } from '../navigation/passage-plan';
import type { Passage } from '../navigation/passage-repository';
import type { SavedGate } from '../tides/tide-gate-service';

export const DEPARTURE_SEARCH_DAY_COUNT = 7;

export interface AttachedGate extends GateReference {
  /** null when the gate has been deleted. */
  readonly gate: SavedGate | null;
}

interface PassageConstraint extends DepartureConstraint {
  readonly kind: 'gate' | 'deleted-gate' | 'daylight';
  readonly name: string;
}

export interface DeparturePlan extends DepartureWindows<PassageConstraint> {
  readonly range: TimeRange;
  readonly durationMs: number;
}

export function listAttachedGates(
  { gates = [] }: Pick<Waypoint, 'gates'>,
  savedGates: readonly SavedGate[],
): AttachedGate[] {
  return gates.map(({ id, name }) => {
    const gate = savedGates.find((savedGate) => savedGate.id === id) ?? null;
    return { id, name: gate?.name ?? name, gate };
  });
}

/** Returns null for a passage with fewer than two waypoints. A deleted gate is unknown at all times. */
export function computeDeparturePlan(
  { waypoints, plannedSpeedKn }: Pick<Passage, 'waypoints' | 'plannedSpeedKn'>,
  savedGates: readonly SavedGate[],
  { nowMs, requiresDaylight }: { nowMs: number; requiresDaylight: boolean },
): DeparturePlan | null {
  const [position, destination] = [waypoints[0], waypoints.at(-1)];
  if (!position || !destination || waypoints.length < 2) return null;
  const start = { position, firstIndex: 1, timeMs: 0, speedKn: plannedSpeedKn };
  const { legs, durationMs } = computePassagePlan(waypoints, start);
  if (durationMs === null) return null;
  const constraints = waypoints.flatMap((waypoint, index) =>
    listAttachedGates(waypoint, savedGates).map(({ name, gate }): PassageConstraint => ({
      kind: gate ? 'gate' : 'deleted-gate',
      name,
      offsetMs: legs[index]?.arrivalMs ?? 0,
      findSchedule: (range) => (gate ? findGateSchedule(gate, range) : { windows: [], unknownRanges: [range] }),
    })),
  );
  if (requiresDaylight) {
    constraints.push({
      kind: 'daylight',
      name: 'Arrival in daylight',
      offsetMs: durationMs,
      findSchedule: (range) => ({
        windows: subtractRanges(range, findNightIntervals(destination, range.startMs, range.endMs)),
        unknownRanges: [],
      }),
    });
  }
  const range = { startMs: nowMs, endMs: nowMs + DEPARTURE_SEARCH_DAY_COUNT * DAY_MS };
  return { ...findDepartureWindows(constraints, range), range, durationMs };
}
