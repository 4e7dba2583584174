import type { LocationAccuracy, LocationObject, LocationSubscription } from 'expo-location';
import type { Logger } from '../../logger';
import type { CoordinatesListener, LocationSession } from '../location';

const TASK_NAME = 'background-location';

interface LocationSessionDependencies {
  readonly location: typeof import('expo-location');
  readonly logger: Logger;
  readonly taskManager: typeof import('expo-task-manager');
}

/**
 * Uses the classic API, because expo-location/next pauses while the phone is stationary. Must be called synchronously
 * at start-up: the task manager unregisters a task that fires while it is undefined.
 */
export function createIosLocationSession(
  { location, logger, taskManager }: LocationSessionDependencies,
  listener: CoordinatesListener,
): LocationSession {
  let isDeliveringFixes = false;
  let taskAccuracy: LocationAccuracy | null = null;
  let foregroundWatch: LocationSubscription | null = null;

  function handleLocation({ coords, timestamp }: LocationObject): void {
    if (isDeliveringFixes) listener(coords, timestamp);
  }

  async function setBackgroundTask(accuracy: LocationAccuracy | null): Promise<void> {
    const isStarted = await location.hasStartedLocationUpdatesAsync(TASK_NAME);
    if (accuracy === null) {
      if (isStarted) await location.stopLocationUpdatesAsync(TASK_NAME);
    } else if (!isStarted || accuracy !== taskAccuracy) {
      await location.startLocationUpdatesAsync(TASK_NAME, {
        accuracy,
        activityType: location.ActivityType.OtherNavigation,
        pausesUpdatesAutomatically: false,
        showsBackgroundLocationIndicator: true,
      });
    }
    taskAccuracy = accuracy;
  }

  function stopForegroundWatch(): void {
    foregroundWatch?.remove();
    foregroundWatch = null;
  }

  async function setForegroundWatch(isWatching: boolean): Promise<void> {
    if (isWatching) {
      foregroundWatch ??= await location.watchPositionAsync(
        { accuracy: location.Accuracy.BestForNavigation, distanceInterval: 0 },
        handleLocation,
        (reason) => {
          // An error ends the native stream. Dropping the watch lets the next setMode start another.
          stopForegroundWatch();
          logger.logError('watchPositionAsync failed', reason);
        },
      );
    } else stopForegroundWatch();
  }

  taskManager.defineTask<{ locations: LocationObject[] }>(TASK_NAME, async ({ data, error }) => {
    if (error) logger.logError(`Task ${TASK_NAME} failed: code=${error.code}`, error);
    else data.locations.forEach(handleLocation);
  });

  return {
    async setMode({ isWatchingPosition, backgroundSession }) {
      isDeliveringFixes = isWatchingPosition;
      // Balanced (100 m) is the coarsest accuracy at which iOS keeps the process running.
      const accuracy = isWatchingPosition ? location.Accuracy.BestForNavigation : location.Accuracy.Balanced;
      try {
        await setBackgroundTask(backgroundSession && accuracy);
      } finally {
        await setForegroundWatch(isWatchingPosition && taskAccuracy !== accuracy);
      }
    },
    isBackgroundSessionActive: () => location.hasStartedLocationUpdatesAsync(TASK_NAME),
  };
}
