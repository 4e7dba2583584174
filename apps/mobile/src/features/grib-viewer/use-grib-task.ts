import { InputError } from '@skipper/geo';
import type { GribTaskOptions } from '@skipper/grib';
import { useEffect, useMemo, useRef, useState } from 'react';
import { useServices } from '../../hooks/use-services';

const PROGRESS_DELAY_MS = 300;
const PROGRESS_INTERVAL_MS = 100;
const FAILURE_MESSAGE = 'The file could not be read or saved. The phone’s storage may be full.';

interface TaskState<Value> {
  /** While loading, the previous result, until progress is reported. */
  readonly value?: Value;
  /** 0 to 1. Present once the task has run for PROGRESS_DELAY_MS. */
  readonly progress?: number;
  readonly errorMessage?: string;
}

export interface GribTask<Value> extends TaskState<Value> {
  readonly isLoading: boolean;
  cancelTask(): void;
  retryTask(): void;
}

/** Runs loadValue, which the caller memoizes, and aborts it when it changes or the screen closes. */
export function useGribTask<Value>(loadValue: (options: GribTaskOptions) => Promise<Value>): GribTask<Value> {
  const { clock, logger } = useServices().platform;
  const [retryCount, setRetryCount] = useState(0);
  const run = useMemo(() => ({ loadValue, retryCount }), [loadValue, retryCount]);
  const [state, setState] = useState<TaskState<Value> & { settledRun?: typeof run }>({});
  const controllerRef = useRef<AbortController>(null);

  useEffect(() => {
    const controller = (controllerRef.current = new AbortController());
    const { signal } = controller;
    let nextReportMs = clock.getMonotonicTimeMs() + PROGRESS_DELAY_MS;
    function reportProgress(progress: number): void {
      if (signal.aborted || clock.getMonotonicTimeMs() < nextReportMs) return;
      nextReportMs = clock.getMonotonicTimeMs() + PROGRESS_INTERVAL_MS;
      setState({ progress });
    }
    run.loadValue({ signal, onProgress: reportProgress, yieldControl: clock.yieldControl }).then(
      (value) => signal.aborted || setState({ value, settledRun: run }),
      (error: unknown) => {
        if (signal.aborted) return;
        if (!(error instanceof InputError)) logger.logError('GRIB task failed', error);
        setState({ errorMessage: error instanceof InputError ? error.message : FAILURE_MESSAGE, settledRun: run });
      },
    );
    return () => controller.abort();
  }, [clock, logger, run]);

  const isLoading = state.settledRun !== run;
  return {
    isLoading,
    value: state.value,
    progress: state.progress,
    errorMessage: isLoading ? undefined : state.errorMessage,
    retryTask: () => setRetryCount(retryCount + 1),
    cancelTask() {
      controllerRef.current?.abort();
      setState({ errorMessage: 'Cancelled.', settledRun: run });
    },
  };
}
