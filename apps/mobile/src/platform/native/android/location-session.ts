import type { PositionWatchHandle } from 'expo-location/next';
import type { Clock } from '../../clock';
import type { LocationMode } from '../../location-provider';
import type { Logger } from '../../logger';
import type { CoordinatesListener, LocationSession } from '../location';

const FIX_INTERVAL_S = 1;
const SERVICE_POLL_INTERVAL_MS = 100;
const MAX_SERVICE_POLL_COUNT = 30;

interface LocationSessionDependencies {
  readonly clock: Clock;
  readonly logger: Logger;
  readonly nextLocation: typeof import('expo-location/next');
}

/** Uses a foreground service and a position watch. The task APIs batch fixes and filter them by distance. */
export function createAndroidLocationSession(
  { clock, logger, nextLocation }: LocationSessionDependencies,
  listener: CoordinatesListener,
): LocationSession {
  const { BackgroundSessionState, Location, LocationProfile } = nextLocation;
  // The watch ends when its handle is garbage collected.
  let watchHandle: PositionWatchHandle | null = null;

  async function setBackgroundSession(session: LocationMode['backgroundSession']): Promise<void> {
    if (!session) return Location.stopBackgroundSession();
    // A start is rejected while the previous service is still stopping.
    for (let pollCount = 0; pollCount < MAX_SERVICE_POLL_COUNT; pollCount++) {
      if (Location.getBackgroundSessionStatus().state !== BackgroundSessionState.PENDING) break;
      await new Promise<void>((resolve) => clock.startTimer(resolve, SERVICE_POLL_INTERVAL_MS));
    }
    await Location.ensureBackgroundSessionStarted({ notificationTitle: session.title, notificationBody: session.body });
  }

  function setPositionWatch(isWatching: boolean): void {
    if (!isWatching) {
      watchHandle?.dispose();
      watchHandle = null;
      return;
    }
    if (watchHandle?.status().isSubscribed) return;
    watchHandle ??= Location.watchPosition({
      profile: LocationProfile.OTHER_NAVIGATION,
      onPosition: ({ coordinates, horizontalAccuracy, heading, speed, timestamp }) =>
        listener({ ...coordinates, accuracy: horizontalAccuracy, heading, speed }, timestamp),
      onError: (error) => logger.logError(`watchPosition failed: code=${error.code}`, error),
    });
    if (!watchHandle.withInterval(FIX_INTERVAL_S).restart())
      throw new Error('PositionWatchHandle.restart returned false');
  }

  return {
    async setMode({ isWatchingPosition, backgroundSession }) {
      try {
        await setBackgroundSession(backgroundSession);
      } finally {
        // A visible app still receives fixes when the service cannot start.
        setPositionWatch(isWatchingPosition);
      }
    },
    isBackgroundSessionActive: async () => Location.getBackgroundSessionStatus().unthrottled,
  };
}
