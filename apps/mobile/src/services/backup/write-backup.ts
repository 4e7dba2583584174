import { getTableColumns, getTableName, gt, sql } from 'drizzle-orm';
import type { SQLiteTable } from 'drizzle-orm/sqlite-core';
import type * as v from 'valibot';
import type { Database } from '../../db/database';
import type { StoragePath } from '../../platform/file-store';
import type { CoreServices } from '../create-core-services';
import { getMediaPath, listMediaFileNames, MEDIA_DIRECTORY } from '../media/media-paths';
import type { MediaStore } from '../media/media-store';
import type { MANIFEST_SCHEMA } from './backup-format';
import { FORMAT_NAME, FORMAT_VERSION, MANIFEST_PATH, MEDIA_PREFIX, type JobProgress } from './backup-format';
import { BACKUP_TABLES, type TableRow } from './backup-tables';
import { listParentReferences, sortParentsFirst } from './table-metadata';
import { createZipWriter, type ZipWriter } from './zip-writer';

const ROWS_PER_PAGE = 100;
/** The weight of one row in the progress, relative to one byte of media. */
const PROGRESS_UNITS_PER_ROW = 1000;

type BackupDependencies = Pick<CoreServices, 'database' | 'platform'> & { readonly media: MediaStore };

/** Each page is one query, so other operations, such as saving a MOB mark, run between pages. */
async function readPages(
  database: Database,
  table: SQLiteTable,
  onRows: (rows: TableRow[], pageIndex: number) => Promise<void>,
): Promise<void> {
  const rowId = sql<number>`rowid`;
  let lastRowId = Number.MIN_SAFE_INTEGER;
  for (let pageIndex = 0; ; pageIndex++) {
    const rows: TableRow[] = await database.runQuery((orm) =>
      orm
        .select({ ...getTableColumns(table), rowId })
        .from(table)
        .where(gt(rowId, lastRowId))
        .orderBy(rowId)
        .limit(ROWS_PER_PAGE),
    );
    if (rows.length === 0) return;
    lastRowId = Number(rows.at(-1)?.rowId);
    await onRows(rows, pageIndex);
  }
}

/** Returns the names of the media files that the written rows refer to. */
async function writeTables(database: Database, zip: ZipWriter, progress: JobProgress): Promise<Set<string>> {
  const writtenIdsByTable = new Map<SQLiteTable, Set<unknown>>();
  const mediaNames: string[] = [];

  /** A parent that was added after its table was read is not in the archive. Its rows lose the link, or are left out. */
  function detachOrphans(table: SQLiteTable, rows: TableRow[]): TableRow[] {
    return listParentReferences(table).reduce(
      (remainingRows, { parentTable, column, key }) =>
        remainingRows.flatMap<TableRow>((row) => {
          if (writtenIdsByTable.get(parentTable)?.has(row[key])) return row;
          return column.notNull ? [] : { ...row, [key]: null };
        }),
      rows,
    );
  }

  for (const { table } of sortParentsFirst(BACKUP_TABLES)) {
    const columns = Object.keys(getTableColumns(table));
    const writtenIds = new Set<unknown>();
    writtenIdsByTable.set(table, writtenIds);
    await readPages(database, table, async (storedRows, pageIndex) => {
      const rows = detachOrphans(table, storedRows);
      for (const { id, mediaName } of rows) {
        writtenIds.add(id);
        if (typeof mediaName === 'string') mediaNames.push(mediaName);
      }
      await zip.addJson(`tables/${getTableName(table)}/${pageIndex}.json`, {
        columns,
        rows: rows.map((row) => columns.map((key) => row[key])),
      });
      await progress.addProgress(rows.length * PROGRESS_UNITS_PER_ROW);
    });
  }
  return new Set(mediaNames.flatMap(listMediaFileNames));
}

async function measureBackup({ database, media, platform }: BackupDependencies, progress: JobProgress): Promise<void> {
  const { fileStore } = platform;
  let [mediaBytes, rowCount] = [0, 0];
  for (const path of await fileStore.listFiles(MEDIA_DIRECTORY)) {
    mediaBytes += (await fileStore.getSizeBytes(path)) ?? 0;
    await progress.addProgress(0);
  }
  for (const { table } of BACKUP_TABLES) rowCount += await database.runQuery((orm) => orm.$count(table));
  const [sizeRow] = await database.runQuery((orm) =>
    orm.values<[number]>(sql`select page_count * page_size from pragma_page_count, pragma_page_size`),
  );
  await media.requireFreeSpace(mediaBytes + (sizeRow?.[0] ?? 0));
  progress.setRemaining(mediaBytes + rowCount * PROGRESS_UNITS_PER_ROW);
}

/** Streams every table of BACKUP_TABLES and its media to a zip file at path. */
export async function writeBackup(
  dependencies: BackupDependencies,
  path: StoragePath,
  progress: JobProgress,
): Promise<void> {
  const { database, media } = dependencies;
  const { clock, fileStore, logger } = dependencies.platform;
  await measureBackup(dependencies, progress);
  const writer = await fileStore.openWriter(path);
  const zip = createZipWriter(writer);

  async function writeArchive(): Promise<void> {
    const fileNames = await writeTables(database, zip, progress);
    const createdAtMs = clock.getTimeMs();
    for (const fileName of fileNames) {
      const mediaPath = getMediaPath(fileName);
      if ((await fileStore.getSizeBytes(mediaPath)) === null)
        logger.logError('writeBackup skipped a file', new Error(`no file at path=${mediaPath}`));
      else await zip.addFile(MEDIA_PREFIX + fileName, await fileStore.openReader(mediaPath), progress.addProgress);
    }
    const manifest: v.InferInput<typeof MANIFEST_SCHEMA> = {
      format: FORMAT_NAME,
      formatVersion: FORMAT_VERSION,
      createdAtMs,
      fileCount: zip.getFileCount(),
    };
    await zip.addJson(MANIFEST_PATH, manifest);
    await zip.finishArchive();
  }

  await media.deferDeletion(writeArchive).finally(writer.closeFile);
}
