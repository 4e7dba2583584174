import type { Unsubscribe } from './subscription';

/** A condition that the system does not have is reported with its harmless value. */
export interface DeviceStatus {
  /** 0 to 1, or null when unknown. */
  readonly batteryLevel: number | null;
  readonly isCharging: boolean;
  readonly isLowPowerMode: boolean;
  readonly isBatteryOptimized: boolean;
  readonly canScheduleExactAlarms: boolean;
  readonly isAlarmChannelBlocked: boolean;
  readonly isLocationServiceEnabled: boolean;
  readonly isLocationPrecise: boolean;
}

export type SystemSettingsPage = 'app' | 'location' | 'notifications' | 'battery-optimization' | 'exact-alarms';

export interface Device {
  readonly os: 'android' | 'ios';
  /** Works in the background. */
  getStatus(): Promise<DeviceStatus>;
  /** Opens the nearest page that the system has. */
  openSettings(page: SystemSettingsPage): Promise<void>;
  /** True while the app is visible, including under a system prompt. False in a headless start. */
  isForeground(): boolean;
  subscribeToForeground(listener: (isForeground: boolean) => void): Unsubscribe;
  /** The system's text size as a multiple of the default. */
  getFontScale(): number;
  subscribeToFontScale(listener: () => void): Unsubscribe;
  /** Keeps the display on while the app is visible. */
  setScreenAwake(isAwake: boolean): Promise<void>;
  /** The `skipper:` link, or the `file:` or `content:` URI from "Open with", that launched the app. */
  getInitialUrl(): Promise<string | null>;
  /** Links and "Open with" URIs that arrive while the process runs. */
  subscribeToUrls(listener: (url: string) => void): Unsubscribe;
  createUuid(): string;
}
