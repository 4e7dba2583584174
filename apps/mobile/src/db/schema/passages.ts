import type { Position } from '@skipper/geo';
import { integer, real, sqliteTable, text } from 'drizzle-orm/sqlite-core';
import { editableColumns } from '../columns';

export interface GateReference {
  readonly id: string;
  /** A copy, which names the gate after it has been deleted. */
  readonly name: string;
}

export interface Waypoint extends Position {
  /** Unique within its passage. */
  readonly id: string;
  readonly name: string;
  readonly gates?: readonly GateReference[];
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
