import { formatDate, InputError } from '@skipper/geo';
import { desc, eq, isNull } from 'drizzle-orm';
import * as v from 'valibot';
import { createStore } from 'zustand/vanilla';
import type { DatabaseOperation, LiveQuery, Orm } from '../../db/database';
import { logEntries, voyages, voyageTrackChunks } from '../../db/schema/logbook';
import type { BaseServices } from '../create-base-services';
import { decodeTrack, type TrackPoint } from '../location/track-codec';
import { computeUpdateTime, createEntry, getFixPosition, insertEntry } from '../logbook/entry-repository';
import { deleteEntries } from '../logbook/logbook-service';
import type { MediaStore } from '../media/media-store';
import type { ReadonlyStore } from '../runtime/store';
import type { Setting } from '../settings/settings-service';
import { findChunk, selectTrackOutline, type TrackSegments } from './track-repository';
import { startVoyageMonitor, type VoyageMonitor, type VoyageOptions } from './voyage-monitor';

export type Voyage = typeof voyages.$inferSelect;

export interface VoyageService extends VoyageOptions {
  /** The open voyage. Its totals are up to a minute old. */
  readonly store: ReadonlyStore<Voyage | null>;
  /** Most recent first. */
  queryVoyages(): LiveQuery<Voyage[]>;
  queryVoyage(voyageId: string): LiveQuery<Voyage | null>;
  queryOutline(voyageId: string, maximumChunkCount?: number): LiveQuery<TrackSegments>;
  /** Returns the voyage's id. An empty title becomes the date. */
  startVoyage(title: string): Promise<string>;
  /** Saves in the background. */
  renameVoyage(voyageId: string, title: string): void;
  endVoyage(): Promise<void>;
  deleteVoyage(voyageId: string, entryPolicy: 'keep' | 'delete'): Promise<void>;
  /** Queues the unsaved end of the track; persistence.flushOperations waits for it. */
  flushTrack(): void;
}

async function selectOpenVoyage(orm: Orm): Promise<{ voyage: Voyage; lastPoint?: TrackPoint } | null> {
  const [voyage] = await orm.select().from(voyages).where(isNull(voyages.endedAtMs));
  if (!voyage) return null;
  const chunk = await findChunk(orm, voyage.id, 'before', Number.MAX_SAFE_INTEGER);
  return { voyage, lastPoint: chunk && decodeTrack(chunk.points).at(-1) };
}

export function createVoyageService(dependencies: BaseServices & { media: MediaStore }): VoyageService {
  const { database, location, media, permissions, persistence, platform, settings, vessels } = dependencies;
  const { clock, device } = platform;
  const store = createStore<Voyage | null>(() => null);
  const defineOption = (key: string): Setting<boolean> =>
    settings.defineSetting({ key, scope: 'user', schema: v.boolean(), defaultValue: true });
  const options = {
    recordsTrack: defineOption('recordsVoyageTrack'),
    writesHourlyEntries: defineOption('writesHourlyEntries'),
  };
  let monitor: VoyageMonitor | null = null;

  /** The monitor follows the table, so starting, ending, deleting, restoring and restarting share this path. */
  function loadOpenVoyage(): void {
    persistence.loadState('voyage', selectOpenVoyage, (stored) => {
      if (stored?.voyage.id !== store.getState()?.id) {
        monitor?.stopMonitor();
        monitor = stored && startVoyageMonitor({ ...dependencies, ...options }, stored.voyage, stored.lastPoint);
      }
      store.setState(stored?.voyage ?? null, true);
    });
  }

  async function changeVoyages(change: DatabaseOperation): Promise<void> {
    await database.runTransaction(change);
    await persistence.flushOperations();
  }

  function insertVoyageEntry(orm: Orm, voyageId: string, title: string): Promise<void> {
    return insertEntry(
      orm,
      createEntry(platform, { type: 'voyage', voyageId, title, ...getFixPosition(location.getCurrentFix(), clock) }),
    );
  }

  database.subscribeToTables([voyages], loadOpenVoyage);
  loadOpenVoyage();
  return {
    ...options,
    store,
    flushTrack: () => monitor?.saveTrack(),
    queryVoyages: () =>
      database.createLiveQuery([voyages], (orm) => orm.select().from(voyages).orderBy(desc(voyages.startedAtMs))),
    queryVoyage: (voyageId) =>
      database.createLiveQuery(
        [voyages],
        async (orm) => (await orm.select().from(voyages).where(eq(voyages.id, voyageId)))[0] ?? null,
      ),
    queryOutline: (voyageId, maximumChunkCount) =>
      database.createLiveQuery([voyageTrackChunks], (orm) => selectTrackOutline(orm, voyageId, maximumChunkCount)),
    async startVoyage(title) {
      const needsLocation = options.recordsTrack.getState() || options.writesHourlyEntries.getState();
      if (needsLocation && (await permissions.requestPermission('location')))
        await permissions.requestPermission('backgroundLocation');
      const [id, startedAtMs, timeZone] = [device.createUuid(), clock.getTimeMs(), clock.getTimeZone()];
      const { id: vesselId, name: vesselName } = vessels.store.getState().activeVessel ?? {};
      const row = { id, startedAtMs, timeZone, vesselId, vesselName, updatedAtMs: startedAtMs };
      await changeVoyages(async (orm) => {
        if (await selectOpenVoyage(orm)) throw new InputError('End the open voyage first.');
        await orm.insert(voyages).values({ ...row, title: title || `Voyage of ${formatDate(startedAtMs, timeZone)}` });
        await insertVoyageEntry(orm, id, 'Voyage started');
      });
      return id;
    },
    renameVoyage: (voyageId, title) =>
      persistence.saveState(`voyage-title:${voyageId}`, 'voyage name', (orm) =>
        orm
          .update(voyages)
          .set({ title, updatedAtMs: computeUpdateTime(voyages, clock) })
          .where(eq(voyages.id, voyageId)),
      ),
    endVoyage: () =>
      changeVoyages(async (orm) => {
        const [voyage] = await orm
          .update(voyages)
          .set({ endedAtMs: clock.getTimeMs(), updatedAtMs: computeUpdateTime(voyages, clock) })
          .where(isNull(voyages.endedAtMs))
          .returning();
        if (voyage) await insertVoyageEntry(orm, voyage.id, 'Voyage ended');
      }),
    async deleteVoyage(voyageId, entryPolicy) {
      const isInVoyage = eq(logEntries.voyageId, voyageId);
      const rows = await database.runQuery((orm) =>
        orm.select({ mediaName: logEntries.mediaName }).from(logEntries).where(isInVoyage),
      );
      await media.changeMedia(
        rows.map(({ mediaName }) => mediaName),
        () =>
          changeVoyages(async (orm) => {
            if (entryPolicy === 'delete') await deleteEntries(orm, isInVoyage);
            else await orm.update(logEntries).set({ voyageId: null }).where(isInVoyage);
            await orm.delete(voyages).where(eq(voyages.id, voyageId));
          }),
      );
    },
  };
}
