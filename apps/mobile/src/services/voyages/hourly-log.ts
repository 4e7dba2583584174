import {
  convertDegreesToRadians,
  convertRadiansToDegrees,
  getUtcOffsetMin,
  HOUR_MS,
  MINUTE_MS,
  normalizeBearingDeg,
  SECOND_MS,
  type Fix,
} from '@skipper/geo';
import { mean, sum } from 'd3-array';
import type { Clock } from '../../platform/clock';
import type { Unsubscribe } from '../../platform/subscription';
import type { BaseServices } from '../create-base-services';
import { queueEntry } from '../logbook/automatic-entries';
import { ENTRY_TYPE_NAMES } from '../logbook/entry-description';
import { createEntry, type NewLogEntry } from '../logbook/entry-repository';
import { MINIMUM_UNDER_WAY_SPEED_KN } from './odometer';
import { MAXIMUM_TRACK_GAP_MS } from './track-filter';

/** COG and SOG are averaged over this time, which spans many waves. */
const AVERAGING_WINDOW_MS = 2 * MINUTE_MS;
/** The first fix of the hour triggers the entry. With none in this time, it is written from the last one. */
const FIX_TIMEOUT_MS = 10 * SECOND_MS;

export interface HourlyLog {
  /** Takes the fixes that filterTrackFix has just accepted, and writes the entry if it is due. */
  addFixes(fixes: readonly Fix[]): void;
  readonly stopLog: Unsubscribe;
}

function computeHourStartMs(clock: Clock): number {
  const timeMs = clock.getTimeMs();
  return timeMs - ((timeMs + getUtcOffsetMin(timeMs, clock.getTimeZone()) * MINUTE_MS) % HOUR_MS);
}

/** The course is the direction of the mean velocity, and null at rest. */
function computeAverageMotion(fixes: readonly Fix[]): Pick<Fix, 'cogDeg' | 'sogKn'> {
  const sogKn = mean(fixes, (fix) => fix.sogKn) ?? null;
  const sumComponent = (project: (angleRad: number) => number): number =>
    sum(fixes, (fix) => (fix.cogDeg === null ? 0 : (fix.sogKn ?? 0) * project(convertDegreesToRadians(fix.cogDeg))));
  const [eastKn, northKn] = [sumComponent(Math.sin), sumComponent(Math.cos)];
  const hasCourse = (sogKn ?? 0) >= MINIMUM_UNDER_WAY_SPEED_KN && (eastKn !== 0 || northKn !== 0);
  return {
    sogKn,
    cogDeg: hasCourse ? normalizeBearingDeg(convertRadiansToDegrees(Math.atan2(eastKn, northKn))) : null,
  };
}

/** Writes an entry at each full hour of the phone's clock while isEnabled. */
export function startHourlyLog(
  dependencies: BaseServices,
  options: { readonly voyageId: string; isEnabled(): boolean; getDistanceNm(): number | null },
): HourlyLog {
  const { instruments, lifecycle, platform, pressureReader } = dependencies;
  const { clock } = platform;
  let recentFixes: Fix[] = [];
  let hourStartMs = computeHourStartMs(clock);
  let cancelTimer = scheduleCheck();

  function scheduleCheck(): Unsubscribe {
    return clock.startTimer(
      () => {
        if (!writeDueEntry()) cancelTimer = scheduleCheck();
      },
      hourStartMs + HOUR_MS + FIX_TIMEOUT_MS - clock.getTimeMs(),
    );
  }

  function getFixValues(): Partial<NewLogEntry> | null {
    const fix = recentFixes.at(-1);
    const fixAgeMs = Math.max(0, clock.getTimeMs() - (fix?.timestampMs ?? 0));
    if (!fix || fixAgeMs > MAXIMUM_TRACK_GAP_MS) return null;
    return { lat: fix.lat, lon: fix.lon, accuracyM: fix.accuracyM, fixAgeMs, ...computeAverageMotion(recentFixes) };
  }

  function writeDueEntry(): boolean {
    const elapsedMs = clock.getTimeMs() - hourStartMs;
    if (elapsedMs >= 0 && elapsedMs < HOUR_MS) return false;
    hourStartMs = computeHourStartMs(clock);
    cancelTimer();
    cancelTimer = scheduleCheck();
    if (elapsedMs < 0 || !options.isEnabled()) return true;
    const { depthM, windSpeedKn, windDirectionDeg } = instruments.getCurrentReadings();
    const entry = createEntry(platform, {
      // An hour that repeats after the clock is set back gets no second entry.
      id: `${options.voyageId}-${hourStartMs}`,
      type: 'hourly',
      title: ENTRY_TYPE_NAMES.hourly,
      distanceRunNm: options.getDistanceNm(),
      depthM,
      windSpeedKn,
      windDirectionDeg,
      ...getFixValues(),
    });
    lifecycle.runTask('writeHourlyEntry', async () =>
      queueEntry(dependencies, { ...entry, pressureHpa: await pressureReader.readPressureHpa() }),
    );
    return true;
  }

  return {
    stopLog: () => cancelTimer(),
    addFixes(fixes) {
      const lastTimeMs = fixes.at(-1)?.timestampMs;
      if (lastTimeMs !== undefined) {
        recentFixes = [...recentFixes, ...fixes].filter(
          ({ timestampMs }) => Math.abs(lastTimeMs - timestampMs) < AVERAGING_WINDOW_MS,
        );
      }
      // Android suspends timers while the phone sleeps, and a fix wakes it.
      writeDueEntry();
    },
  };
}
