import { index, integer, primaryKey, real, sqliteTable, text } from 'drizzle-orm/sqlite-core';
import { editableColumns } from '../columns';

/** The row with no endedAtMs is the open voyage. */
export const voyages = sqliteTable(
  'voyages',
  {
    ...editableColumns,
    title: text().notNull(),
    // The vessel's values are copied, with no foreign key, so that the record outlives the vessel.
    vesselId: text(),
    vesselName: text(),
    timeZone: text().notNull(),
    startedAtMs: integer().notNull(),
    endedAtMs: integer(),
    /** distanceNm and underWayMs are the sums over the voyage's track chunks. */
    distanceNm: real().notNull().default(0),
    underWayMs: integer().notNull().default(0),
  },
  (table) => [index('voyages_started_at').on(table.startedAtMs)],
);

export const voyageTrackChunks = sqliteTable(
  'voyage_track_chunks',
  {
    voyageId: text()
      .notNull()
      .references(() => voyages.id, { onDelete: 'cascade' }),
    startMs: integer().notNull(),
    updatedAtMs: integer().notNull(),
    /** The boat's path from the previous chunk is unknown. A chunk has no such gap inside it. */
    startsSegment: integer({ mode: 'boolean' }).notNull(),
    distanceNm: real().notNull(),
    underWayMs: integer().notNull(),
    /** outline and points are outputs of encodeTrack. outline is the subset that maps draw. */
    outline: text().notNull(),
    points: text().notNull(),
  },
  (table) => [primaryKey({ columns: [table.voyageId, table.startMs] })],
);

export const logEntries = sqliteTable(
  'log_entries',
  {
    ...editableColumns,
    voyageId: text().references(() => voyages.id, { onDelete: 'set null' }),
    type: text({
      enum: ['text', 'photo', 'video', 'audio', 'cloud', 'snapshot', 'hourly', 'voyage', 'anchor', 'alarm', 'mob'],
    }).notNull(),
    /** Earlier than createdAtMs in a backdated entry. */
    occurredAtMs: integer().notNull(),
    createdAtMs: integer().notNull(),
    timeZone: text().notNull(),
    /** title is written by the app; text and transcript belong to the user. */
    title: text().notNull().default(''),
    text: text().notNull().default(''),
    transcript: text().notNull().default(''),
    /** The output of computeSearchText. */
    searchText: text().notNull(),
    lat: real(),
    lon: real(),
    accuracyM: real(),
    fixAgeMs: integer(),
    cogDeg: real(),
    sogKn: real(),
    headingDeg: real(),
    pressureHpa: real(),
    distanceRunNm: real(),
    depthM: real(),
    windSpeedKn: real(),
    windDirectionDeg: real(),
    mediaName: text(),
    durationMs: integer(),
    /** One digit per bar of the audio player. */
    waveform: text(),
  },
  (table) => [
    index('log_entries_occurred_at').on(table.occurredAtMs),
    index('log_entries_voyage').on(table.voyageId, table.occurredAtMs),
    index('log_entries_media').on(table.mediaName),
  ],
);

/** The Voice Recorder's list. A recording and the log entry made from it have the same id. */
export const voiceRecordings = sqliteTable('voice_recordings', {
  ...editableColumns,
  recordedAtMs: integer().notNull(),
  lat: real(),
  lon: real(),
  mediaName: text(),
  durationMs: integer().notNull(),
  waveform: text().notNull(),
  transcript: text().notNull().default(''),
});

/** Unsaved input of the entry form. id is that of the edited entry, or NEW_ENTRY_DRAFT_ID; null means unchanged. */
export const logDrafts = sqliteTable('log_drafts', {
  ...editableColumns,
  text: text(),
  transcript: text(),
  occurredAtMs: integer(),
  mediaName: text(),
  durationMs: integer(),
});

/** A journal of the media files that are being added or removed, which may have no row after a crash. */
export const pendingMedia = sqliteTable('pending_media', { mediaName: text().primaryKey() });
