import { createStore } from 'zustand/vanilla';
import type { LocationMode } from '../../platform/location-provider';
import type { Platform } from '../../platform/platform';
import type { Unsubscribe } from '../../platform/subscription';
import type { PermissionService } from '../permissions/permission-service';
import { createReconciler } from '../runtime/call-queue';
import { createEventChannel, type Subscribe } from '../runtime/event-channel';
import type { Lifecycle } from '../runtime/lifecycle';
import type { ReadonlyStore } from '../runtime/store';
import { computeAgeMs, getInstant, withTimeout, type Instant } from '../runtime/time';
import { createFixFilter, type LiveFix } from './fix-filter';

const MAXIMUM_CURRENT_FIX_AGE_MS = 30_000;
const RETRY_DELAY_MS = 10_000;
const STATUS_TIMEOUT_MS = 5000;

interface BackgroundRequest {
  /** Shown in Android's permanent notification, such as "Anchor watch". */
  readonly title: string;
  /** false only keeps the process alive. */
  readonly needsFixes: boolean;
}

export interface LocationService {
  /** The latest fix of any accuracy and age. */
  readonly store: ReadonlyStore<LiveFix | null>;
  readonly subscribeToFixes: Subscribe<LiveFix>;
  /** The latest fix, if isFixCurrent. */
  getCurrentFix(): LiveFix | null;
  /** Keeps the app running with the screen off, given the backgroundLocation permission, until released. */
  requestBackgroundSession(request: BackgroundRequest): Unsubscribe;
  /** Applies the requests again, then reports whether the system honours them. Never rejects. */
  verifyBackgroundSession(): Promise<boolean>;
}

/** Whether fix is recent enough to stand for the boat's present position. */
export function isFixCurrent(fix: LiveFix, now: Instant): boolean {
  return computeAgeMs(fix.measuredAt, now) <= MAXIMUM_CURRENT_FIX_AGE_MS;
}

export function createLocationService(dependencies: {
  platform: Platform;
  lifecycle: Lifecycle;
  permissions: PermissionService;
  ready: Promise<void>;
}): LocationService {
  const { lifecycle, permissions, ready } = dependencies;
  const { clock, device, locationProvider } = dependencies.platform;
  const store = createStore<LiveFix | null>(() => null);
  const fixes = createEventChannel<LiveFix>(lifecycle, 'fix');
  const requests = new Set<BackgroundRequest>();
  const filterFix = createFixFilter();
  let cancelRetry: Unsubscribe | undefined;

  function computeMode(): LocationMode {
    const { location, backgroundLocation } = permissions.store.getState();
    const requestList = [...requests];
    const needsFixes = device.isForeground() || requestList.some((request) => request.needsFixes);
    const hasSession = location === 'granted' && backgroundLocation === 'granted' && requests.size > 0;
    const title = requestList.map((request) => request.title).join(' · ');
    return {
      isWatchingPosition: location === 'granted' && needsFixes,
      backgroundSession: hasSession ? { title, body: 'Keeps running while the screen is off.' } : null,
    };
  }

  const applyMode = createReconciler(lifecycle, 'setMode', async () => {
    // Until the monitors have resumed, the mode would end the background session that the last process left for them.
    await ready;
    cancelRetry?.();
    cancelRetry = clock.startTimer(() => void applyMode(), RETRY_DELAY_MS);
    await locationProvider.setMode(computeMode());
    cancelRetry();
  });

  lifecycle.addCleanup(
    locationProvider.subscribeToFixes((reportedFix) => {
      const fix = filterFix(reportedFix, getInstant(clock));
      if (!fix) return;
      lifecycle.runTask('location store listener', () => store.setState(fix, true));
      fixes.emitEvent(fix);
    }),
  );
  lifecycle.addCleanup(device.subscribeToForeground(() => void applyMode()));
  permissions.store.subscribe(() => void applyMode());

  return {
    store,
    subscribeToFixes: fixes.addListener,
    getCurrentFix() {
      const fix = store.getState();
      return fix && isFixCurrent(fix, getInstant(clock)) ? fix : null;
    },
    requestBackgroundSession(request) {
      const entry = { ...request };
      requests.add(entry);
      void applyMode();
      return () => {
        if (requests.delete(entry)) void applyMode();
      };
    },
    async verifyBackgroundSession() {
      await applyMode();
      return withTimeout(clock, locationProvider.isBackgroundSessionActive(), STATUS_TIMEOUT_MS).catch(() => false);
    },
  };
}
