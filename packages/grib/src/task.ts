import { clampNumber } from '@skipper/geo';
import { GribError } from './errors';

/** Work between two yields. One unit is the cost of unpacking one value, about 0.3 µs on Hermes. */
export const WORK_UNITS_PER_SLICE = 65_536;

export interface GribTaskOptions {
  /** An AbortSignal. Once it is aborted, the operation rejects with the code 'cancelled'. */
  readonly signal?: { readonly aborted: boolean };
  /** Receives a non-decreasing fraction from 0 to 1. */
  readonly onProgress?: (fraction: number) => void;
  /** Awaited between slices of work, so that the caller's event loop can run. */
  readonly yieldControl?: () => Promise<void>;
}

export interface Task {
  /** Accounts for completed work; fraction is the progress of this task. Yields when a slice is full. */
  readonly reportWork: (workUnitCount: number, fraction: number) => Promise<void>;
  /** Returns a task whose progress maps to the index-th of count equal parts of this task. */
  readonly createSubtask: (index: number, count: number) => Task;
}

export async function runTask<Result>(
  { signal, onProgress, yieldControl }: GribTaskOptions,
  operation: (task: Task) => Promise<Result>,
): Promise<Result> {
  let sliceWorkUnitCount = 0;
  let reportedFraction = 0;

  function throwIfCancelled(): void {
    if (signal?.aborted) throw new GribError('cancelled', 'the operation was cancelled by its signal');
  }

  function createTask(start: number, span: number): Task {
    return {
      reportWork: async (workUnitCount, fraction) => {
        sliceWorkUnitCount += workUnitCount;
        if (sliceWorkUnitCount < WORK_UNITS_PER_SLICE) return;
        sliceWorkUnitCount = 0;
        reportedFraction = clampNumber(start + span * fraction, reportedFraction, 1);
        onProgress?.(reportedFraction);
        await yieldControl?.();
        throwIfCancelled();
      },
      createSubtask: (index, count) => createTask(start + (span * index) / count, span / count),
    };
  }

  throwIfCancelled();
  const result = await operation(createTask(0, 1));
  onProgress?.(1);
  return result;
}
