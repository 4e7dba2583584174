import {
  computeDistanceM,
  GPX_TOO_LARGE_MESSAGE,
  InputError,
  MAX_GPX_SIZE_BYTES,
  parseGpx,
  projectToLocalPlane,
  type GpxPoint,
  type GpxTrack,
} from '@skipper/geo';
import { strFromU8 } from 'fflate';
import simplifyLine from 'simplify-js';
import type { Waypoint } from '../../db/schema/passages';
import type { ExternalFile, FileStore } from '../../platform/file-store';

const IMPORT_PATH = 'cache/import/route.gpx';
const MAXIMUM_WAYPOINT_COUNT = 10_000;
/** A track becomes the route that stays within this distance of it. */
const TRACK_TOLERANCE_M = 25;
/** Track segments that lie further apart are not joined, because the boat's route between them is unknown. */
const MAXIMUM_SEGMENT_GAP_M = 200;

export interface ImportCandidate {
  readonly kind: 'Route' | 'Waypoints' | 'Track';
  readonly name: string;
  readonly points: readonly GpxPoint[];
}

function splitTrack({ name, segments }: GpxTrack, trackIndex: number): ImportCandidate[] {
  const parts: (readonly GpxPoint[])[][] = [];
  for (const segment of segments) {
    if (!segment[0]) continue;
    const part = parts.at(-1);
    const lastPoint = part?.at(-1)?.at(-1);
    if (lastPoint && computeDistanceM(lastPoint, segment[0]) <= MAXIMUM_SEGMENT_GAP_M) part?.push(segment);
    else parts.push([segment]);
  }
  return parts.map((part, index) => ({
    kind: 'Track',
    name: (name ?? `Track ${trackIndex + 1}`) + (parts.length > 1 ? `, part ${index + 1}` : ''),
    points: part.flat(),
  }));
}

/** Returns what in the file could become a passage: each route, the loose waypoints, and each track. */
export async function readImportCandidates(fileStore: FileStore, file: ExternalFile): Promise<ImportCandidate[]> {
  function assertSize(sizeBytes: number | null): void {
    if ((sizeBytes ?? 0) > MAX_GPX_SIZE_BYTES) throw new InputError(GPX_TOO_LARGE_MESSAGE);
  }
  assertSize(file.sizeBytes);
  try {
    await fileStore.importFile(file.uri, IMPORT_PATH);
    assertSize(await fileStore.getSizeBytes(IMPORT_PATH));
    const { routes, waypoints, tracks } = parseGpx(strFromU8(await fileStore.readBytes(IMPORT_PATH)));
    const candidates: ImportCandidate[] = [
      ...routes.map(({ name, points }, index) => ({
        kind: 'Route' as const,
        name: name ?? `Route ${index + 1}`,
        points,
      })),
      { kind: 'Waypoints', name: 'Imported waypoints', points: waypoints },
      ...tracks.flatMap(splitTrack),
    ];
    if (candidates.every(({ points }) => points.length === 0))
      throw new InputError('The file has no route, waypoint or track.');
    return candidates.filter(({ points }) => points.length > 0);
  } finally {
    await fileStore.deletePath(IMPORT_PATH);
  }
}

function simplifyTrack(points: readonly GpxPoint[]): GpxPoint[] {
  const planePoints = points.map((point) => {
    const { eastM, northM } = projectToLocalPlane(points[0] ?? point, point);
    return { x: eastM, y: northM, point };
  });
  return simplifyLine(planePoints, TRACK_TOLERANCE_M).map(
    (planePoint) => (planePoint as (typeof planePoints)[number]).point,
  );
}

export function convertToWaypoints({ kind, points }: ImportCandidate): Waypoint[] {
  const routePoints = kind === 'Track' ? simplifyTrack(points) : points;
  if (routePoints.length > MAXIMUM_WAYPOINT_COUNT) {
    throw new InputError(
      `A passage holds at most ${MAXIMUM_WAYPOINT_COUNT} waypoints, and this has ${routePoints.length}.`,
    );
  }
  return routePoints.map(({ lat, lon, name }, index) => ({
    id: String(index),
    lat,
    lon,
    name: name ?? `Waypoint ${index + 1}`,
  }));
}
