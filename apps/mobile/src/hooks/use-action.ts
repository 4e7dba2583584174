import { InputError } from '@skipper/geo';
import { useRef, useState } from 'react';
import { useServices } from './use-services';

const SAVE_FAILURE_MESSAGE = 'Not saved. The phone’s storage may be full: free some space and try again.';

interface Action {
  /** Ignored while an earlier task runs, so a double tap acts once. */
  runAction(task: () => Promise<unknown>): void;
  readonly isRunning: boolean;
  /** For ErrorBanner: an InputError's own message, or failureMessage. */
  readonly errorMessage: string | null;
}

export function useAction(failureMessage = SAVE_FAILURE_MESSAGE): Action {
  const { logger } = useServices().platform;
  const [state, setState] = useState<Omit<Action, 'runAction'>>({ isRunning: false, errorMessage: null });
  const isRunningRef = useRef(false);

  async function runTask(task: () => Promise<unknown>): Promise<void> {
    if (isRunningRef.current) return;
    isRunningRef.current = true;
    setState({ isRunning: true, errorMessage: null });
    let errorMessage = null;
    try {
      await task();
    } catch (error) {
      if (!(error instanceof InputError)) logger.logError('action failed', error);
      errorMessage = error instanceof InputError ? error.message : failureMessage;
    }
    isRunningRef.current = false;
    setState({ isRunning: false, errorMessage });
  }

  return { ...state, runAction: (task) => void runTask(task) };
}
