import { formatNumber, InputError } from '@skipper/geo';
import { and, sql } from 'drizzle-orm';
import type { Orm } from '../../db/database';
import { logDrafts, logEntries, pendingMedia, voiceRecordings } from '../../db/schema/logbook';
import type { CoreServices } from '../create-core-services';
import { createRepeatingTask } from '../runtime/repeating-task';
import { getMediaPath, getThumbnailName, listMediaFileNames, MEDIA_FORMATS, type MediaType } from './media-paths';

/** Media and backups leave this much free, so that the database can still record a watch or a MOB position. */
const RESERVED_BYTES = 50e6;
const LOW_STORAGE_BYTES = 500e6;
const OWNER_TABLES = [logEntries, logDrafts, voiceRecordings];

export interface MediaSource {
  readonly type: MediaType;
  readonly uri: string;
  readonly thumbnailUri?: string;
  readonly durationMs: number | null;
}

/** Keeps media files and their rows in step: a file is written before its row, and deleted after it. */
export interface MediaStore {
  /**
   * Runs change, which adds or removes files of mediaNames or rows that refer to them. Afterwards, or at the next
   * start if the process dies, each of those files that no row refers to is deleted.
   */
  changeMedia<Result>(mediaNames: readonly (string | null)[], change: () => Promise<Result>): Promise<Result>;
  /** Stores the files of source, then runs saveRow in a transaction. */
  addMedia(source: MediaSource, saveRow: (orm: Orm, mediaName: string) => PromiseLike<unknown>): Promise<void>;
  /** No media file is deleted while task runs. */
  deferDeletion<Result>(task: () => Promise<Result>): Promise<Result>;
  /** Throws InputError unless byteCount fits beside RESERVED_BYTES. */
  requireFreeSpace(byteCount: number): Promise<void>;
  /** The free space while it is low, and otherwise null. */
  getLowFreeBytes(): Promise<number | null>;
}

export function formatStorageSize(byteCount: number): string {
  return byteCount < 1e9 ? `${Math.ceil(byteCount / 1e6)} MB` : `${formatNumber(byteCount / 1e9, 1, 'up')} GB`;
}

export function createMediaStore(
  dependencies: Pick<CoreServices, 'database' | 'lifecycle' | 'platform' | 'settings'>,
): MediaStore {
  const { database, lifecycle, settings } = dependencies;
  const { device, fileStore } = dependencies.platform;
  let activeTaskCount = 0;

  async function collectOrphans(orm: Orm): Promise<void> {
    if (activeTaskCount > 0 || (await orm.$count(pendingMedia)) === 0) return;
    const conditions = OWNER_TABLES.map(
      (table) => sql`not exists (select 1 from ${table} where ${table.mediaName} = ${pendingMedia.mediaName})`,
    );
    const orphans = await orm
      .select()
      .from(pendingMedia)
      .where(and(...conditions));
    for (const fileName of orphans.flatMap(({ mediaName }) => listMediaFileNames(mediaName))) {
      await fileStore.deletePath(getMediaPath(fileName));
    }
    await orm.delete(pendingMedia);
  }

  // collectOrphans holds the connection, so no change can enter the journal between its query and its deletions.
  const deleteOrphans = createRepeatingTask(lifecycle, 'deleteOrphans', () =>
    database.runQuery(collectOrphans).then(() => null),
  );

  const store: MediaStore = {
    async deferDeletion(task) {
      activeTaskCount++;
      try {
        return await task();
      } finally {
        activeTaskCount--;
        await deleteOrphans();
      }
    },
    changeMedia(mediaNames, change) {
      const names = mediaNames.filter((name) => name !== null);
      if (names.length === 0) return change();
      return store.deferDeletion(async () => {
        await database.runTransaction((orm) =>
          orm.run(sql`insert or ignore into ${pendingMedia} select value from json_each(${JSON.stringify(names)})`),
        );
        return change();
      });
    },
    addMedia({ type, uri, thumbnailUri }, saveRow) {
      const mediaName = `${device.createUuid()}.${MEDIA_FORMATS[type].extension}`;
      return store.changeMedia([mediaName], async () => {
        await fileStore.importFile(uri, getMediaPath(mediaName));
        if (thumbnailUri) await fileStore.importFile(thumbnailUri, getMediaPath(getThumbnailName(mediaName)));
        await database.runTransaction((orm) => saveRow(orm, mediaName));
      });
    },
    async requireFreeSpace(byteCount) {
      const missingBytes = byteCount + RESERVED_BYTES - ((await fileStore.getFreeBytes()) ?? Infinity);
      if (missingBytes <= 0) return;
      throw new InputError(`Not enough storage. Free ${formatStorageSize(missingBytes)} on this phone and try again.`);
    },
    async getLowFreeBytes() {
      const freeBytes = await fileStore.getFreeBytes();
      return freeBytes !== null && freeBytes < LOW_STORAGE_BYTES ? freeBytes : null;
    },
  };
  void settings.loaded.then(deleteOrphans);
  return store;
}
