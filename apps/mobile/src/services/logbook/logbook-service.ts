import { getIsoDate } from '@skipper/geo';
import { eq, inArray, type SQL } from 'drizzle-orm';
import type { LiveQuery, Orm } from '../../db/database';
import { logDrafts, logEntries } from '../../db/schema/logbook';
import type { CoreServices } from '../create-core-services';
import { getMediaPath, getMediaType, MEDIA_FORMATS } from '../media/media-paths';
import type { MediaStore } from '../media/media-store';
import { exportFile } from '../storage/export-file';
import { ENTRY_TYPE_NAMES } from './entry-description';
import { selectEntries, selectEntry, updateEntry, type EntryFilter, type LogEntry } from './entry-repository';
import { ensureSearchIndex } from './search-index';

export interface LogbookService {
  queryEntries(filter: EntryFilter): LiveQuery<LogEntry[]>;
  queryEntry(entryId: string): LiveQuery<LogEntry | null>;
  /** null counts every entry. */
  queryEntryCount(voyageId: string | null): LiveQuery<number>;
  /** Saves in the background. */
  setEntryText(entryId: string, text: string): void;
  deleteEntry(entry: LogEntry): Promise<void>;
  shareMedia(entry: LogEntry): Promise<void>;
}

/** Deletes the entries that match condition, with their drafts. The caller passes their media to changeMedia. */
export async function deleteEntries(orm: Orm, condition: SQL): Promise<void> {
  await orm
    .delete(logDrafts)
    .where(inArray(logDrafts.id, orm.select({ id: logEntries.id }).from(logEntries).where(condition)));
  await orm.delete(logEntries).where(condition);
}

export function createLogbookService(dependencies: CoreServices & { media: MediaStore }): LogbookService {
  const { database, lifecycle, media, persistence, platform, settings } = dependencies;
  const { clock, fileStore } = platform;
  lifecycle.runTask('ensureSearchIndex', () => settings.loaded.then(() => database.runTransaction(ensureSearchIndex)));
  return {
    queryEntries: (filter) => database.createLiveQuery([logEntries], (orm) => selectEntries(orm, filter)),
    queryEntry: (entryId) => database.createLiveQuery([logEntries], (orm) => selectEntry(orm, entryId)),
    queryEntryCount: (voyageId) =>
      database.createLiveQuery([logEntries], (orm) =>
        orm.$count(logEntries, voyageId === null ? undefined : eq(logEntries.voyageId, voyageId)),
      ),
    setEntryText: (entryId, text) =>
      persistence.saveState(`entry-text:${entryId}`, 'note', (orm) => updateEntry(orm, clock, entryId, { text })),
    deleteEntry: ({ id, mediaName }) =>
      media.changeMedia([mediaName], () => database.runTransaction((orm) => deleteEntries(orm, eq(logEntries.id, id)))),
    async shareMedia({ mediaName, type, occurredAtMs, timeZone }) {
      if (mediaName === null) return;
      await exportFile(platform, {
        ...MEDIA_FORMATS[getMediaType(mediaName)],
        baseName: `${ENTRY_TYPE_NAMES[type]} ${getIsoDate(occurredAtMs, timeZone)}`,
        content: async (path) => fileStore.importFile(await fileStore.getUri(getMediaPath(mediaName)), path),
      });
    },
  };
}
