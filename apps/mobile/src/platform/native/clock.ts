import type { Clock } from '../clock';

declare const performance: { now(): number };

/** Reading the zone constructs an Intl.DateTimeFormat, which is too slow for every render. */
const TIME_ZONE_CACHE_DURATION_MS = 10_000;

/** backgroundTimer is null on iOS, where JavaScript timers run for as long as the process does. */
export function createNativeClock(
  backgroundTimer: typeof import('react-native-background-timer').default | null,
): Clock {
  let timeZone = 'UTC';
  let timeZoneReadAtMs = -Infinity;

  const startTimer: Clock['startTimer'] = (callback, delayMs) => {
    if (backgroundTimer) {
      const timerId = backgroundTimer.setTimeout(callback, Math.ceil(delayMs));
      return () => backgroundTimer.clearTimeout(timerId);
    }
    const timerId = setTimeout(callback, delayMs);
    return () => clearTimeout(timerId);
  };

  return {
    getTimeMs: () => Date.now(),
    getMonotonicTimeMs: () => performance.now(),
    getTimeZone() {
      if (Math.abs(Date.now() - timeZoneReadAtMs) >= TIME_ZONE_CACHE_DURATION_MS) {
        timeZone = new Intl.DateTimeFormat().resolvedOptions().timeZone;
        timeZoneReadAtMs = Date.now();
      }
      return timeZone;
    },
    startTimer,
    setWakeLock: (isHeld) => (isHeld ? backgroundTimer?.start() : backgroundTimer?.stop()),
    yieldControl: () => new Promise((resolve) => startTimer(resolve, 0)),
  };
}
