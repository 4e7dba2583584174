import { MINUTE_MS } from '@skipper/geo';
import type { PeriodicTask } from '../../src/platform/periodic-task';
import type { FakeContext } from './phone-host';

const INTERVAL_MS = 15 * MINUTE_MS;

/** Runs the handler while the process lives. It does not start a terminated app, as iOS may not. */
export function createFakePeriodicTask({ state, time }: FakeContext): PeriodicTask {
  let handler: (() => Promise<void>) | undefined;
  function runTask(): void {
    time.startTimer(runTask, INTERVAL_MS);
    const { appState, isPeriodicTaskEnabled } = state.getState();
    if (isPeriodicTaskEnabled && appState !== 'terminated') void handler?.();
  }
  time.startTimer(runTask, INTERVAL_MS);
  return {
    setHandler: (nextHandler) => void (handler = nextHandler),
    setEnabled: async (isPeriodicTaskEnabled) => state.setState({ isPeriodicTaskEnabled }),
  };
}
