import { InputError, MINUTE_MS } from '@skipper/geo';
import { eq } from 'drizzle-orm';
import type { LiveQuery, Orm } from '../../db/database';
import { logDrafts } from '../../db/schema/logbook';
import type { PickedMedia } from '../../platform/camera';
import type { BaseServices } from '../create-base-services';
import { getMediaType } from '../media/media-paths';
import { compressMedia, pickMedia, type PickRequest } from '../media/media-picker';
import type { MediaStore } from '../media/media-store';
import { findTrackPosition } from '../voyages/track-repository';
import type { VoyageService } from '../voyages/voyage-service';
import {
  createEntry,
  findVoyageId,
  getFixPosition,
  insertEntry,
  updateEntry,
  type LogEntry,
  type NewLogEntry,
} from './entry-repository';

export const NEW_ENTRY_DRAFT_ID = 'new';
const ESTIMATED_MEDIA_BYTES = { photo: 10e6, video: 200e6 };

export type LogDraft = typeof logDrafts.$inferSelect;
type DraftChanges = Partial<Omit<LogDraft, 'id' | 'updatedAtMs'>>;

interface EntryInput {
  readonly text: string;
  readonly transcript?: string;
  /** When absent, a new entry takes the present time and an edited entry keeps its own. */
  readonly time?: Pick<LogEntry, 'occurredAtMs' | 'timeZone'>;
}

/** Writes and edits entries through drafts, which survive the process. draftId is an entry's id or NEW_ENTRY_DRAFT_ID. */
export interface EntryEditor {
  queryDrafts(): LiveQuery<LogDraft[]>;
  /** Saves in the background. */
  updateDraft(draftId: string, changes: Pick<DraftChanges, 'text' | 'transcript' | 'occurredAtMs'>): void;
  /** Attaches a photo or a video to the new entry's draft. Returns false when the user cancels. */
  attachMedia(request: PickRequest): Promise<boolean>;
  detachMedia(): Promise<void>;
  discardDraft(draftId: string): Promise<void>;
  /** Saves input with the draft's media, and deletes the draft. */
  saveEntry(draftId: string, input: EntryInput): Promise<void>;
}

export function createEntryEditor(
  dependencies: BaseServices & { media: MediaStore; voyages: VoyageService },
): EntryEditor {
  const { account, database, lifecycle, location, media, persistence, platform, settings, voyages } = dependencies;
  const { camera, clock } = platform;
  const deleteDraft = (orm: Orm, draftId: string): PromiseLike<unknown> =>
    orm.delete(logDrafts).where(eq(logDrafts.id, draftId));

  function writeDraft(orm: Orm, id: string, changes: DraftChanges): PromiseLike<unknown> {
    const row = { ...changes, id, updatedAtMs: clock.getTimeMs() };
    return orm.insert(logDrafts).values(row).onConflictDoUpdate({ target: logDrafts.id, set: row });
  }

  async function loadDraft(draftId: string): Promise<LogDraft | undefined> {
    await persistence.flushOperations();
    return (await database.runQuery((orm) => orm.select().from(logDrafts).where(eq(logDrafts.id, draftId))))[0];
  }

  /** Runs change with the draft as last typed, and afterwards deletes the draft's media if nothing refers to it. */
  async function changeDraft(draftId: string, change: (draft?: LogDraft) => Promise<unknown>): Promise<void> {
    const draft = await loadDraft(draftId);
    await media.changeMedia([draft?.mediaName ?? null], () => change(draft));
  }

  async function attachPickedMedia(pickedMedia: PickedMedia | null): Promise<boolean> {
    if (!pickedMedia) return false;
    const source = await compressMedia(platform, pickedMedia);
    await changeDraft(NEW_ENTRY_DRAFT_ID, () =>
      media.addMedia(source, (orm, mediaName) =>
        writeDraft(orm, NEW_ENTRY_DRAFT_ID, { mediaName, durationMs: source.durationMs }),
      ),
    );
    return true;
  }

  /** The present minute takes the present fix. An earlier time takes the track's position, or none. */
  async function locateEntry(orm: Orm, occurredAtMs: number): Promise<Partial<NewLogEntry>> {
    const voyageId = await findVoyageId(orm, occurredAtMs);
    const fix = clock.getTimeMs() - occurredAtMs < MINUTE_MS ? location.getCurrentFix() : null;
    const trackPosition = !fix && voyageId !== null ? await findTrackPosition(orm, voyageId, occurredAtMs) : null;
    return { voyageId, ...getFixPosition(fix, clock), ...trackPosition };
  }

  async function writeEntry(
    orm: Orm,
    draftId: string,
    { time, ...texts }: EntryInput,
    draft?: LogDraft,
  ): Promise<void> {
    if (draftId === NEW_ENTRY_DRAFT_ID) {
      const { mediaName = null, durationMs } = draft ?? {};
      if (!texts.text && mediaName === null) throw new InputError('Write something, or add a photo or a video.');
      const type = mediaName === null ? 'text' : getMediaType(mediaName);
      const entry = createEntry(platform, { type, mediaName, durationMs, ...texts, ...time });
      await insertEntry(orm, { ...entry, ...(await locateEntry(orm, entry.occurredAtMs)) });
    } else {
      await updateEntry(orm, clock, draftId, {
        ...texts,
        ...time,
        ...(time && (await locateEntry(orm, time.occurredAtMs))),
      });
    }
    await deleteDraft(orm, draftId);
  }

  // Android may end the process while the camera app is open. The picture then arrives at the next start.
  lifecycle.runTask('getPendingMedia', async () => {
    const pickedMedia = await settings.loaded.then(camera.getPendingMedia);
    if (!pickedMedia || !account.store.getState().isPremium || (await loadDraft(NEW_ENTRY_DRAFT_ID))?.mediaName) return;
    await attachPickedMedia(pickedMedia);
  });
  return {
    queryDrafts: () => database.createLiveQuery([logDrafts], (orm) => orm.select().from(logDrafts)),
    updateDraft: (draftId, changes) =>
      persistence.saveState(`draft:${draftId}`, 'draft', (orm) => writeDraft(orm, draftId, changes)),
    async attachMedia(request) {
      if ((await loadDraft(NEW_ENTRY_DRAFT_ID))?.mediaName) throw new InputError('Save or discard your draft first.');
      await media.requireFreeSpace(ESTIMATED_MEDIA_BYTES[request.kind]);
      return attachPickedMedia(await pickMedia(dependencies, request));
    },
    detachMedia: () =>
      changeDraft(NEW_ENTRY_DRAFT_ID, () =>
        database.runTransaction((orm) => writeDraft(orm, NEW_ENTRY_DRAFT_ID, { mediaName: null, durationMs: null })),
      ),
    discardDraft: (draftId) => changeDraft(draftId, () => database.runTransaction((orm) => deleteDraft(orm, draftId))),
    async saveEntry(draftId, input) {
      if (input.time) {
        if (input.time.occurredAtMs > clock.getTimeMs())
          throw new InputError('That time is in the future. Check the date and the time.');
        voyages.flushTrack();
      }
      await changeDraft(draftId, (draft) => database.runTransaction((orm) => writeEntry(orm, draftId, input, draft)));
    },
  };
}
