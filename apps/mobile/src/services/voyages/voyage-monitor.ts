import type { Fix } from '@skipper/geo';
import type { voyages } from '../../db/schema/logbook';
import type { Unsubscribe } from '../../platform/subscription';
import type { BaseServices } from '../create-base-services';
import type { TrackPoint } from '../location/track-codec';
import type { Setting } from '../settings/settings-service';
import { startHourlyLog } from './hourly-log';
import { filterTrackFix, getUnconfirmedFix, type TrackFilterState } from './track-filter';
import { createTrackRecorder } from './track-recorder';

export interface VoyageOptions {
  readonly recordsTrack: Setting<boolean>;
  readonly writesHourlyEntries: Setting<boolean>;
}

export interface VoyageMonitor {
  saveTrack(): void;
  /** Completes the track and saves it in the background. */
  stopMonitor(): void;
}

/** Records the open voyage in the background. lastPoint is the end of its stored track. */
export function startVoyageMonitor(
  dependencies: BaseServices & VoyageOptions,
  voyage: typeof voyages.$inferSelect,
  lastPoint: TrackPoint | undefined,
): VoyageMonitor {
  const { location, recordsTrack, writesHourlyEntries } = dependencies;
  const lastFix =
    lastPoint && recordsTrack.getState() ? { ...lastPoint, cogDeg: null, sogKn: null, headingDeg: null } : null;
  const track = createTrackRecorder(dependencies, voyage, lastFix);
  const hourlyLog = startHourlyLog(dependencies, {
    voyageId: voyage.id,
    isEnabled: writesHourlyEntries.getState,
    getDistanceNm: () => (recordsTrack.getState() ? track.getDistanceNm() : null),
  });
  let filterState: TrackFilterState = { lastFix, candidates: [] };
  let releaseSession: Unsubscribe | null = null;

  function handleFix(fix: Fix): void {
    const { state, acceptedFixes, isRelocation } = filterTrackFix(filterState, fix);
    filterState = state;
    if (isRelocation) track.endSegment();
    if (recordsTrack.getState()) acceptedFixes.forEach(track.addFix);
    hourlyLog.addFixes(acceptedFixes);
  }

  function applyOptions(): void {
    if (!recordsTrack.getState()) track.endSegment();
    if (recordsTrack.getState() || writesHourlyEntries.getState()) {
      releaseSession ??= location.requestBackgroundSession({ title: 'Voyage log', needsFixes: true });
    } else {
      releaseSession?.();
      releaseSession = null;
    }
  }

  const subscriptions = [
    location.subscribeToFixes(handleFix),
    recordsTrack.subscribe(applyOptions),
    writesHourlyEntries.subscribe(applyOptions),
    hourlyLog.stopLog,
  ];
  applyOptions();
  const currentFix = location.getCurrentFix();
  if (currentFix && !lastFix) handleFix(currentFix);
  return {
    saveTrack: track.saveTrack,
    stopMonitor() {
      for (const unsubscribe of subscriptions) unsubscribe();
      releaseSession?.();
      const unconfirmedFix = getUnconfirmedFix(filterState);
      if (unconfirmedFix && recordsTrack.getState()) track.addFix(unconfirmedFix);
      track.endSegment();
    },
  };
}
