import type { Fix, Position } from '@skipper/geo';
import type { DeviceStatus } from '../../src/platform/device';
import type { LocalNotification } from '../../src/platform/notification-scheduler';
import type { PermissionName } from '../../src/platform/permissions';
import type { Transcription } from '../../src/platform/transcriber';

export type AppState = 'foreground' | 'background' | 'terminated';
export type ScenarioName = 'swing-at-anchor' | 'drag-anchor' | 'sail-passage' | 'no-fix';
export type BoatState = Omit<Fix, 'timestampMs'>;

/** Everything about the simulated phone and its boat that outlives the app's process. It is plain JSON. */
export interface PhoneState extends DeviceStatus {
  readonly os: 'android' | 'ios';
  readonly appState: AppState;
  /** A phone usually keeps React mounted in the background. Unmounting is the harder case, and the default here. */
  readonly staysMountedInBackground: boolean;
  readonly isOnline: boolean;
  readonly isGatewayOnline: boolean;
  /** What the gateway sends each second; null sends nothing. */
  readonly sounderDepthM: number | null;
  readonly windSpeedKn: number | null;
  readonly volume: number;
  readonly fontScale: number;
  readonly timeZone: string;
  /** The error of the phone's wall clock. */
  readonly wallClockOffsetMs: number;
  /** An absent permission is granted on request. */
  readonly permissions: Partial<Record<PermissionName, boolean>>;
  /** null while fixes come from emitFix or a recorded log. */
  readonly scenario: { readonly name: ScenarioName; readonly origin: Position } | null;
  readonly boat: BoatState;
  readonly scheduledNotifications: readonly (LocalNotification & { readonly dueMs: number })[];
  readonly deliveredNotifications: readonly (LocalNotification & { readonly deliveredAtMs: number })[];
  /** At 0, files and database writes fail. */
  readonly freeBytes: number;
  readonly isDatabaseFailing: boolean;
  /** null for a phone with no barometer. */
  readonly pressureHpa: number | null;
  readonly isPeriodicTaskEnabled: boolean;
  readonly secrets: Readonly<Record<string, string>>;
  readonly deviceToken: string;
  readonly pushCursor: string;
  readonly isLosingPushes: boolean;
  /** false serves sample data. */
  readonly usesServerForecast: boolean;
  readonly ownsPremium: boolean;
  readonly purchaseOutcome: 'purchased' | 'cancelled' | 'pending' | 'failed';
  readonly hasAdConsent: boolean;
  readonly transcription: Transcription;
  readonly sharedTexts: readonly string[];
}

const ST_MAWES = { lat: 50.1535, lon: -5.017333 };

export const DEFAULT_PHONE_STATE: Omit<PhoneState, 'deviceToken'> = {
  os: 'android',
  appState: 'terminated',
  staysMountedInBackground: false,
  isOnline: true,
  isGatewayOnline: true,
  sounderDepthM: 6.5,
  windSpeedKn: 14,
  volume: 0.9,
  fontScale: 1,
  timeZone: 'UTC',
  wallClockOffsetMs: 0,
  permissions: {},
  batteryLevel: 0.82,
  isCharging: false,
  isLowPowerMode: false,
  isBatteryOptimized: false,
  canScheduleExactAlarms: true,
  isAlarmChannelBlocked: false,
  isLocationServiceEnabled: true,
  isLocationPrecise: true,
  scenario: { name: 'swing-at-anchor', origin: ST_MAWES },
  boat: { ...ST_MAWES, accuracyM: 4, cogDeg: null, sogKn: 0, headingDeg: null },
  scheduledNotifications: [],
  deliveredNotifications: [],
  freeBytes: 32e9,
  isDatabaseFailing: false,
  pressureHpa: 1013.2,
  isPeriodicTaskEnabled: false,
  secrets: {},
  pushCursor: '',
  isLosingPushes: false,
  usesServerForecast: false,
  ownsPremium: false,
  purchaseOutcome: 'purchased',
  hasAdConsent: true,
  sharedTexts: [],
  transcription: { text: 'Sample transcript: shook out the reef, lighthouse in sight.' },
};
