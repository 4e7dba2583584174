import { InputError } from '@skipper/geo';
import { desc, eq, getTableColumns } from 'drizzle-orm';
import type { LiveQuery, Orm } from '../../db/database';
import { logEntries, voiceRecordings } from '../../db/schema/logbook';
import type { TranscriptionFailure } from '../../platform/transcriber';
import type { BaseServices } from '../create-base-services';
import { computeUpdateTime, createEntry, insertEntry, type EntryValues } from '../logbook/entry-repository';
import { getMediaPath } from './media-paths';
import type { MediaStore } from './media-store';

const TRANSCRIPTION_FAILURE_MESSAGES: Readonly<Record<TranscriptionFailure, string>> = {
  unsupported: 'This phone can’t transcribe offline.',
  'language-missing': 'Your language isn’t installed for offline speech. Download it in the phone’s settings.',
  'not-allowed': 'Speech recognition is not allowed. Allow it in the phone’s settings.',
  'no-speech': 'No speech was heard.',
  failed: 'Couldn’t transcribe this.',
};

export type VoiceRecording = typeof voiceRecordings.$inferSelect & {
  /** Set when the transcript is in the logbook as a text entry. */
  readonly entryId: string | null;
};

export interface RecordingList {
  /** Most recent first. */
  queryRecordings(): LiveQuery<VoiceRecording[]>;
  /** Stores the transcript, or throws InputError with the cause. */
  transcribeRecording(recording: VoiceRecording): Promise<void>;
  setTranscript(recordingId: string, transcript: string): void;
  /** With Premium the recording moves to the logbook. Otherwise its transcript becomes a text entry, and it stays. */
  saveToLogbook(recording: VoiceRecording): Promise<void>;
  deleteRecording(recording: VoiceRecording): Promise<void>;
}

export function createRecordingList(dependencies: BaseServices & { media: MediaStore }): RecordingList {
  const { account, database, media, persistence, platform } = dependencies;
  const { clock, fileStore, transcriber } = platform;
  const deleteRow = (orm: Orm, id: string): PromiseLike<unknown> =>
    orm.delete(voiceRecordings).where(eq(voiceRecordings.id, id));

  function setTranscript(recordingId: string, transcript: string): void {
    persistence.saveState(`recording:${recordingId}`, 'transcript', (orm) =>
      orm
        .update(voiceRecordings)
        .set({ transcript, updatedAtMs: computeUpdateTime(voiceRecordings, clock) })
        .where(eq(voiceRecordings.id, recordingId)),
    );
  }

  return {
    setTranscript,
    queryRecordings: () =>
      database.createLiveQuery([voiceRecordings, logEntries], (orm) =>
        orm
          .select({ ...getTableColumns(voiceRecordings), entryId: logEntries.id })
          .from(voiceRecordings)
          .leftJoin(logEntries, eq(logEntries.id, voiceRecordings.id))
          .orderBy(desc(voiceRecordings.recordedAtMs)),
      ),
    async transcribeRecording({ id, mediaName }) {
      if (mediaName === null) throw new InputError('The sound of this recording is missing.');
      const result = await transcriber.transcribeAudio(await fileStore.getUri(getMediaPath(mediaName)));
      if ('failure' in result)
        throw new InputError(`${TRANSCRIPTION_FAILURE_MESSAGES[result.failure]} The recording is kept.`);
      setTranscript(id, result.text);
      await persistence.flushOperations();
    },
    async saveToLogbook({ id, recordedAtMs, lat, lon, transcript, mediaName, durationMs, waveform }) {
      const { isPremium } = account.store.getState();
      if (!isPremium && !transcript) throw new InputError('Transcribe the recording, or type its text, first.');
      const values = { id, occurredAtMs: recordedAtMs, lat, lon };
      const content: EntryValues = isPremium
        ? { type: 'audio', transcript, mediaName, durationMs, waveform }
        : { type: 'text', text: transcript };
      await database.runTransaction(async (orm) => {
        await insertEntry(orm, createEntry(platform, { ...values, ...content }));
        if (isPremium) await deleteRow(orm, id);
      });
    },
    async deleteRecording({ id, mediaName }) {
      await media.changeMedia([mediaName], () => database.runTransaction((orm) => deleteRow(orm, id)));
    },
  };
}
