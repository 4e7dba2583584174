import { integer, real, sqliteTable, text } from 'drizzle-orm/sqlite-core';
import { editableColumns } from '../columns';

export const vessels = sqliteTable('vessels', {
  ...editableColumns,
  name: text().notNull(),
  lengthM: real(),
  beamM: real(),
  draftM: real(),
  airDraftM: real(),
  bowHeightM: real(),
  rodeType: text({ enum: ['chain', 'rope', 'mixed'] }).notNull(),
  rodeLengthM: real(),
  defaultScope: real(),
  isActive: integer({ mode: 'boolean' }).notNull(),
});
