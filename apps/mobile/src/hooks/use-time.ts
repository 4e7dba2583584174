import { useContext, useEffect, useReducer } from 'react';
import { getInstant, startInterval, type Instant } from '../services/runtime/time';
import { useServices } from './use-services';
import { VisibilityContext } from './use-store';

/** Returns the present moment, and re-renders every intervalMs while visible. */
export function useNow(intervalMs: number): Instant {
  const { clock } = useServices().platform;
  const isVisible = useContext(VisibilityContext);
  const [, requestRender] = useReducer((renderCount: number) => renderCount + 1, 0);
  useEffect(
    () => (isVisible ? startInterval(clock, () => requestAnimationFrame(requestRender), intervalMs) : undefined),
    [clock, intervalMs, isVisible],
  );
  return getInstant(clock);
}

/** Returns the present time rounded down to intervalMs, so that it can be a dependency of useMemo. */
export function useRoundedTimeMs(intervalMs: number): number {
  return Math.floor(useNow(intervalMs / 4).timeMs / intervalMs) * intervalMs;
}

/** Returns the phone's time zone. */
export function useTimeZone(): string {
  return useServices().platform.clock.getTimeZone();
}
