import { clampNumber, computeDistanceM, computeDistanceNm, HOUR_MS, METERS_PER_NM, type Fix } from '@skipper/geo';
import { sum } from 'd3-array';

export const MINIMUM_UNDER_WAY_SPEED_KN = 0.5;
/** Distance is summed over chords of at least this length, which are long compared with GPS noise. */
const MINIMUM_CHORD_M = 60;
const CHORD_ACCURACY_RATIO = 5;
/** A boat at rest must leave this circle to be under way. It covers a swing from one side of an anchor to the other. */
const REST_RADIUS_M = 200;

export interface OdometerState {
  /** The end of the last chord. */
  readonly checkpoint: Fix;
  readonly lastFix: Fix;
  /** The speed over the last chord; null at rest. */
  readonly speedKn: number | null;
}

export interface Run {
  readonly distanceNm: number;
  readonly underWayMs: number;
}

export const EMPTY_RUN: Run = { distanceNm: 0, underWayMs: 0 };

/** The chord from `from` to `to`. With speedKn, only the time that the chord takes at that speed is under way. */
function measureRun(from: Fix, to: Fix, speedKn = 0): Run {
  const distanceNm = computeDistanceNm(from, to);
  const sailingTimeMs = (distanceNm / Math.max(speedKn, MINIMUM_UNDER_WAY_SPEED_KN)) * HOUR_MS;
  return { distanceNm, underWayMs: Math.round(Math.min(to.timestampMs - from.timestampMs, sailingTimeMs)) };
}

export function computeAverageSpeedKn({ distanceNm, underWayMs }: Run): number | null {
  return underWayMs > 0 ? (distanceNm * HOUR_MS) / underWayMs : null;
}

export function sumRuns(runs: readonly Run[]): Run {
  return { distanceNm: sum(runs, (run) => run.distanceNm), underWayMs: sum(runs, (run) => run.underWayMs) };
}

/** The incomplete last chord of a boat that was under way. */
export function measureFinalRun(state: OdometerState | null): Run {
  return state?.speedKn ? measureRun(state.checkpoint, state.lastFix, state.speedKn) : EMPTY_RUN;
}

/** Returns the distance and the time under way that fix adds. Jitter and swinging at rest add none. */
export function advanceOdometer(state: OdometerState | null, fix: Fix): { state: OdometerState; run: Run } {
  const restingState = { checkpoint: fix, lastFix: fix, speedKn: null };
  if (!state) return { state: restingState, run: EMPTY_RUN };
  const { checkpoint, lastFix, speedKn } = state;
  const nextState = { checkpoint, lastFix: fix, speedKn };
  const chordM = clampNumber(CHORD_ACCURACY_RATIO * fix.accuracyM, MINIMUM_CHORD_M, REST_RADIUS_M);
  const chordTimeoutMs = (chordM / METERS_PER_NM / MINIMUM_UNDER_WAY_SPEED_KN) * HOUR_MS;
  const hasTimedOut = fix.timestampMs - checkpoint.timestampMs > chordTimeoutMs;
  const isMoving = speedKn !== null && !hasTimedOut && (fix.sogKn ?? Infinity) >= MINIMUM_UNDER_WAY_SPEED_KN;
  if (computeDistanceM(checkpoint, fix) >= (isMoving ? chordM : REST_RADIUS_M)) {
    // The moment of leaving is unknown, so it is estimated from the present speed.
    const departureSpeedKn = speedKn === null ? (fix.sogKn ?? computeAverageSpeedKn(measureRun(lastFix, fix))) : null;
    const run = measureRun(checkpoint, fix, departureSpeedKn ?? 0);
    return { state: { ...restingState, speedKn: computeAverageSpeedKn(run) }, run };
  }
  if (speedKn !== null && hasTimedOut) return { state: restingState, run: measureFinalRun(nextState) };
  return { state: nextState, run: EMPTY_RUN };
}
