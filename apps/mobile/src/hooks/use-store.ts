import { useCallback, useSyncExternalStore } from 'react';
import type { ReadonlyStore } from '../services/runtime/store';
import { useVisibilityStore } from './use-visibility';

/** Re-renders at most once a frame. selectValue must return a primitive or an object that the state holds. */
export function useStore<State>(store: ReadonlyStore<State>): State;
export function useStore<State, Value>(store: ReadonlyStore<State>, selectValue: (state: State) => Value): Value;
export function useStore<State>(store: ReadonlyStore<State>, selectValue?: (state: State) => unknown): unknown {
  const visibility = useVisibilityStore();
  const subscribeToStore = useCallback(
    (onChange: () => void) => {
      let isFramePending = false;
      const unsubscribeFromVisibility = visibility.subscribe((isVisible) => isVisible && onChange());
      const unsubscribeFromStore = store.subscribe(() => {
        if (!visibility.getState() || isFramePending) return;
        isFramePending = true;
        requestAnimationFrame(() => {
          isFramePending = false;
          onChange();
        });
      });
      return () => {
        unsubscribeFromVisibility();
        unsubscribeFromStore();
      };
    },
    [store, visibility],
  );
  return useSyncExternalStore(subscribeToStore, () => (selectValue ? selectValue(store.getState()) : store.getState()));
}
