import { index, integer, real, sqliteTable, text } from 'drizzle-orm/sqlite-core';
import { editableColumns } from '../columns';

export const mobEvents = sqliteTable('mob_events', {
  ...editableColumns,
  startedAtMs: integer().notNull(),
  recoveredAtMs: integer(),
  targetMarkId: text().notNull(),
});

export const mobMarks = sqliteTable(
  'mob_marks',
  {
    ...editableColumns,
    eventId: text()
      .notNull()
      .references(() => mobEvents.id, { onDelete: 'cascade' }),
    markIndex: integer().notNull(),
    markedAtMs: integer().notNull(),
    lat: real(),
    lon: real(),
    accuracyM: real(),
    fixOffsetMs: integer(),
    isAwaitingFix: integer({ mode: 'boolean' }).notNull(),
  },
  (table) => [index('mob_marks_event').on(table.eventId)],
);
