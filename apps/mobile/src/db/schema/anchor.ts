import { index, integer, primaryKey, real, sqliteTable, text } from 'drizzle-orm/sqlite-core';
import { editableColumns } from '../columns';

/** One stay at anchor. The row with no endedAtMs is the present watch; the others are the anchorage history. */
export const anchorWatches = sqliteTable(
  'anchor_watches',
  {
    ...editableColumns,
    // The vessel's values are copied, with no foreign key, so that the record outlives the vessel.
    vesselId: text(),
    vesselName: text(),
    boatLengthM: real(),
    bowHeightM: real(),
    name: text().notNull(),
    notes: text().notNull(),
    lat: real().notNull(),
    lon: real().notNull(),
    radiusM: real().notNull(),
    rodeM: real(),
    depthM: real(),
    droppedAtMs: integer().notNull(),
    armedAtMs: integer(),
    endedAtMs: integer(),
  },
  (table) => [index('anchor_watches_ended_at').on(table.endedAtMs)],
);

const watchReference = {
  watchId: text()
    .notNull()
    .references(() => anchorWatches.id, { onDelete: 'cascade' }),
};

export const anchorTrackChunks = sqliteTable(
  'anchor_track_chunks',
  {
    ...watchReference,
    chunkIndex: integer().notNull(),
    updatedAtMs: integer().notNull(),
    /** The output of encodeTrack. */
    points: text().notNull(),
  },
  (table) => [primaryKey({ columns: [table.watchId, table.chunkIndex] })],
);

export const anchorAlarms = sqliteTable(
  'anchor_alarms',
  {
    id: text().primaryKey(),
    ...watchReference,
    title: text().notNull(),
    raisedAtMs: integer().notNull(),
    distanceM: real(),
  },
  (table) => [index('anchor_alarms_watch').on(table.watchId)],
);
