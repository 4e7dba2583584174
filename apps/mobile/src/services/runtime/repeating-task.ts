import type { Unsubscribe } from '../../platform/subscription';
import type { Lifecycle } from './lifecycle';

/**
 * Returns a function that runs task, which returns the delay until its next run, or null for none. Runs never overlap:
 * calls during a run cause one more. The returned promise covers that run, and never rejects.
 */
export function createRepeatingTask(
  lifecycle: Lifecycle,
  taskName: string,
  task: () => Promise<number | null>,
): () => Promise<void> {
  let lastRun = Promise.resolve();
  let isRunWaiting = false;
  let cancelTimer: Unsubscribe | undefined;

  async function runOnce(): Promise<void> {
    isRunWaiting = false;
    cancelTimer?.();
    if (lifecycle.isStopped()) return;
    const result = task();
    lifecycle.runTask(taskName, () => result);
    const delayMs = await result.catch(() => null);
    if (delayMs !== null) cancelTimer = lifecycle.clock.startTimer(() => void requestRun(), delayMs);
  }

  function requestRun(): Promise<void> {
    if (!isRunWaiting) lastRun = lastRun.then(runOnce);
    isRunWaiting = true;
    return lastRun;
  }

  return requestRun;
}
