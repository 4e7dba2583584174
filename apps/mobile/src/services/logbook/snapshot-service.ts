import { SECOND_MS } from '@skipper/geo';
import type { Unsubscribe } from '../../platform/subscription';
import type { BaseServices } from '../create-base-services';
import type { LiveFix } from '../location/fix-filter';
import { withTimeout } from '../runtime/time';
import { ENTRY_TYPE_NAMES } from './entry-description';
import { createEntry, getFixPosition, insertEntry, updateEntry, type NewLogEntry } from './entry-repository';

const SENSOR_TIMEOUT_MS = 5 * SECOND_MS;
/** A first fix that arrives later than this after the tap does not belong to the snapshot. */
const FIRST_FIX_TIMEOUT_MS = 30 * SECOND_MS;

export interface SnapshotService {
  /** Saves the latest fix at once and returns the entry's id. Slower sensors are added to the entry as they answer. */
  takeSnapshot(): Promise<string>;
}

export function createSnapshotService(dependencies: BaseServices): SnapshotService {
  const { database, instruments, lifecycle, location, permissions, persistence, platform, pressureReader } =
    dependencies;
  const { clock, locationProvider } = platform;
  const getFixValues = (fix: LiveFix | null): Partial<NewLogEntry> | null =>
    fix && { ...getFixPosition(fix, clock), cogDeg: fix.cogDeg, sogKn: fix.sogKn };

  async function readFirstValue<Value>(
    subscribe: (listener: (value: Value | null) => void) => Unsubscribe,
    timeoutMs: number,
  ): Promise<Value | null> {
    let unsubscribe: Unsubscribe | undefined;
    const firstValue = new Promise<Value>((resolve) => {
      unsubscribe = lifecycle.addCleanup(subscribe((value) => value !== null && resolve(value)));
    });
    return withTimeout(clock, firstValue, timeoutMs)
      .catch(() => null)
      .finally(unsubscribe);
  }

  return {
    async takeSnapshot() {
      const fix = location.store.getState();
      const { depthM, windSpeedKn, windDirectionDeg } = instruments.getCurrentReadings();
      const entry = createEntry(platform, {
        type: 'snapshot',
        title: ENTRY_TYPE_NAMES.snapshot,
        depthM,
        windSpeedKn,
        windDirectionDeg,
        ...getFixValues(fix),
      });
      const sensorReads = [
        pressureReader.readPressureHpa().then((pressureHpa) => (pressureHpa === null ? null : { pressureHpa })),
        readFirstValue<number>(locationProvider.subscribeToHeading, SENSOR_TIMEOUT_MS).then((headingDeg) =>
          headingDeg === null ? null : { headingDeg },
        ),
        location.getCurrentFix()
          ? null
          : readFirstValue<LiveFix>(location.subscribeToFixes, FIRST_FIX_TIMEOUT_MS).then(getFixValues),
      ];
      if (!fix) void permissions.requestPermission('location');
      await database.runTransaction((orm) => insertEntry(orm, entry));
      sensorReads.forEach((sensorRead, sensorIndex) =>
        lifecycle.runTask('completeSnapshot', async () => {
          const changes = await sensorRead;
          if (!changes) return;
          persistence.saveState(`snapshot:${entry.id}:${sensorIndex}`, 'snapshot', (orm) =>
            updateEntry(orm, clock, entry.id, changes),
          );
        }),
      );
      return entry.id;
    },
  };
}
