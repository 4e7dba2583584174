import type { Clock } from '../../platform/clock';
import type { Platform } from '../../platform/platform';
import type { Unsubscribe } from '../../platform/subscription';

/** The lifetime of one set of services. */
export interface Lifecycle {
  /** The platform's clock, with timers that end with the services. */
  readonly clock: Clock;
  /** Runs cleanup when the services stop, or earlier through the returned function. */
  addCleanup(cleanup: Unsubscribe): Unsubscribe;
  /** Starts task at once, without waiting for it. An exception or rejection is logged and goes no further. */
  runTask(taskName: string, task: () => unknown): void;
  isStopped(): boolean;
  stopServices(): void;
}

export function createLifecycle({ clock, logger }: Pick<Platform, 'clock' | 'logger'>): Lifecycle {
  const cleanups = new Set<Unsubscribe>();
  let isStopped = false;

  function addCleanup(cleanup: Unsubscribe): Unsubscribe {
    function runCleanup(): void {
      if (cleanups.delete(runCleanup)) cleanup();
    }
    cleanups.add(runCleanup);
    if (isStopped) runCleanup();
    return runCleanup;
  }

  function runTask(taskName: string, task: () => unknown): void {
    const logFailure = (error: unknown): void => {
      if (!isStopped) logger.logError(`${taskName} failed`, error);
    };
    try {
      const result = task();
      if (result instanceof Promise) result.catch(logFailure);
    } catch (error) {
      logFailure(error);
    }
  }

  function startTimer(callback: () => void, delayMs: number): Unsubscribe {
    const cancelTimer = addCleanup(
      clock.startTimer(() => {
        cleanups.delete(cancelTimer);
        runTask('timer callback', callback);
      }, delayMs),
    );
    return cancelTimer;
  }

  return {
    clock: { ...clock, startTimer },
    addCleanup,
    runTask,
    isStopped: () => isStopped,
    stopServices() {
      isStopped = true;
      for (const runCleanup of [...cleanups]) runTask('cleanup', runCleanup);
    },
  };
}
