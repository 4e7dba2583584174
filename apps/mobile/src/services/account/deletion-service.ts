import { MINUTE_MS } from '@skipper/geo';
import { createStore } from 'zustand/vanilla';
import { eraseDatabase } from '../../db/erase';
import type { CoreServices } from '../create-core-services';
import { createRepeatingTask } from '../runtime/repeating-task';
import type { ReadonlyStore } from '../runtime/store';

export interface ServiceOptions {
  /** The outcome of the deletion that these services follow; null at the start of the process. */
  readonly deletionResult: 'deleted' | 'failed' | null;
  restartServices(deletionResult: 'deleted' | 'failed'): void;
}

export interface DeletionService {
  readonly store: ReadonlyStore<{ readonly hasFailed: boolean; readonly isServerPending: boolean }>;
  /** Stops all services, erases what the phone holds, and starts new services, which tell the server. */
  deleteAllData(): Promise<void>;
}

export function createDeletionService(
  {
    alarms,
    database,
    lifecycle,
    notifications,
    platform,
  }: Pick<CoreServices, 'alarms' | 'database' | 'lifecycle' | 'notifications' | 'platform'>,
  { deletionResult, restartServices }: ServiceOptions,
): DeletionService {
  const { authClient, fileStore } = platform;
  const store = createStore(() => ({ hasFailed: deletionResult === 'failed', isServerPending: false }));

  const completeDeletion = createRepeatingTask(lifecycle, 'completeDeletion', async () => {
    const [{ status }] = await Promise.allSettled([authClient.completeDeletion()]);
    store.setState({ isServerPending: status === 'rejected' });
    return status === 'rejected' ? MINUTE_MS : null;
  });
  void completeDeletion();

  const steps: (() => unknown)[] = [
    authClient.queueDeletion,
    () => platform.locationProvider.setMode({ isWatchingPosition: false, backgroundSession: null }),
    () => platform.periodicTask.setEnabled(false),
    platform.notificationScheduler.cancelAllNotifications,
    () => eraseDatabase(platform.sqlDriver),
    () => fileStore.deletePath('documents/'),
    () => fileStore.deletePath('cache/'),
    () => platform.tileMap?.clearCache(),
  ];

  return {
    store,
    async deleteAllData() {
      // A sound or a notification that is still starting would otherwise outlive the services that can stop it.
      await alarms.closeOutput();
      await notifications.flushNotifications();
      if (lifecycle.isStopped()) return;
      lifecycle.stopServices();
      await database.closeDatabase();
      let hasFailed = false;
      for (const [stepIndex, runStep] of steps.entries()) {
        try {
          await runStep();
        } catch (error) {
          platform.logger.logError(`deleteAllData failed: stepIndex=${stepIndex}`, error);
          hasFailed = true;
        }
      }
      restartServices(hasFailed ? 'failed' : 'deleted');
    },
  };
}
