import { sum } from 'd3-array';
import { logEntries, voyages } from '../../db/schema/logbook';
import type { FileReader, StoragePath } from '../../platform/file-store';
import type { CoreServices } from '../create-core-services';
import { getMediaPath, listMediaFileNames, MEDIA_DIRECTORY } from '../media/media-paths';
import type { MediaStore } from '../media/media-store';
import { openBackupArchive, type BackupArchive } from './backup-archive';
import { createRefusal, type JobProgress } from './backup-format';
import { BACKUP_TABLES } from './backup-tables';
import { mergeTables } from './merge-tables';
import { readZipEntry, type ZipEntry } from './zip-reader';

/** Rows need space in the tables, in their indexes and in the transaction's journal. */
const DATABASE_BYTES_PER_TABLE_BYTE = 3;

export interface RestoreSummary {
  /** The rows that were added or updated. */
  readonly voyageCount: number;
  readonly entryCount: number;
  readonly hasChanges: boolean;
}

/** Validates every row, and returns the media that the rows refer to. */
async function listMediaNames(archive: BackupArchive): Promise<string[]> {
  const mediaNames = new Set<string>();
  for (const backupTable of BACKUP_TABLES) {
    await archive.readTable(backupTable, (rows) => {
      for (const { mediaName } of rows) if (typeof mediaName === 'string') mediaNames.add(mediaName);
    });
  }
  return [...mediaNames];
}

function isConstraintViolation(error: unknown): boolean {
  return error instanceof Error && /constraint failed/i.test(String(error.cause));
}

/**
 * Merges the backup in reader into the phone's data. Missing files are added first, and one transaction then writes
 * every row, so a refusal, a failure or the death of the process changes nothing.
 */
export async function restoreBackup(
  dependencies: Pick<CoreServices, 'database' | 'platform'> & { readonly media: MediaStore },
  { reader, temporaryPath }: { readonly reader: FileReader; readonly temporaryPath: StoragePath },
  progress: JobProgress,
): Promise<RestoreSummary> {
  const { database, media } = dependencies;
  const { fileStore } = dependencies.platform;
  const archive = await openBackupArchive(reader, progress);

  /** A file gets its name only when it is complete and verified. */
  async function extractFile(fileName: string, entry: ZipEntry): Promise<void> {
    const writer = await fileStore.openWriter(temporaryPath);
    await readZipEntry(reader, entry, async (chunk) => {
      await writer.writeChunk(chunk);
      await progress.addProgress(chunk.length);
    }).finally(writer.closeFile);
    await fileStore.moveFile(temporaryPath, getMediaPath(fileName));
  }

  async function mergeArchive(): ReturnType<typeof mergeTables> {
    const existingPaths = new Set(await fileStore.listFiles(MEDIA_DIRECTORY));
    const newFiles = [...archive.mediaEntries].filter(([fileName]) => !existingPaths.has(getMediaPath(fileName)));
    const mediaBytes = sum(newFiles, ([, entry]) => entry.sizeBytes);
    await media.requireFreeSpace(mediaBytes + DATABASE_BYTES_PER_TABLE_BYTE * archive.tableBytes);
    // The tables are read twice: to validate them, and to merge them.
    progress.setRemaining(mediaBytes + 2 * archive.tableBytes);
    const mediaNames = await listMediaNames(archive);
    const ownedFileNames = new Set(mediaNames.flatMap(listMediaFileNames));
    if (newFiles.some(([fileName]) => !ownedFileNames.has(fileName))) throw createRefusal('damaged');
    return media.changeMedia(mediaNames, async () => {
      for (const [fileName, entry] of newFiles) await extractFile(fileName, entry);
      return database.runTransaction((orm) => mergeTables(orm, archive));
    });
  }

  const writtenKeysByTable = await media.deferDeletion(mergeArchive).catch((error: unknown) => {
    throw isConstraintViolation(error) ? createRefusal('damaged') : error;
  });
  return {
    voyageCount: writtenKeysByTable.get(voyages)?.size ?? 0,
    entryCount: writtenKeysByTable.get(logEntries)?.size ?? 0,
    hasChanges: [...writtenKeysByTable.values()].some((keys) => keys.size > 0),
  };
}
