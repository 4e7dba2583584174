import { computeDistanceM, HOUR_MS, MINUTE_MS, SECOND_MS } from '@skipper/geo';
import { createStore } from 'zustand/vanilla';
import { anchorAlarms } from '../../db/schema/anchor';
import type { CoreServices } from '../create-core-services';
import type { LiveFix } from '../location/fix-filter';
import { encodeTrack, type TrackPoint } from '../location/track-codec';
import type { ReadonlyStore } from '../runtime/store';
import { isAnchorAlarm } from './anchor-alarms';
import type { AnchorMonitor } from './anchor-monitor';
import { saveTrackChunk } from './anchor-repository';
import { getAnchorDistanceM } from './anchor-state';

const POINT_INTERVAL_MS = 10 * SECOND_MS;
const POINTS_PER_WRITE = 3;
const POINTS_PER_CHUNK = 60;
/** The plot shows every point of the last hour, and one point per OLDER_POINT_INTERVAL_MS for 11 hours before it. */
const RECENT_POINT_COUNT = HOUR_MS / POINT_INTERVAL_MS;
const OLDER_POINT_INTERVAL_MS = 5 * MINUTE_MS;
const OLDER_POINT_COUNT = (11 * HOUR_MS) / OLDER_POINT_INTERVAL_MS;
/** A fix this far from the previous one stays out of the track until the next fix confirms it. */
const MAXIMUM_STEP_M = 200;

/** Returns points with point appended, thinned to a bounded length. */
function appendPlotPoint(points: readonly TrackPoint[], point: TrackPoint): TrackPoint[] {
  const nextPoints = [...points, point];
  const expiredIndex = nextPoints.length - 1 - RECENT_POINT_COUNT;
  const intervalMs =
    (nextPoints[expiredIndex]?.timestampMs ?? NaN) - (nextPoints[expiredIndex - 1]?.timestampMs ?? NaN);
  if (Math.abs(intervalMs) < OLDER_POINT_INTERVAL_MS) nextPoints.splice(expiredIndex, 1);
  else if (expiredIndex >= OLDER_POINT_COUNT) nextPoints.shift();
  return nextPoints;
}

/** Stores the track and the alarms of the armed watch, and returns the track to plot. */
export function createAnchorRecorder(
  dependencies: Pick<CoreServices, 'alarms' | 'location' | 'persistence' | 'platform'> & { anchor: AnchorMonitor },
): ReadonlyStore<readonly TrackPoint[]> {
  const { alarms, anchor, location, persistence } = dependencies;
  const { clock, device } = dependencies.platform;
  const store = createStore<readonly TrackPoint[]>(() => []);
  let chunk: { watchId: string; chunkIndex: number; points: TrackPoint[] } | null = null;
  let previousFix: LiveFix | null = null;
  let recordedFix: LiveFix | null = null;

  function saveChunk(): void {
    if (!chunk || chunk.points.length === 0) return;
    const row = { ...chunk, points: encodeTrack(chunk.points), updatedAtMs: clock.getTimeMs() };
    persistence.saveState(`anchor-track:${row.watchId}:${row.chunkIndex}`, 'anchor track', (orm) =>
      saveTrackChunk(orm, row),
    );
  }

  function recordFix(fix: LiveFix | null): void {
    if (!chunk || !fix || fix === recordedFix) return;
    if (chunk.points.length === POINTS_PER_CHUNK) chunk = { ...chunk, chunkIndex: chunk.chunkIndex + 1, points: [] };
    const point = { lat: fix.lat, lon: fix.lon, accuracyM: fix.accuracyM, timestampMs: fix.timestampMs };
    recordedFix = fix;
    if (chunk.points.push(point) % POINTS_PER_WRITE === 0) saveChunk();
    store.setState(appendPlotPoint(store.getState(), point), true);
  }

  location.subscribeToFixes((fix) => {
    if (fix !== anchor.store.getState().fix) return;
    const isPlausible = previousFix !== null && computeDistanceM(previousFix, fix) <= MAXIMUM_STEP_M;
    const elapsedMs = fix.measuredAt.monotonicTimeMs - (recordedFix?.measuredAt.monotonicTimeMs ?? -Infinity);
    previousFix = fix;
    if (isPlausible && elapsedMs >= POINT_INTERVAL_MS) recordFix(fix);
  });

  anchor.subscribeToEvents((event) => {
    saveChunk();
    const track = event.type === 'resumed' ? event.track : { points: [], nextChunkIndex: 0 };
    chunk = event.type === 'ended' ? null : { watchId: event.watch.id, chunkIndex: track.nextChunkIndex, points: [] };
    recordedFix = null;
    store.setState(track.points.reduce(appendPlotPoint, []), true);
  });

  alarms.subscribeToEvents(({ type, alarm }) => {
    if (!chunk || type !== 'raised' || !isAnchorAlarm(alarm)) return;
    const state = anchor.store.getState();
    const row = {
      id: device.createUuid(),
      watchId: chunk.watchId,
      title: alarm.title,
      raisedAtMs: clock.getTimeMs(),
      distanceM: getAnchorDistanceM(state),
    };
    persistence.saveState(`anchor-alarm:${row.id}`, 'alarm record', (orm) => orm.insert(anchorAlarms).values(row));
    recordFix(state.fix);
    saveChunk();
  });

  return store;
}
