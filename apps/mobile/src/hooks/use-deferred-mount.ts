import { startTransition, useEffect, useState } from 'react';
import { useServices } from './use-services';
import { useIsVisible } from './use-visibility';

/** Each urgent update restarts a transition, so frequent ones could otherwise delay it for seconds. */
const TRANSITION_TIMEOUT_MS = 300;

/**
 * With isDeferred, returns false until the caller has been visible for one commit. The change to true is a transition,
 * which React renders in slices and interrupts for a tap.
 */
export function useDeferredMount(isDeferred = true): boolean {
  const { clock } = useServices().platform;
  const isVisible = useIsVisible();
  const [isMounted, setIsMounted] = useState(!isDeferred);
  useEffect(() => {
    if (isMounted || !isVisible) return undefined;
    startTransition(() => setIsMounted(true));
    return clock.startTimer(() => setIsMounted(true), TRANSITION_TIMEOUT_MS);
  }, [clock, isMounted, isVisible]);
  return isMounted;
}
