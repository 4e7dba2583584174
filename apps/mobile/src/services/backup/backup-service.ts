import { getIsoDate, InputError } from '@skipper/geo';
import * as v from 'valibot';
import { createStore } from 'zustand/vanilla';
import type { ExternalFile, StoragePath } from '../../platform/file-store';
import type { BaseServices } from '../create-base-services';
import type { MediaStore } from '../media/media-store';
import type { ReadonlyStore } from '../runtime/store';
import { exportFile } from '../storage/export-file';
import type { VoyageService } from '../voyages/voyage-service';
import type { JobProgress } from './backup-format';
import { restoreBackup, type RestoreSummary } from './restore-backup';
import { writeBackup } from './write-backup';

const RESTORE_DIRECTORY = 'cache/restore';
const PROGRESS_STEP = 0.01;
const COPY_POLL_INTERVAL_MS = 250;
const YIELD_INTERVAL_MS = 16;
const STORAGE_FAILURE_MESSAGE = 'A file could not be read or written. The phone’s storage may be full.';

type JobType = 'backup' | 'restore';

export type BackupResult =
  | { readonly type: 'backed-up' | 'cancelled' }
  | ({ readonly type: 'restored' } & RestoreSummary)
  | { readonly type: 'failed'; readonly jobType: JobType; readonly message: string };

interface BackupState {
  readonly job: { readonly type: JobType; readonly fraction: number } | null;
  /** The outcome of the last job. */
  readonly result: BackupResult | null;
}

/** Runs one job at a time. Its methods never reject: the store holds the outcome. */
export interface BackupService {
  readonly store: ReadonlyStore<BackupState>;
  readonly lastBackupAtMs: ReadonlyStore<number | null>;
  /** Writes the backup and shows the share sheet. */
  createBackup(): Promise<void>;
  /** Restores file or, without it, the one that the user chooses in the picker. */
  restoreFromFile(file?: ExternalFile): Promise<void>;
  /** Why a restore must wait, in the user's words, or null. */
  getRestoreBlocker(): string | null;
  cancelJob(): void;
}

