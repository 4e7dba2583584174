import type { DeviceStatus, SystemSettingsPage } from '../../platform/device';
import type { PermissionStatuses } from '../permissions/permission-service';

const LOW_VOLUME = 0.5;
const LOW_BATTERY_LEVEL = 0.3;

/** null is a value that could not be read. */
export interface ReadinessInput {
  readonly permissions: PermissionStatuses;
  readonly device: DeviceStatus | null;
  readonly volume: number | null;
  readonly hasLostBackgroundSession: boolean;
}

export interface ReadinessIssue {
  readonly title: string;
  readonly remedy: string;
  readonly settingsPage?: SystemSettingsPage;
  /** The anchor cannot be watched with the screen off, so arming is refused. */
  readonly isBlocking?: boolean;
  /** It also keeps a receiver from ringing. */
  readonly affectsReceiver?: boolean;
  isPresent(input: ReadinessInput): boolean;
}

const READINESS_ISSUES: readonly ReadinessIssue[] = [
  {
    title: 'Background location is not allowed',
    remedy: 'To wake you, the alarm needs your location while the screen is off. Allow location “Always”.',
    settingsPage: 'app',
    isBlocking: true,
    isPresent: ({ permissions }) => permissions.location === 'denied' || permissions.backgroundLocation === 'denied',
  },
  {
    title: 'Location is switched off',
    remedy: 'Switch on the phone’s location.',
    settingsPage: 'location',
    isBlocking: true,
    isPresent: ({ device }) => device?.isLocationServiceEnabled === false,
  },
  {
    title: 'Location is only approximate',
    remedy: 'Allow precise location for this app.',
    settingsPage: 'app',
    isBlocking: true,
    isPresent: ({ device, permissions }) => permissions.location === 'granted' && device?.isLocationPrecise === false,
  },
  {
    title: 'Not running in the background',
    remedy: 'The phone will not let the watch run with the screen off. Keep this screen open until this notice goes.',
    settingsPage: 'app',
    isBlocking: true,
    isPresent: (input) => input.hasLostBackgroundSession && input.permissions.backgroundLocation === 'granted',
  },
  {
    title: 'Notifications are blocked',
    remedy: 'Allow them, or nothing can wake you if the phone stops the app.',
    settingsPage: 'notifications',
    affectsReceiver: true,
    isPresent: ({ device, permissions }) =>
      permissions.notifications === 'denied' || device?.isAlarmChannelBlocked === true,
  },
  {
    title: 'Alarms and reminders are not allowed',
    remedy: 'Allow them, so that you hear on time if the watch stops.',
    settingsPage: 'exact-alarms',
    isPresent: ({ device }) => device?.canScheduleExactAlarms === false,
  },
  {
    title: 'Volume is low',
    remedy: 'Turn the volume up, then test the sound.',
    affectsReceiver: true,
    isPresent: ({ volume }) => volume !== null && volume < LOW_VOLUME,
  },
  {
    title: 'Battery optimisation is on',
    remedy: 'Set this app to “Unrestricted”, or the phone may stop it overnight.',
    settingsPage: 'battery-optimization',
    affectsReceiver: true,
    isPresent: ({ device }) => device?.isBatteryOptimized === true,
  },
  {
    title: 'Battery saver is on',
    remedy: 'Switch it off: it can stop the GPS while the screen is off.',
    isPresent: ({ device }) => device?.isLowPowerMode === true,
  },
  {
    title: 'Battery is low',
    remedy: 'Plug the phone in for the night.',
    isPresent: ({ device }) => device?.isCharging === false && (device.batteryLevel ?? 1) <= LOW_BATTERY_LEVEL,
  },
];

/** Returns what could keep the alarm from being heard, most serious first. */
export function findReadinessIssues(input: ReadinessInput): ReadinessIssue[] {
  return READINESS_ISSUES.filter((issue) => issue.isPresent(input));
}
