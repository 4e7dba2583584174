import { getTableColumns, getTableName, gt, isNotNull, sql } from 'drizzle-orm';
import type { SQLiteTable } from 'drizzle-orm/sqlite-core';
import type * as v from 'valibot';
import type { Orm } from '../../db/database';
import type { StoragePath } from '../../platform/file-store';
import type { CoreServices } from '../create-core-services';
import { getMediaPath, listMediaFileNames, MEDIA_DIRECTORY } from '../media/media-paths';
import type { MediaStore } from '../media/media-store';
import type { MANIFEST_SCHEMA } from './backup-format';
import { FORMAT_NAME, FORMAT_VERSION, MANIFEST_PATH, MEDIA_PREFIX, type JobProgress } from './backup-format';
import { BACKUP_TABLES, type TableRow } from './backup-tables';
import { createZipWriter, type ZipWriter } from './zip-writer';

const ROWS_PER_PAGE = 100;
/** The weight of one row in the progress, relative to one byte of media. */
const PROGRESS_UNITS_PER_ROW = 1000;

type BackupDependencies = Pick<CoreServices, 'database' | 'platform'> & { readonly media: MediaStore };

async function selectMediaFileNames(orm: Orm): Promise<Set<string>> {
  const fileNames = new Set<string>();
  for (const { table } of BACKUP_TABLES) {
    const { mediaName } = getTableColumns(table);
    const rows = mediaName ? await orm.select({ mediaName }).from(table).where(isNotNull(mediaName)) : [];
    for (const fileName of rows.flatMap((row) => listMediaFileNames(String(row.mediaName)))) fileNames.add(fileName);
  }
  return fileNames;
}

async function writeTable(orm: Orm, table: SQLiteTable, zip: ZipWriter, progress: JobProgress): Promise<void> {
  const tableColumns = getTableColumns(table);
  const columns = Object.keys(tableColumns);
  const rowId = sql<number>`rowid`;
  let lastRowId = Number.MIN_SAFE_INTEGER;
  for (let pageIndex = 0; ; pageIndex++) {
    const rows: TableRow[] = await orm
      .select({ ...tableColumns, rowId })
      .from(table)
      .where(gt(rowId, lastRowId))
      .orderBy(rowId)
      .limit(ROWS_PER_PAGE);
    if (rows.length === 0) return;
    lastRowId = Number(rows.at(-1)?.rowId);
    await zip.addJson(`tables/${getTableName(table)}/${pageIndex}.json`, {
      columns,
      rows: rows.map((row) => columns.map((key) => row[key])),
    });
    await progress.addProgress(rows.length * PROGRESS_UNITS_PER_ROW);
  }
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
  progress.setTotal(mediaBytes + rowCount * PROGRESS_UNITS_PER_ROW);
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
    const createdAtMs = clock.getTimeMs();
    // One operation reads every table, so no row in the archive lacks its parent.
    const fileNames = await database.runQuery(async (orm) => {
      for (const { table } of BACKUP_TABLES) await writeTable(orm, table, zip, progress);
      return selectMediaFileNames(orm);
    });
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
