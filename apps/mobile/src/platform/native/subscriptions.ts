import type { Unsubscribe } from '../subscription';

export interface NativeSubscription {
  remove(): void;
}

export function createUnsubscribe(...subscriptions: NativeSubscription[]): Unsubscribe {
  return () => subscriptions.splice(0).forEach((subscription) => subscription.remove());
}

interface BufferedEmitter<Event> {
  /** Resolves when every listener has handled event. */
  emitEvent(event: Event): Promise<void>;
  addListener(listener: (event: Event) => unknown): Unsubscribe;
}

/** Holds events until the first listener is added: the event that launches the process precedes the services. */
export function createBufferedEmitter<Event>(): BufferedEmitter<Event> {
  const listeners = new Set<(event: Event) => unknown>();
  let resolveFirstListener: () => void;
  const firstListener = new Promise<void>((resolve) => (resolveFirstListener = resolve));
  return {
    async emitEvent(event) {
      await firstListener;
      await Promise.all([...listeners].map((listener) => listener(event)));
    },
    addListener(listener) {
      listeners.add(listener);
      resolveFirstListener();
      return () => void listeners.delete(listener);
    },
  };
}
