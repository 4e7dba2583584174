import type { ReactNode } from 'react';
import { useDeferredMount } from '../hooks/use-deferred-mount';

/** Renders children after the rest of the screen. Use it only for the end of the content, where nothing moves. */
export function Deferred({ children }: { children: ReactNode }): ReactNode {
  return useDeferredMount() && children;
}
