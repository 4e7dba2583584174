import type { Position } from '@skipper/geo';
import { integer, real, sqliteTable, text } from 'drizzle-orm/sqlite-core';
import { editableColumns } from '../columns';

export interface Waypoint extends Position {
  /** Unique within its passage. */
  readonly id: string;
  readonly name: string;
}

export const passages = sqliteTable('passages', {
  ...editableColumns,
  name: text().notNull(),
  plannedSpeedKn: real().notNull(),
  /** null departs now. */
  departAtMs: integer(),
  /** One value, so that merging two versions of a passage cannot interleave their routes. */
  waypoints: text({ mode: 'json' }).$type<readonly Waypoint[]>().notNull(),
});
