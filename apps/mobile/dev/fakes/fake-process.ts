import type { Unsubscribe } from '../../src/platform/subscription';

/** Reads with no side effect, which a dead process may still make. */
const GETTER_PATTERN = /^(get(Monotonic)?TimeMs|getTimeZone|getFontScale|isForeground|createUuid)$/;
const COMPONENT_PATTERN = /^[A-Z]/;
/** These wait for the user, so the app is idle during them. */
const INTERACTIVE_PATTERN = /^pick/;

/** Stands for both a promise that never settles and an Unsubscribe. */
const NO_RESULT: unknown = new Proxy(() => NO_RESULT, { get: (target) => target });

export interface FakeProcess {
  /** Ties each adapter of adapters to this process. */
  bindAdapters<Adapters extends object>(adapters: Adapters): Adapters;
  /** Ends timers and subscriptions. Later calls have no effect, and calls in flight never return. */
  killProcess(): void;
  readonly pendingCalls: ReadonlySet<Promise<unknown>>;
  /** Names the method behind each live timer and subscription. */
  listSubscriptions(): string[];
}

/** callName is `ADAPTER.METHOD`. */
export type CallListener = (callName: string, args: readonly unknown[]) => void;

export function createFakeProcess(onCall: CallListener): FakeProcess {
  const pendingCalls = new Set<Promise<unknown>>();
  const subscriptions = new Map<Unsubscribe, string>();
  let isAlive = true;

  function trackPromise(promise: Promise<unknown>, isInteractive: boolean): Promise<unknown> {
    if (!isInteractive) pendingCalls.add(promise);
    return promise.finally(() => {
      pendingCalls.delete(promise);
      return isAlive ? undefined : NO_RESULT;
    });
  }

  function bindMember(adapterName: string, name: string, member: unknown): unknown {
    if (typeof member !== 'function' || GETTER_PATTERN.test(name) || COMPONENT_PATTERN.test(name)) return member;
    const callName = `${adapterName}.${name}`;
    const isInteractive = INTERACTIVE_PATTERN.test(name);
    return (...args: unknown[]) => {
      if (isAlive) onCall(callName, args);
      if (!isAlive) return NO_RESULT;
      const unsubscribeOnce = (): void => void (subscriptions.delete(unsubscribeOnce) && (result as Unsubscribe)());
      const handleTimer = (): void => {
        unsubscribeOnce();
        (args[0] as () => void)();
      };
      const result: unknown = name === 'startTimer' ? member(handleTimer, args[1]) : member(...args);
      if (result instanceof Promise) return trackPromise(result, isInteractive);
      if (typeof result !== 'function') return result;
      subscriptions.set(unsubscribeOnce, callName);
      return unsubscribeOnce;
    };
  }

  function mapValues<Source extends object>(
    source: Source,
    mapValue: (key: string, value: unknown) => unknown,
  ): Source {
    return Object.fromEntries(Object.entries(source).map(([key, value]) => [key, mapValue(key, value)])) as Source;
  }

  return {
    pendingCalls,
    listSubscriptions: () => [...subscriptions.values()].sort(),
    bindAdapters: (adapters) =>
      mapValues(
        adapters,
        (adapterName, adapter) =>
          adapter && mapValues(adapter, (name, member) => bindMember(adapterName, name, member)),
      ),
    killProcess() {
      isAlive = false;
      for (const unsubscribe of [...subscriptions.keys()]) unsubscribe();
    },
  };
}
