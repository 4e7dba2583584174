import { and, count, desc, eq, getTableColumns, isNotNull } from 'drizzle-orm';
import type { LiveQuery } from '../../db/database';
import { anchorAlarms, anchorTrackChunks, anchorWatches } from '../../db/schema/anchor';
import type { CoreServices } from '../create-core-services';
import { decodeTrack, type TrackPoint } from '../location/track-codec';
import { deleteWatch, type AnchorWatch } from './anchor-repository';

/** A longer track is thinned to the points of about this many chunks. */
const PLOTTED_CHUNK_COUNT = 50;

export interface AnchorageSummary extends AnchorWatch {
  readonly alarmCount: number;
}

export interface Anchorage extends AnchorWatch {
  readonly alarms: readonly (typeof anchorAlarms.$inferSelect)[];
}

export interface AnchorageHistory {
  /** Most recent first. */
  queryAnchorages(): LiveQuery<AnchorageSummary[]>;
  queryAnchorageCount(): LiveQuery<number>;
  queryAnchorage(watchId: string): LiveQuery<Anchorage | null>;
  queryTrack(watchId: string): LiveQuery<TrackPoint[]>;
  updateAnchorage(watchId: string, changes: Partial<Pick<AnchorWatch, 'name' | 'notes'>>): void;
  deleteAnchorage(watchId: string): Promise<void>;
}

export function createAnchorageHistory(
  dependencies: Pick<CoreServices, 'database' | 'persistence' | 'platform'>,
): AnchorageHistory {
  const { database, persistence, platform } = dependencies;
  const isEnded = isNotNull(anchorWatches.endedAtMs);
  return {
    queryAnchorages: () =>
      database.createLiveQuery([anchorWatches, anchorAlarms], (orm) =>
        orm
          .select({ ...getTableColumns(anchorWatches), alarmCount: count(anchorAlarms.id) })
          .from(anchorWatches)
          .leftJoin(anchorAlarms, eq(anchorAlarms.watchId, anchorWatches.id))
          .where(isEnded)
          .groupBy(anchorWatches.id)
          .orderBy(desc(anchorWatches.endedAtMs)),
      ),
    queryAnchorageCount: () => database.createLiveQuery([anchorWatches], (orm) => orm.$count(anchorWatches, isEnded)),
    queryAnchorage: (watchId) =>
      database.createLiveQuery([anchorWatches, anchorAlarms], async (orm) => {
        const [watch] = await orm.select().from(anchorWatches).where(eq(anchorWatches.id, watchId));
        const alarms = await orm
          .select()
          .from(anchorAlarms)
          .where(eq(anchorAlarms.watchId, watchId))
          .orderBy(anchorAlarms.raisedAtMs);
        return watch ? { ...watch, alarms } : null;
      }),
    // An ended watch's track never changes, so the query follows no table.
    queryTrack: (watchId) =>
      database.createLiveQuery([], async (orm) => {
        const chunks = await orm
          .select({ points: anchorTrackChunks.points })
          .from(anchorTrackChunks)
          .where(eq(anchorTrackChunks.watchId, watchId))
          .orderBy(anchorTrackChunks.chunkIndex);
        const stride = Math.ceil(chunks.length / PLOTTED_CHUNK_COUNT);
        return chunks.flatMap((chunk) => decodeTrack(chunk.points).filter((_, index) => index % stride === 0));
      }),
    updateAnchorage(watchId, changes) {
      persistence.saveState(`anchorage:${watchId}`, 'anchorage notes', (orm) =>
        orm
          .update(anchorWatches)
          .set({ ...changes, updatedAtMs: platform.clock.getTimeMs() })
          .where(and(eq(anchorWatches.id, watchId), isEnded)),
      );
    },
    deleteAnchorage: (watchId) => database.runTransaction((orm) => deleteWatch(orm, watchId)),
  };
}
