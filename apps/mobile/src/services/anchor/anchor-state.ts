import { ALARM_FIX_COUNT, countOutsideFixes, isFixAccurate, isFixOutside, type AlarmCircle } from '@skipper/anchor';
import { computeDistanceM, MINUTE_MS } from '@skipper/geo';
import type { LiveFix } from '../location/fix-filter';
import { computeAgeMs, type Instant } from '../runtime/time';
import type { AnchorWatch } from './anchor-repository';

const GPS_TIMEOUT_MS = 2 * MINUTE_MS;
/** A wall clock that is set forward looks like a phone that slept. The next fix tells them apart within this time. */
const CLOCK_CHANGE_TOLERANCE_MS = 10_000;

export interface AnchorState {
  /** null while idle. Armed when its armedAtMs is set. */
  readonly watch: AnchorWatch | null;
  /** The last fix that was accurate enough for the drag rule. */
  readonly fix: LiveFix | null;
  readonly outsideFixCount: number;
  /** The start of the GPS timeout: the last good fix, or the moment of arming or resuming. null unless armed. */
  readonly gpsTimeoutStart: Instant | null;
  readonly isGpsLost: boolean;
}

export type AnchorAction =
  | { readonly type: 'set-watch'; readonly watch: AnchorWatch | null; readonly now: Instant }
  | { readonly type: 'resume'; readonly watch: AnchorWatch; readonly causes: AlarmCauses; readonly now: Instant }
  | { readonly type: 'fix'; readonly fix: LiveFix }
  | { readonly type: 'tick'; readonly now: Instant };

export interface AlarmCauses {
  readonly isDragging: boolean;
  readonly isGpsLost: boolean;
}

export const IDLE_ANCHOR_STATE: AnchorState = {
  watch: null,
  fix: null,
  outsideFixCount: 0,
  gpsTimeoutStart: null,
  isGpsLost: false,
};

const getAlarmCircle = (watch: AnchorWatch): AlarmCircle => ({ anchor: watch, radiusM: watch.radiusM });

export function getArmedWatch({ watch }: Pick<AnchorState, 'watch'>): AnchorWatch | null {
  return watch && watch.armedAtMs !== null ? watch : null;
}

export function isDragging(state: AnchorState): boolean {
  return state.outsideFixCount === ALARM_FIX_COUNT;
}

/** The distance that the drag rule last tested. */
export function getAnchorDistanceM({ watch, fix }: AnchorState): number | null {
  return watch && fix ? computeDistanceM(watch, fix) : null;
}

export function reduceAnchorState(state: AnchorState, action: AnchorAction): AnchorState {
  switch (action.type) {
    case 'set-watch': {
      const watch = getArmedWatch(action);
      if (!watch) return { ...IDLE_ANCHOR_STATE, watch: action.watch, fix: state.fix };
      // An edit ends a drag only if it puts the boat inside the new circle.
      const isInside = state.fix !== null && !isFixOutside(getAlarmCircle(watch), state.fix);
      const outsideFixCount = isInside ? 0 : state.outsideFixCount;
      return { ...state, watch, outsideFixCount, gpsTimeoutStart: state.gpsTimeoutStart ?? action.now };
    }
    case 'resume': {
      const { isDragging: wasDragging, isGpsLost } = action.causes;
      const resumedState = { ...state, isGpsLost, outsideFixCount: wasDragging ? ALARM_FIX_COUNT : 0 };
      return reduceAnchorState(resumedState, { ...action, type: 'set-watch' });
    }
    case 'fix': {
      const { fix } = action;
      if (!isFixAccurate(fix)) return state;
      const watch = getArmedWatch(state);
      if (!watch) return { ...state, fix };
      const outsideFixCount = countOutsideFixes(state.outsideFixCount, getAlarmCircle(watch), fix);
      return { watch, fix, outsideFixCount, gpsTimeoutStart: fix.measuredAt, isGpsLost: false };
    }
    case 'tick': {
      const start = state.gpsTimeoutStart;
      if (!start || state.isGpsLost) return state;
      const hasTimedOut =
        computeAgeMs(start, action.now) >= GPS_TIMEOUT_MS &&
        action.now.monotonicTimeMs - start.monotonicTimeMs >= CLOCK_CHANGE_TOLERANCE_MS;
      return hasTimedOut ? { ...state, isGpsLost: true } : state;
    }
  }
}
