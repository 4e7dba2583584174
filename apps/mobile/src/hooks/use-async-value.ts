import { useEffect, useMemo, useState } from 'react';
import { createStore } from 'zustand/vanilla';
import type { LiveQuery } from '../db/database';
import { useServices } from './use-services';
import { useStore } from './use-store';

export interface AsyncValue<Value> {
  /** undefined before the first result and after a failure. While loading, the previous result. */
  readonly value: Value | undefined;
  /** True until the present loader has a result. */
  readonly isLoading: boolean;
  readonly hasFailed: boolean;
}

/** Runs loadValue, which the caller memoizes, whenever it or revision changes. */
export function useAsyncValue<Value>(loadValue: () => Promise<Value>, revision = 0): AsyncValue<Value> {
  const { logger } = useServices().platform;
  const [result, setResult] = useState<{ loader?: unknown; value?: Value; hasFailed?: boolean }>({});
  useEffect(() => {
    let isCurrent = true;
    loadValue().then(
      (value) => isCurrent && setResult({ loader: loadValue, value }),
      (error: unknown) => {
        if (!isCurrent) return;
        logger.logError('loadValue failed', error);
        setResult({ loader: loadValue, hasFailed: true });
      },
    );
    return () => {
      isCurrent = false;
    };
  }, [loadValue, logger, revision]);
  return { value: result.value, isLoading: result.loader !== loadValue, hasFailed: result.hasFailed === true };
}

/** Loads query, which the caller memoizes, and loads it again when its tables change. */
export function useLiveQuery<Value>(query: LiveQuery<Value>): AsyncValue<Value> {
  const revisions = useMemo(() => createStore(() => 0), []);
  useEffect(() => query.subscribeToChanges(() => revisions.setState((revision) => revision + 1)), [query, revisions]);
  return useAsyncValue(query.loadResult, useStore(revisions));
}
