import { eq, getTableColumns, lt, sql, type SQL } from 'drizzle-orm';
import { toSnakeCase } from 'drizzle-orm/casing';
import type { SQLiteColumn, SQLiteTable } from 'drizzle-orm/sqlite-core';
import type { Orm } from '../../db/database';
import { voyages } from '../../db/schema/logbook';
import { vessels } from '../../db/schema/vessels';
import { VOYAGE_TOTALS } from '../voyages/track-repository';
import type { BackupArchive } from './backup-archive';
import { BACKUP_TABLES, type RestoreContext, type TableRow } from './backup-tables';
import { getParentReference, getPrimaryKeyColumns, sortParentsFirst } from './table-metadata';

const ROWS_PER_STATEMENT = 50;

/** Inserts or updates rows, which all have the same keys. Returns the first key column of the rows that were written. */
async function upsertRows(orm: Orm, table: SQLiteTable, rows: TableRow[]): Promise<unknown[]> {
  const columns = getTableColumns(table);
  const target = getPrimaryKeyColumns(table);
  const getIncomingValue = (column: SQLiteColumn): SQL =>
    sql`excluded.${sql.identifier(column.keyAsName ? toSnakeCase(column.name) : column.name)}`;
  // A column that was added after the backup was made keeps the phone's value, or takes its default.
  const presentColumns = Object.entries(columns).filter(([key]) => rows[0]?.[key] !== undefined);
  const set = Object.fromEntries(presentColumns.map(([key, column]) => [key, getIncomingValue(column)]));
  const { updatedAtMs } = columns;
  const writtenKeys: unknown[] = [];
  for (let index = 0; index < rows.length; index += ROWS_PER_STATEMENT) {
    const insert = orm.insert(table).values(rows.slice(index, index + ROWS_PER_STATEMENT));
    const upsert = updatedAtMs
      ? insert.onConflictDoUpdate({ target, set, setWhere: lt(updatedAtMs, getIncomingValue(updatedAtMs)) })
      : insert.onConflictDoNothing();
    for (const { key } of await upsert.returning({ key: target[0]! })) writtenKeys.push(key);
  }
  return writtenKeys;
}

/** Merges archive into the database by the rules of BACKUP_TABLES. Returns the keys of the rows written to each table. */
export async function mergeTables(orm: Orm, archive: BackupArchive): Promise<Map<SQLiteTable, Set<unknown>>> {
  const [activeVessel] = await orm.select({ id: vessels.id }).from(vessels).where(eq(vessels.isActive, true));
  const context: RestoreContext = { createdAtMs: archive.createdAtMs, activeVesselId: activeVessel?.id ?? null };
  const writtenKeysByTable = new Map<SQLiteTable, Set<unknown>>();

  /** Deletes the phone's rows under each parent that the backup won, and returns a test for the rows that replace them. */
  async function clearReplacedRows(table: SQLiteTable, parentTable: SQLiteTable): Promise<(row: TableRow) => boolean> {
    const { key, column } = getParentReference(table, parentTable);
    const parentIds = writtenKeysByTable.get(parentTable) ?? new Set();
    for (const parentId of parentIds) await orm.delete(table).where(eq(column, parentId));
    return (row) => parentIds.has(row[key]);
  }

  for (const backupTable of sortParentsFirst(BACKUP_TABLES)) {
    const { table, replacesWithParent, prepareRow } = backupTable;
    const isMerged = replacesWithParent ? await clearReplacedRows(table, replacesWithParent) : () => true;
    const writtenKeys = new Set<unknown>();
    writtenKeysByTable.set(table, writtenKeys);
    await archive.readTable(backupTable, async (rows) => {
      const preparedRows = prepareRow ? rows.flatMap<TableRow>((row) => prepareRow(row, context) ?? []) : rows;
      for (const key of await upsertRows(orm, table, preparedRows.filter(isMerged))) writtenKeys.add(key);
    });
  }
  // A voyage's row and its chunks can come from different sides.
  await orm.update(voyages).set(VOYAGE_TOTALS);
  return writtenKeysByTable;
}
