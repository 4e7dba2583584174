import DataLoader from 'dataloader';
import type { ServerContext } from '../context';

const MAX_BATCH_SIZE = 200;

/**
 * Returns a function whose concurrent calls share one call of processBatch, which returns one output for each input.
 * scheduleBatch decides when a batch closes. Batches grow with the load, so the cost of a request falls as load rises.
 */
export function createBatchedFunction<Input, Output>(
  processBatch: (context: ServerContext, inputs: readonly Input[]) => Promise<Output[]>,
  scheduleBatch: (dispatchBatch: () => void) => void,
): (context: ServerContext, input: Input) => Promise<Output> {
  const loaderByContext = new WeakMap<ServerContext, DataLoader<Input, Output>>();
  const options = { cache: false, maxBatchSize: MAX_BATCH_SIZE, batchScheduleFn: scheduleBatch };
  return (context, input) => {
    const loader = loaderByContext.get(context) ?? new DataLoader((inputs) => processBatch(context, inputs), options);
    loaderByContext.set(context, loader);
    return loader.load(input);
  };
}
