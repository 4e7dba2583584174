import type { Logger } from '../logger';
import type { PeriodicTask } from '../periodic-task';

/** The shortest interval that either system allows. */
const INTERVAL_MIN = 15;

export function createNativePeriodicTask(
  loadBackgroundFetch: () => typeof import('react-native-background-fetch'),
  logger: Logger,
): PeriodicTask {
  let taskHandler: (() => Promise<void>) | null = null;

  function finishTask(taskId: string): void {
    loadBackgroundFetch().default.finish(taskId);
  }

  async function runTask(taskId: string): Promise<void> {
    try {
      await taskHandler?.();
    } catch (error) {
      logger.logError(`Periodic task failed: taskId=${taskId}`, error);
    }
    finishTask(taskId);
  }

  return {
    setHandler(handler) {
      taskHandler = handler;
      loadBackgroundFetch().default.registerHeadlessTask(async ({ taskId, timeout }) =>
        timeout ? finishTask(taskId) : runTask(taskId),
      );
    },
    async setEnabled(isEnabled) {
      const backgroundFetch = loadBackgroundFetch().default;
      const options = {
        minimumFetchInterval: INTERVAL_MIN,
        stopOnTerminate: false,
        startOnBoot: true,
        enableHeadless: true,
      };
      if (isEnabled) await backgroundFetch.configure(options, (taskId) => void runTask(taskId), finishTask);
      else await backgroundFetch.stop();
    },
  };
}
