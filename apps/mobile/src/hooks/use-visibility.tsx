import { createContext, useContext, useLayoutEffect, useState, useSyncExternalStore, type ReactNode } from 'react';
import { createStore } from 'zustand/vanilla';
import type { ReadonlyStore } from '../services/runtime/store';

// The context holds a store, so that covering a screen does not re-render every component that observes something.
const VisibilityContext = createContext<ReadonlyStore<boolean>>(createStore(() => true));

export function VisibilityProvider({ isVisible, children }: { isVisible: boolean; children: ReactNode }): ReactNode {
  const [store] = useState(() => createStore(() => isVisible));
  useLayoutEffect(() => store.setState(isVisible), [isVisible, store]);
  return <VisibilityContext value={store}>{children}</VisibilityContext>;
}

/** The state is false in the background and on a covered screen, where stores and timers cause no render. */
export function useVisibilityStore(): ReadonlyStore<boolean> {
  return useContext(VisibilityContext);
}

export function useIsVisible(): boolean {
  const store = useVisibilityStore();
  return useSyncExternalStore(store.subscribe, store.getState);
}
