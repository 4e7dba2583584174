import { useCallback, useLayoutEffect, useRef } from 'react';

/** Returns an event handler of constant identity that calls the callback of the last commit. */
export function useStableCallback(callback: () => void): () => void {
  const callbackRef = useRef(callback);
  useLayoutEffect(() => {
    callbackRef.current = callback;
  });
  return useCallback(() => callbackRef.current(), []);
}
