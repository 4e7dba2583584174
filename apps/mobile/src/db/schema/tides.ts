import type { GateCondition, SecondaryPort, TideExtreme, TideSourceReference } from '@skipper/tides';
import { integer, sqliteTable, text } from 'drizzle-orm/sqlite-core';
import { editableColumns } from '../columns';

export const tideAlmanacs = sqliteTable('tide_almanacs', {
  ...editableColumns,
  name: text().notNull(),
  timeZone: text().notNull(),
  tableTimeZone: text().notNull(),
  extremes: text({ mode: 'json' }).$type<readonly TideExtreme[]>().notNull(),
  secondaryPort: text({ mode: 'json' }).$type<SecondaryPort>(),
});

export const tideGates = sqliteTable('tide_gates', {
  ...editableColumns,
  name: text().notNull(),
  sourceReference: text({ mode: 'json' }).$type<TideSourceReference>().notNull(),
  condition: text({ mode: 'json' }).$type<GateCondition>().notNull(),
  /** The active vessel's draft or air draft, when it has one, replaces the one in condition. */
  followsVessel: integer({ mode: 'boolean' }).notNull(),
});
