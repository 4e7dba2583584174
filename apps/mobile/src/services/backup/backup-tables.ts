import type { SQLiteTable } from 'drizzle-orm/sqlite-core';
import * as v from 'valibot';
import { anchorAlarms, anchorTrackChunks, anchorWatches } from '../../db/schema/anchor';
import {
  logDrafts,
  logEntries,
  pendingMedia,
  voiceRecordings,
  voyages,
  voyageTrackChunks,
} from '../../db/schema/logbook';
import { mobEvents, mobMarks } from '../../db/schema/mob';
import { passages } from '../../db/schema/passages';
import { deviceSettings, userSettings } from '../../db/schema/settings';
import { tideAlmanacs, tideGates } from '../../db/schema/tides';
import { vessels } from '../../db/schema/vessels';
import { forecastCache, gribFiles, pressureReadings } from '../../db/schema/weather';
import { computeSearchText } from '../logbook/search-index';
import { PASSAGE_SCHEMA, TIDE_ALMANAC_SCHEMA, TIDE_GATE_SCHEMA, TRACK_SCHEMA } from './json-column-schemas';

export type TableRow = Record<string, unknown>;

export interface RestoreContext {
  /** When the backup was made. Whatever was open then ends at this time. */
  readonly createdAtMs: number;
  /** Starts as the phone's active vessel. */
  activeVesselId: string | null;
}

interface MergeRules<Row> {
  /**
   * For rows that form one list with their parent, such as a route's waypoints. Where the backup's parent row wins,
   * its rows replace the phone's; elsewhere they are ignored. Editing the list must update the parent's updatedAtMs.
   */
  readonly replacesWithParent?: SQLiteTable;
  /** Checks what the column types do not, such as the content of JSON columns. Its output is not used. */
  readonly rowSchema?: v.GenericSchema;
  /** Adjusts a validated row before the merge. Returning null skips it. */
  prepareRow?(row: Row, context: RestoreContext): Row | null;
}

export interface BackupTable extends MergeRules<TableRow> {
  readonly table: SQLiteTable;
}

function defineTable<Table extends SQLiteTable>(
  table: Table,
  rules: MergeRules<Table['$inferSelect']> = {},
): BackupTable {
  return { table, ...rules };
}

/**
 * The tables that a backup holds, in any order. Rows merge by primary key: the later updatedAtMs wins, and in a table
 * with no such column the phone's row stays. The files that a mediaName column names are included.
 */
export const BACKUP_TABLES: readonly BackupTable[] = [
  defineTable(userSettings),
  defineTable(vessels, {
    prepareRow(row, context) {
      if (row.isActive) context.activeVesselId ??= row.id;
      return { ...row, isActive: row.id === context.activeVesselId };
    },
  }),
  defineTable(anchorWatches, {
    prepareRow: (row, { createdAtMs }) =>
      row.armedAtMs === null && row.endedAtMs === null ? null : { ...row, endedAtMs: row.endedAtMs ?? createdAtMs },
  }),
  defineTable(anchorTrackChunks, { rowSchema: v.object({ points: TRACK_SCHEMA }) }),
  defineTable(anchorAlarms),
  defineTable(mobEvents, {
    prepareRow: (row, { createdAtMs }) => ({ ...row, recoveredAtMs: row.recoveredAtMs ?? createdAtMs }),
  }),
  defineTable(mobMarks, { replacesWithParent: mobEvents }),
  defineTable(voyages, {
    prepareRow: (row, { createdAtMs }) => ({ ...row, endedAtMs: row.endedAtMs ?? createdAtMs }),
  }),
  defineTable(voyageTrackChunks, { rowSchema: v.object({ outline: TRACK_SCHEMA, points: TRACK_SCHEMA }) }),
  defineTable(logEntries, { prepareRow: (row) => ({ ...row, searchText: computeSearchText(row) }) }),
  defineTable(voiceRecordings),
  defineTable(tideAlmanacs, { rowSchema: TIDE_ALMANAC_SCHEMA }),
  defineTable(tideGates, { rowSchema: TIDE_GATE_SCHEMA }),
  defineTable(passages, { rowSchema: PASSAGE_SCHEMA }),
];

/** Caches and the state of this phone. A test requires every table of the database to be here or in BACKUP_TABLES. */
export const EXCLUDED_TABLES: readonly SQLiteTable[] = [
  deviceSettings,
  forecastCache,
  gribFiles,
  logDrafts,
  pendingMedia,
  pressureReadings,
];
