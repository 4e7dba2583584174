import { Mutex } from 'async-mutex';
import { createStore } from 'zustand/vanilla';
import type { Database, DatabaseOperation } from '../../db/database';
import type { Logger } from '../../platform/logger';
import type { Unsubscribe } from '../../platform/subscription';
import type { Lifecycle } from '../runtime/lifecycle';
import type { ReadonlyStore } from '../runtime/store';

const RETRY_DELAY_MS = 30_000;

interface PersistenceState {
  readonly hasLoadFailed: boolean;
  /** What is not saved yet, in the user's words. */
  readonly unsavedDescriptions: readonly string[];
}

interface PendingOperation {
  /** null for a load. */
  readonly description: string | null;
  runOperation(): Promise<unknown>;
}

/** Storage for state that lives in memory first. It never rejects: a failure is shown to the user and retried. */
export interface PersistenceService {
  readonly store: ReadonlyStore<PersistenceState>;
  /** Reads state at start-up. Loads run, and onLoad is called, in the order of these calls. */
  loadState<State>(key: string, query: DatabaseOperation<State>, onLoad: (state: State) => void): void;
  /** Writes in one transaction, replacing a pending write with the same key. description is shown on failure. */
  saveState(key: string, description: string, write: DatabaseOperation): void;
  /** Attempts every pending operation now. */
  flushOperations(): Promise<void>;
}

export function createPersistenceService(dependencies: {
  database: Database;
  lifecycle: Lifecycle;
  logger: Logger;
}): PersistenceService {
  const { database, lifecycle, logger } = dependencies;
  const store = createStore<PersistenceState>(() => ({ hasLoadFailed: false, unsavedDescriptions: [] }));
  const pendingOperations = new Map<string, PendingOperation>();
  const failedKeys = new Set<string>();
  const mutex = new Mutex();
  let cancelRetry: Unsubscribe | undefined;

  async function runPendingOperation(key: string): Promise<void> {
    const operation = pendingOperations.get(key);
    if (!operation || lifecycle.isStopped()) return;
    try {
      await operation.runOperation();
      if (pendingOperations.get(key) === operation) pendingOperations.delete(key);
      if (!failedKeys.delete(key)) return;
    } catch (error) {
      if (lifecycle.isStopped()) return;
      if (!failedKeys.has(key)) logger.logError(`persistence failed: key=${key}`, error);
      failedKeys.add(key);
      cancelRetry ??= lifecycle.clock.startTimer(() => void flushOperations(), RETRY_DELAY_MS);
    }
    const descriptions = new Set([...failedKeys].map((failedKey) => pendingOperations.get(failedKey)?.description));
    store.setState({
      hasLoadFailed: descriptions.has(null),
      unsavedDescriptions: [...descriptions].filter((description) => typeof description === 'string'),
    });
  }

  function flushOperations(): Promise<void> {
    cancelRetry?.();
    cancelRetry = undefined;
    return mutex.runExclusive(async () => {
      for (const key of [...pendingOperations.keys()]) await runPendingOperation(key);
    });
  }

  function enqueueOperation(key: string, operation: PendingOperation): void {
    pendingOperations.set(key, operation);
    void mutex.runExclusive(() => runPendingOperation(key));
  }

  return {
    store,
    flushOperations,
    loadState: (key, query, onLoad) =>
      enqueueOperation(`load:${key}`, {
        description: null,
        runOperation: () => database.runQuery(query).then(onLoad),
      }),
    saveState: (key, description, write) =>
      enqueueOperation(`save:${key}`, { description, runOperation: () => database.runTransaction(write) }),
  };
}
