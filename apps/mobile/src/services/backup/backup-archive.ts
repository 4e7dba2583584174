import { sum } from 'd3-array';
import { getTableColumns, getTableName } from 'drizzle-orm';
import { strFromU8 } from 'fflate';
import * as v from 'valibot';
import type { FileReader } from '../../platform/file-store';
import { MEDIA_NAME_PATTERN } from '../media/media-paths';
import {
  createRefusal,
  FORMAT_VERSION,
  MANIFEST_HEADER_SCHEMA,
  MANIFEST_PATH,
  MANIFEST_SCHEMA,
  MEDIA_PREFIX,
  PAGE_PATH_PATTERN,
  PAGE_SCHEMA,
  parseUntrusted,
  type JobProgress,
} from './backup-format';
import { BACKUP_TABLES, type BackupTable, type TableRow } from './backup-tables';
import { createColumnSchemas } from './table-metadata';
import { listZipEntries, readZipEntry, type ZipEntry } from './zip-reader';

const MAXIMUM_JSON_BYTES = 32e6;

/** A backup whose manifest and paths have been checked. */
export interface BackupArchive {
  readonly createdAtMs: number;
  /** By file name. */
  readonly mediaEntries: ReadonlyMap<string, ZipEntry>;
  readonly tableBytes: number;
  /** Passes the validated rows of backupTable to onRows, one page at a time. A column that the backup lacks is absent. */
  readTable(backupTable: BackupTable, onRows: (rows: TableRow[]) => unknown): Promise<void>;
}

function parsePage(content: unknown, { table, rowSchema }: BackupTable): TableRow[] {
  const { columns, rows } = v.parse(PAGE_SCHEMA, content);
  const schemasByKey = createColumnSchemas(table);
  const schemas = columns.map((key) => {
    const schema = schemasByKey.get(key);
    if (!schema) throw createRefusal('newer');
    return { key, schema };
  });
  const requiredKeys = Object.entries(getTableColumns(table)).filter(
    ([, column]) => column.notNull && !column.hasDefault,
  );
  if (requiredKeys.some(([key]) => !columns.includes(key))) throw createRefusal('damaged');
  return rows.map((values) => {
    const row: TableRow = {};
    schemas.forEach(({ key, schema }, index) => (row[key] = v.parse(schema, values[index])));
    if (rowSchema) v.assert(rowSchema, row);
    return row;
  });
}

/** Throws InputError for a file that is no backup, or that is damaged, newer or unsafe. */
export async function openBackupArchive(reader: FileReader, progress: JobProgress): Promise<BackupArchive> {
  async function readJson(entry: ZipEntry): Promise<unknown> {
    if (entry.sizeBytes > MAXIMUM_JSON_BYTES) throw createRefusal('damaged');
    const bytes = new Uint8Array(entry.sizeBytes);
    let offset = 0;
    await readZipEntry(reader, entry, (chunk) => {
      bytes.set(chunk, offset);
      offset += chunk.length;
      return progress.addProgress(chunk.length);
    });
    return parseUntrusted(() => JSON.parse(strFromU8(bytes)));
  }

  const entries = (await listZipEntries(reader)).filter(({ path }) => !path.endsWith('/'));
  const manifestEntry = entries.find(({ path }) => path === MANIFEST_PATH);
  const manifest = manifestEntry && (await readJson(manifestEntry));
  if (!v.is(MANIFEST_HEADER_SCHEMA, manifest)) throw createRefusal('foreign');
  if (manifest.formatVersion > FORMAT_VERSION) throw createRefusal('newer');
  const { createdAtMs, fileCount } = parseUntrusted(() => v.parse(MANIFEST_SCHEMA, manifest));

  const pagesByTableName = new Map(BACKUP_TABLES.map(({ table }): [string, ZipEntry[]] => [getTableName(table), []]));
  const mediaEntries = new Map<string, ZipEntry>();
  for (const entry of entries.filter((candidate) => candidate !== manifestEntry)) {
    const tableName = PAGE_PATH_PATTERN.exec(entry.path)?.[1];
    const pages = pagesByTableName.get(tableName ?? '');
    const fileName = entry.path.slice(MEDIA_PREFIX.length);
    if (pages) pages.push(entry);
    else if (entry.path.startsWith(MEDIA_PREFIX) && MEDIA_NAME_PATTERN.test(fileName))
      mediaEntries.set(fileName, entry);
    else throw createRefusal(tableName ? 'newer' : 'unsafe');
  }
  if (entries.length !== fileCount + 1 || new Set(entries.map(({ path }) => path)).size !== entries.length)
    throw createRefusal('damaged');

  return {
    createdAtMs,
    mediaEntries,
    tableBytes: sum([...pagesByTableName.values()].flat(), (entry) => entry.sizeBytes),
    async readTable(backupTable, onRows) {
      for (const entry of pagesByTableName.get(getTableName(backupTable.table)) ?? []) {
        const content = await readJson(entry);
        await onRows(parseUntrusted(() => parsePage(content, backupTable)));
      }
    },
  };
}
