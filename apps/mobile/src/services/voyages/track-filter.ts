import { isFixAccurate } from '@skipper/anchor';
import { computeDistanceM, HOUR_MS, METERS_PER_NM, MINUTE_MS, type Fix } from '@skipper/geo';

/** Between fixes further apart than this, the boat's path is unknown. */
export const MAXIMUM_TRACK_GAP_MS = 20 * MINUTE_MS;
const MAXIMUM_BOAT_SPEED_KN = 50;
/** Over at most this interval, the SOG at both ends bounds the distance between two fixes. */
const SOG_VALIDITY_MS = 2 * MINUTE_MS;
const SOG_MARGIN_KN = 10;
/** Fixes that contradict the track for this long, and agree with each other, replace it. */
const RELOCATION_DELAY_MS = 2 * MINUTE_MS;
const RELOCATION_FIX_COUNT = 3;

export interface TrackFilterState {
  readonly lastFix: Fix | null;
  /** Consecutive fixes that agree with each other and do not yet continue the track. */
  readonly candidates: readonly Fix[];
}

interface TrackFilterResult {
  readonly state: TrackFilterState;
  readonly acceptedFixes: readonly Fix[];
  /** The boat cannot have sailed from the previous fix to acceptedFixes. */
  readonly isRelocation: boolean;
}

function isReachable(from: Fix, to: Fix): boolean {
  const intervalMs = to.timestampMs - from.timestampMs;
  const speedLimitKn =
    from.sogKn !== null && to.sogKn !== null && intervalMs <= SOG_VALIDITY_MS
      ? Math.max(from.sogKn, to.sogKn) + SOG_MARGIN_KN
      : MAXIMUM_BOAT_SPEED_KN;
  const rangeM = (speedLimitKn * METERS_PER_NM * intervalMs) / HOUR_MS + 2 * (from.accuracyM + to.accuracyM);
  return intervalMs >= 0 && computeDistanceM(from, to) <= rangeM;
}

/** The fix that follows a gap and waits only for a second one, which never comes if the voyage ends. */
export function getUnconfirmedFix({ lastFix, candidates: [candidate] }: TrackFilterState): Fix | null {
  return lastFix && candidate && isReachable(lastFix, candidate) ? candidate : null;
}

/** Drops inaccurate and false fixes. The first fix, and the first after a gap, wait for a second that agrees. */
export function filterTrackFix(state: TrackFilterState, fix: Fix): TrackFilterResult {
  if (!isFixAccurate(fix)) return { state, acceptedFixes: [], isRelocation: false };
  const { lastFix } = state;
  const acceptedState = { lastFix: fix, candidates: [] };
  const lastCandidate = state.candidates.at(-1);
  const continuesCandidates =
    lastCandidate !== undefined &&
    isReachable(lastCandidate, fix) &&
    !(
      lastFix &&
      isReachable(lastFix, fix) &&
      !getUnconfirmedFix(state) &&
      computeDistanceM(lastFix, fix) < computeDistanceM(lastCandidate, fix)
    );
  if (!continuesCandidates) {
    return lastFix && fix.timestampMs - lastFix.timestampMs <= MAXIMUM_TRACK_GAP_MS && isReachable(lastFix, fix)
      ? { state: acceptedState, acceptedFixes: [fix], isRelocation: false }
      : { state: { lastFix, candidates: [fix] }, acceptedFixes: [], isRelocation: false };
  }
  const candidates = [...state.candidates, fix];
  const isRelocation = lastFix !== null && !getUnconfirmedFix(state);
  const durationMs = fix.timestampMs - (candidates[0] ?? fix).timestampMs;
  return isRelocation && (durationMs < RELOCATION_DELAY_MS || candidates.length < RELOCATION_FIX_COUNT)
    ? { state: { lastFix, candidates }, acceptedFixes: [], isRelocation: false }
    : { state: acceptedState, acceptedFixes: candidates, isRelocation };
}
