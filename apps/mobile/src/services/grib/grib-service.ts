import { InputError } from '@skipper/geo';
import type { GribForecast, GribTaskOptions } from '@skipper/grib';
import { and, desc, eq, ne, type SQL } from 'drizzle-orm';
import type { LiveQuery } from '../../db/database';
import { gribFiles } from '../../db/schema/weather';
import type { ExternalFile, StoragePath } from '../../platform/file-store';
import type { CoreServices } from '../create-core-services';
import { describeGribProblem } from './grib-messages';

const MAXIMUM_OPEN_FILE_COUNT = 2;
const NO_LAYERS_MESSAGE =
  'The file has nothing to draw: it holds only part of the wind, current or wave data, such as one of the two wind components.';

export type GribFileRecord = typeof gribFiles.$inferSelect;
type TaskOptions = Pick<GribTaskOptions, 'onProgress' | 'signal'>;

export interface OpenGribFile {
  readonly record: GribFileRecord;
  readonly forecast: GribForecast;
  /** What is missing, in the user's words. Sampling can add to it. */
  describeProblems(): string[];
}

/** A file that cannot be used, and a cancelled call, reject with InputError. */
export interface GribService {
  /** The most recently imported file is first. */
  readonly files: LiveQuery<GribFileRecord[]>;
  /** Copies file into the app and returns its id. It replaces an earlier import with the same name, size and summary. */
  importFile(file: ExternalFile, options?: TaskOptions): Promise<string>;
  openFile(fileId: string, options?: TaskOptions): Promise<OpenGribFile>;
  deleteFile(fileId: string): Promise<void>;
}

const getFilePath = (fileId: string): StoragePath => `documents/grib/${fileId}`;

async function validateFileSize(sizeBytes: number): Promise<void> {
  const { GRIB_LIMITS } = await import('@skipper/grib');
  if (sizeBytes > GRIB_LIMITS.maxFileByteCount) {
    throw new InputError(describeGribProblem({ code: 'file-too-large', featureName: null }, GRIB_LIMITS));
  }
}

export function createGribService({
  database,
  lifecycle,
  platform,
}: Pick<CoreServices, 'database' | 'lifecycle' | 'platform'>): GribService {
  const { clock, device, fileStore } = platform;
  let openFiles: readonly OpenGribFile[] = [];

  // The system ends large background processes first, and this process also runs the anchor watch.
  lifecycle.addCleanup(device.subscribeToForeground(() => (openFiles = [])));

  function cacheOpenFile(file: OpenGribFile): OpenGribFile {
    openFiles = [file, ...openFiles.filter(({ record }) => record.id !== file.record.id)].slice(
      0,
      MAXIMUM_OPEN_FILE_COUNT,
    );
    return file;
  }

  async function readFile(
    path: StoragePath,
    columns: Omit<GribFileRecord, 'sizeBytes' | 'summary'>,
    { signal, onProgress }: TaskOptions,
  ): Promise<OpenGribFile> {
    const { createGribForecast, GRIB_LIMITS, GribError, readGribFile } = await import('@skipper/grib');
    const sizeBytes = await fileStore.getSizeBytes(path);
    if (sizeBytes === null) throw new InputError('The file is no longer on this phone. Import it again.');
    await validateFileSize(sizeBytes);
    try {
      const file = await readGribFile(await fileStore.readBytes(path), {
        onProgress,
        yieldControl: clock.yieldControl,
        signal: {
          get aborted() {
            return signal?.aborted === true || lifecycle.isStopped();
          },
        },
      });
      if (file.summary.layers.length === 0) {
        const causes = file.problems.map((problem) => describeGribProblem(problem, GRIB_LIMITS));
        throw new InputError([...causes, NO_LAYERS_MESSAGE].join(' '));
      }
      const forecast = createGribForecast(file);
      return {
        forecast,
        record: { ...columns, sizeBytes, summary: file.summary },
        describeProblems: () => forecast.getProblems().map((problem) => describeGribProblem(problem, GRIB_LIMITS)),
      };
    } catch (error) {
      throw error instanceof GribError
        ? new InputError(describeGribProblem(error, GRIB_LIMITS), { cause: error })
        : error;
    }
  }

  /** Deletes each file before its row, so that it also frees space on a full disk. */
  async function deleteFiles(condition: SQL | undefined): Promise<void> {
    const rows = await database.runQuery((orm) => orm.select({ id: gribFiles.id }).from(gribFiles).where(condition));
    for (const { id } of rows) {
      openFiles = openFiles.filter(({ record }) => record.id !== id);
      await fileStore.deletePath(getFilePath(id));
      await database.runTransaction((orm) => orm.delete(gribFiles).where(eq(gribFiles.id, id)));
    }
  }

  return {
    files: database.createLiveQuery([gribFiles], (orm) =>
      orm.select().from(gribFiles).orderBy(desc(gribFiles.importedAtMs)),
    ),
    deleteFile: (fileId) => deleteFiles(eq(gribFiles.id, fileId)),
    async importFile({ uri, name: fileName, sizeBytes }, options = {}) {
      await validateFileSize(sizeBytes ?? 0);
      const id = device.createUuid();
      const temporaryPath: StoragePath = `cache/grib/${id}`;
      let file: OpenGribFile;
      try {
        await fileStore.importFile(uri, temporaryPath);
        file = await readFile(temporaryPath, { id, fileName, importedAtMs: clock.getTimeMs() }, options);
        await fileStore.moveFile(temporaryPath, getFilePath(id));
        await database.runTransaction((orm) => orm.insert(gribFiles).values(file.record));
      } catch (error) {
        await Promise.all([temporaryPath, getFilePath(id)].map((path) => fileStore.deletePath(path)));
        throw error;
      }
      const { record } = cacheOpenFile(file);
      await deleteFiles(
        and(
          ne(gribFiles.id, id),
          eq(gribFiles.fileName, fileName),
          eq(gribFiles.sizeBytes, record.sizeBytes),
          eq(gribFiles.summary, record.summary),
        ),
      );
      return id;
    },
    async openFile(fileId, options = {}) {
      const cachedFile = openFiles.find(({ record }) => record.id === fileId);
      if (cachedFile) return cacheOpenFile(cachedFile);
      const [record] = await database.runQuery((orm) => orm.select().from(gribFiles).where(eq(gribFiles.id, fileId)));
      if (!record) throw new InputError('The file has been deleted.');
      return cacheOpenFile(await readFile(getFilePath(fileId), record, options));
    },
  };
}
