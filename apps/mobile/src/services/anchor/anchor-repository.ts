import { and, desc, eq, isNull, ne } from 'drizzle-orm';
import type { Orm } from '../../db/database';
import { anchorTrackChunks, anchorWatches } from '../../db/schema/anchor';
import { decodeTrack, type TrackPoint } from '../location/track-codec';

/** lat and lon are the anchor's position. */
export type AnchorWatch = typeof anchorWatches.$inferSelect;

export interface StoredTrack {
  readonly points: readonly TrackPoint[];
  readonly nextChunkIndex: number;
}

/** Twelve hours of full chunks. */
const RESUMED_CHUNK_COUNT = 72;

export async function loadOpenWatch(orm: Orm): Promise<{ watch: AnchorWatch; track: StoredTrack } | null> {
  const [watch] = await orm.select().from(anchorWatches).where(isNull(anchorWatches.endedAtMs));
  if (!watch) return null;
  const chunks = await orm
    .select()
    .from(anchorTrackChunks)
    .where(eq(anchorTrackChunks.watchId, watch.id))
    .orderBy(desc(anchorTrackChunks.chunkIndex))
    .limit(RESUMED_CHUNK_COUNT);
  const nextChunkIndex = (chunks[0]?.chunkIndex ?? -1) + 1;
  return { watch, track: { nextChunkIndex, points: chunks.reverse().flatMap((chunk) => decodeTrack(chunk.points)) } };
}

export async function saveWatch(orm: Orm, watch: AnchorWatch): Promise<void> {
  await orm.insert(anchorWatches).values(watch).onConflictDoUpdate({ target: anchorWatches.id, set: watch });
  if (watch.endedAtMs !== null) return;
  // Another watch is still open when this one was started while the database could not be read.
  await orm
    .update(anchorWatches)
    .set({ endedAtMs: watch.droppedAtMs, updatedAtMs: watch.updatedAtMs })
    .where(and(isNull(anchorWatches.endedAtMs), ne(anchorWatches.id, watch.id)));
}

export async function deleteWatch(orm: Orm, watchId: string): Promise<void> {
  await orm.delete(anchorWatches).where(eq(anchorWatches.id, watchId));
}

export async function saveTrackChunk(orm: Orm, chunk: typeof anchorTrackChunks.$inferInsert): Promise<void> {
  await orm
    .insert(anchorTrackChunks)
    .values(chunk)
    .onConflictDoUpdate({ target: [anchorTrackChunks.watchId, anchorTrackChunks.chunkIndex], set: chunk });
}