export function createBackupService(
  dependencies: BaseServices & { media: MediaStore; voyages: VoyageService },
): BackupService {
  const { anchor, lifecycle, media, mob, persistence, platform, settings, voyages } = dependencies;
  const { clock, device, fileStore, logger } = platform;
  const store = createStore<BackupState>(() => ({ job: null, result: null }));
  const lastBackupAtMs = settings.defineSetting({
    key: 'lastBackupAtMs',
    scope: 'device',
    schema: v.nullable(v.number()),
    defaultValue: null,
  });
  const deleteTemporaryFiles = (): Promise<void> =>
    fileStore
      .deletePath(RESTORE_DIRECTORY)
      .catch((error: unknown) => logger.logError('deleteTemporaryFiles failed', error));
  let isCancelled = false;

  function getRestoreBlocker(): string | null {
    if (mob.store.getState()) return 'Close the man-overboard event first.';
    return anchor.store.getState().watch ? 'End the anchor watch first.' : null;
  }

  function checkJob(type: JobType): void {
    isCancelled ||= lifecycle.isStopped();
    if (isCancelled) throw new Error(`job was cancelled: type=${type}`);
    const blocker = type === 'restore' && getRestoreBlocker();
    if (blocker) throw new InputError(blocker);
  }

  function createProgress(type: JobType): JobProgress {
    let [doneUnitCount, totalUnitCount, yieldedAtMs] = [0, Infinity, -Infinity];
    return {
      setRemaining: (unitCount) => void (totalUnitCount = doneUnitCount + unitCount),
      async addProgress(unitCount) {
        const fraction = Math.min(1, (doneUnitCount += unitCount) / totalUnitCount);
        const hasAdvanced = fraction >= (store.getState().job?.fraction ?? 0) + PROGRESS_STEP;
        if (hasAdvanced) store.setState({ job: { type, fraction } });
        if (hasAdvanced || clock.getMonotonicTimeMs() - yieldedAtMs >= YIELD_INTERVAL_MS) {
          await clock.yieldControl();
          yieldedAtMs = clock.getMonotonicTimeMs();
        }
        checkJob(type);
      },
    };
  }

  function describeFailure(jobType: JobType, error: unknown): BackupResult {
    if (isCancelled) return { type: 'cancelled' };
    if (!(error instanceof InputError)) logger.logError(`job failed: type=${jobType}`, error);
    return { type: 'failed', jobType, message: error instanceof InputError ? error.message : STORAGE_FAILURE_MESSAGE };
  }

  async function runJob(type: JobType, task: (progress: JobProgress) => Promise<BackupResult | null>): Promise<void> {
    if (store.getState().job) return;
    isCancelled = false;
    store.setState({ job: { type, fraction: 0 }, result: null });
    voyages.flushTrack();
    await persistence.flushOperations();
    const result = await task(createProgress(type)).catch((error: unknown) => describeFailure(type, error));
    store.setState({ job: null, result });
  }

  async function exportBackup(progress: JobProgress): Promise<BackupResult> {
    const timeMs = clock.getTimeMs();
    await exportFile(platform, {
      baseName: `Skipper backup ${getIsoDate(timeMs, clock.getTimeZone())}`,
      extension: 'zip',
      mimeType: 'application/zip',
      content: (path) => writeBackup(dependencies, path, progress),
    });
    lastBackupAtMs.setValue(timeMs);
    return { type: 'backed-up' };
  }

  /** A provider's file may be a stream that cannot seek, so it is copied. The copy's size gives the progress. */
  async function copyBackupFile({ uri, sizeBytes }: ExternalFile, progress: JobProgress): Promise<StoragePath> {
    await media.requireFreeSpace(sizeBytes ?? 0);
    progress.setRemaining(2 * (sizeBytes ?? Infinity));
    const path: StoragePath = `${RESTORE_DIRECTORY}/${device.createUuid()}.zip`;
    const copy = fileStore.importFile(uri, path).then(() => true);
    let [reportedBytes, isCopied] = [0, false];
    try {
      while (!isCopied) {
        const interval = new Promise<boolean>((resolve) =>
          clock.startTimer(() => resolve(false), COPY_POLL_INTERVAL_MS),
        );
        isCopied = await Promise.race([copy, interval]);
        const copiedBytes = (await fileStore.getSizeBytes(path)) ?? 0;
        await progress.addProgress(copiedBytes - reportedBytes);
        reportedBytes = copiedBytes;
      }
      return path;
    } finally {
      // The system's copy cannot be aborted, so it outlives a cancelled job.
      if (!isCopied)
        lifecycle.runTask('deletePath', () => Promise.allSettled([copy]).then(() => fileStore.deletePath(path)));
    }
  }

  async function importBackup(progress: JobProgress, openedFile?: ExternalFile): Promise<BackupResult | null> {
    checkJob('restore');
    const file = openedFile ?? (await fileStore.pickFile());
    if (!file) return null;
    const reader = await fileStore.openReader(await copyBackupFile(file, progress));
    const summary = await restoreBackup(
      dependencies,
      { reader, temporaryPath: `${RESTORE_DIRECTORY}/file` },
      progress,
    ).finally(reader.closeFile);
    settings.reloadSettings();
    await persistence.flushOperations();
    return { type: 'restored', ...summary };
  }

  void deleteTemporaryFiles();
  return {
    store,
    lastBackupAtMs,
    getRestoreBlocker,
    createBackup: () => runJob('backup', exportBackup),
    restoreFromFile: (file) =>
      runJob('restore', (progress) => importBackup(progress, file).finally(deleteTemporaryFiles)),
    cancelJob: () => void (isCancelled = true),
  };
}
