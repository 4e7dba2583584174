import type { Clock } from '../../src/platform/clock';
import type { FakeContext } from './phone-host';

/** The monotonic clock starts at 0, as it does for each process. */
export function createFakeClock({ host, state, time }: FakeContext): Clock {
  const originMs = time.getTimeMs();
  return {
    getTimeMs: () => time.getTimeMs() + state.getState().wallClockOffsetMs,
    getMonotonicTimeMs: () => time.getTimeMs() - originMs,
    getTimeZone: () => state.getState().timeZone,
    startTimer: time.startTimer,
    setWakeLock: () => undefined,
    yieldControl: host.yieldControl,
  };
}
