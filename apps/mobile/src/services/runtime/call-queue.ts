import { Mutex } from 'async-mutex';
import type { Lifecycle } from './lifecycle';
import { withTimeout } from './time';

const CALL_TIMEOUT_MS = 10_000;

/** Resolves when the call has ended, also after a failure, which is logged. */
export type EnqueueCall = (callName: string, call: () => Promise<unknown>) => Promise<void>;

/** Runs platform calls in order. A call that hangs holds up the next one for CALL_TIMEOUT_MS at most. */
export function createCallQueue(lifecycle: Lifecycle): EnqueueCall {
  const mutex = new Mutex();
  return async (callName, call) => {
    const result = mutex.runExclusive(
      () => lifecycle.isStopped() || withTimeout(lifecycle.clock, call(), CALL_TIMEOUT_MS),
    );
    lifecycle.runTask(callName, () => result);
    await Promise.allSettled([result]);
  };
}

/** Returns a function that queues applyState, which reads the latest state, unless a run is already waiting. */
export function createReconciler(
  lifecycle: Lifecycle,
  callName: string,
  applyState: () => Promise<unknown>,
): () => Promise<void> {
  const enqueueCall = createCallQueue(lifecycle);
  let waitingRun: Promise<void> | null = null;
  return () =>
    (waitingRun ??= enqueueCall(callName, () => {
      waitingRun = null;
      return applyState();
    }));
}
