import { computeDistanceM, MINUTE_MS, SECOND_MS, type Fix } from '@skipper/geo';
import type { CoreServices } from '../create-core-services';
import { advanceOdometer, EMPTY_RUN, measureFinalRun, sumRuns, type Run } from './odometer';
import { MAXIMUM_TRACK_GAP_MS } from './track-filter';
import { saveVoyageChunk, type TrackChunk } from './track-repository';

const POINTS_PER_CHUNK = 360;
const UNDER_WAY_POINT_INTERVAL_MS = 10 * SECOND_MS;
const RESTING_POINT_INTERVAL_MS = MINUTE_MS;
/** A boat that has moved this far is recorded at the rate under way, before the odometer counts it as such. */
const MINIMUM_POINT_SPACING_M = 20;
const SAVE_INTERVAL_MS = MINUTE_MS;

export interface TrackRecorder {
  /** fix has passed filterTrackFix. */
  addFix(fix: Fix): void;
  /** Saves the track. No distance is counted between the last fix and the next. */
  endSegment(): void;
  saveTrack(): void;
  getDistanceNm(): number;
}

/** lastFix is the end of the stored track, from which the distance continues after a restart. */
export function createTrackRecorder(
  { persistence, platform }: Pick<CoreServices, 'persistence' | 'platform'>,
  voyage: { readonly id: string; readonly distanceNm: number },
  lastFix: Fix | null,
): TrackRecorder {
  let odometer = lastFix && advanceOdometer(null, lastFix).state;
  let chunk: TrackChunk | null = null;
  let { distanceNm } = voyage;
  let savedAtMs = -Infinity;

  function saveChunk(): void {
    const savedChunk = chunk;
    if (!savedChunk) return;
    savedAtMs = savedChunk.points.at(-1)?.timestampMs ?? savedAtMs;
    persistence.saveState(`voyage-track:${voyage.id}:${savedChunk.startMs}`, 'voyage track', (orm) =>
      saveVoyageChunk(orm, platform.clock, savedChunk),
    );
  }

  function addRun(run: Run): void {
    if (!chunk || run === EMPTY_RUN) return;
    chunk = { ...chunk, ...sumRuns([chunk, run]) };
    distanceNm += run.distanceNm;
  }

  function appendLastFix(): void {
    if (chunk && odometer && chunk.points.at(-1) !== odometer.lastFix)
      chunk = { ...chunk, points: [...chunk.points, odometer.lastFix] };
  }

  function saveTrack(): void {
    appendLastFix();
    saveChunk();
  }

  function isPointDue(fix: Fix): boolean {
    const lastPoint = chunk?.points.at(-1);
    if (!lastPoint) return true;
    const hasMoved = computeDistanceM(lastPoint, fix) >= MINIMUM_POINT_SPACING_M;
    return (
      fix.timestampMs - lastPoint.timestampMs >= (hasMoved ? UNDER_WAY_POINT_INTERVAL_MS : RESTING_POINT_INTERVAL_MS)
    );
  }

  return {
    saveTrack,
    getDistanceNm: () => distanceNm,
    addFix(fix) {
      const startsSegment = !odometer || fix.timestampMs - odometer.lastFix.timestampMs > MAXIMUM_TRACK_GAP_MS;
      if (!chunk || startsSegment || (chunk.points.length >= POINTS_PER_CHUNK && isPointDue(fix))) {
        saveTrack();
        // startMs is the chunk's key, so it differs from that of the previous chunk even if the clock has not moved.
        const startMs = fix.timestampMs + (fix.timestampMs === chunk?.startMs ? 1 : 0);
        chunk = { ...EMPTY_RUN, voyageId: voyage.id, startMs, startsSegment, points: [] };
      }
      const { state, run } = advanceOdometer(odometer, fix);
      odometer = state;
      addRun(run);
      if (!isPointDue(fix)) return;
      appendLastFix();
      if (Math.abs(fix.timestampMs - savedAtMs) >= SAVE_INTERVAL_MS) saveChunk();
    },
    endSegment() {
      addRun(measureFinalRun(odometer));
      saveTrack();
      odometer = null;
    },
  };
}
