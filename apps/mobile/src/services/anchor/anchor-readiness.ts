import { MINUTE_MS } from '@skipper/geo';
import { createStore } from 'zustand/vanilla';
import { shallow } from 'zustand/vanilla/shallow';
import type { DeviceStatus } from '../../platform/device';
import type { Unsubscribe } from '../../platform/subscription';
import type { CoreServices } from '../create-core-services';
import type { PermissionStatuses } from '../permissions/permission-service';
import type { ReadonlyStore } from '../runtime/store';
import { startInterval, withTimeout } from '../runtime/time';
import { ANCHOR_ALARM_IDS, createLowBatteryAlarm } from './anchor-alarms';
import type { AnchorMonitor } from './anchor-monitor';
import { getArmedWatch } from './anchor-state';
import { findReadinessIssues, type ReadinessIssue } from './readiness-issues';

const BATTERY_ALARM_PERCENT = 15;
const READ_TIMEOUT_MS = 3000;
const REQUIRED_PERMISSIONS = ['location', 'backgroundLocation', 'notifications'] as const;

export interface AnchorReadiness {
  /** The issues found by the last check. It repeats every minute while armed. */
  readonly store: ReadonlyStore<readonly ReadinessIssue[]>;
  checkReadiness(): Promise<void>;
  /** Asks for the permissions, then arms unless an issue blocks it. Returns whether the watch is armed. */
  requestArming(): Promise<boolean>;
}

/** A prompt that was dismissed, or a one-time grant that has expired, is as bad as a refusal. */
function convertUndeterminedToDenied(statuses: PermissionStatuses): PermissionStatuses {
  return Object.fromEntries(
    REQUIRED_PERMISSIONS.map((name) => [name, statuses[name] === 'granted' ? 'granted' : 'denied']),
  );
}

export function createAnchorReadiness(
  dependencies: Pick<CoreServices, 'alarms' | 'lifecycle' | 'location' | 'permissions' | 'platform'> & {
    anchor: AnchorMonitor;
  },
): AnchorReadiness {
  const { alarms, anchor, lifecycle, location, permissions, platform } = dependencies;
  const store = createStore<readonly ReadinessIssue[]>(() => []);
  const isArmed = (): boolean => getArmedWatch(anchor.store.getState()) !== null;
  let previousBatteryPercent = 0;
  let stopInterval: Unsubscribe | undefined;

  const readOrNull = <Value>(promise: Promise<Value>): Promise<Value | null> =>
    withTimeout(platform.clock, promise, READ_TIMEOUT_MS).catch(() => null);

  function updateBatteryAlarm({ batteryLevel, isCharging }: DeviceStatus): void {
    const batteryPercent = Math.round((batteryLevel ?? 1) * 100);
    // A weak charger can report charging while the level falls.
    const isDraining = !isCharging || batteryPercent < previousBatteryPercent;
    previousBatteryPercent = batteryPercent;
    if (isArmed() && isDraining && batteryPercent <= BATTERY_ALARM_PERCENT) {
      alarms.raiseAlarm(createLowBatteryAlarm(batteryPercent));
    } else {
      alarms.clearAlarmCause(ANCHOR_ALARM_IDS.lowBattery);
    }
  }

  async function checkReadiness(isArming = false): Promise<void> {
    await readOrNull(permissions.refreshStatuses());
    const [device, volume, isSessionActive] = await Promise.all([
      readOrNull(platform.device.getStatus()),
      readOrNull(platform.alarmPlayer.getVolume()),
      isArmed() ? location.verifyBackgroundSession() : Promise.resolve(true),
    ]);
    const statuses = permissions.store.getState();
    const issues = findReadinessIssues({
      permissions: isArming || isArmed() ? convertUndeterminedToDenied(statuses) : statuses,
      device,
      volume,
      hasLostBackgroundSession: isArmed() && !isSessionActive,
    });
    if (!shallow(issues, store.getState())) store.setState(issues, true);
    if (device) updateBatteryAlarm(device);
  }

  const startCheck = (): void => lifecycle.runTask('checkReadiness', checkReadiness);

  anchor.subscribeToEvents(({ type }) => {
    stopInterval?.();
    if (type !== 'ended') stopInterval = startInterval(platform.clock, startCheck, MINUTE_MS);
    startCheck();
  });
  lifecycle.addCleanup(platform.device.subscribeToForeground(() => anchor.store.getState().watch && startCheck()));

  return {
    store,
    checkReadiness: () => checkReadiness(),
    async requestArming() {
      await permissions.requestAlarmPermissions();
      await checkReadiness(true);
      if (!store.getState().some((issue) => issue.isBlocking)) anchor.armWatch();
      return isArmed();
    },
  };
}
