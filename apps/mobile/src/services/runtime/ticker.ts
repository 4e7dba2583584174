import { SECOND_MS } from '@skipper/geo';
import type { LocationProvider } from '../../platform/location-provider';
import type { Unsubscribe } from '../../platform/subscription';
import { createEventChannel, type Subscribe } from './event-channel';
import type { Lifecycle } from './lifecycle';
import { getInstant, startInterval, type Instant } from './time';

export interface Ticker {
  /** One tick a second. The CPU stays awake while anyone subscribes, so this is for safety monitors only. */
  readonly subscribeToTicks: Subscribe<Instant>;
}

export function createTicker(lifecycle: Lifecycle, locationProvider: LocationProvider): Ticker {
  const { clock } = lifecycle;
  const ticks = createEventChannel<Instant>(lifecycle, 'tick');
  let subscriberCount = 0;
  let stopTicks: Unsubscribe | null = null;

  function startTicks(): Unsubscribe {
    const acquireWakeLock = (): void => lifecycle.runTask('setWakeLock', () => clock.setWakeLock(true));
    const emitTick = (): void => {
      acquireWakeLock();
      ticks.emitEvent(getInstant(clock));
    };
    // A fix wakes the CPU, so it restores a lock that Android dropped while the timer was suspended.
    const unsubscribeFromFixes = locationProvider.subscribeToFixes(acquireWakeLock);
    const stopInterval = startInterval(clock, emitTick, SECOND_MS);
    acquireWakeLock();
    return () => {
      unsubscribeFromFixes();
      stopInterval();
      clock.setWakeLock(false);
    };
  }

  return {
    subscribeToTicks(listener) {
      const removeListener = ticks.addListener(listener);
      if (subscriberCount++ === 0) stopTicks = startTicks();
      return lifecycle.addCleanup(() => {
        removeListener();
        if (--subscriberCount === 0) stopTicks?.();
      });
    },
  };
}
