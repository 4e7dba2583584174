import { useEffect, useReducer, useSyncExternalStore } from 'react';
import type { Unsubscribe } from '../platform/subscription';
import { getInstant, startInterval, type Instant } from '../services/runtime/time';
import { useServices } from './use-services';
import { useVisibilityStore } from './use-visibility';

/** Returns the present moment, and re-renders every intervalMs while visible. */
export function useNow(intervalMs: number): Instant {
  const { clock } = useServices().platform;
  const visibility = useVisibilityStore();
  const [, requestRender] = useReducer((renderCount: number) => renderCount + 1, 0);
  useEffect(() => {
    const startTicks = (): Unsubscribe | null =>
      visibility.getState() ? startInterval(clock, () => requestAnimationFrame(requestRender), intervalMs) : null;
    let stopTicks = startTicks();
    const unsubscribe = visibility.subscribe((isVisible) => {
      stopTicks?.();
      stopTicks = startTicks();
      if (isVisible) requestRender();
    });
    return () => {
      stopTicks?.();
      unsubscribe();
    };
  }, [clock, intervalMs, visibility]);
  return getInstant(clock);
}

/** Returns the present time rounded down to intervalMs, so that it can be a dependency of useMemo. */
export function useRoundedTimeMs(intervalMs: number): number {
  return Math.floor(useNow(intervalMs / 4).timeMs / intervalMs) * intervalMs;
}

/** Returns the phone's time zone, and re-renders if it has changed when the screen becomes visible. */
export function useTimeZone(): string {
  return useSyncExternalStore(useVisibilityStore().subscribe, useServices().platform.clock.getTimeZone);
}
