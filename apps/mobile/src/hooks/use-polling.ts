import { useEffect } from 'react';
import { startInterval } from '../services/runtime/time';
import { useServices } from './use-services';
import { useIsVisible } from './use-visibility';

/** Calls task, which must not reject, when the screen becomes visible and then every intervalMs. */
export function usePolling(task: () => Promise<void>, intervalMs: number): void {
  const { clock } = useServices().platform;
  const isVisible = useIsVisible();
  useEffect(() => {
    if (!isVisible) return undefined;
    void task();
    return startInterval(clock, () => void task(), intervalMs);
  }, [clock, intervalMs, isVisible, task]);
}
