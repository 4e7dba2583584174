import { InputError } from '@skipper/geo';
import { useRef, useState } from 'react';
import { ServerError } from '../platform/server-error';
import { describeServerError } from '../services/account/server-messages';
import { useServices } from './use-services';

const SAVE_FAILURE_MESSAGE = 'Not saved. The phone’s storage may be full: free some space and try again.';

interface Action {
  /** Ignored while an earlier task runs, so a double tap acts once. */
  runAction(task: () => Promise<unknown>): void;
  readonly isRunning: boolean;
  /** For ErrorBanner: an InputError's own message, the text for a ServerError, or failureMessage. */
  readonly errorMessage: string | null;
}

export function useAction(failureMessage = SAVE_FAILURE_MESSAGE): Action {
  const { logger } = useServices().platform;
  const [state, setState] = useState<Omit<Action, 'runAction'>>({ isRunning: false, errorMessage: null });
  const isRunningRef = useRef(false);

  function describeError(error: unknown): string {
    if (error instanceof InputError) return error.message;
    if (error instanceof ServerError) return describeServerError(error);
    logger.logError('action failed', error);
    return failureMessage;
  }

  async function runTask(task: () => Promise<unknown>): Promise<void> {
    if (isRunningRef.current) return;
    isRunningRef.current = true;
    setState({ isRunning: true, errorMessage: null });
    let errorMessage = null;
    try {
      await task();
    } catch (error) {
      errorMessage = describeError(error);
    }
    isRunningRef.current = false;
    setState({ isRunning: false, errorMessage });
  }

  return { ...state, runAction: (task) => void runTask(task) };
}
