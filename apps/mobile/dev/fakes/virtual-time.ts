import { least } from 'd3-array';
import type { Unsubscribe } from '../../src/platform/subscription';

interface Timer {
  readonly dueMs: number;
  readonly callback: () => void;
}

/** True time in the simulation, as epoch milliseconds. It moves only through runNextTimers. */
export interface VirtualTime {
  getTimeMs(): number;
  startTimer(callback: () => void, delayMs: number): Unsubscribe;
  /**
   * Runs the timers that are due first, and with them all that are due within minimumStepMs, late. With none due by
   * endMs, moves to endMs and returns false.
   */
  runNextTimers(endMs: number, minimumStepMs?: number): boolean;
}

export function createVirtualTime(startTimeMs: number): VirtualTime {
  const timers = new Set<Timer>();
  let timeMs = startTimeMs;
  return {
    getTimeMs: () => timeMs,
    startTimer(callback, delayMs) {
      const timer = { callback, dueMs: timeMs + Math.max(0, Math.ceil(delayMs)) };
      timers.add(timer);
      return () => timers.delete(timer);
    },
    runNextTimers(endMs, minimumStepMs = 0) {
      const dueMs = least(timers, (timer) => timer.dueMs)?.dueMs ?? Infinity;
      timeMs = Math.max(timeMs, Math.min(Math.max(dueMs, timeMs + minimumStepMs), endMs));
      if (dueMs > endMs) return false;
      for (const timer of [...timers]) if (timer.dueMs <= timeMs && timers.delete(timer)) timer.callback();
      return true;
    },
  };
}
