import { interpolateGreatCircle, MINUTE_MS, projectToLocalPlane, type Position } from '@skipper/geo';
import { and, asc, desc, eq, gt, inArray, lte, sql, type SQL } from 'drizzle-orm';
import type { SQLiteColumn } from 'drizzle-orm/sqlite-core';
import simplify from 'simplify-js';
import type { Orm } from '../../db/database';
import { voyages, voyageTrackChunks } from '../../db/schema/logbook';
import type { Clock } from '../../platform/clock';
import { decodeTrack, encodeTrack, type TrackPoint } from '../location/track-codec';
import { computeUpdateTime } from '../logbook/entry-repository';
import type { Run } from './odometer';

const OUTLINE_TOLERANCE_M = 10;
/** A track point stands for the boat's position within this time of it. */
const POINT_VALIDITY_MS = MINUTE_MS;

export interface TrackChunk extends Run {
  readonly voyageId: string;
  readonly startMs: number;
  readonly startsSegment: boolean;
  readonly points: readonly TrackPoint[];
}

/** The boat's path between two segments is unknown. */
export type TrackSegments = readonly (readonly TrackPoint[])[];

function computeOutline(points: readonly TrackPoint[]): TrackPoint[] {
  const planePoints = points.map((point) => {
    const { eastM, northM } = projectToLocalPlane(points[0] ?? point, point);
    return { x: eastM, y: northM, point };
  });
  // simplify returns a subset of the objects that it receives.
  return (simplify(planePoints, OUTLINE_TOLERANCE_M) as typeof planePoints).map(({ point }) => point);
}

function joinChunks(chunks: readonly { startsSegment: boolean; points: string }[]): TrackSegments {
  const segments: TrackPoint[][] = [];
  for (const { startsSegment, points } of chunks) {
    if (startsSegment || segments.length === 0) segments.push([]);
    segments.at(-1)?.push(...decodeTrack(points));
  }
  return segments.filter((segment) => segment.length > 0);
}

const sumChunks = (column: SQLiteColumn): SQL =>
  sql`(select total(${column}) from ${voyageTrackChunks} where ${voyageTrackChunks.voyageId} = ${voyages.id})`;

/** The values that make a voyage's totals the sums over its chunks. */
export const VOYAGE_TOTALS = {
  distanceNm: sumChunks(voyageTrackChunks.distanceNm),
  underWayMs: sumChunks(voyageTrackChunks.underWayMs),
};

/** Has no effect when the voyage has been deleted. */
export async function saveVoyageChunk(orm: Orm, clock: Clock, chunk: TrackChunk): Promise<void> {
  const isVoyage = eq(voyages.id, chunk.voyageId);
  if ((await orm.$count(voyages, isVoyage)) === 0) return;
  const row = {
    ...chunk,
    updatedAtMs: clock.getTimeMs(),
    outline: encodeTrack(computeOutline(chunk.points)),
    points: encodeTrack(chunk.points),
  };
  await orm
    .insert(voyageTrackChunks)
    .values(row)
    .onConflictDoUpdate({ target: [voyageTrackChunks.voyageId, voyageTrackChunks.startMs], set: row });
  await orm
    .update(voyages)
    .set({ ...VOYAGE_TOTALS, updatedAtMs: computeUpdateTime(voyages, clock) })
    .where(isVoyage);
}

/** A track with more than maximumChunkCount chunks is sampled evenly, keeping the first and the last. */
export async function selectTrackOutline(
  orm: Orm,
  voyageId: string,
  maximumChunkCount?: number,
): Promise<TrackSegments> {
  const { startsSegment, outline, startMs } = voyageTrackChunks;
  const conditions = [eq(voyageTrackChunks.voyageId, voyageId)];
  if (maximumChunkCount !== undefined) {
    const keys = await orm.select({ startMs }).from(voyageTrackChunks).where(conditions[0]).orderBy(startMs);
    const stride = Math.ceil(keys.length / maximumChunkCount);
    const sampledKeys = keys.filter((_, index) => index % stride === 0 || index === keys.length - 1);
    conditions.push(
      inArray(
        startMs,
        sampledKeys.map((key) => key.startMs),
      ),
    );
  }
  return joinChunks(
    await orm
      .select({ startsSegment, points: outline })
      .from(voyageTrackChunks)
      .where(and(...conditions))
      .orderBy(startMs),
  );
}

/** The last chunk that starts at or before timeMs, or the first that starts after it. */
export async function findChunk(
  orm: Orm,
  voyageId: string,
  side: 'before' | 'after',
  timeMs: number,
): Promise<typeof voyageTrackChunks.$inferSelect | undefined> {
  const [compare, order] = side === 'before' ? [lte, desc] : [gt, asc];
  const [chunk] = await orm
    .select()
    .from(voyageTrackChunks)
    .where(and(eq(voyageTrackChunks.voyageId, voyageId), compare(voyageTrackChunks.startMs, timeMs)))
    .orderBy(order(voyageTrackChunks.startMs))
    .limit(1);
  return chunk;
}

/** The boat's position at timeMs, or null where the track has a gap. */
export async function findTrackPosition(orm: Orm, voyageId: string, timeMs: number): Promise<Position | null> {
  const chunks = [await findChunk(orm, voyageId, 'before', timeMs), await findChunk(orm, voyageId, 'after', timeMs)];
  for (const points of joinChunks(chunks.filter((chunk) => chunk !== undefined))) {
    const previous = points.filter(({ timestampMs }) => timestampMs <= timeMs).at(-1);
    const next = points.find(({ timestampMs }) => timestampMs > timeMs);
    if (previous && next) {
      const { lat, lon } = interpolateGreatCircle(
        previous,
        next,
        (timeMs - previous.timestampMs) / (next.timestampMs - previous.timestampMs),
      );
      return { lat, lon };
    }
    const endPoint = previous ?? next;
    if (endPoint && Math.abs(endPoint.timestampMs - timeMs) <= POINT_VALIDITY_MS)
      return { lat: endPoint.lat, lon: endPoint.lon };
  }
  return null;
}
