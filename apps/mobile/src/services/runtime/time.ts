import type { Clock } from '../../platform/clock';
import type { Unsubscribe } from '../../platform/subscription';

/** One moment on both clocks. Valid within one process. */
export interface Instant {
  readonly timeMs: number;
  readonly monotonicTimeMs: number;
}

export function getInstant(clock: Clock): Instant {
  return { timeMs: clock.getTimeMs(), monotonicTimeMs: clock.getMonotonicTimeMs() };
}

/** Takes the larger difference: the wall clock can be set back, and Android's monotonic clock stops during sleep. */
export function computeAgeMs(instant: Instant, now: Instant): number {
  return Math.max(0, now.timeMs - instant.timeMs, now.monotonicTimeMs - instant.monotonicTimeMs);
}

/** Calls callback every intervalMs, starting after the first interval. */
export function startInterval(clock: Clock, callback: () => void, intervalMs: number): Unsubscribe {
  let cancelTimer = clock.startTimer(handleTimer, intervalMs);
  function handleTimer(): void {
    cancelTimer = clock.startTimer(handleTimer, intervalMs);
    callback();
  }
  return () => cancelTimer();
}

/** Rejects when promise has not settled within timeoutMs. */
export function withTimeout<Result>(clock: Clock, promise: Promise<Result>, timeoutMs: number): Promise<Result> {
  return new Promise((resolve, reject) => {
    const cancelTimer = clock.startTimer(() => reject(new Error(`no result within timeoutMs=${timeoutMs}`)), timeoutMs);
    promise.finally(cancelTimer).then(resolve, reject);
  });
}
