import { createContext, useCallback, useContext, useSyncExternalStore } from 'react';
import type { ReadonlyStore } from '../services/runtime/store';

/** false in the background and on a covered screen, where stores and timers cause no render. */
export const VisibilityContext = createContext(true);

/** Re-renders at most once a frame. selectValue must return a primitive or an object that the state holds. */
export function useStore<State>(store: ReadonlyStore<State>): State;
export function useStore<State, Value>(store: ReadonlyStore<State>, selectValue: (state: State) => Value): Value;
export function useStore<State>(store: ReadonlyStore<State>, selectValue?: (state: State) => unknown): unknown {
  const isVisible = useContext(VisibilityContext);
  const subscribeToStore = useCallback(
    (onChange: () => void) => {
      let isFramePending = false;
      return store.subscribe(() => {
        if (!isVisible || isFramePending) return;
        isFramePending = true;
        requestAnimationFrame(() => {
          isFramePending = false;
          onChange();
        });
      });
    },
    [store, isVisible],
  );
  return useSyncExternalStore(subscribeToStore, () => (selectValue ? selectValue(store.getState()) : store.getState()));
}
