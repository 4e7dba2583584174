import { createDragWarning } from '@skipper/anchor';
import { MINUTE_MS } from '@skipper/geo';
import * as v from 'valibot';
import { ALARM_PRIORITY, type AlarmDefinition } from '../alarms/alarm-state';
import type { CoreServices } from '../create-core-services';
import type { LiveFix } from '../location/fix-filter';
import { createDebouncer } from '../runtime/debouncer';
import type { Setting } from '../settings/settings-service';
import { ANCHOR_ALARM_IDS } from './anchor-alarms';
import type { AnchorMonitor } from './anchor-monitor';
import { getArmedWatch, isDragging } from './anchor-state';

/** A boat that hovers at the threshold gets one warning. */
const CLEAR_DELAY_MS = 5 * MINUTE_MS;
/** Stands in for an unknown value. The filter learns the true swing radius within minutes. */
const TYPICAL_BOAT_LENGTH_M = 11;
const TYPICAL_SCOPE_RATIO = 5;

const DRAG_WARNING: AlarmDefinition = {
  id: ANCHOR_ALARM_IDS.dragWarning,
  title: 'Anchor may be dragging',
  body: 'The boat is farther out than her rode should allow. If you let out more, enter the new length.',
  sound: 'warning',
  priority: ALARM_PRIORITY.caution,
};

export interface AnchorOptions {
  readonly isDragWarningEnabled: Setting<boolean>;
  /** Which of the two suggested radii the skipper chose last. */
  readonly usesGpsAllowance: Setting<boolean>;
}

/** Runs after the anchor monitor has handled each fix, and raises an alarm of its own, so it cannot delay that one. */
export function createDragWarningMonitor(
  dependencies: Pick<CoreServices, 'alarms' | 'location' | 'settings'> & { anchor: AnchorMonitor },
): AnchorOptions {
  const { alarms, anchor, location, settings } = dependencies;
  const defineFlag = (key: string, defaultValue: boolean): Setting<boolean> =>
    settings.defineSetting({ key, scope: 'user', schema: v.boolean(), defaultValue });
  const isDragWarningEnabled = defineFlag('isDragWarningEnabled', true);
  let checkFix: ((fix: LiveFix) => boolean) | null = null;
  let geometryKey = 'null';

  function restartOnChange(): void {
    const watch = isDragWarningEnabled.getState() ? getArmedWatch(anchor.store.getState()) : null;
    const geometry = watch?.rodeM
      ? {
          anchor: { lat: watch.lat, lon: watch.lon },
          rodeM: watch.rodeM,
          depthM: watch.depthM ?? watch.rodeM / TYPICAL_SCOPE_RATIO,
          boatLengthM: watch.boatLengthM ?? TYPICAL_BOAT_LENGTH_M,
        }
      : null;
    if (JSON.stringify(geometry) === geometryKey) return;
    geometryKey = JSON.stringify(geometry);
    alarms.clearAlarmCause(DRAG_WARNING.id);
    const isDragProbable = geometry && createDragWarning(geometry);
    const debounceWarning = createDebouncer({ riseDelayMs: 0, fallDelayMs: CLEAR_DELAY_MS });
    checkFix =
      isDragProbable &&
      (({ measuredAt: { monotonicTimeMs }, ...fix }) =>
        debounceWarning(isDragProbable({ ...fix, timestampMs: monotonicTimeMs }), monotonicTimeMs));
  }

  anchor.store.subscribe((state, previous) => state.watch !== previous.watch && restartOnChange());
  isDragWarningEnabled.subscribe(restartOnChange);
  location.subscribeToFixes((fix) => {
    const isProbable = checkFix?.(fix);
    // The alarm itself replaces the warning, so that one acknowledgement is enough.
    if (isDragging(anchor.store.getState())) alarms.removeAlarm(DRAG_WARNING.id);
    else if (isProbable) alarms.raiseAlarm(DRAG_WARNING);
    else alarms.clearAlarmCause(DRAG_WARNING.id);
  });
  return { isDragWarningEnabled, usesGpsAllowance: defineFlag('usesGpsAllowance', false) };
}
