import { integer, text } from 'drizzle-orm/sqlite-core';

/** Columns of every row that a user can edit. A restore merges on them. */
export const editableColumns = {
  id: text().primaryKey(),
  updatedAtMs: integer().notNull(),
};
